import { ApiError, type LaunchOptions, type ScheduleRun } from '@pennant/shared';
import { and, eq, lte, sql } from 'drizzle-orm';

import { type ScheduleRow, schedules } from '../../db/schema/schedules';
import { deriveUuid } from '../derive-uuid';
import type { ServiceContext } from '../service-context';
import { getNextOccurrence } from './recurrence';

const MAX_LATENESS_MS = 60 * 60_000;

/** What schedules need from the session services. */
export interface SessionLauncher {
  /** Throws the `ApiError` that a launch would, and changes nothing. */
  validateLaunch(options: LaunchOptions): Promise<unknown>;
  launchSession(options: LaunchOptions, sessionId: string): Promise<unknown>;
  hasSession(sessionId: string): boolean;
}

/**
 * Launches each due occurrence exactly once. The session's id is derived from the occurrence, and the
 * schedule advances only afterwards, so after a crash between the two the session is found, not repeated.
 */
export class ScheduleRunner {
  private readonly dueSchedules;

  constructor(
    private readonly context: Pick<ServiceContext, 'database' | 'logger'>,
    private readonly launcher: SessionLauncher,
  ) {
    this.dueSchedules = context.database
      .select()
      .from(schedules)
      .where(and(eq(schedules.status, 'pending'), lte(schedules.runAt, sql.placeholder('now'))))
      .orderBy(schedules.runAt)
      .prepare();
  }

  /** A repeating schedule that is still due afterwards is handled by the next call. */
  async runDueSchedules(): Promise<void> {
    for (const schedule of this.dueSchedules.all({ now: new Date().toISOString() })) {
      this.advanceSchedule(schedule, await this.runOccurrence(schedule));
    }
  }

  private async runOccurrence({ id, runAt, launchOptions }: ScheduleRow): Promise<ScheduleRun> {
    const sessionId = deriveUuid(`${id} ${runAt}`);
    const createFailedRun = (code: string, message: string) => ({
      scheduledAt: runAt,
      sessionId: null,
      failure: { code, message },
    });

    if (!this.launcher.hasSession(sessionId)) {
      if (Date.now() - Date.parse(runAt) >= MAX_LATENESS_MS) {
        return createFailedRun(
          'missed',
          `The machine was asleep or the server was off for an hour after ${runAt}`,
        );
      }
      try {
        await this.launcher.launchSession(launchOptions, sessionId);
      } catch (error) {
        this.context.logger.warn({ err: error, scheduleId: id }, 'Scheduled launch failed');
        return error instanceof ApiError
          ? createFailedRun(error.code, error.message)
          : createFailedRun(
              'internal_error',
              'The launch failed unexpectedly. The server log has the cause.',
            );
      }
    }
    return { scheduledAt: runAt, sessionId, failure: null };
  }

  private advanceSchedule(schedule: ScheduleRow, lastRun: ScheduleRun): void {
    // Occurrences that are already too late are skipped, and one that is less late still launches.
    const searchStart = Math.max(Date.parse(schedule.runAt), Date.now() - MAX_LATENESS_MS);
    const nextOccurrence = getNextOccurrence(schedule, new Date(searchStart));
    this.context.database
      .update(schedules)
      .set(
        nextOccurrence
          ? { lastRun, runAt: nextOccurrence.toISOString() }
          : { lastRun, status: lastRun.failure ? 'failed' : 'launched' },
      )
      .where(eq(schedules.id, schedule.id))
      .run();
  }
}
