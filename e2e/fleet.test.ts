import { once } from 'node:events';
import net from 'node:net';

import { expect, onTestFinished } from 'vitest';

import { test } from './support/fixtures';

/** Serves `baseUrl` under `/agents` on loopback, and drops a connection that asks for any other path. */
async function startSubPathProxy(baseUrl) {
  const proxy = net.createServer((client) => {
    const upstream = net.connect(Number(new URL(baseUrl).port), '127.0.0.1');
    upstream.pipe(client);
    upstream.on('error', () => client.destroy());
    client.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    client.on('data', (chunk) => {
      const text = chunk.toString('latin1');
      if (/^[A-Z]+ \/(?!agents\/)/.test(text)) return client.destroy();
      upstream.write(text.replace(/^([A-Z]+) \/agents\//, '$1 /'), 'latin1');
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}/agents`;
}

async function launchSession({ baseUrl, token, repos, mockModel }, prompt) {
  mockModel.setScript(prompt, [{ text: 'Done.' }]);
  const response = await fetch(`${baseUrl}/sessions`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ repo: repos[0].path, prompt, model: 'claude-sonnet-5-6' }),
  });
  expect(response.status).toBe(201);
}

test('receives a session on the socket under a sub-path', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const page = await openApp({ servers: [{ ...studio, baseUrl: await startSubPathProxy(studio.baseUrl) }] });
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));
  await page.reload();
  // 40 is Socket.IO's packet type for an accepted connection.
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(/^40/));

  await launchSession(studio, 'Tidy the changelog');

  await page.getByRole('button', { name: /^Tidy the changelog/ }).waitFor();
  await expect.poll(() => frames).toContainEqual(expect.stringContaining('Tidy the changelog'));
});

test('gets a 304 for an unchanged poll', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(1) });
  await page.getByText('No sessions, launch one').waitFor();

  const response = await page.waitForResponse(
    (other) => other.url().endsWith('/sessions') && other.request().method() === 'GET',
  );

  expect(response.status()).toBe(304);
});

test('keeps one server live while another is off', async ({ openApp, startServers }) => {
  const servers = await startServers(2);
  const [studio, rack] = servers;
  const page = await openApp({ servers });
  await page.getByText('No sessions, launch one').waitFor();

  await rack.close();
  await launchSession(studio, 'Tidy the changelog');

  await page.getByRole('button', { name: /^(Wake|Retry) rack/ }).waitFor();
  await page.getByRole('button', { name: /^Tidy the changelog, Idle/ }).waitFor();
});
