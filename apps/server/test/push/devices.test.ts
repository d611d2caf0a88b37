import { expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { DEVICE_PARAMS, IOS_REGISTRATION, startRelayServer } from './push-server';

test('pushes nothing to a registered device outside the allowlist', async () => {
  const server = await startRelayServer();
  await server.savePolicy({ pushAllowlist: [] });

  await server.requestApproval();

  expect(await server.listFinalTypes()).toEqual([]);
});

test('pushes nothing to a device that unregistered', async () => {
  const server = await startRelayServer();
  await server.request('unregisterPushDevice', { params: DEVICE_PARAMS });

  await server.requestApproval();

  expect(await server.listFinalTypes()).toEqual([]);
});

test('pushes nothing to a device that another process revoked', async () => {
  const server = await startRelayServer();
  const { run } = await server.startSession();
  server.services.database.$client.exec('DELETE FROM devices');

  run.endTurn();

  await expect.poll(() => server.services.sessions.listActiveRows()).toEqual([]);
  expect(await server.listFinalTypes()).toEqual([]);
});

test('deletes the registration when the device id is paired again', async () => {
  const server = await startRelayServer();
  const pairingCode = server.services.devices.createPairingCode();

  const { token } = await server.request('pairDevice', {
    body: { ...DEVICE_PARAMS, pairingCode, deviceName: 'New phone' },
  });

  expect(await server.request('getPushStatus', { token })).toMatchObject({ registeredDeviceIds: [] });
});

test.each(['registerPushDevice', 'unregisterPushDevice', 'sendTestPush'] as const)(
  "%s refuses another device's id",
  async (name) => {
    const server = await startRelayServer();
    const token = server.services.devices.createToken('Other phone');

    const response = await server.send(name, { token, params: DEVICE_PARAMS, body: IOS_REGISTRATION });

    expect(response.body).toMatchObject({ error: { code: 'invalid_request' } });
  },
);

test('refuses an iOS registration without a key or a relay', async () => {
  const server = await startTestServer();

  const response = await server.send('registerPushDevice', { params: DEVICE_PARAMS, body: IOS_REGISTRATION });

  expect(response.body).toMatchObject({ error: { code: 'push_not_configured' } });
});

test('refuses a test push outside the allowlist', async () => {
  const server = await startRelayServer();
  await server.savePolicy({ pushAllowlist: [] });

  expect((await server.sendTestPush()).body).toMatchObject({ error: { code: 'push_device_not_registered' } });
});

test('keeps its VAPID key across a restart', async () => {
  const firstServer = await startTestServer();
  const { vapidPublicKey } = await firstServer.request('getPushStatus');
  await firstServer.close();

  const server = await startTestServer({ homeDirectory: firstServer.homeDirectory });

  expect(vapidPublicKey).toMatch(/^[\w-]{87}$/);
  expect(await server.request('getPushStatus')).toMatchObject({ vapidPublicKey });
});
