import type { AllowRule, AutonomyTier } from '@pennant/shared';
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const autonomyPolicies = sqliteTable('autonomy_policies', {
  id: integer('id').primaryKey(),
  tier: text('tier').$type<AutonomyTier>().notNull(),
  spendCapUsd: real('spend_cap_usd'),
  pushAllowlist: text('push_allowlist', { mode: 'json' }).$type<string[]>().notNull(),
});

export const allowRules = sqliteTable(
  'allow_rules',
  {
    id: text('id').primaryKey(),
    repo: text('repo').notNull(),
    kind: text('kind').$type<AllowRule['kind']>().notNull(),
    value: text('value').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [uniqueIndex('allow_rules_target').on(table.repo, table.kind, table.value)],
);
