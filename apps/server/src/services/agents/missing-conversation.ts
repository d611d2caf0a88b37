/** What Claude Code and Codex report when they have no file for the conversation to resume. */
const MISSING_CONVERSATION_PATTERN = /No conversation found with session ID|no rollout found for thread id/;

export function isMissingConversationError(errorMessage: string): boolean {
  return MISSING_CONVERSATION_PATTERN.test(errorMessage);
}
