import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from './support/temporary-directory';
import { startTestServer } from './support/test-server';

test('the machine list has this machine, online', async () => {
  const server = await startTestServer();

  expect(await server.request('listMachines')).toMatchObject([
    { id: server.services.machineId, online: true },
  ]);
});

test('wake sends the 102-byte magic packet', async () => {
  const receiver = createSocket('udp4').bind(0, '127.0.0.1');
  onTestFinished(() => void receiver.close());
  await once(receiver, 'listening');
  const server = await startTestServer({ wakeDestination: receiver.address() });
  const message = once(receiver, 'message');

  const { status } = await server.send('wakeMachine', {
    params: { id: 'other' },
    body: { macAddresses: ['02:1a:2b:3c:4d:5e'] },
  });

  const macBytes = [0x02, 0x1a, 0x2b, 0x3c, 0x4d, 0x5e];
  expect(status).toBe(202);
  expect([...(await message)[0]]).toEqual([...Array(6).fill(0xff), ...Array(16).fill(macBytes).flat()]);
});

test('wake rejects an invalid MAC address', async () => {
  const server = await startTestServer();

  const { body } = await server.send('wakeMachine', {
    params: { id: 'other' },
    body: { macAddresses: ['02:1a'] },
  });

  expect(body.error.message).toBe('macAddresses.0 must be a valid mac, received "02:1a"');
});

test('idle sleep is inhibited from the first active session until the last one ends', async () => {
  const markerPath = join(createTemporaryDirectory(), 'inhibited');
  const { services } = await startTestServer({
    sleepInhibitorCommand: ['/bin/sh', '-c', 'touch "$0"; "$1"; rm "$0"', markerPath],
  });
  const setStatus = (id: string, status: string) => services.eventBus.emit('sessionChanged', { id, status });

  setStatus('first', 'running');
  setStatus('second', 'running');
  setStatus('first', 'finished');
  await expect.poll(() => existsSync(markerPath)).toBe(true);
  setStatus('second', 'idle');
  await expect.poll(() => existsSync(markerPath)).toBe(false);
});
