import {
  ApiError,
  type EventPageQuery,
  MAX_EVENT_PAGE_BYTES,
  MAX_EVENT_PAGE_COUNT,
  MAX_INLINE_EVENT_BYTES,
  MAX_STORED_EVENT_BYTES,
  type SystemPayload,
  type TranscriptEvent,
  type TranscriptEventDraft,
} from '@pennant/shared';
import { and, eq, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { transcriptEvents } from '../../db/schema/transcript-events';
import type { ChangePublisher } from '../sessions/change-publisher';
import { createSystemEvent } from './system-events';
import { getJsonByteCount, truncateEvent } from './truncate-content';

type PageRow = [
  byteCount: number,
  seq: number,
  kind: TranscriptEvent['kind'],
  text: string,
  toolName: string | null,
  payloadJson: string | null,
  isTruncated: 0 | 1,
  at: string,
];

function prepareStatements(database: Database) {
  const { seq, fullText } = transcriptEvents;
  const isInSession = eq(transcriptEvents.sessionId, sql.placeholder('sessionId'));
  // Plain SQL with array rows, because Drizzle's row mapping takes twice as long as the query.
  const preparePageQuery = (order: 'asc' | 'desc') =>
    database.$client
      .prepare<{ sessionId: string; after: number; before: number; limit: number }, PageRow>(
        `select byte_count, seq, kind, text, tool_name, payload, is_truncated, at from transcript_events
         where session_id = :sessionId and seq > :after and seq < :before order by seq ${order} limit :limit`,
      )
      .raw();
  return {
    selectOldest: preparePageQuery('asc'),
    selectNewest: preparePageQuery('desc'),
    selectLastSeq: database
      .select({ lastSeq: max(seq) })
      .from(transcriptEvents)
      .where(isInSession)
      .prepare(),
    selectFirstToolCall: database
      .select({ seq })
      .from(transcriptEvents)
      .where(and(isInSession, eq(transcriptEvents.kind, 'tool_call')))
      .limit(1)
      .prepare(),
    selectText: database
      .select({ text: transcriptEvents.text, fullText })
      .from(transcriptEvents)
      .where(and(isInSession, eq(seq, sql.placeholder('seq'))))
      .prepare(),
    insertEvent: database
      .insert(transcriptEvents)
      .values({
        sessionId: sql.placeholder('sessionId'),
        seq: sql.placeholder('seq'),
        kind: sql.placeholder('kind'),
        toolName: sql.placeholder('toolName'),
        at: sql.placeholder('at'),
        byteCount: sql.placeholder('byteCount'),
        isTruncated: sql.placeholder('isTruncated'),
        payload: sql.placeholder('payload'),
        text: sql.placeholder('text'),
        fullText: sql.placeholder('fullText'),
      })
      .prepare(),
  };
}

function getEventId(sessionId: string, seq: number): string {
  return `${sessionId}:${seq}`;
}

function toEvent(sessionId: string, row: PageRow): TranscriptEvent {
  const [, seq, kind, text, toolName, payloadJson, isTruncated, at] = row;
  return {
    id: getEventId(sessionId, seq),
    sessionId,
    seq,
    kind,
    text,
    toolName: toolName ?? undefined,
    payload: JSON.parse(payloadJson ?? 'null') ?? undefined,
    isTruncated: isTruncated === 1 || undefined,
    at,
  };
}

function truncateStoredText(text: string): string {
  return Buffer.from(text.slice(0, MAX_STORED_EVENT_BYTES)).toString('utf8', 0, MAX_STORED_EVENT_BYTES);
}

export class TranscriptStore {
  private readonly statements: ReturnType<typeof prepareStatements>;

  constructor(
    database: Database,
    private readonly publisher: ChangePublisher,
  ) {
    this.statements = prepareStatements(database);
  }

  /** Stores the event with the session's next `seq`, and broadcasts it after the commit. */
  appendEvent(sessionId: string, draft: TranscriptEventDraft, at = new Date().toISOString()): void {
    const seq = this.getLastSeq(sessionId) + 1;
    // A lone surrogate would make the broadcast text differ from the stored one.
    const fullEvent = {
      ...draft,
      text: draft.text.toWellFormed(),
      id: getEventId(sessionId, seq),
      sessionId,
      seq,
      at,
    };
    const fullByteCount = getJsonByteCount(fullEvent);
    const isOversized = fullByteCount > MAX_INLINE_EVENT_BYTES;
    const event = isOversized ? truncateEvent(fullEvent) : fullEvent;

    this.statements.insertEvent.run({
      ...event,
      toolName: event.toolName ?? null,
      payload: event.payload ?? null,
      byteCount: isOversized ? getJsonByteCount(event) : fullByteCount,
      isTruncated: event.isTruncated ?? false,
      fullText: isOversized ? truncateStoredText(draft.text) : null,
    });
    this.publisher.publishEvent(event);
  }

  appendSystemEvent(sessionId: string, payload: SystemPayload): void {
    this.appendEvent(sessionId, createSystemEvent(payload));
  }

  hasToolCall(sessionId: string): boolean {
    return this.statements.selectFirstToolCall.get({ sessionId }) !== undefined;
  }

  getLastSeq(sessionId: string): number {
    return this.statements.selectLastSeq.get({ sessionId })?.lastSeq ?? 0;
  }

  /** Returns the events next to `after`, else next to `before`, else the newest, in ascending order. */
  listEvents(sessionId: string, query: EventPageQuery): TranscriptEvent[] {
    const isAscending = query.after !== undefined;
    const rows = (isAscending ? this.statements.selectOldest : this.statements.selectNewest).all({
      sessionId,
      after: query.after ?? 0,
      before: query.before ?? Number.MAX_SAFE_INTEGER,
      limit: query.limit ?? MAX_EVENT_PAGE_COUNT,
    });

    const events: TranscriptEvent[] = [];
    let pageByteCount = '[]'.length;
    for (const row of rows) {
      const [byteCount] = row;
      pageByteCount += byteCount + ','.length;
      if (pageByteCount > MAX_EVENT_PAGE_BYTES) {
        break;
      }
      events.push(toEvent(sessionId, row));
    }
    return isAscending ? events : events.reverse();
  }

  getEventText(sessionId: string, seq: number): string {
    const row = this.statements.selectText.get({ sessionId, seq });
    if (!row) {
      throw new ApiError('not_found', `session ${sessionId} has no event with seq ${seq}`);
    }
    return row.fullText ?? row.text;
  }
}
