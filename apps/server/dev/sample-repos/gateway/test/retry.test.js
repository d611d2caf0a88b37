import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getRetryDelayMs, isRetryable } from '../src/retry.js';

test('does not retry a client error', () => {
  assert.equal(isRetryable(400), false);
});

test('doubles the delay after each attempt', () => {
  assert.deepEqual([0, 1, 2].map(getRetryDelayMs), [250, 500, 1000]);
});

test('never waits longer than a minute', () => {
  assert.ok(getRetryDelayMs(12) <= 60_000);
});
