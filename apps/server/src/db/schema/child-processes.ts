import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Running agents, shell commands and their descendants, so that the next start can end orphans. */
export const childProcesses = sqliteTable('child_processes', {
  pid: integer('pid').primaryKey(),
  /** The processes of one owner are terminated together. */
  ownerId: text('owner_id').notNull(),
  /** In the environment of the process that the server spawned, and inherited by its descendants. */
  trackingId: text('tracking_id').notNull(),
  /** Distinguishes the process from a later one with the same pid. Null if it exited at once. */
  startTime: text('start_time'),
});
