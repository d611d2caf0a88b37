import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const repoSettings = sqliteTable('repo_settings', {
  repo: text().primaryKey(),
  copyPaths: text({ mode: 'json' }).$type<string[]>().notNull(),
  setupCommand: text(),
});
