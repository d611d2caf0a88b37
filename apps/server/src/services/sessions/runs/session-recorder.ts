import type { ToolResultPayload, TranscriptEventDraft } from '@pennant/shared';

import type { AgentEvent } from '../../agents/agent-event';
import type { RateLimitStore } from '../../models/rate-limit-store';
import type { EventBus } from '../../event-bus';
import type { TranscriptStore } from '../../transcripts/transcript-store';
import type { UsageRecorder } from '../../usage/usage-service';
import type { SessionStore } from '../session-store';

export type AllowedBy = NonNullable<ToolResultPayload['allowedBy']>;

export interface SessionRecorderDependencies {
  eventBus: EventBus;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  rateLimits: RateLimitStore;
}

/** Stores and broadcasts what one agent process reports about its session. */
export class SessionRecorder {
  private streamedText = '';
  private readonly allowedByToolCallId = new Map<string, AllowedBy>();

  constructor(
    private readonly dependencies: SessionRecorderDependencies,
    private readonly sessionId: string,
    private readonly recordUsage: UsageRecorder,
  ) {}

  /** The tool call's result will say what let it run. */
  recordAuthorization(toolCallId: string, allowedBy: AllowedBy): void {
    this.allowedByToolCallId.set(toolCallId, allowedBy);
  }

  recordEvent(event: AgentEvent): void {
    const { eventBus, sessions, rateLimits } = this.dependencies;
    const { sessionId } = this;
    switch (event.type) {
      case 'text_delta':
        eventBus.emit('transcriptDelta', { sessionId, offset: this.streamedText.length, text: event.text });
        this.streamedText += event.text;
        return;
      case 'transcript_event':
        return this.recordTranscriptEvent(event.event);
      case 'conversation_started':
        return sessions.updateSession(sessionId, { conversationId: event.conversationId });
      case 'task_changed':
        return sessions.updateSession(sessionId, { currentTask: event.currentTask });
      case 'context_changed':
        return sessions.updateSession(sessionId, { contextUsedPct: Math.min(event.contextUsedPct, 100) });
      case 'usage_reported':
        return this.recordUsage(event.usageId, event.usage);
      case 'rate_limit_changed':
        return rateLimits.saveRateLimit(event.rateLimit);
      case 'commands_listed':
        return sessions.saveSlashCommands(sessionId, event.commands);
      case 'turn_ended':
      case 'process_exited':
        return this.recordIncompleteText();
    }
  }

  private recordTranscriptEvent(draft: TranscriptEventDraft): void {
    const { transcripts } = this.dependencies;
    if (draft.kind === 'tool_result') {
      const allowedBy = this.allowedByToolCallId.get(draft.payload.toolCallId);
      this.allowedByToolCallId.delete(draft.payload.toolCallId);
      return transcripts.appendEvent(this.sessionId, { ...draft, payload: { ...draft.payload, allowedBy } });
    }
    const isMainAgentText = draft.kind === 'assistant' && !draft.payload;
    // A retried request streams its text again from the start.
    const isRetry = draft.kind === 'system' && draft.payload?.code === 'model_retrying';
    if (isMainAgentText || isRetry) {
      this.streamedText = '';
    }
    transcripts.appendEvent(this.sessionId, draft);
  }

  /** Text that the user has already seen stays in the transcript when its turn is cut short. */
  private recordIncompleteText(): void {
    if (this.streamedText) {
      this.recordTranscriptEvent({ kind: 'assistant', text: this.streamedText });
    }
  }
}
