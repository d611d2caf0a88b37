import { setImmediate } from 'node:timers/promises';

import { sumTokens } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';
import { type AgentEvent, createContextEvent } from '../agents/agent-event';
import { ClaudeTranscriptMapper, SDK_ENTRYPOINT } from '../agents/claude/transcript-mapper';
import { toModelUsage } from '../agents/claude/usage-tracker';
import { readTextFile } from '../agents/read-text-file';
import { pollUntil } from '../poll-until';
import { createTitle } from '../sessions/create-title';
import { SessionRecorder } from '../sessions/runs/session-recorder';
import { createSystemEvent } from '../transcripts/system-events';
import type { UsageRecorder } from '../usage/usage-service';
import { getPlansDirectory } from './claude-files';
import type { ExternalDependencies } from './external-dependencies';
import type { ExternalRequests } from './external-requests';
import { type TranscriptEntry, TranscriptFollower } from './transcript-follower';
import { getContentText, getPromptText, type TranscriptRow } from './transcript-row';

/** A long history is stored in transactions of this size, so that requests are served in between. */
const BATCH_ROW_COUNT = 100;
/** Claude Code writes a row about 100 ms after the hook call that belongs to it. */
const ROW_TIMEOUT_MS = 1000;

/** Stores each row of a conversation's transcript files once, as the session's events, usage and context. */
export class TranscriptImporter {
  readonly follower: TranscriptFollower;
  private readonly mapper: ClaudeTranscriptMapper;
  private readonly recorder: SessionRecorder;
  private readonly openToolCallIds = new Set<string>();
  private readonly sentPrompts: string[] = [];
  private hasImportedHistory = false;
  private finalText = '';
  private contextTokenCount: number | null = null;
  private contextWindowSize: number | null = null;

  constructor(
    private readonly dependencies: ExternalDependencies,
    private readonly session: Pick<SessionRow, 'id' | 'worktree' | 'startedAt'>,
    transcriptPath: string,
    private readonly recordUsage: UsageRecorder,
    private readonly requests: ExternalRequests,
  ) {
    this.follower = new TranscriptFollower(transcriptPath);
    this.recorder = new SessionRecorder(dependencies, session.id, recordUsage);
    this.mapper = new ClaudeTranscriptMapper({
      worktree: session.worktree,
      plansDirectory: getPlansDirectory(transcriptPath),
      // A file no longer has the content that a past edit applied to.
      readFile: (filePath) => (this.hasImportedHistory ? readTextFile(filePath) : null),
    });
  }

  async importRows(scope: 'active' | 'all' = 'active'): Promise<void> {
    const entries = await this.follower.readEntries(scope);
    for (let index = 0; index < entries.length; index += BATCH_ROW_COUNT) {
      const batch = entries.slice(index, index + BATCH_ROW_COUNT);
      this.dependencies.publisher.runTransaction(() => batch.forEach((entry) => this.importEntry(entry)));
      await setImmediate();
    }
    this.hasImportedHistory = true;
    this.storeContext();
  }

  /** Imports rows until `isComplete` returns true, or for a limited time. */
  importUntil(isComplete: () => boolean): Promise<void> {
    return pollUntil(() => this.importRows(), isComplete, ROW_TIMEOUT_MS);
  }

  waitForToolCall(toolCallId: string): Promise<void> {
    return this.importUntil(() => this.openToolCallIds.has(toolCallId));
  }

  async waitForFinalText(text: string): Promise<void> {
    await this.importUntil(() => !text || (this.finalText !== '' && text.trim().endsWith(this.finalText)));
    this.finalText = '';
  }

  /** The prompt already has its `user` event, so its row adds none. */
  registerSentPrompt(text: string): void {
    this.sentPrompts.push(removeWhitespace(text));
  }

  setContextWindowSize(size: number): void {
    this.contextWindowSize = size;
  }

  private importEntry({ row, parentToolCallId }: TranscriptEntry): void {
    if (row.type === 'call-started') {
      return this.requests.recordCallStart(row.toolUseId);
    }
    // Stored rows are mapped too, because the mapper pairs each result with its call.
    const events = this.mapRow(row, parentToolCallId);
    const { id, startedAt } = this.session;
    const isFromServerRun = row.entrypoint === SDK_ENTRYPOINT && row.timestamp >= startedAt;
    if (isFromServerRun || !this.dependencies.externalStore.markRowImported(id, row.uuid)) {
      return;
    }
    const prompt = parentToolCallId ? '' : getPromptText(row);
    if (prompt) {
      this.storePrompt(prompt, row.timestamp);
    }
    events.forEach((event) => this.storeEvent(event, row));
  }

  private mapRow(row: TranscriptRow, parentToolCallId?: string): AgentEvent[] {
    const isMainAgent = parentToolCallId === undefined;
    if (row.type === 'user') {
      return this.mapper.mapMessage(row.message, { toolUseResult: row.toolUseResult, parentToolCallId });
    }
    if (row.type === 'system' && isMainAgent) {
      this.contextTokenCount = row.compactMetadata?.postTokens ?? 0;
      return [{ type: 'transcript_event', event: createSystemEvent({ code: 'context_compacted' }) }];
    }
    // The turn's outcome carries the text of an API error.
    if (row.type !== 'assistant' || row.isApiErrorMessage) {
      return [];
    }
    const usage = toModelUsage(row.message.model, row.message.usage);
    const events = this.mapper.mapMessage(row.message, { parentToolCallId });
    if (isMainAgent) {
      this.finalText = this.hasImportedHistory ? getContentText(row.message.content) : '';
      this.contextTokenCount = sumTokens(usage) || this.contextTokenCount;
    }
    return sumTokens(usage) > 0
      ? [...events, { type: 'usage_reported', usageId: row.message.id, usage }]
      : events;
  }

  private storePrompt(text: string, at: string): void {
    const { sessions, transcripts } = this.dependencies;
    const { id } = this.session;
    const sentIndex = this.sentPrompts.indexOf(removeWhitespace(text));
    if (sentIndex >= 0) {
      this.sentPrompts.splice(sentIndex, 1);
    } else {
      transcripts.appendEvent(id, { kind: 'user', text }, at);
    }
    if (sessions.getRow(id).prompt === '') {
      sessions.updateSession(id, { prompt: text, title: createTitle(text) });
    }
  }

  private storeEvent(event: AgentEvent, row: TranscriptRow): void {
    const { transcripts, externalStore } = this.dependencies;
    const { id } = this.session;
    if (event.type === 'task_changed') {
      this.recorder.recordEvent(event);
    } else if (event.type === 'usage_reported' && !externalStore.isUsageCountedElsewhere(id, event.usageId)) {
      this.recordUsage(event.usageId, event.usage, new Date(row.timestamp));
    } else if (event.type === 'transcript_event') {
      const draft = event.event;
      if (draft.kind === 'tool_call') {
        this.openToolCallIds.add(draft.payload.toolCallId);
      } else if (draft.kind === 'tool_result') {
        this.openToolCallIds.delete(draft.payload.toolCallId);
        const toolUseResult = row.type === 'user' ? row.toolUseResult : undefined;
        draft.payload.allowedBy = this.requests.recordCallResult(draft.payload, toolUseResult);
      }
      transcripts.appendEvent(id, draft, row.timestamp);
    }
  }

  private storeContext(): void {
    if (this.contextTokenCount !== null && this.contextWindowSize !== null) {
      this.recorder.recordEvent(createContextEvent(this.contextTokenCount, this.contextWindowSize));
      this.contextTokenCount = null;
    }
  }
}

/** Claude Code's input field changes tabs and the whitespace around a paste. */
function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}
