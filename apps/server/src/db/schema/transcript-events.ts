import type { TranscriptEvent } from '@pennant/shared';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

/** `text` and `payload` hold the event as it is sent, within `MAX_INLINE_EVENT_BYTES`. */
export const transcriptEvents = sqliteTable(
  'transcript_events',
  {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    seq: integer('seq').notNull(),
    kind: text('kind').$type<TranscriptEvent['kind']>().notNull(),
    toolName: text('tool_name'),
    at: text('at').notNull(),
    /** Size of the event as JSON, which bounds a page without serializing it. */
    byteCount: integer('byte_count').notNull(),
    isTruncated: integer('is_truncated', { mode: 'boolean' }).notNull(),
    payload: text('payload', { mode: 'json' }).$type<TranscriptEvent['payload']>(),
    text: text('text').notNull(),
    /** Set when `isTruncated`. It is the last column so that reading a page skips its overflow pages. */
    fullText: text('full_text'),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.seq] })],
);
