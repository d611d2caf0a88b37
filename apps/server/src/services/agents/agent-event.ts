import type { RateLimit, SlashCommand, TokenCounts, TranscriptEventDraft } from '@pennant/shared';

export interface ModelUsage extends TokenCounts {
  /** The provider's model id, never an alias. */
  model: string;
  /** The part of `cacheWriteTokens` that is cached for an hour, which has a higher price. */
  cacheWrite1hTokens?: number;
}

export type TurnOutcome =
  | { status: 'completed' }
  | { status: 'interrupted' }
  | { status: 'failed'; code: 'agent_unauthenticated' | 'agent_failed'; message: string };

export type AgentEvent =
  /** The process leads its own process group, so `-pid` addresses its descendants. */
  | { type: 'process_started'; pid: number }
  /** `conversationId` is the agent's own id for the conversation, which a later run resumes. */
  | { type: 'conversation_started'; conversationId: string }
  | { type: 'text_delta'; text: string }
  | { type: 'transcript_event'; event: TranscriptEventDraft }
  | { type: 'task_changed'; currentTask: string | null }
  | { type: 'context_changed'; contextUsedPct: number }
  /**
   * The usage of one model request, emitted before the actions of that request are authorized.
   * A later event with the same `usageId` replaces the earlier one, so a replay counts nothing twice.
   */
  | { type: 'usage_reported'; usageId: string; usage: ModelUsage }
  | { type: 'rate_limit_changed'; rateLimit: RateLimit }
  | { type: 'commands_listed'; commands: SlashCommand[] }
  /** The agent started a turn without a message, for example because a background command ended. */
  | { type: 'turn_started' }
  /** The agent has no work left, background subagents included. */
  | { type: 'turn_ended'; outcome: TurnOutcome }
  /** Always the last event of a run. `errorMessage` is null after `close`. */
  | { type: 'process_exited'; errorMessage: string | null };

export function createContextEvent(tokenCount: number, contextWindowSize: number): AgentEvent {
  const contextUsedPct = Math.min(100, Math.round((100 * tokenCount) / contextWindowSize));
  return { type: 'context_changed', contextUsedPct };
}
