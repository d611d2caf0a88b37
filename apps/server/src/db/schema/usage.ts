import type { ModelPrice } from '@pennant/shared';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

function createUsageColumns() {
  return {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    model: text('model').notNull(),
    /** Calendar day in the server's time zone. */
    day: text('day').notNull(),
    inputTokens: integer('input_tokens').notNull(),
    outputTokens: integer('output_tokens').notNull(),
    cacheReadTokens: integer('cache_read_tokens').notNull(),
    cacheWriteTokens: integer('cache_write_tokens').notNull(),
    /** What the price library charges beyond its base prices. It depends on each request, not on the sums. */
    surchargeUsd: real('surcharge_usd').notNull().default(0),
  };
}

/** One row per model request, so that a repeated report replaces the earlier one. */
export const usageEntries = sqliteTable(
  'usage_entries',
  { ...createUsageColumns(), usageId: text('usage_id').notNull() },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.usageId] }),
    index('usage_entries_usage_id').on(table.usageId),
  ],
);

/** The sums of `usageEntries`, updated in the same transaction. */
export const usageTotals = sqliteTable('usage_totals', createUsageColumns(), (table) => [
  primaryKey({ columns: [table.sessionId, table.model, table.day] }),
  index('usage_totals_day').on(table.day),
]);

/** Library prices are copied here on use, so that listing sessions never loads the library. */
export const modelPrices = sqliteTable(
  'model_prices',
  {
    model: text('model').notNull(),
    source: text('source').$type<ModelPrice['source']>().notNull(),
    inputUsd: real('input_usd').notNull(),
    outputUsd: real('output_usd').notNull(),
    cacheReadUsd: real('cache_read_usd').notNull(),
    cacheWriteUsd: real('cache_write_usd').notNull(),
  },
  (table) => [primaryKey({ columns: [table.model, table.source] })],
);
