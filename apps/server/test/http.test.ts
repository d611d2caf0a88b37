import { MAX_JSON_BODY_BYTES } from '@pennant/shared';
import { describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from './support/test-server';

function postPairBody(server: TestServer, body: BodyInit) {
  return fetch(`${server.url}/pair`, { method: 'POST', body, duplex: 'half' });
}

describe('invalid requests', () => {
  test('an unknown route gets 404 in the error shape', async () => {
    const server = await startTestServer();

    const response = await fetch(`${server.url}/unknown`, {
      headers: { authorization: `Bearer ${server.token}` },
    });

    expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
  });

  test('malformed JSON gets 400 without an echo of the body', async () => {
    const response = await postPairBody(await startTestServer(), '{"pairingCode": secret');

    expect(await response.json()).toEqual({
      error: { code: 'invalid_request', message: 'body must be valid JSON' },
    });
  });

  test('a malformed escape in the path gets 400', async () => {
    const server = await startTestServer();

    const response = await fetch(`${server.url}/brain/notes/%E0%A4%A`, {
      headers: { authorization: `Bearer ${server.token}` },
    });

    expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_request']);
  });

  test.each([
    ['with Content-Length', (text: string) => text],
    ['in chunks', (text: string) => new Blob([text]).stream()],
  ])('a body past the limit, sent %s, gets 413', async (_description, createBody) => {
    const response = await postPairBody(
      await startTestServer(),
      createBody('x'.repeat(4 * MAX_JSON_BODY_BYTES)),
    );

    expect(response.status).toBe(413);
    expect((await response.json()).error.message).toContain('at most 1048576 bytes');
  });
});

describe('polling', () => {
  test('an unchanged response is a 304', async () => {
    const server = await startTestServer();
    const { headers } = await server.send('listDevices');

    const response = await server.send('listDevices', { headers: { 'if-none-match': headers.get('etag') } });

    expect(response).toMatchObject({ status: 304, body: undefined });
  });

  test('a changed response is sent in full', async () => {
    const server = await startTestServer();
    const { headers } = await server.send('listDevices');
    server.services.devices.createToken('Tablet');

    const response = await server.send('listDevices', { headers: { 'if-none-match': headers.get('etag') } });

    expect(response.body).toHaveLength(2);
  });

  test('a large response is compressed, and a small one is not', async () => {
    const server = await startTestServer();
    const request = { headers: { 'accept-encoding': 'gzip' } };
    const smallResponse = await server.send('listDevices', request);
    for (let index = 0; index < 20; index++) {
      server.services.devices.createToken(`Device ${index}`);
    }

    const largeResponse = await server.send('listDevices', request);

    expect(smallResponse.headers.get('content-encoding')).toBeNull();
    expect(largeResponse.headers.get('content-encoding')).toBe('gzip');
  });
});

test('on a full disk a write gets storage_full, and reads still work', async () => {
  const server = await startTestServer({ environment: { PENNANT_LOG_LEVEL: 'silent' } });
  const pairingCodes = Array.from({ length: 40 }, () => server.services.devices.createPairingCode());
  // SQLite raises the limit to the current size, and then fails as on a full disk.
  server.services.database.$client.pragma('max_page_count = 1');

  const responses = await Promise.all(
    pairingCodes.map((pairingCode) =>
      server.send('pairDevice', {
        body: { pairingCode, deviceId: pairingCode, deviceName: 'x'.repeat(200) },
      }),
    ),
  );

  expect(responses.find(({ status }) => status !== 200)).toMatchObject({
    status: 507,
    body: { error: { code: 'storage_full' } },
  });
  expect(await server.request('listDevices')).toHaveLength(
    1 + responses.filter(({ status }) => status === 200).length,
  );
});

test('the middleware runs for REST and for Socket.IO', async () => {
  const server = await startTestServer({
    middleware(_request, response, next) {
      response.setHeader('x-middleware', 'ran');
      next();
    },
  });

  const responses = await Promise.all(
    ['/identity', '/socket.io/?EIO=4&transport=polling'].map((path) => fetch(server.url + path)),
  );

  expect(responses.map(({ headers }) => headers.get('x-middleware'))).toEqual(['ran', 'ran']);
});
