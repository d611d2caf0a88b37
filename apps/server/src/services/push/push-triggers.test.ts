import { EventEmitter } from 'node:events';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { PushQueue } from './push-queue';
import { PushTriggers } from './push-triggers';

const PERMISSION = { id: 'request', sessionId: 'session', status: 'pending', unconfirmedDecision: null };
const SESSION = { id: 'session', isInTerminal: true, isUnread: false, queuedMessageCount: 0 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function subscribeToExternalSession({ isInTerminal = true } = {}) {
  const eventBus = new EventEmitter();
  const sentTypes = [];
  const queue = new PushQueue({ broadcastMessage: async ({ type }) => void sentTypes.push(type) });
  const sessions = { findRow: () => ({ launchSource: 'external', isInTerminal }), listActiveRows: () => [] };
  new PushTriggers(queue, sessions).subscribe(eventBus);
  return {
    sentTypes,
    emitPermission: (changes = {}) => eventBus.emit('permissionChanged', { ...PERMISSION, ...changes }),
    emitSession: (changes) => eventBus.emit('sessionChanged', { ...SESSION, ...changes }),
  };
}

test("delays an external session's request by 30 seconds", async () => {
  const { sentTypes, emitPermission } = subscribeToExternalSession();

  emitPermission();

  await vi.advanceTimersByTimeAsync(29_999);
  expect(sentTypes).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(sentTypes).toEqual(['permission']);
});

test('does not delay the request of an external session that the server has resumed', async () => {
  const { sentTypes, emitPermission } = subscribeToExternalSession({ isInTerminal: false });

  emitPermission();

  await vi.advanceTimersByTimeAsync(0);
  expect(sentTypes).toEqual(['permission']);
});

test.each([
  ['in the terminal', { status: 'approved' }],
  ['on a phone', { unconfirmedDecision: 'approve' }],
])('an answer %s during the delay cancels the push', async (_name, answer) => {
  const { sentTypes, emitPermission } = subscribeToExternalSession();
  emitPermission();
  await vi.advanceTimersByTimeAsync(10_000);

  emitPermission(answer);

  await vi.runAllTimersAsync();
  expect(sentTypes).toEqual([]);
});

test('pushes no reply for a turn that was typed in the terminal', async () => {
  const { sentTypes, emitSession } = subscribeToExternalSession();

  emitSession({ status: 'running' });
  emitSession({ status: 'idle', isUnread: true });

  await vi.runAllTimersAsync();
  expect(sentTypes).toEqual([]);
});

test('pushes the reply to a message that a phone sent to a terminal session', async () => {
  const { sentTypes, emitSession } = subscribeToExternalSession();

  emitSession({ status: 'idle', queuedMessageCount: 1 });
  emitSession({ status: 'running' });
  emitSession({ status: 'idle', isUnread: true });

  await vi.runAllTimersAsync();
  expect(sentTypes).toEqual(['reply']);
});

test('a new turn during the delay cancels the push of a failure', async () => {
  const { sentTypes, emitSession } = subscribeToExternalSession();
  emitSession({ status: 'running' });
  emitSession({ status: 'failed', isUnread: true });
  await vi.advanceTimersByTimeAsync(10_000);

  emitSession({ status: 'running' });

  await vi.runAllTimersAsync();
  expect(sentTypes).toEqual([]);
});
