import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const idempotentResponses = sqliteTable(
  'idempotent_responses',
  {
    /** The device id and the `Idempotency-Key` header. */
    scopedKey: text().primaryKey(),
    requestId: text().notNull(),
    responseJson: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('idempotent_responses_created_at').on(table.createdAt)],
);
