import { expect, test, vi } from 'vitest';

import { openTestDatabase } from '../../test/support/test-database';
import { IdempotencyStore } from './idempotency-store';

test('concurrent repeats execute once', async () => {
  const store = new IdempotencyStore(openTestDatabase());
  const execute = vi.fn(async () => 'response');

  const responses = await Promise.all([1, 2, 3].map(() => store.executeOnce('key', 'request', execute)));

  expect(responses).toEqual(['response', 'response', 'response']);
  expect(execute).toHaveBeenCalledOnce();
});

test('a repeat after a restart returns the first response', async () => {
  const database = openTestDatabase();
  await new IdempotencyStore(database).executeOnce('key', 'request', async () => 'first');

  expect(await new IdempotencyStore(database).executeOnce('key', 'request', async () => 'second')).toBe(
    'first',
  );
});

test('a key that is reused for another request is rejected', async () => {
  const store = new IdempotencyStore(openTestDatabase());
  await store.executeOnce('key', 'request', async () => '');

  await expect(store.executeOnce('key', 'other', async () => '')).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('a failed request is retried with the same requestId', async () => {
  const store = new IdempotencyStore(openTestDatabase());
  const execute = vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('response');
  await expect(store.executeOnce('key', 'request', execute)).rejects.toThrow('failed');

  await store.executeOnce('key', 'request', execute);

  expect(execute.mock.calls[1]).toEqual(execute.mock.calls[0]);
});
