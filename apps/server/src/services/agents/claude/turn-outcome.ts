import type { SDKMessage, SDKResultMessage } from '@anthropic-ai/claude-agent-sdk/core';

import type { TurnOutcome } from '../agent-event';

/** The first retry can succeed with a refreshed login. Claude Code's later ones only delay the failure. */
const MAX_AUTHENTICATION_ATTEMPTS = 2;

export const UNAUTHENTICATED_OUTCOME: TurnOutcome = {
  status: 'failed',
  code: 'agent_unauthenticated',
  message: 'Set ANTHROPIC_API_KEY for the server, or run `claude` on that machine and sign in.',
};

export function isAuthenticationFailure(message: SDKMessage): boolean {
  if (message.type === 'assistant')
    return !message.parent_tool_use_id && message.error === 'authentication_failed';
  return (
    message.type === 'system' &&
    message.subtype === 'api_retry' &&
    message.error === 'authentication_failed' &&
    message.attempt >= MAX_AUTHENTICATION_ATTEMPTS
  );
}

export function getResultOutcome(result: SDKResultMessage): TurnOutcome {
  if (result.terminal_reason?.startsWith('aborted_')) return { status: 'interrupted' };
  if (!result.is_error) return { status: 'completed' };
  const message = result.subtype === 'success' ? result.result : result.errors.join('\n');
  return { status: 'failed', code: 'agent_failed', message };
}
