import { ApiError, type LaunchRequest, type Schedule, type ScheduleUpdate } from '@pennant/shared';
import { desc, eq, ne } from 'drizzle-orm';
import pLimit from 'p-limit';

import { type ScheduleRow, schedules } from '../../db/schema/schedules';
import type { ServiceContext } from '../service-context';
import { assertTimeZone, getFirstOccurrence, type RecurrenceRule } from './recurrence';
import { ScheduleRunner, type SessionLauncher } from './schedule-runner';

/** The wall clock is polled, because a timer does not advance while the machine sleeps. */
const POLL_INTERVAL_MS = 1000;
const MAX_LISTED_ENDED_COUNT = 50;

function resolveTiming({ anchorAt, recurrence, timeZone }: RecurrenceRule) {
  assertTimeZone(timeZone);
  const anchor = new Date(anchorAt);
  const now = new Date();
  if (anchor <= now) {
    throw new ApiError(
      'run_at_in_past',
      `runAt must be later than ${now.toISOString()}, received ${anchorAt}`,
    );
  }
  const rule = { anchorAt: anchor.toISOString(), recurrence, timeZone };
  return { ...rule, runAt: getFirstOccurrence(rule).toISOString() };
}

export class ScheduleService {
  private readonly runner: ScheduleRunner;
  /** Launches, edits and cancellations run one at a time, so none acts on a stale row. */
  private readonly runExclusively = pLimit(1);
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: Pick<ServiceContext, 'database' | 'logger' | 'machineId'>,
    private readonly launcher: SessionLauncher,
  ) {
    this.runner = new ScheduleRunner(context, launcher);
  }

  start(): void {
    this.pollTimer = setInterval(() => {
      if (this.runExclusively.activeCount === 0) {
        this.runDueSchedules().catch((error) =>
          this.context.logger.error({ err: error }, 'Failed to run schedules'),
        );
      }
    }, POLL_INTERVAL_MS);
  }

  /** Resolves after the launch in progress. */
  stop(): Promise<void> {
    clearInterval(this.pollTimer);
    return this.runExclusively(() => undefined);
  }

  runDueSchedules(): Promise<void> {
    return this.runExclusively(() => this.runner.runDueSchedules());
  }

  /** Lists the pending schedules, soonest first, and then the latest ended ones. */
  listSchedules(): Schedule[] {
    const selectSchedules = () => this.context.database.select().from(schedules);
    return [
      ...selectSchedules().where(eq(schedules.status, 'pending')).orderBy(schedules.runAt).all(),
      ...selectSchedules()
        .where(ne(schedules.status, 'pending'))
        .orderBy(desc(schedules.runAt))
        .limit(MAX_LISTED_ENDED_COUNT)
        .all(),
    ].map((row) => this.toSchedule(row));
  }

  /** Repeating a call with the same `id` returns the existing schedule. */
  async createSchedule(request: LaunchRequest & { runAt: string }, id: string): Promise<Schedule> {
    if (!this.findRow(id)) {
      const {
        runAt,
        recurrence = 'once',
        timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
        ...options
      } = request;
      const timing = resolveTiming({ anchorAt: runAt, recurrence, timeZone });
      const launchOptions = { ...options, autonomous: true };
      await this.launcher.validateLaunch(launchOptions);
      this.context.database
        .insert(schedules)
        .values({ id, launchOptions, status: 'pending', ...timing })
        .run();
    }
    return this.toSchedule(this.getRow(id));
  }

  updateSchedule(id: string, update: ScheduleUpdate): Promise<Schedule> {
    return this.runExclusively(async () => {
      const row = this.getPendingRow(id);
      const { runAt = row.runAt, recurrence = row.recurrence, timeZone = row.timeZone, ...options } = update;
      // An edit form sends the unchanged time too, and a daylight-saving gap may have shifted that occurrence.
      const hasSameTiming =
        Date.parse(runAt) === Date.parse(row.runAt) &&
        recurrence === row.recurrence &&
        timeZone === row.timeZone;
      const timing = hasSameTiming ? undefined : resolveTiming({ anchorAt: runAt, recurrence, timeZone });
      const launchOptions = {
        ...row.launchOptions,
        // These belong to the previous repository and model.
        ...(options.repo && options.repo !== row.launchOptions.repo && { worktree: null, baseBranch: null }),
        ...(options.model && options.model !== row.launchOptions.model && { agentType: undefined }),
        ...options,
        autonomous: true,
      };
      await this.launcher.validateLaunch(launchOptions);
      return this.updateRow(id, { launchOptions, ...timing });
    });
  }

  /** Cancelling a cancelled schedule succeeds, so that a client can retry. */
  cancelSchedule(id: string): Promise<Schedule> {
    return this.runExclusively(() => {
      const row = this.getRow(id);
      return row.status === 'cancelled'
        ? this.toSchedule(row)
        : this.updateRow(this.getPendingRow(id).id, { status: 'cancelled' });
    });
  }

  private findRow(id: string): ScheduleRow | undefined {
    return this.context.database.select().from(schedules).where(eq(schedules.id, id)).get();
  }

  private getRow(id: string): ScheduleRow {
    const row = this.findRow(id);
    if (!row) {
      throw new ApiError('not_found', `No schedule has id ${JSON.stringify(id)}`);
    }
    return row;
  }

  private getPendingRow(id: string): ScheduleRow {
    const row = this.getRow(id);
    if (row.status !== 'pending') {
      throw new ApiError(
        'schedule_not_pending',
        `The schedule's status must be pending, and is ${row.status}`,
        {
          schedule: this.toSchedule(row),
        },
      );
    }
    return row;
  }

  private updateRow(id: string, changes: Partial<ScheduleRow>): Schedule {
    this.context.database.update(schedules).set(changes).where(eq(schedules.id, id)).run();
    return this.toSchedule(this.getRow(id));
  }

  private toSchedule({ launchOptions, anchorAt, ...row }: ScheduleRow): Schedule {
    return {
      ...launchOptions,
      worktree: launchOptions.worktree ?? null,
      ...row,
      machineId: this.context.machineId,
    };
  }
}
