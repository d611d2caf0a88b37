import { expect } from 'vitest';

import { test } from './support/fixtures';
import { launchScriptedSession } from './support/session-steps';
import { startSubPathProxy } from './support/sub-path-proxy';

test('receives a session on the socket under a sub-path', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const page = await openApp({ servers: [{ ...studio, baseUrl: await startSubPathProxy(studio.baseUrl) }] });
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));
  await page.reload();
  // 40 is Socket.IO's packet type for an accepted connection.
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(/^40/));

  await launchScriptedSession(studio, 'Tidy the changelog', [{ text: 'Done.' }]);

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
  await launchScriptedSession(studio, 'Tidy the changelog', [{ text: 'Done.' }]);

  await page.getByRole('button', { name: /^(Wake|Retry) rack/ }).waitFor();
  await page.getByRole('button', { name: /^Tidy the changelog, Idle/ }).waitFor();
});
