import { setAppState } from '../../test/support/app-state';
import { createTestServices } from '../../test/support/create-test-services';
import { FakeBackend } from '../../test/support/fake-backend';
import { startTestServices } from '../../test/support/start-test-services';

/** Makes another host answer at the server's address, and forgets the earlier traffic. */
function replaceHost(server) {
  server.machine.id = 'other-machine';
  server.requests.length = 0;
  server.sockets.length = 0;
}

function expectNoCredentialsSent(server) {
  expect(server.requests.length).toBeGreaterThan(0);
  expect(server.requests.filter(({ headers }) => headers.Authorization || headers['X-Proxy-Key'])).toEqual(
    [],
  );
  expect(server.sockets).toEqual([]);
}

let backend;
beforeEach(() => {
  backend = new FakeBackend();
});

test('checks the identity without a token before the first request over http', async () => {
  const studio = backend.addServer();

  await startTestServices({ backend });

  expect(studio.requests.map(({ name, headers }) => [name, headers.Authorization])).toEqual([
    ['getIdentity', undefined],
    ['listMachines', 'Bearer studio-token'],
    ['listSessions', 'Bearer studio-token'],
  ]);
});

test('skips the identity check over https', async () => {
  const studio = backend.addServer({ baseUrl: 'https://studio.example/agents' });

  await startTestServices({ backend });

  expect(studio.requests.map(({ name }) => name)).toEqual(['listMachines', 'listSessions']);
});

test('sends neither the token nor the proxy headers to a host with another machineId', async () => {
  const studio = backend.addServer();
  const services = await createTestServices({ backend });
  await services.serverRegistry.updateServer(
    'studio',
    {},
    { token: studio.token, headers: { 'X-Proxy-Key': 'secret' } },
  );
  replaceHost(studio);

  await expect(services.request('studio', 'listSessions', {})).rejects.toMatchObject({
    kind: 'not_this_server',
  });
  expectNoCredentialsSent(studio);
});

test('checks the identity again on a return to the foreground', async () => {
  const studio = backend.addServer();
  await startTestServices({ backend });
  setAppState('background');
  replaceHost(studio);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(10_000);

  expectNoCredentialsSent(studio);
});

test('checks the identity again after a failure', async () => {
  const studio = backend.addServer();
  await startTestServices({ backend });
  studio.availability = 'refused';
  await jest.advanceTimersByTimeAsync(5_000);
  replaceHost(studio);

  studio.availability = 'online';
  await jest.advanceTimersByTimeAsync(10_000);

  expectNoCredentialsSent(studio);
});

test('checks the identity again before it reconnects a socket', async () => {
  const studio = backend.addServer();
  await startTestServices({ backend });

  studio.disconnectSockets();
  replaceHost(studio);
  await jest.advanceTimersByTimeAsync(10_000);

  expectNoCredentialsSent(studio);
});

test('checks the identity before each request while no UI is running', async () => {
  const studio = backend.addServer();
  const services = await createTestServices({ backend });

  await services.request('studio', 'listSessions', {});
  await services.request('studio', 'listSessions', {});

  expect(studio.getRequests('getIdentity')).toHaveLength(2);
});

test('sends the proxy headers with the identity check once a proxy asks for a sign-in', async () => {
  const studio = backend.addServer();
  const serverAdapter = backend.httpAdapter;
  backend.httpAdapter = async (config) =>
    config.headers['X-Proxy-Key'] ? serverAdapter(config) : { status: 302, data: '', headers: {}, config };
  const services = await createTestServices({ backend });
  await services.serverRegistry.updateServer(
    'studio',
    {},
    { token: studio.token, headers: { 'X-Proxy-Key': 'secret' } },
  );

  await expect(services.request('studio', 'listSessions', {})).resolves.toEqual([]);
});
