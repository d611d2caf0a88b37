import type { LaunchOptions, Recurrence, Schedule, ScheduleRun } from '@pennant/shared';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const schedules = sqliteTable(
  'schedules',
  {
    id: text().primaryKey(),
    launchOptions: text({ mode: 'json' }).$type<LaunchOptions>().notNull(),
    /** The time that the user chose. Its wall-clock time and weekday in `timeZone` define the recurrence. */
    anchorAt: text().notNull(),
    runAt: text().notNull(),
    recurrence: text().$type<Recurrence>().notNull(),
    timeZone: text().notNull(),
    status: text().$type<Schedule['status']>().notNull(),
    lastRun: text({ mode: 'json' }).$type<ScheduleRun>(),
  },
  (table) => [index('schedules_status_run_at').on(table.status, table.runAt)],
);

export type ScheduleRow = typeof schedules.$inferSelect;
