import { expect, test } from 'vitest';

import { getFirstOccurrence, getNextOccurrence } from './recurrence';

function listOccurrences(anchorAt: string, recurrence, timeZone = 'America/New_York', count = 3) {
  const rule = { anchorAt, recurrence, timeZone };
  const occurrences = [getFirstOccurrence(rule)];
  while (occurrences.length < count) {
    occurrences.push(getNextOccurrence(rule, occurrences.at(-1)));
  }
  return occurrences.map((date) => date.toISOString().slice(0, 16));
}

test('daily keeps the wall-clock time across the start of daylight saving', () => {
  expect(listOccurrences('2027-03-13T09:00:00-05:00', 'daily')).toEqual([
    '2027-03-13T14:00',
    '2027-03-14T13:00',
    '2027-03-15T13:00',
  ]);
});

test('a time that daylight saving skips runs when the clocks change, on that day only', () => {
  expect(listOccurrences('2027-03-13T02:30:00-05:00', 'daily')).toEqual([
    '2027-03-13T07:30',
    '2027-03-14T07:00',
    '2027-03-15T06:30',
  ]);
});

test.each([
  ['America/New_York', '2027-11-06T01:30:00-04:00', '2027-11-08T06:30'],
  ['Europe/Berlin', '2027-10-30T02:30:00+02:00', '2027-11-01T01:30'],
  ['Australia/Sydney', '2027-04-03T02:30:00+11:00', '2027-04-04T16:30'],
])('a time that occurs twice in %s runs once', (timeZone, anchorAt, expectedThird) => {
  expect(listOccurrences(anchorAt, 'daily', timeZone)[2]).toBe(expectedThird);
});

test('the next occurrence from inside the repeated hour is on the next day', () => {
  const rule = { anchorAt: '2027-11-06T01:30:00-04:00', recurrence: 'daily', timeZone: 'America/New_York' };

  expect(getNextOccurrence(rule, new Date('2027-11-07T01:10:00-05:00'))).toEqual(
    new Date('2027-11-08T01:30:00-05:00'),
  );
});

test("weekdays skips the weekend of the rule's time zone", () => {
  expect(listOccurrences('2027-01-15T00:30:00+09:00', 'weekdays', 'Asia/Tokyo')).toEqual([
    '2027-01-14T15:30',
    '2027-01-17T15:30',
    '2027-01-18T15:30',
  ]);
});

test('weekdays that is anchored on a Saturday starts on Monday', () => {
  expect(listOccurrences('2027-01-16T09:00:00Z', 'weekdays', 'UTC', 1)).toEqual(['2027-01-18T09:00']);
});

test("weekly repeats on the anchor's weekday", () => {
  expect(listOccurrences('2027-01-17T09:00:00Z', 'weekly', 'UTC')).toEqual([
    '2027-01-17T09:00',
    '2027-01-24T09:00',
    '2027-01-31T09:00',
  ]);
});
