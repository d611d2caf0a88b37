import { expect, test } from 'vitest';

import { loadConfig } from '../../src/config';
import { checkPushTransport } from '../../src/services/push/check-push-transport';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { IOS_REGISTRATION, startRelayServer } from './push-server';

function createFailureResponse(error: string) {
  return {
    status: 200,
    body: { success: 'ok', counts: 1, logs: [{ type: 'failed-push', platform: 'ios', error }] },
  };
}

test('sends a permission request as a time-sensitive alert with buttons', async () => {
  const server = await startRelayServer();

  const permission = await server.requestApproval();

  await server.waitForPayloads(1);
  expect(server.relay.notifications[0]).toMatchObject({
    tokens: [IOS_REGISTRATION.pushToken],
    topic: 'app.pennant',
    push_type: 'alert',
    message: 'git push --force origin main',
    category: 'permission_decide',
    collapse_id: permission.id,
    interruption_level: 'time-sensitive',
  });
});

test('sends a removal as a silent push', async () => {
  const server = await startRelayServer();

  await server.decidePermission((await server.requestApproval()).id, { decision: 'deny' });

  await server.waitForPayloads(2);
  expect(server.relay.notifications[1]).toMatchObject({ push_type: 'background', content_available: true });
  expect(server.relay.notifications[1]).not.toHaveProperty('message');
});

test("sends only the category through a relay that is not declared the user's own", async () => {
  const server = await startRelayServer({ environment: { PENNANT_PUSH_RELAY_IS_OWN: '' } });

  await server.requestApproval();

  expect(await server.waitForPayloads(1)).toMatchObject([
    { title: 'studio asks to force-push', showsWholeAction: false },
  ]);
  expect(server.relay.notifications[0].category).toBe('permission_review');
  expect(JSON.stringify(server.relay.notifications)).not.toContain('origin');
});

test("masks a secret of the server's environment", async () => {
  const server = await startRelayServer({ environment: { DEPLOY_TOKEN: 'correcthorse' } });

  await server.requestApproval('./deploy correcthorse');

  expect(await server.waitForPayloads(1)).toMatchObject([{ body: './deploy •••', showsWholeAction: false }]);
});

test('sends the relay token', async () => {
  const server = await startRelayServer({ environment: { PENNANT_PUSH_RELAY_TOKEN: 'relay-token' } });

  await server.sendTestPush();

  expect(server.relay.requestHeaders).toMatchObject([{ authorization: 'Bearer relay-token' }]);
});

test('retries after a temporary failure', async () => {
  const server = await startRelayServer();
  server.relay.queuedResponses.push({ status: 503 });

  await server.requestApproval();

  expect(await server.waitForPayloads(1)).toMatchObject([{ type: 'permission' }]);
  expect(server.relay.requestHeaders).toHaveLength(2);
});

test('stops retrying a request once it is decided', async () => {
  const server = await startRelayServer();
  server.relay.queuedResponses.push(...Array(8).fill({ status: 503 }));
  const permission = await server.requestApproval();

  await server.decidePermission(permission.id, { decision: 'deny' });
  await expect.poll(() => server.relay.requestHeaders.length).toBeGreaterThanOrEqual(2);
  server.relay.queuedResponses.length = 0;

  expect(await server.waitForPayloads(1)).toMatchObject([{ type: 'removal' }]);
});

test('drops a registration that the relay reports dead, and keeps the reason', async () => {
  const server = await startRelayServer();
  server.relay.queuedResponses.push(createFailureResponse('Unregistered'));

  await server.sendTestPush();

  expect(await server.request('getPushStatus')).toMatchObject({
    registeredDeviceIds: [],
    lastDelivery: { error: 'the relay reported Unregistered' },
  });
});

test.each([
  [{ status: 401 }, 'answered 401'],
  [{ status: 200, body: 'Sign in' }, 'not a gorush response'],
  [{ status: 200, body: { success: 'ok', counts: 0, logs: [] } }, 'ios.enabled'],
  [createFailureResponse(`Post "/3/device/${IOS_REGISTRATION.pushToken}": EOF`), '/3/device/<pushToken>'],
])('a test push names the cause of %j', async (response, expectedMessage) => {
  const server = await startRelayServer();
  server.relay.queuedResponses.push(response);

  const { error } = (await server.sendTestPush()).body;

  expect(error).toEqual({ code: 'push_delivery_failed', message: expect.stringContaining(expectedMessage) });
});

test('a test push reports its delivery', async () => {
  const server = await startRelayServer();

  expect((await server.sendTestPush()).body).toMatchObject({
    iosTransport: 'relay',
    lastDelivery: { error: null },
  });
});

test('the diagnostic check reaches the relay', async () => {
  const { config, relay } = await startRelayServer();

  expect(await checkPushTransport(config)).toContain(relay.url);
});

test.each(['https://relay.test/push/', ' HTTPS://Relay.test/push ', 'https://relay.test/push/api/push'])(
  'reads the relay URL %j as its base URL',
  (url) => {
    const config = loadConfig({ HOME: createTemporaryDirectory(), PENNANT_PUSH_RELAY_URL: url });

    expect(config.iosPush).toMatchObject({ baseUrl: 'https://relay.test/push' });
  },
);
