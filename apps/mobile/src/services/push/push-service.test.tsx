import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/fakes/create-fake-adapters';
import { addPushServer, createPushPayload, SERVER_DEVICE_ID } from '../../../test/support/add-push-server';
import { setAppState } from '../../../test/support/app-state';
import { createTestServices } from '../../../test/support/create-test-services';
import { FakeBackend } from '../../../test/support/fake-backend';
import { createPermission, createSession } from '../../../test/support/fixtures';
import { App } from '../../App';

const NEW_REGISTRATION = { platform: 'ios', pushToken: 'cd'.repeat(32) };

function createFixture({ isEnabled = true } = {}) {
  const backend = new FakeBackend();
  const pendingPermissions = [createPermission({ id: 'request-1', sessionId: 'session-1' })];
  const sessions = [createSession({ id: 'session-1', pendingPermissions })];
  const { server } = addPushServer(backend, { isEnabled, sessions });
  server.handle('listEvents', () => []);
  const platformAdapters = createFakeAdapters();
  platformAdapters.pushGateway.isPermitted = true;
  return { backend, platformAdapters, server, gateway: platformAdapters.pushGateway };
}

async function createServices(options) {
  const services = await createTestServices(options);
  services.push.registerBackgroundHandlers();
  return services;
}

async function renderApp(options) {
  const services = await createServices(options);
  render(<App services={services} />);
  await act(async () => undefined);
  return { services };
}

async function expectSessionScreen(server) {
  await waitFor(() => expect(server.getRequests('listEvents')[0]?.params).toEqual({ id: 'session-1' }));
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
}

test('a tap opens the session', async () => {
  const { server, gateway, ...options } = createFixture();
  await renderApp(options);

  await act(() => gateway.pressNotification('open', createPushPayload()));

  await expectSessionScreen(server);
});

test('a tap that launches the app opens the session', async () => {
  const { server, gateway, ...options } = createFixture();
  const services = await createServices(options);

  await gateway.pressNotification('open', createPushPayload());
  render(<App services={services} />);

  await expectSessionScreen(server);
});

test('a tap during the demo leaves it and opens the session', async () => {
  const { server, gateway, ...options } = createFixture();
  const demoBackend = new FakeBackend();
  demoBackend.addServer({ name: 'demo' });
  const { services } = await renderApp({ ...options, createDemoBackend: () => demoBackend });
  await act(async () => services.serverRegistry.enterDemo());

  await act(() => gateway.pressNotification('open', createPushPayload()));

  await expectSessionScreen(server);
});

test('registers a token that changed while the app was in the background', async () => {
  const { server, gateway, ...options } = createFixture();
  await renderApp(options);
  await act(async () => setAppState('background'));

  gateway.registration = NEW_REGISTRATION;
  await act(async () => setAppState('active'));

  await waitFor(() => expect(server.getRequests('registerPushDevice').at(-1).body).toEqual(NEW_REGISTRATION));
});

test('registers an endpoint that the distributor replaced', async () => {
  const { server, gateway, ...options } = createFixture();
  await renderApp(options);

  await act(() => gateway.changeRegistration(server.machineId, NEW_REGISTRATION));

  expect(server.getRequests('registerPushDevice')).toContainEqual(
    expect.objectContaining({ params: { deviceId: SERVER_DEVICE_ID }, body: NEW_REGISTRATION }),
  );
});

test('does not register with a server whose allowlist lacks this phone', async () => {
  const { server, gateway, ...options } = createFixture({ isEnabled: false });

  await renderApp(options);

  await waitFor(() => expect(server.getRequests('getAutonomy')).not.toEqual([]));
  expect(gateway.registeredMachineIds.size).toBe(0);
});

test('on opening, removes the notifications of requests that are no longer pending', async () => {
  const { server: _server, gateway, ...options } = createFixture();
  await gateway.emitPush(createPushPayload());
  await gateway.emitPush(createPushPayload({ notificationId: 'decided', requestId: 'decided' }));

  await renderApp(options);

  await waitFor(() => expect(gateway.notifications).toMatchObject([{ requestId: 'request-1' }]));
});
