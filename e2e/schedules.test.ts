import { expect } from 'vitest';

import { test } from './support/fixtures';

const PROMPT = 'Update the dependencies';

test('starts a scheduled launch and lists it as launched', async ({ openApp, startServers }) => {
  const servers = await startServers(1);
  const [{ baseUrl, token, mockModel }] = servers;
  mockModel.setScript(PROMPT, [{ text: 'Everything is up to date.' }]);
  const page = await openApp({ servers });
  const getButton = (name) => page.getByRole('button', { name }).filter({ visible: true });

  await getButton('Schedules').click();
  await getButton('Schedule a launch').click();
  await page.getByLabel('Prompt', { exact: true }).fill(PROMPT);
  const launchResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await getButton('Schedule on studio').click();
  const schedule = await (await launchResponse).json();
  await getButton(/Once.*Update the dependencies/).waitFor();

  // The picker's resolution is one minute, so the start time is brought forward through the API.
  const updateResponse = await fetch(`${baseUrl}/schedules/${schedule.id}`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ runAt: new Date(Date.now() + 3_000).toISOString() }),
  });
  expect(updateResponse.status).toBe(200);

  await getButton(/Launched.*Update the dependencies/).click();
  await getButton('Open session').click();
  await page.getByText('Everything is up to date.').filter({ visible: true }).first().waitFor();
});
