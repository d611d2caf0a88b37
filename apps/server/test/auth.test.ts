import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type EndpointName, ENDPOINTS } from '@pennant/shared';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createLogger } from '../src/logger';
import { MAX_FAILED_ATTEMPTS } from '../src/services/auth/auth-service';
import { startTestServer, type TestServer } from './support/test-server';

const PHONE = { deviceId: 'phone-1', deviceName: 'Phone' };

async function pairPhone(server: TestServer) {
  const pairingCode = server.services.devices.createPairingCode();
  const { token } = await server.request('pairDevice', { body: { ...PHONE, pairingCode }, token: null });
  return { token, pairingCode };
}

async function exhaustFailedAttempts(server: TestServer) {
  for (let attempt = 0; attempt < MAX_FAILED_ATTEMPTS; attempt++) {
    await server.send('getHealth', { token: `invalid-${attempt}` });
  }
}

describe('tokens', () => {
  test.each([
    ['no token', null],
    ['an invalid token', 'pnt_invalid'],
  ])('every route except /identity and /pair returns 401 for %s', async (_description, token) => {
    const server = await startTestServer();
    const params = { id: 'id', seq: '1', deviceId: 'id', messageId: 'id' };
    const openEndpoints = [];

    for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
      const { body } = await server.send(name, { params, token });
      if (body.error?.code !== 'unauthorized') {
        openEndpoints.push(name);
      }
    }

    expect(openEndpoints).toEqual(['getIdentity', 'pairDevice']);
  });

  test('machineId survives a restart', async () => {
    const server = await startTestServer();
    const { machineId } = await server.request('getHealth');
    await server.close();

    const restartedServer = await startTestServer({ homeDirectory: server.homeDirectory });

    expect(await restartedServer.request('getIdentity', { token: null })).toEqual({
      service: 'pennant',
      machineId,
    });
  });

  test('the device list marks the caller', async () => {
    const server = await startTestServer();
    const { token } = await pairPhone(server);

    const devices = await server.request('listDevices', { token });

    expect(devices.filter((device) => device.isCurrent)).toMatchObject([{ id: 'phone-1', name: 'Phone' }]);
  });

  test('a revoked token is rejected', async () => {
    const server = await startTestServer();
    const { token } = await pairPhone(server);

    await server.request('revokeDevice', { params: { id: 'phone-1' } });

    expect((await server.send('getHealth', { token })).status).toBe(401);
  });

  test('neither the database nor the log holds a token or a pairing code', async () => {
    let log = '';
    const server = await startTestServer({
      logger: createLogger('debug', { write: (line) => (log += line) }),
    });
    const { token, pairingCode } = await pairPhone(server);
    await server.send('getHealth', { token: `${token}x` });
    await server.close();

    const storedText = log + readFileSync(join(server.config.dataDirectory, 'pennant.db'), 'latin1');

    expect(storedText).toContain('Device paired');
    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(pairingCode);
  });
});

describe('pairing', () => {
  test('a pairing code works once', async () => {
    const server = await startTestServer();
    const { pairingCode } = await pairPhone(server);

    const response = await server.send('pairDevice', { body: { ...PHONE, pairingCode } });

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_pairing_code' } } });
  });

  test('a pairing code expires after 10 minutes', async () => {
    const server = await startTestServer();
    const pairingCode = server.services.devices.createPairingCode();
    vi.setSystemTime(Date.now() + 10 * 60_000);
    onTestFinished(() => void vi.useRealTimers());

    expect((await server.send('pairDevice', { body: { ...PHONE, pairingCode } })).status).toBe(401);
  });

  test('pairing a device again replaces its token', async () => {
    const server = await startTestServer();
    const first = await pairPhone(server);
    const second = await pairPhone(server);

    expect((await server.send('getHealth', { token: first.token })).status).toBe(401);
    expect((await server.send('getHealth', { token: second.token })).status).toBe(200);
  });
});

describe('rate limit', () => {
  test('a further invalid token gets 429 with Retry-After', async () => {
    const server = await startTestServer();
    await exhaustFailedAttempts(server);

    const response = await server.send('getHealth', { token: 'another-invalid-token' });

    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '60']);
  });

  test('a valid token still works', async () => {
    const server = await startTestServer();
    await exhaustFailedAttempts(server);

    expect((await server.send('getHealth')).status).toBe(200);
  });

  test('repeating one invalid token keeps returning 401', async () => {
    const server = await startTestServer();
    await exhaustFailedAttempts(server);

    expect((await server.send('getHealth', { token: 'invalid-0' })).status).toBe(401);
  });
});

describe('sockets', () => {
  test.each([null, '', 'pnt_invalid', { length: 1 }])('the token %j is rejected', async (token) => {
    const server = await startTestServer();

    await expect(server.connectSocket(token)).rejects.toMatchObject({
      data: { error: { code: 'unauthorized' } },
    });
  });

  test('revoking a device disconnects only its sockets', async () => {
    const server = await startTestServer();
    const phoneSocket = await server.connectSocket((await pairPhone(server)).token);
    const otherSocket = await server.connectSocket();
    const disconnection = once(phoneSocket, 'disconnect');

    await server.request('revokeDevice', { params: { id: 'phone-1' } });

    expect((await disconnection)[0]).toBe('io server disconnect');
    expect(otherSocket.connected).toBe(true);
  });
});
