import type { ChangedFile, DiffHunk, Finding } from '@pennant/shared';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

export const results = sqliteTable('results', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id),
  /** The session's changes are the difference between these two git trees. */
  baselineTree: text().notNull(),
  latestTree: text().notNull(),
  /** While true, changes in the worktree are attributed to the session. */
  isTurnOpen: integer({ mode: 'boolean' }).notNull(),
  /** The latest modification time of a changed file. */
  lastModifiedAt: text(),
  pullRequestUrl: text(),
});
export type ResultRow = typeof results.$inferSelect;

export const changedFiles = sqliteTable(
  'changed_files',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    path: text().notNull(),
    previousPath: text(),
    changeType: text().$type<ChangedFile['changeType']>().notNull(),
    added: integer().notNull(),
    removed: integer().notNull(),
    isBinary: integer({ mode: 'boolean' }).notNull(),
    isTruncated: integer({ mode: 'boolean' }).notNull(),
    hunks: text({ mode: 'json' }).$type<DiffHunk[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.path] })],
);

export const findings = sqliteTable(
  'findings',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    severity: text().$type<Finding['severity']>().notNull(),
    text: text().notNull(),
    file: text(),
  },
  (table) => [index('findings_session_id').on(table.sessionId)],
);
