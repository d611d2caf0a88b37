import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { startPushServer } from './push-server';
import { createWebPushReceiver } from './web-push-receiver';

async function startWebPushServer(status = 201) {
  const requests = [];
  const endpointServer = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await buffer(request) });
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(endpointServer, 'listening');
  onTestFinished(() => void endpointServer.close());
  const origin = `http://127.0.0.1:${endpointServer.address().port}`;
  const receiver = createWebPushReceiver(`${origin}/secret-topic`);
  // A relay that is not the user's own restricts iOS payloads only.
  const server = await startPushServer(receiver.registration, {
    environment: { PENNANT_PUSH_RELAY_URL: origin },
  });
  return { ...server, ...receiver, requests };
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
