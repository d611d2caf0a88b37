import { and, type Column, count, desc, eq, getTableColumns, isNull, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { permissionRequests, questions } from '../../db/schema/requests';
import { queuedMessages, sessions } from '../../db/schema/sessions';
import { transcriptEvents } from '../../db/schema/transcript-events';
import { usageTotals } from '../../db/schema/usage';

/** The `ids` parameter is a JSON array, so one prepared statement serves any number of sessions. */
function isInIds(column: Column) {
  return sql`${column} in (select value from json_each(${sql.placeholder('ids')}))`;
}

export function prepareViewQueries(database: Database) {
  const { prompt, conversationId, baseCommit, isWorktreeReady, expireUnansweredRequests, ...viewColumns } =
    getTableColumns(sessions);
  const lastSeq = database
    .select({ value: max(transcriptEvents.seq) })
    .from(transcriptEvents)
    .where(eq(transcriptEvents.sessionId, sessions.id));
  const queuedMessageCount = database
    .select({ value: count() })
    .from(queuedMessages)
    .where(and(eq(queuedMessages.sessionId, sessions.id), eq(queuedMessages.state, 'queued')));

  return {
    listedIds: database
      .select({ id: sessions.id })
      .from(sessions)
      .where(isNull(sessions.archivedAt))
      .orderBy(desc(sql`rowid`))
      .prepare(),
    sessions: database
      .select({
        ...viewColumns,
        lastSeq: sql<number>`coalesce(${lastSeq}, 0)`,
        queuedMessageCount: sql<number>`${queuedMessageCount}`,
      })
      .from(sessions)
      .where(isInIds(sessions.id))
      .prepare(),
    pendingPermissions: database
      .select()
      .from(permissionRequests)
      .where(and(isInIds(permissionRequests.sessionId), eq(permissionRequests.status, 'pending')))
      .orderBy(sql`rowid`)
      .prepare(),
    pendingQuestions: database
      .select()
      .from(questions)
      .where(and(isInIds(questions.sessionId), eq(questions.status, 'pending')))
      .orderBy(sql`rowid`)
      .prepare(),
    usageTotals: database.select().from(usageTotals).where(isInIds(usageTotals.sessionId)).prepare(),
  };
}
