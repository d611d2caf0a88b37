import type { AgentModel, AgentType } from '@pennant/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The models that each agent last reported. */
export const modelLists = sqliteTable('model_lists', {
  agentType: text('agent_type').$type<AgentType>().primaryKey(),
  models: text('models', { mode: 'json' }).$type<AgentModel[]>().notNull(),
  listedAtMs: integer('listed_at_ms').notNull(),
});
