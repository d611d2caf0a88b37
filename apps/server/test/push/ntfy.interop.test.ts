import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { findFreePort } from '../support/find-free-port';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { startPushServer } from './push-server';
import { createWebPushReceiver } from './web-push-receiver';

/** Its own configuration file names no upstream server, Firebase key or mail server, so it contacts nothing. */
async function startNtfy(): Promise<string> {
  const directory = createTemporaryDirectory();
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const configPath = join(directory, 'server.yml');
  writeFileSync(configPath, `base-url: ${url}\nlisten-http: ${address}\nlog-level: error\n`);
  const ntfy = spawn('ntfy', ['serve', '--config', configPath], {
    env: { PATH: process.env.PATH, HOME: directory },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(ntfy, 'spawn');
  const exit = once(ntfy, 'exit');
  onTestFinished(async () => {
    ntfy.kill();
    await exit;
  });
  await vi.waitFor(() => fetch(`${url}/v1/health`), { timeout: 30_000 });
  return url;
}

async function fetchMessages(topicUrl: string): Promise<Buffer[]> {
  const response = await fetch(`${topicUrl}/json?poll=1`);
  const lines = (await response.text()).split('\n').filter(Boolean);
  return lines.map((line) => Buffer.from(JSON.parse(line).message, 'base64'));
}

test('a request and its removal pass through ntfy over http, and the device decrypts them', async () => {
  const topicUrl = `${await startNtfy()}/upPennantTest1`;
  const { registration, decryptPayload } = createWebPushReceiver(`${topicUrl}?up=1`);
  const server = await startPushServer(registration);

  const permission = await server.requestApproval();
  await server.decidePermission(permission.id, { decision: 'deny' });

  await expect.poll(() => fetchMessages(topicUrl), { interval: 500 }).toHaveLength(2);
  expect((await fetchMessages(topicUrl)).map(decryptPayload)).toMatchObject([
    { type: 'permission', requestId: permission.id, body: 'git push --force origin main' },
    { type: 'removal', notificationId: permission.id },
  ]);
});
