import { expect, test } from 'vitest';

import { convertRateLimitEvent } from './convert-metadata';

test('converts a fraction and Unix seconds to a percentage and a timestamp', () => {
  const info = {
    status: 'allowed_warning',
    rateLimitType: 'five_hour',
    utilization: 0.92,
    resetsAt: 1_800_000_000,
  };

  expect(convertRateLimitEvent(info)).toMatchObject([
    { rateLimit: { windowMinutes: 300, usedPct: 92, resetsAt: '2027-01-15T08:00:00.000Z' } },
  ]);
});

test('reports nothing when the event has no utilization', () => {
  expect(convertRateLimitEvent({ status: 'allowed', rateLimitType: 'five_hour' })).toEqual([]);
});
