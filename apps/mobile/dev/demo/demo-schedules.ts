import {
  ApiError,
  type LaunchRequest,
  type Recurrence,
  type Schedule,
  type ScheduleUpdate,
  type Session,
} from '@pennant/shared';
import moment from 'moment';

import { getModel } from './data/models';
import { createId, type DemoState, getById, getRepo } from './demo-state';

const LAST_ISO_WEEKDAY = 5;

function parseRunAt(runAt: string): string {
  if (moment(runAt).isSameOrBefore()) {
    throw new ApiError('run_at_in_past', `runAt must be in the future, received ${runAt}`);
  }
  return moment(runAt).toISOString();
}

/** The demo runs on the phone, so local time is the schedule's time zone. */
function getNextRunAt(runAt: string, recurrence: Recurrence): string {
  const nextTime = moment(runAt);
  do {
    nextTime.add(1, recurrence === 'weekly' ? 'week' : 'day');
  } while (nextTime.isBefore() || (recurrence === 'weekdays' && nextTime.isoWeekday() > LAST_ISO_WEEKDAY));
  return nextTime.toISOString();
}

export function createSchedule(state: DemoState, request: LaunchRequest & { runAt: string }): Schedule {
  const schedule: Schedule = {
    ...request,
    id: createId('schedule'),
    machineId: state.machine.id,
    repo: getRepo(state, request.repo).path,
    agentType: getModel(request.model).agentType,
    autonomous: true,
    runAt: parseRunAt(request.runAt),
    recurrence: request.recurrence ?? 'once',
    timeZone: request.timeZone ?? 'UTC',
    status: 'pending',
    lastRun: null,
  };
  state.schedules.push(schedule);
  return schedule;
}

export function updateSchedule(
  state: DemoState,
  id: string,
  changes: ScheduleUpdate | { status: 'cancelled' },
): Schedule {
  const schedule = getById(state.schedules, id);
  if (schedule.status !== 'pending') {
    throw new ApiError('schedule_not_pending', `schedule ${id} is ${schedule.status}`);
  }
  const runAt = 'runAt' in changes && changes.runAt ? parseRunAt(changes.runAt) : schedule.runAt;
  return Object.assign(schedule, changes, { runAt });
}

export function startDueSchedules(state: DemoState, launchSession: (schedule: Schedule) => Session): void {
  for (const schedule of state.schedules) {
    if (schedule.status !== 'pending' || moment(schedule.runAt).isAfter()) {
      continue;
    }
    schedule.lastRun = { scheduledAt: schedule.runAt, sessionId: launchSession(schedule).id, failure: null };
    if (schedule.recurrence === 'once') {
      schedule.status = 'launched';
    } else {
      schedule.runAt = getNextRunAt(schedule.runAt, schedule.recurrence);
    }
  }
}
