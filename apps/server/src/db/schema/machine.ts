import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, created at the first start. */
export const machineIdentity = sqliteTable('machine_identity', {
  machineId: text().primaryKey(),
});
