import type { Schedule } from '@pennant/shared';

import type { ServerResult } from '../../hooks/use-fan-out-query';
import type { Server } from '../../stores/server-store';

export interface ScheduleListItem {
  key: string;
  server: Server;
  schedule: Schedule;
  section: 'upcoming' | 'past';
  isFirst: boolean;
  isLast: boolean;
}

/** Upcoming schedules, soonest first, then past ones, latest first. */
export function createScheduleListItems(results: ServerResult<Schedule[]>[]): ScheduleListItem[] {
  const entries = results
    .flatMap(({ server, data = [] }) =>
      data.map((schedule) => ({ key: `${server.id}/${schedule.id}`, server, schedule })),
    )
    .sort((a, b) => Date.parse(a.schedule.runAt) - Date.parse(b.schedule.runAt));

  const createSection = (section: ScheduleListItem['section'], sectionEntries: typeof entries) =>
    sectionEntries.map((entry, index) => ({
      ...entry,
      section,
      isFirst: index === 0,
      isLast: index === sectionEntries.length - 1,
    }));

  return [
    ...createSection(
      'upcoming',
      entries.filter(({ schedule }) => schedule.status === 'pending'),
    ),
    ...createSection('past', entries.filter(({ schedule }) => schedule.status !== 'pending').reverse()),
  ];
}
