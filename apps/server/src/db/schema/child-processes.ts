import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Running agents, shell commands and their descendants, so that the next start can end orphans. */
export const childProcesses = sqliteTable('child_processes', {
  pid: integer('pid').primaryKey(),
  /** The processes of one owner are terminated together. */
  ownerId: text('owner_id').notNull(),
  /** Distinguishes the process from a later one with the same pid. Null if it exited at once. */
  startTime: text('start_time'),
});

/** Server processes that have spawned a child, until a later start has ended their orphans. */
export const serverInstances = sqliteTable('server_instances', {
  /** In the environment of every descendant. */
  id: text('id').primaryKey(),
  /** No descendant is older than this. */
  startTime: text('start_time').notNull(),
});
