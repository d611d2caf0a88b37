import { ApiError } from '@pennant/shared';
import { Cron } from 'croner';

import type { ScheduleRow } from '../../db/schema/schedules';

export type RecurrenceRule = Pick<ScheduleRow, 'anchorAt' | 'recurrence' | 'timeZone'>;

export function assertTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format();
  } catch {
    throw new ApiError(
      'invalid_request',
      `timeZone must be an IANA time zone name, received ${JSON.stringify(timeZone)}`,
    );
  }
}

function createCronPattern({ anchorAt, recurrence, timeZone }: RecurrenceRule): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hourCycle: 'h23',
  }).formatToParts(new Date(anchorAt));
  const { second, minute, hour, weekday } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  const daysOfWeek = { once: weekday, weekly: weekday, daily: '*', weekdays: 'MON-FRI' }[recurrence];
  return `${second} ${minute} ${hour} * * ${daysOfWeek}`;
}

/** Returns the first occurrence after `time` at the anchor's wall-clock time, or null when it does not repeat. */
export function getNextOccurrence(rule: RecurrenceRule, time: Date): Date | null {
  if (rule.recurrence === 'once') {
    return null;
  }
  return new Cron(createCronPattern(rule), { timezone: rule.timeZone }).nextRun(time);
}

/** Returns the anchor, or the following Monday when a `weekdays` rule is anchored on a weekend. */
export function getFirstOccurrence(rule: RecurrenceRule): Date {
  const anchor = new Date(rule.anchorAt);
  const weekday = anchor.toLocaleDateString('en-US', { timeZone: rule.timeZone, weekday: 'short' });
  const isSkipped = rule.recurrence === 'weekdays' && ['Sat', 'Sun'].includes(weekday);
  return isSkipped ? (getNextOccurrence(rule, anchor) ?? anchor) : anchor;
}
