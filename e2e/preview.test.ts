import { expect, inject } from 'vitest';

import { toPreviewServer } from '../apps/mobile/dev/preview/preview-controls';
import { test } from './support/fixtures';

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

async function openFramePage(browser, servers) {
  const page = await browser.newPage({ viewport: { width: 1400, height: 1000 } });
  await page.route('**/dev-servers.json', (route) => route.fulfill({ json: servers.map(toPreviewServer) }));
  await page.goto(inject('previewUrl'));
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Try the demo' }).waitFor();
  return { page, app };
}

test('connects the dev servers from the panel', async ({ browser, startServers }) => {
  const { page, app } = await openFramePage(browser, await startServers(1));

  await page.getByRole('button', { name: 'Connect dev servers' }).click();

  await expect.poll(() => app.getByRole('heading', { name: 'Fleet' }).isVisible()).toBe(true);
});

test('keeps the connected servers after a reload', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(1) });

  await page.reload();

  await expect.poll(() => page.getByText('No sessions, launch one').isVisible()).toBe(true);
});

test('erases the servers that an earlier run saved', async ({ browser, startServers }) => {
  const { page, app } = await openFramePage(browser, await startServers(1));
  await page.getByRole('button', { name: 'Connect dev servers' }).click();
  await app.getByRole('heading', { name: 'Fleet' }).waitFor();

  await page.route('**/dev-servers.json', (route) => route.fulfill({ json: [] }));
  await page.reload();

  await expect.poll(() => app.getByRole('button', { name: 'Try the demo' }).isVisible()).toBe(true);
});

test('gives the app the window width of the selected device', async ({ browser }) => {
  const { page, app } = await openFramePage(browser, []);

  await page.getByRole('button', { name: 'Small phone' }).click();

  await expect.poll(() => app.locator('body').evaluate(() => innerWidth)).toBe(320);
});

test('opens the app without the frame in a phone-sized window', async ({ browser }) => {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });

  await page.goto(inject('previewUrl'), { waitUntil: 'commit' });

  await expect.poll(() => page.url()).toMatch(/\/app\.html$/);
});
