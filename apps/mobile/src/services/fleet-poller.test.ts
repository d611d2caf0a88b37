import { setAppState } from '../../test/support/app-state';
import { FakeBackend } from '../../test/support/fake-backend';
import { createSession } from '../../test/support/fixtures';
import { startTestServices } from '../../test/support/start-test-services';
import { selectReachability } from '../stores/reachability-store';

async function startPolling() {
  const backend = new FakeBackend();
  const studio = backend.addServer({ name: 'studio', sessions: [createSession()] });
  const started = await startTestServices({ backend });
  const getReachability = () => selectReachability(started.services.reachabilityStore.getState(), 'studio');
  return {
    ...started,
    studio,
    getReachability,
    getPollCount: () => studio.getRequests('listSessions').length,
  };
}

test('polls every 5 s', async () => {
  const { getPollCount } = await startPolling();

  await jest.advanceTimersByTimeAsync(14_999);

  expect(getPollCount()).toBe(3);
});

test('keeps polling while socket updates arrive more often than the interval', async () => {
  const { studio, getPollCount } = await startPolling();

  for (let second = 0; second < 6; second += 1) {
    studio.emit('session', { ...studio.sessions[0], contextUsedPct: second });
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(getPollCount()).toBe(2);
});

test('backs off to 30 s after three failures', async () => {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  studio.availability = 'refused';
  await startTestServices({ backend });

  await jest.advanceTimersByTimeAsync(10_000 + 29_999);
  expect(studio.requests).toHaveLength(3);

  await jest.advanceTimersByTimeAsync(1);
  expect(studio.requests).toHaveLength(4);
});

test('returns to 5 s after a success', async () => {
  const { studio, services, getPollCount } = await startPolling();
  studio.availability = 'refused';
  await jest.advanceTimersByTimeAsync(20_000);
  studio.availability = 'online';
  await services.refreshServer('studio');
  const pollCount = getPollCount();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(getPollCount()).toBe(pollCount + 1);
});

test('records when an unreachable server was last seen', async () => {
  const { studio, getReachability } = await startPolling();
  const lastSeenAt = new Date().toISOString();
  studio.availability = 'refused';

  await jest.advanceTimersByTimeAsync(5_000);

  expect(getReachability()).toMatchObject({ status: 'unreachable', lastSeenAt, error: { kind: 'refused' } });
});

test('loads one server while another has not answered', async () => {
  const backend = new FakeBackend();
  backend.addServer({ name: 'rack' }).availability = 'unresponsive';
  backend.addServer({ name: 'studio', sessions: [createSession()] });

  const { getCachedSessions } = await startTestServices({ backend });

  expect(getCachedSessions('studio')).toHaveLength(1);
});

test('makes no request and holds no socket in the background', async () => {
  const { studio } = await startPolling();
  const requestCount = studio.requests.length;

  setAppState('background');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(studio.requests).toHaveLength(requestCount);
  expect(studio.sockets.map(({ connected }) => connected)).toEqual([false]);
});

test('does not count a poll that the background interrupted as a failure', async () => {
  const { studio, getReachability } = await startPolling();
  studio.availability = 'unresponsive';
  await jest.advanceTimersByTimeAsync(5_000);

  setAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getReachability().status).toBe('reachable');
});

test('polls and reconnects on a return to the foreground', async () => {
  const { services, getPollCount } = await startPolling();
  setAppState('background');

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(getPollCount()).toBe(2);
  expect(services.getRealtimeChannel('studio').isConnected).toBe(true);
});

test('reconnects a dropped socket after 1 s', async () => {
  const { studio, services } = await startPolling();

  studio.disconnectSockets();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(services.getRealtimeChannel('studio').isConnected).toBe(true);
});
