import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from './support/api-client';
import { findFreePort } from './support/find-free-port';
import { createTemporaryDirectory } from './support/temporary-directory';
import { attachTerminal } from './support/terminal-client';
import { startTestServer } from './support/test-server';

const SETUP_PAGE = readFileSync(join(import.meta.dirname, '../../../docs/server-setup.md'), 'utf8');
const DOCUMENTED_LOCATION_BLOCK = /```nginx\n([^`]+)```/.exec(SETUP_PAGE)[1];

/** Returns a client that reaches a new server through nginx, under /agents/. */
async function startProxiedServer() {
  const server = await startTestServer();
  const directory = createTemporaryDirectory();
  const port = await findFreePort();
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  writeFileSync(
    join(directory, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http {
      access_log off; ${temporaryPaths.join(' ')}
      server { listen 127.0.0.1:${port}; ${DOCUMENTED_LOCATION_BLOCK.replace(':7420', `:${server.port}`)} }
    }`,
  );
  const nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(nginx, 'exit');
  onTestFinished(async () => {
    nginx.kill();
    await exit;
  });

  const client = createApiClient(`http://127.0.0.1:${port}/agents`, server.token);
  await vi.waitFor(() => client.request('getIdentity'), { timeout: 30_000 });
  return client;
}

test('REST works under a sub-path', async () => {
  const client = await startProxiedServer();

  expect(await client.request('listDevices')).toMatchObject([{ isCurrent: true }]);
});

test('the socket and the terminal work under a sub-path', async () => {
  const terminal = await attachTerminal(await startProxiedServer());

  terminal.sendInput('echo proxied-$((1+1))\r');

  await terminal.waitForText('proxied-2');
});
