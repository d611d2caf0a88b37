import { DEFAULT_AUTONOMY_POLICY } from '@pennant/shared';

import type { FakeBackend } from './fake-backend';

/** The id that the server gave this phone's token. It differs from the phone's own device id. */
export const SERVER_DEVICE_ID = 'server-device';

/** Adds a server that keeps an allowlist and a registration. */
export function addPushServer(backend: FakeBackend, { isEnabled = false, sessions = [], status = {} } = {}) {
  const server = backend.addServer({ sessions });
  const enabledDeviceIds = isEnabled ? [SERVER_DEVICE_ID] : [];
  const policy = { ...DEFAULT_AUTONOMY_POLICY, pushAllowlist: ['other-phone', ...enabledDeviceIds] };
  const pushStatus = {
    iosTransport: 'relay',
    vapidPublicKey: 'vapid-key',
    registeredDeviceIds: enabledDeviceIds,
    lastDelivery: null,
    ...status,
  };
  const createdAt = new Date().toISOString();
  server.handle('listDevices', () => [
    { id: SERVER_DEVICE_ID, name: 'Test phone', createdAt, lastSeenAt: null, isCurrent: true },
  ]);
  server.handle('getAutonomy', () => policy);
  server.handle('saveAutonomy', ({ body }) => Object.assign(policy, body));
  server.handle('getPushStatus', () => pushStatus);
  server.handle(
    'registerPushDevice',
    ({ params }) => void (pushStatus.registeredDeviceIds = [params.deviceId]),
  );
  server.handle('unregisterPushDevice', () => void (pushStatus.registeredDeviceIds = []));
  return { server, policy, pushStatus };
}

export function createPushPayload(overrides = {}) {
  return {
    type: 'permission',
    notificationId: 'request-1',
    machineId: 'studio-machine',
    machineName: 'studio',
    sessionId: 'session-1',
    requestId: 'request-1',
    title: 'studio asks to force-push',
    body: 'git push --force',
    showsWholeAction: true,
    ...overrides,
  };
}
