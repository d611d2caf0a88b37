import { createApiClient } from '../apps/server/test/support/api-client';
import { test } from './support/fixtures';
import { getControl, pressButton } from './support/page-actions';

const PROMPT = 'Update the dependencies';

test('starts a scheduled launch and lists it as launched', async ({ openApp, startServers }) => {
  const servers = await startServers(1);
  const [{ baseUrl, token, mockModel }] = servers;
  mockModel.setScript(PROMPT, [{ text: 'Everything is up to date.' }]);
  const page = await openApp({ servers });

  await pressButton(page, 'Schedules');
  await pressButton(page, 'Schedule a launch');
  await page.getByLabel('Prompt', { exact: true }).fill(PROMPT);
  const launchResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await pressButton(page, 'Schedule on studio');
  const schedule = await (await launchResponse).json();
  await getControl(page, 'button', /Once.*Update the dependencies/).waitFor();

  // The picker's resolution is one minute, so the start time is brought forward through the API.
  await createApiClient(baseUrl, token).request('updateSchedule', {
    params: { id: schedule.id },
    body: { runAt: new Date(Date.now() + 3_000).toISOString() },
  });

  await pressButton(page, /Launched.*Update the dependencies/);
  await pressButton(page, 'Open session');
  await page.getByText('Everything is up to date.').filter({ visible: true }).first().waitFor();
});
