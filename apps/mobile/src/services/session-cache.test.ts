import { FakeBackend } from '../../test/support/fake-backend';
import { createPermission, createSession } from '../../test/support/fixtures';
import { startTestServices } from '../../test/support/start-test-services';

const LATER = '2027-01-10T09:05:00.000Z';

async function startWithSessions(sessions = [createSession()]) {
  const backend = new FakeBackend();
  const studio = backend.addServer({ sessions });
  const { services, getCachedSessions } = await startTestServices({ backend });

  /** Delivers `session` on the socket after the server has built the poll's response. */
  async function pollWithConcurrentUpdate(session) {
    studio.handle('listSessions', () => {
      studio.emit('session', session);
      return sessions;
    });
    await services.refreshServer('studio');
  }
  return { studio, services, pollWithConcurrentUpdate, getSessions: () => getCachedSessions('studio') };
}

test('keeps a socket update that is newer than the poll in flight', async () => {
  const { pollWithConcurrentUpdate, getSessions } = await startWithSessions();

  await pollWithConcurrentUpdate(createSession({ status: 'idle', updatedAt: LATER }));

  expect(getSessions()[0].status).toBe('idle');
});

test('keeps a session that was launched while a poll was in flight', async () => {
  const { pollWithConcurrentUpdate, getSessions } = await startWithSessions();

  await pollWithConcurrentUpdate(createSession({ id: 'session-2' }));

  expect(getSessions().map(({ id }) => id)).toEqual(['session-2', 'session-1']);
});

test('does not restore a session that was archived while a poll was in flight', async () => {
  const { pollWithConcurrentUpdate, getSessions } = await startWithSessions();

  await pollWithConcurrentUpdate(createSession({ archivedAt: LATER, updatedAt: LATER }));

  expect(getSessions()).toEqual([]);
});

test('ignores a response that is older than the cached session', async () => {
  const { services, getSessions } = await startWithSessions([
    createSession({ status: 'idle', updatedAt: LATER }),
  ]);

  services.sessionCache.applySession('studio', createSession({ status: 'running' }));

  expect(getSessions()[0].status).toBe('idle');
});

test('removes a request that was decided on another device', async () => {
  const { studio, getSessions } = await startWithSessions([
    createSession({ pendingPermissions: [createPermission()] }),
  ]);

  studio.emit('permission', createPermission({ status: 'approved' }));

  expect(getSessions()[0].pendingPermissions).toEqual([]);
});

test('drops a socket payload that does not match its schema', async () => {
  const { studio, getSessions } = await startWithSessions();

  studio.emit('session', { id: 'session-1', title: 42 });

  expect(getSessions()).toEqual([createSession()]);
});

test('keeps the identity of an unchanged session that moved in the list', async () => {
  const { studio, services, getSessions } = await startWithSessions();
  const [cachedSession] = getSessions();
  studio.sessions.unshift(createSession({ id: 'session-2' }));

  await services.refreshServer('studio');

  expect(getSessions()[1]).toBe(cachedSession);
});
