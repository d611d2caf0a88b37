import { expect } from 'vitest';

import { visitDemoScreens } from './support/demo-tour';
import { test } from './support/fixtures';
import { findControl } from './support/page-actions';

function readStoredValues(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test('shows every demo screen in airplane mode without a network call', async ({ openApp }) => {
  const page = await openApp({ reducedMotion: 'reduce' });
  const requestedUrls = [];
  // The preview serves the app's own code and images, which a phone has in its bundle.
  const isBundleFile = (request) =>
    ['script', 'image'].includes(request.resourceType()) &&
    new URL(request.url()).origin === new URL(page.url()).origin;
  await page.route('**', (route) => {
    if (isBundleFile(route.request())) return route.continue();
    requestedUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await visitDemoScreens(page);

  expect(requestedUrls).toEqual([]);
});

test('loads the transcript of a sleeping machine after waking it from the session', async ({ openApp }) => {
  const page = await openApp({ isDemo: true });
  await findControl(page, 'Done').click();
  await findControl(page, 'Drop false humidity readings').click();

  await findControl(page, 'Wake attic-pi').click();

  await expect.poll(() => page.getByText('Readings outside the valid range').isVisible()).toBe(true);
});

test('deletes what the demo stored when leaving it', async ({ openApp }) => {
  const page = await openApp({ isDemo: true });
  await findControl(page, 'Fix checkout rounding').click();
  await page.getByRole('textbox', { name: 'Follow-up' }).fill('An unsent draft');

  await findControl(page, 'Exit demo').click();

  await findControl(page, 'Try the demo').waitFor();
  await page.reload();
  expect(await readStoredValues(page)).not.toMatch(/An unsent draft|demo-studio|checkout/);
});

test('starts from the sample fleet again after leaving the demo', async ({ openApp }) => {
  const page = await openApp({ isDemo: true });
  await findControl(page, 'Approve').click();
  await findControl(page, 'Waiting 3').waitFor();

  await findControl(page, 'Exit demo').click();
  await findControl(page, 'Try the demo').click();

  await expect.poll(() => findControl(page, 'Waiting').textContent()).toBe('Waiting 4');
});
