import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { test } from './support/fixtures';
import { getControl, pressButton } from './support/page-actions';

async function openServerSettings(page: Page) {
  await getControl(page, 'tab', 'Settings').click();
  await pressButton(page, /^studio .*127\.0\.0\.1/);
}

async function getAutonomyResponse({ baseUrl, token }) {
  return fetch(`${baseUrl}/autonomy`, { headers: { Authorization: `Bearer ${token}` } });
}

test('copies the install command on a fresh install without calling any server', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Set up a server');
  await pressButton(page, 'Copy the install command');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/npm run server$/);
  const foreignUrls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter((url) => !url.startsWith(location.origin)),
  );
  expect(foreignUrls).toEqual([]);
});

test('adds a typed server after a rejected token is corrected', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const page = await openApp();
  await pressButton(page, 'Add server');
  await page.getByRole('textbox', { name: 'Address' }).fill(studio.baseUrl.replace('http://', ''));
  await pressButton(page, 'Test and save');
  await page.getByText('The server needs a valid token (401)').waitFor();

  await page.getByLabel('Access token (optional)', { exact: true }).fill(`Bearer ${studio.token} `);
  await pressButton(page, 'Test again');

  await page.getByText('No sessions, launch one').waitFor();
});

test('saves nothing when the address refuses the connection', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  await studio.close();
  const page = await openApp();
  await pressButton(page, 'Add server');
  await page.getByRole('textbox', { name: 'Address' }).fill(studio.baseUrl);

  await pressButton(page, 'Test and save');
  await page.getByText('Couldn’t connect').waitFor();
  await page.reload();

  await page.getByRole('button', { name: 'Try the demo' }).waitFor();
});

test('pairs from the link that launched the app', async ({ openApp, startServers }) => {
  const [{ baseUrl, name, machineId, services }] = await startServers(1);
  const query = new URLSearchParams({
    url: baseUrl,
    code: services.devices.createPairingCode(),
    name,
    machineId,
  });
  const page = await openApp({ deepLink: `pennant://pair?${query}` });

  await pressButton(page, 'Pair and save');

  await page.getByText('No sessions, launch one').waitFor();
});

test('saves the tier and the spend cap on the server', async ({ openApp, startServers }) => {
  const servers = await startServers(1);
  const page = await openApp({ servers });
  await openServerSettings(page);

  await getControl(page, 'radio', 'Medium').click();
  await page.getByLabel('Spend cap per run').fill('2,50');
  await pressButton(page, 'Save spend cap');

  await page.getByText('Spend cap set to $2.50').waitFor();
  const response = await getAutonomyResponse(servers[0]);
  expect(await response.json()).toMatchObject({ tier: 'medium', spendCapUsd: 2.5 });
});

test('revokes the token of a deleted server', async ({ openApp, startServers }) => {
  const servers = await startServers(1);
  const page = await openApp({ servers });
  await openServerSettings(page);

  await pressButton(page, 'Delete server');
  await pressButton(page, 'Delete');

  await page.getByRole('button', { name: 'Try the demo' }).waitFor();
  expect((await getAutonomyResponse(servers[0])).status).toBe(401);
});

test('revokes another paired device', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const token = studio.services.devices.createToken('Old tablet');
  const page = await openApp({ servers: [studio] });
  await openServerSettings(page);

  await pressButton(page, 'Paired devices');
  await pressButton(page, 'Revoke Old tablet');
  await pressButton(page, 'Revoke');

  await page.getByText('Old tablet was revoked').waitFor();
  expect((await getAutonomyResponse({ ...studio, token })).status).toBe(401);
});
