import type { TurnOutcome } from '../agent-event';
import type { TurnError } from './protocol';

const STATUSES_BY_ERROR_NAME: Record<string, number> = {
  unauthorized: 401,
  rateLimitExceeded: 429,
  serverOverloaded: 503,
};

export function getHttpStatus({ codexErrorInfo }: TurnError): number | null {
  if (typeof codexErrorInfo === 'string') return STATUSES_BY_ERROR_NAME[codexErrorInfo] ?? null;
  return Object.values(codexErrorInfo ?? {})[0]?.httpStatusCode ?? null;
}

export function createFailedOutcome(error: TurnError): TurnOutcome {
  if (getHttpStatus(error) !== 401) return { status: 'failed', code: 'agent_failed', message: error.message };
  return { status: 'failed', code: 'agent_unauthenticated', message: 'Run `codex login` on that machine.' };
}
