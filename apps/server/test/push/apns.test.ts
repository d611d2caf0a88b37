import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http2';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { loadConfig } from '../../src/config';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { IOS_REGISTRATION, startPushServer } from './push-server';

const mockApns = vi.hoisted(() => ({ origin: '', configuredHost: '' }));

// apns2 always connects to port 443. This keeps the library, and points its connection at the mock.
vi.mock('apns2', async (importOriginal) => {
  const apns2 = await importOriginal();
  const { H2CClient } = await import('undici');
  class LoopbackClient extends apns2.ApnsClient {
    constructor(options) {
      super(options);
      mockApns.configuredHost = options.host;
      this.client = new H2CClient(mockApns.origin);
    }
  }
  return { ...apns2, ApnsClient: LoopbackClient };
});

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Answers as Apple's "Handling notification responses from APNs" describes. */
async function startMockApns() {
  const requests = [];
  const queuedErrors: { status: number; reason: string }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    const error = queuedErrors.shift();
    response.writeHead(error?.status ?? 200).end(error ? JSON.stringify({ reason: error.reason }) : '');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  mockApns.origin = `http://127.0.0.1:${server.address().port}`;
  return { requests, queuedErrors };
}

async function startApnsServer(environment = {}) {
  const apns = await startMockApns();
  const keyPath = join(createTemporaryDirectory(), 'AuthKey_KEY1234567.p8');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const server = await startPushServer(IOS_REGISTRATION, {
    environment: {
      PENNANT_APNS_KEY_PATH: keyPath,
      PENNANT_APNS_KEY_ID: 'KEY1234567',
      PENNANT_APNS_TEAM_ID: 'TEAM123456',
      ...environment,
    },
  });
  return { ...server, ...apns, keyPath };
}

const decodeJson = (text: string) => JSON.parse(Buffer.from(text, 'base64url').toString());

test('sends a permission request as an alert with buttons', async () => {
  const server = await startApnsServer();

  const permission = await server.requestApproval();

  await expect.poll(() => server.requests).toHaveLength(1);
  expect(server.requests[0]).toMatchObject({
    headers: {
      ':method': 'POST',
      ':path': `/3/device/${IOS_REGISTRATION.pushToken}`,
      'apns-topic': 'app.pennant',
      'apns-push-type': 'alert',
      'apns-collapse-id': permission.id,
    },
    body: {
      aps: {
        alert: { title: 'studio asks to force-push', body: 'git push --force origin main' },
        category: 'permission_decide',
        'interruption-level': 'time-sensitive',
      },
      payload: { requestId: permission.id },
    },
  });
});

test('sends a removal as a background push at priority 5', async () => {
  const server = await startApnsServer();

  await server.decidePermission((await server.requestApproval()).id, { decision: 'deny' });

  await expect.poll(() => server.requests).toHaveLength(2);
  expect(server.requests[1].headers).toMatchObject({ 'apns-push-type': 'background', 'apns-priority': '5' });
  expect(server.requests[1].body.aps).toEqual({ 'content-available': 1 });
});

test("signs its provider token with the user's key", async () => {
  const server = await startApnsServer();

  await server.sendTestPush();

  const [header, claims, signature] = server.requests[0].headers.authorization
    .replace('bearer ', '')
    .split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  expect(decodeJson(header)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(decodeJson(claims)).toMatchObject({ iss: 'TEAM123456', iat: expect.any(Number) });
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

test('selects the sandbox for the development environment', async () => {
  const server = await startApnsServer({ PENNANT_APNS_ENVIRONMENT: 'development' });

  await server.sendTestPush();

  expect(mockApns.configuredHost).toBe('api.sandbox.push.apple.com');
});

test('retries when APNs is unavailable', async () => {
  const server = await startApnsServer();
  server.queuedErrors.push({ status: 503, reason: 'ServiceUnavailable' });

  await server.requestApproval();

  await expect.poll(() => server.request('getPushStatus')).toMatchObject({ lastDelivery: { error: null } });
  expect(server.requests).toHaveLength(2);
});

test.each([
  [410, 'Unregistered', []],
  [400, 'BadDeviceToken', []],
  [403, 'InvalidProviderToken', ['test-device']],
])('after %i %s the registered devices are %j', async (status, reason, registeredDeviceIds) => {
  const server = await startApnsServer();
  server.queuedErrors.push({ status, reason });

  await server.sendTestPush();

  expect(await server.request('getPushStatus')).toMatchObject({
    registeredDeviceIds,
    lastDelivery: { error: `APNs answered ${status} ${reason}` },
  });
});

test('a test push names a key file that is not a key', async () => {
  const server = await startApnsServer();
  writeFileSync(server.keyPath, 'not a key');

  expect((await server.sendTestPush()).body.error.message).toContain('PENNANT_APNS_KEY_PATH');
});

test('refuses to start with part of the APNs settings', () => {
  const environment = { HOME: createTemporaryDirectory(), PENNANT_APNS_KEY_ID: 'KEY1234567' };

  expect(() => loadConfig(environment)).toThrow('must be set together');
});
