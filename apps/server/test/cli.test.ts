import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { createApiClient } from './support/api-client';
import { runCli, startServerProcess } from './support/server-process';
import { createTemporaryDirectory } from './support/temporary-directory';
import { startTestServer } from './support/test-server';

describe('start', () => {
  test('SIGTERM closes the sockets and exits with code 0', async () => {
    const server = await startServerProcess();
    const disconnection = once(await server.connectSocket(), 'disconnect');

    expect(await server.kill('SIGTERM')).toBe(0);
    await disconnection;
  });

  test('the data directory is usable after kill -9', async () => {
    const server = await startServerProcess();
    await server.kill('SIGKILL');

    const restartedServer = await startServerProcess({ homeDirectory: server.homeDirectory });

    expect((await restartedServer.send('getHealth', { token: server.token })).status).toBe(200);
  });

  test('a second server on one data directory is refused', async () => {
    const { homeDirectory } = await startTestServer();

    const result = await runCli([], { homeDirectory });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Error: Another Pennant server.*\n$/),
    });
  });

  test('an occupied port is named', async () => {
    const { port } = await startTestServer();

    const result = await runCli([], { environment: { PENNANT_PORT: `${port}` } });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`Error: Port ${port} is in use`),
    });
  });

  test('a database from a newer version is refused', async () => {
    const server = await startTestServer();
    server.services.database.$client.exec(
      "INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e15)",
    );
    await server.close();

    const result = await runCli([], { homeDirectory: server.homeDirectory });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('written by a newer version'),
    });
  });

  test('a mistyped command does not start the server', async () => {
    expect((await runCli(['piar'])).exitCode).toBe(1);
  });
});

describe('token', () => {
  test('create prints only a token that a running server accepts', async () => {
    const server = await startTestServer();

    const { stdout } = await runCli(['token', 'create', '--name', 'Script'], server);

    expect(stdout).toMatch(/^pnt_[\w-]{43}\n$/);
    expect((await server.send('getHealth', { token: stdout.trim() })).status).toBe(200);
  });

  test('create makes the data directory private', async () => {
    const homeDirectory = createTemporaryDirectory();

    await runCli(['token', 'create', '--name', 'Script'], { homeDirectory });

    expect(statSync(join(homeDirectory, '.pennant')).mode & 0o777).toBe(0o700);
  });

  test('list shows the id and the name', async () => {
    const { stdout } = await runCli(['token', 'list'], await startTestServer());

    expect(stdout).toMatch(/^test-device .* Test device$/m);
  });

  test("revoke closes the device's socket on a running server", async () => {
    const server = await startTestServer();
    const disconnection = once(await server.connectSocket(), 'disconnect');

    await runCli(['token', 'revoke', 'test-device'], server);

    expect((await disconnection)[0]).toBe('io server disconnect');
  });
});

test('pair prints a link that pairs a device', async () => {
  const server = await startTestServer();

  const { stdout } = await runCli(['pair', '--url', ` 127.0.0.1:${server.port}/ `], server);

  const link = Object.fromEntries(new URL(/pennant:\S+/.exec(stdout)[0]).searchParams);
  const client = createApiClient(link.url, '');
  const { token } = await client.request('pairDevice', {
    body: { pairingCode: link.code, deviceId: 'phone', deviceName: 'Phone' },
  });
  expect(await client.request('getHealth', { token })).toMatchObject({ machineId: link.machineId });
});
