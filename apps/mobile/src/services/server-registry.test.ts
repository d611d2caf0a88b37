import * as z from 'zod';

import { FakeBackend } from '../../test/support/fake-backend';
import { createSession } from '../../test/support/fixtures';
import { startTestServices } from '../../test/support/start-test-services';
import { DEMO_DRAFT_SCOPE, saveDraft } from '../stores/draft-store';
import { selectActiveServers } from '../stores/server-store';

function dumpStorage({ platformAdapters: { keyValueStorage } }) {
  return keyValueStorage
    .getAllKeys()
    .map((key) => `${key}=${keyValueStorage.getItem(key)}`)
    .join('\n');
}

const getActiveServerNames = (services) =>
  selectActiveServers(services.serverStore.getState()).map(({ name }) => name);

async function startWithDemoAvailable() {
  const backend = new FakeBackend();
  const studio = backend.addServer({ name: 'studio', sessions: [createSession()] });
  const demoBackend = new FakeBackend();
  demoBackend.addServer({ name: 'sample', sessions: [createSession({ title: 'A sample session' })] }).token =
    null;
  const options = { backend, createDemoBackend: () => demoBackend };
  return { ...(await startTestServices(options)), studio, options };
}

test('keeps the token out of the unencrypted storage', async () => {
  const { services, studio } = await startWithDemoAvailable();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(dumpStorage(services)).toContain(studio.baseUrl);
  expect(dumpStorage(services)).not.toContain(studio.token);
});

test('sends the proxy headers, and keeps them out of the unencrypted storage', async () => {
  const { services, studio } = await startWithDemoAvailable();

  await services.serverRegistry.addServer(
    { name: 'studio', baseUrl: studio.baseUrl, machineId: studio.machineId },
    { token: studio.token, headers: { 'X-Proxy-Key': 'proxy-secret' } },
  );
  await jest.advanceTimersByTimeAsync(5_000);

  expect(studio.requests.at(-1).headers['X-Proxy-Key']).toBe('proxy-secret');
  expect(dumpStorage(services)).not.toContain('proxy-secret');
});

test('deletes the token, the cache and the drafts of a removed server', async () => {
  const { services } = await startWithDemoAvailable();
  saveDraft(services.draftStore, 'studio', 'session:session-1', 'Also fix the tests');
  await jest.advanceTimersByTimeAsync(5_000);

  await services.serverRegistry.removeServer('studio');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(dumpStorage(services)).not.toContain('studio');
  expect(services.platformAdapters.secureStorage.getAllKeys()).toEqual([]);
  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('gives an added server a UUID', async () => {
  const { services } = await startTestServices({});

  const server = await services.serverRegistry.addServer(
    { name: 'rack', baseUrl: 'http://rack.local:7420', machineId: 'rack-machine' },
    { token: null, headers: {} },
  );

  expect(z.uuidv4().safeParse(server.id).success).toBe(true);
});

test('updates a machine that is added a second time', async () => {
  const { services, studio } = await startWithDemoAvailable();

  await services.serverRegistry.addServer(
    { name: 'office', baseUrl: studio.baseUrl, machineId: studio.machineId },
    { token: 'new-token', headers: {} },
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(getActiveServerNames(services)).toEqual(['office']);
  expect(studio.requests.at(-1).headers.Authorization).toBe('Bearer new-token');
});

test('neither lists nor polls a saved server during the demo', async () => {
  const { services, studio } = await startWithDemoAvailable();
  const requestCount = studio.requests.length;

  services.serverRegistry.enterDemo();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getActiveServerNames(services)).toEqual(['sample']);
  expect(studio.requests).toHaveLength(requestCount);
});

test('leaves nothing of the demo after exit', async () => {
  const { services, getCachedSessions } = await startWithDemoAvailable();
  services.serverRegistry.enterDemo();
  saveDraft(services.draftStore, DEMO_DRAFT_SCOPE, 'launch:prompt', 'A sample prompt');
  await jest.advanceTimersByTimeAsync(5_000);
  expect(getCachedSessions('sample')).toHaveLength(1);

  services.serverRegistry.exitDemo();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(dumpStorage(services)).not.toContain('sample');
  expect(getCachedSessions('sample')).toBeUndefined();
});

test('resumes the demo after a restart', async () => {
  const { services, stopServices, options } = await startWithDemoAvailable();
  services.serverRegistry.enterDemo();
  stopServices();

  const restarted = await startTestServices({ ...options, platformAdapters: services.platformAdapters });

  expect(getActiveServerNames(restarted.services)).toEqual(['sample']);
});
