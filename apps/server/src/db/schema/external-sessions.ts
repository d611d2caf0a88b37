import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

/** The Claude Code process that drives a session while its `isInTerminal` is true. */
export const externalProcesses = sqliteTable('external_processes', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id),
  pid: integer().notNull(),
  /** Distinguishes the process from a later one with the same pid. */
  startTime: text().notNull(),
  transcriptPath: text().notNull(),
  /** Null when the process does not run directly in a tmux pane. */
  tmuxPane: text({ mode: 'json' }).$type<{ socketPath: string; paneId: string }>(),
});
export type ExternalProcess = typeof externalProcesses.$inferSelect;

/** The rows of Claude Code's transcript files that a session already holds. */
export const importedRows = sqliteTable(
  'imported_rows',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    rowId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.rowId] })],
);
