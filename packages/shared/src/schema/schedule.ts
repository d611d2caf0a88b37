import * as z from 'zod';

import { launchOptionsSchema, launchRequestSchema, recurrenceSchema } from './launch';
import { idSchema, timestampSchema } from './primitives';

export const scheduleRunSchema = z.object({
  scheduledAt: timestampSchema,
  sessionId: idSchema.nullable(),
  /** `code` is `missed` or the `ErrorCode` of the failed launch. */
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type ScheduleRun = z.infer<typeof scheduleRunSchema>;

export const scheduleSchema = launchOptionsSchema.extend({
  id: idSchema,
  machineId: idSchema,
  /** The next occurrence while `status` is `pending`. */
  runAt: timestampSchema,
  recurrence: recurrenceSchema,
  timeZone: z.string(),
  /** A repeating schedule stays `pending`, and `lastRun` holds its latest outcome. */
  status: z.enum(['pending', 'launched', 'failed', 'cancelled']),
  lastRun: scheduleRunSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleUpdateSchema = launchRequestSchema.partial();
export type ScheduleUpdate = z.infer<typeof scheduleUpdateSchema>;

export const SCHEDULE_ENDPOINTS = {
  listSchedules: { method: 'GET', path: '/schedules', response: z.array(scheduleSchema) },
  updateSchedule: {
    method: 'PATCH',
    path: '/schedules/:id',
    body: scheduleUpdateSchema,
    response: scheduleSchema,
  },
  cancelSchedule: { method: 'DELETE', path: '/schedules/:id', response: scheduleSchema },
} as const;
