import type { SystemEventCode, SystemPayload, TranscriptEventDraft } from '@pennant/shared';

/** The English text for clients that do not translate `code`. */
const TEXT_BY_CODE: Record<SystemEventCode, (detail: string) => string> = {
  worktree_created: (branch) => `Created a worktree on branch ${branch}.`,
  copy_path_missing: (path) => `${path} was not copied, because the repository has no such file.`,
  setup_failed: () => 'The set-up command failed. The agent starts anyway.',
  permission_approved: (action) => `Approved: ${action}.`,
  permission_denied: (action) => `Denied: ${action}.`,
  permission_expired: (action) => `Expired without a decision: ${action}.`,
  question_answered: (question) => `Answered: ${question}`,
  question_expired: (question) => `Expired without an answer: ${question}`,
  spend_cap_reached: () => 'The spend cap is reached. Every action now asks first.',
  model_changed: (modelName) => `Switched to ${modelName}.`,
  context_compacted: () => 'The conversation was compacted.',
  conversation_restarted: () =>
    'The agent no longer has this conversation, so it continues without the earlier messages.',
  model_retrying: (status) => `The model request failed${status ? ` with HTTP ${status}` : ''}. Retrying.`,
  turn_interrupted: () => 'Interrupted.',
  session_stopped: () => 'Stopped. Send a message to resume.',
  session_resumed: () => 'Resumed.',
  session_released: () => 'Released, to continue in a terminal.',
  terminal_exited: () => 'The terminal session ended. Send a message to resume it here.',
  server_restarted: () =>
    'The server restarted, which interrupted this session and expired its pending requests. Send a message to resume.',
  agent_unauthenticated: (hostname) => `The agent on ${hostname} is not signed in.`,
  agent_failed: (hostname) => `The agent on ${hostname} failed.`,
};

export function createSystemEvent(payload: SystemPayload): TranscriptEventDraft {
  const summary = TEXT_BY_CODE[payload.code](payload.detail ?? '');
  return { kind: 'system', text: payload.message ? `${summary}\n${payload.message}` : summary, payload };
}
