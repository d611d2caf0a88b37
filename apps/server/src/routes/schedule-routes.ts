import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

export function createScheduleRoutes({ schedules }: Services): Route[] {
  return [
    defineRoute('listSchedules', () => schedules.listSchedules()),
    defineRoute('updateSchedule', ({ params, body }) => schedules.updateSchedule(params.id, body)),
    defineRoute('cancelSchedule', ({ params }) => schedules.cancelSchedule(params.id)),
  ];
}
