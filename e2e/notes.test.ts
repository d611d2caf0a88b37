import { expect } from 'vitest';

import { test } from './support/fixtures';
import { createDevSessionClient, launchScriptedSession } from './support/session-steps';

function createNoteScript(notes) {
  return [{ toolCalls: notes.map((input) => ({ type: 'server_tool', name: 'write_note', input })) }];
}

test('finds the linked notes that agents wrote on two servers, and opens one from the graph', async ({
  openApp,
  startServers,
}) => {
  const servers = await startServers(2);
  const [studio, rack] = servers;
  const notesByServer = new Map([
    [
      studio,
      [
        { title: 'Money rounding', body: 'Do the rounding once. See [[Refund flow]].' },
        { title: 'Refund flow', body: 'Refunds go back through the gateway.' },
      ],
    ],
    [rack, [{ title: 'Invoice totals', body: 'The rounding happens when an invoice is finalized.' }]],
  ]);
  for (const [server, notes] of notesByServer) {
    await createDevSessionClient(server).savePolicy({ tier: 'medium' });
    await launchScriptedSession(server, `Take notes on ${server.name}`, createNoteScript(notes));
  }
  const page = await openApp({ servers });
  await page.getByRole('button', { name: /^Take notes on studio, Idle/ }).waitFor();
  await page.getByRole('button', { name: /^Take notes on rack, Idle/ }).waitFor();

  await page.getByRole('tab', { name: 'Brain' }).click();
  await page.getByRole('textbox', { name: 'Search notes' }).fill('round');
  await page.getByRole('button', { name: /^Invoice totals/ }).waitFor();
  await page.getByRole('button', { name: /^Refund flow/ }).waitFor({ state: 'hidden' });

  await page.getByRole('radio', { name: 'Graph' }).click();
  await page
    .getByRole('slider', { name: 'Graph of 3 notes' })
    .locator('text', { hasText: 'Refund flow' })
    .click();
  await page.getByRole('button', { name: /^Refund flow/ }).click();

  await page.getByText('Linked from').waitFor();
  await page
    .getByRole('button', { name: /^Money rounding/ })
    .filter({ visible: true })
    .waitFor();
});

test('pans the graph with a drag', async ({ openApp }) => {
  const page = await openApp({ isDemo: true });
  await page.getByRole('tab', { name: 'Brain' }).click();
  await page.getByRole('radio', { name: 'Graph' }).click();
  const node = page
    .getByRole('slider', { name: /^Graph of/ })
    .locator('circle')
    .first();
  await node.hover();
  const startBox = await node.boundingBox();

  await page.mouse.down();
  await page.mouse.move(startBox.x + 100, startBox.y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await node.boundingBox()).x).toBeGreaterThan(startBox.x + 40);
});
