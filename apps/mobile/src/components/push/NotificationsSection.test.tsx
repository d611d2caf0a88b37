import { ApiError } from '@pennant/shared';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/fakes/create-fake-adapters';
import { addPushServer, SERVER_DEVICE_ID } from '../../../test/support/add-push-server';
import { setAppState } from '../../../test/support/app-state';
import { FakeBackend } from '../../../test/support/fake-backend';
import { pressControl } from '../../../test/support/press-control';
import { renderScreen } from '../../../test/support/render-screen';
import { DeleteServerRow } from '../settings/DeleteServerRow';
import { NotificationsSection } from './NotificationsSection';

const TOGGLE = 'Send to this phone';

async function renderSection({ gatewayState = {}, isDemo = false, ...serverOptions } = {}) {
  const backend = new FakeBackend();
  const fixture = addPushServer(backend, serverOptions);
  const platformAdapters = createFakeAdapters();
  const isPermitted = serverOptions.isEnabled ?? false;
  const gateway = Object.assign(platformAdapters.pushGateway, { isPermitted, ...gatewayState });
  const { id, name, baseUrl, machineId } = fixture.server;
  const server = { id, name, baseUrl, machineId, isDemo };
  const TestScreen = () => (
    <>
      <NotificationsSection server={server} />
      <DeleteServerRow server={server} />
    </>
  );
  await renderScreen(TestScreen, {
    backend,
    platformAdapters,
    name: 'ServerSettings',
    params: { serverId: id },
  });
  return { ...fixture, gateway };
}

test('turning it on registers this phone and adds it to the allowlist', async () => {
  const { policy, pushStatus } = await renderSection();

  await pressControl('switch', TOGGLE);

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(policy.pushAllowlist).toEqual(['other-phone', SERVER_DEVICE_ID]);
  expect(pushStatus.registeredDeviceIds).toEqual([SERVER_DEVICE_ID]);
});

test('turning it off removes only this phone', async () => {
  const { policy, gateway } = await renderSection({ isEnabled: true });

  await pressControl('switch', TOGGLE);

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(policy.pushAllowlist).toEqual(['other-phone']);
  expect(gateway.registeredMachineIds.size).toBe(0);
});

test('a denied permission is explained, with a link to the system settings', async () => {
  const { gateway, policy } = await renderSection({ gatewayState: { grantsPermission: false } });
  await pressControl('switch', TOGGLE);
  expect(await screen.findByText(/only checks for requests while it’s open/)).toBeOnTheScreen();

  await pressControl('button', 'Settings');

  expect(gateway.systemSettingsOpenCount).toBe(1);
  expect(policy.pushAllowlist).toEqual(['other-phone']);
});

test('notices a permission that was granted in the system settings', async () => {
  const { gateway } = await renderSection({ isEnabled: true, gatewayState: { isPermitted: false } });
  await screen.findByText('Blocked');

  await act(async () => setAppState('background'));
  gateway.isPermitted = true;
  await act(async () => setAppState('active'));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('names the missing distributor on Android', async () => {
  const gatewayState = { registration: { platform: 'android' }, registrationFailure: 'no_distributor' };
  await renderSection({ gatewayState, status: { iosTransport: null } });

  await pressControl('switch', TOGGLE);

  expect(await screen.findByText(/needs a UnifiedPush app/)).toBeOnTheScreen();
});

test('cannot be turned on for an iPhone when the server has no relay', async () => {
  await renderSection({ status: { iosTransport: null } });

  expect(await screen.findByText(/needs an Apple push key or a relay/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('stays off when the server cannot be reached', async () => {
  const { server } = await renderSection();
  await screen.findByRole('switch');
  server.availability = 'refused';

  await pressControl('switch', TOGGLE);

  expect(await screen.findByText(/Couldn’t confirm the change/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a test push updates the status', async () => {
  const { server, pushStatus } = await renderSection({ isEnabled: true });
  server.handle('sendTestPush', () =>
    Object.assign(pushStatus, { lastDelivery: { at: new Date().toISOString(), error: null } }),
  );

  await pressControl('button', 'Send a test');

  expect(await screen.findByText('Working')).toBeOnTheScreen();
});

test('a failed test push shows its cause', async () => {
  const { server } = await renderSection({ isEnabled: true });
  server.handle('sendTestPush', () => {
    throw new ApiError('push_delivery_failed', 'the relay answered 401');
  });

  await pressControl('button', 'Send a test');

  expect(await screen.findByText(/the relay answered 401/)).toBeOnTheScreen();
});

test('in the demo it explains itself and cannot be turned on', async () => {
  const { server } = await renderSection({ isDemo: true });

  expect(screen.getByText(/The demo sends no notifications/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(server.getRequests('getPushStatus')).toEqual([]);
});

test('deleting the server unregisters this phone', async () => {
  const { gateway, pushStatus } = await renderSection({ isEnabled: true });
  await waitFor(() => expect(gateway.registeredMachineIds.size).toBe(1));

  await pressControl('button', 'Delete server');
  await pressControl('button', 'Delete');

  await waitFor(() => expect(gateway.registeredMachineIds.size).toBe(0));
  expect(pushStatus.registeredDeviceIds).toEqual([]);
});
