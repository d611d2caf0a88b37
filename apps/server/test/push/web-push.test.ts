import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { DEFAULT_AUTONOMY_POLICY } from '@pennant/shared';
import { expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '../support/server-process';
import { startPushServer } from './push-server';
import { createWebPushReceiver } from './web-push-receiver';

async function startEndpoint(status = 201) {
  const requests = [];
  const endpointServer = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await buffer(request) });
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(endpointServer, 'listening');
  onTestFinished(() => void endpointServer.close());
  const origin = `http://127.0.0.1:${endpointServer.address().port}`;
  return { origin, requests, ...createWebPushReceiver(`${origin}/secret-topic`) };
}

async function startWebPushServer(status?: number) {
  const endpoint = await startEndpoint(status);
  // A relay that is not the user's own restricts iOS payloads only.
  const server = await startPushServer(endpoint.registration, {
    environment: { PENNANT_PUSH_RELAY_URL: endpoint.origin },
  });
  return { ...server, ...endpoint };
}

test('sends the command, encrypted for the device', async () => {
  const server = await startWebPushServer();

  await server.requestApproval();

  await expect.poll(() => server.requests).toHaveLength(1);
  expect(server.decryptPayload(server.requests[0].body)).toMatchObject({
    body: 'git push --force origin main',
  });
});

test('identifies itself with the VAPID key of its status', async () => {
  const server = await startWebPushServer();

  const { vapidPublicKey } = (await server.sendTestPush()).body;

  expect(server.requests[0].headers).toMatchObject({
    authorization: expect.stringMatching(new RegExp(`^vapid t=.+, k=${vapidPublicKey}$`)),
    'content-encoding': 'aes128gcm',
    urgency: 'high',
  });
});

test.each([
  [404, []],
  [410, []],
  [507, ['test-device']],
])('after status %i the registered devices are %j', async (status, registeredDeviceIds) => {
  const server = await startWebPushServer(status);

  await server.sendTestPush();

  expect(await server.request('getPushStatus')).toMatchObject({ registeredDeviceIds });
});

test("reports a failure without the endpoint's secret path", async () => {
  const server = await startWebPushServer(500);

  const { error } = (await server.sendTestPush()).body;

  expect(error.message).toMatch(/^127\.0\.0\.1:\d+ answered 500$/);
});

test('the built server loads its push library on first use', async () => {
  const { registration, requests, decryptPayload } = await startEndpoint();
  const server = await startServerProcess();
  const [{ id: deviceId }] = await server.request('listDevices');
  await server.request('registerPushDevice', { params: { deviceId }, body: registration });
  await server.request('saveAutonomy', { body: { ...DEFAULT_AUTONOMY_POLICY, pushAllowlist: [deviceId] } });

  await server.request('sendTestPush', { params: { deviceId } });

  expect(decryptPayload(requests[0].body)).toMatchObject({ type: 'test' });
});
