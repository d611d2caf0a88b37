import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from 'vitest';

import { test } from './support/fixtures';
import { createDevSessionClient, getControl, getVisibleText, openSession } from './support/session-steps';

test('changes a file on disk after adding a server, launching, answering and approving', async ({
  openApp,
  startServers,
}) => {
  const [studio] = await startServers(1);
  const page = await openApp();
  await getControl(page, 'button', 'Add server').click();
  await getControl(page, 'textbox', 'Address').fill(studio.baseUrl);
  await page.getByLabel('Access token (optional)', { exact: true }).fill(studio.token);
  await getControl(page, 'button', 'Test and save').click();

  await getVisibleText(page, 'No sessions, launch one').waitFor();
  await getControl(page, 'button', 'Launch a session').click();
  await getControl(page, 'button', /^Repo:/).click();
  await getControl(page, 'radio', /^storefront/).click();
  await getControl(page, 'textbox', 'Prompt').fill('Fix the discount rounding');
  const launchResponse = page.waitForResponse((response) => response.status() === 201);
  await getControl(page, 'button', /^Launch on /).click();
  const { id } = await (await launchResponse).json();

  await openSession(page, 'Fix the discount rounding');
  await getControl(page, 'radio', /^Always down/).click();
  await getControl(page, 'button', 'Answer').click();
  await page
    .getByLabel(/^Added line \d+: +return Math.floor/)
    .last()
    .waitFor();
  const { worktree } = await createDevSessionClient(studio).getSession(id);
  const readSource = () => readFileSync(path.join(worktree, 'src/cart.js'), 'utf8');
  expect(readSource()).not.toContain('Math.floor');
  await getControl(page, 'button', 'Approve').click();

  await expect.poll(readSource).toContain('Math.floor');
});

test('shows the result of an unattended run, then commits and pushes it', async ({
  openApp,
  startServers,
}) => {
  const [studio] = await startServers(1);
  const client = createDevSessionClient(studio);
  studio.mockModel.setScript('Add a changelog', [
    { toolCalls: [{ type: 'write', path: 'CHANGELOG.md', content: '# Changelog\nFirst release.\n' }] },
    {
      toolCalls: [
        { type: 'server_tool', name: 'record_finding', input: { severity: 'warn', text: 'No tags exist.' } },
      ],
    },
  ]);
  await client.savePolicy({ tier: 'medium' });
  const { id } = await client.launchSession({ prompt: 'Add a changelog', autonomous: true });
  const page = await openApp({ servers: [studio] });

  await openSession(page, 'Add a changelog');
  await getControl(page, 'button', 'View result').click();
  await getVisibleText(page, '1 file changed').waitFor();
  await getVisibleText(page, 'No tags exist.').waitFor();
  await getControl(page, 'button', /^CHANGELOG.md 2 added, 0 removed/).click();
  await page.getByLabel('Added line 2: First release.').waitFor();
  await getControl(page, 'button', 'Commit').click();
  await getControl(page, 'button', 'Commit changes').click();
  await getControl(page, 'button', 'Push').click();
  await getVisibleText(page, /^Pushed /).waitFor();

  const { branch } = await client.getSession(id);
  const pushedText = execFileSync('git', ['show', `${branch}:CHANGELOG.md`], {
    cwd: studio.repos[0].remotePath,
  });
  expect(pushedText.toString()).toContain('First release.');
});

test('runs an action once when the response to its approval is lost', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const client = createDevSessionClient(studio);
  studio.mockModel.setScript('Count the runs', [
    { toolCalls: [{ type: 'shell', command: 'echo run >> runs.txt' }] },
  ]);
  const { id } = await client.launchSession({ prompt: 'Count the runs' });
  const page = await openApp({ servers: [studio] });
  await page.route('**/decision', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await openSession(page, 'Count the runs');
  await getControl(page, 'button', 'Deny with a message').waitFor();
  await getControl(page, 'button', 'Approve').click();

  await getControl(page, 'img', 'Approved by you').waitFor();
  const { worktree } = await client.waitForStatus(id, 'idle');
  expect(readFileSync(path.join(worktree, 'runs.txt'), 'utf8')).toBe('run\n');
});

test('runs a confirmed shell command in the worktree and shows its output', async ({
  openApp,
  startServers,
}) => {
  const [studio] = await startServers(1);
  const client = createDevSessionClient(studio);
  studio.mockModel.setScript('Say hello', [{ text: 'Hello.' }]);
  const { id } = await client.launchSession({ prompt: 'Say hello' });
  const { worktree } = await client.waitForStatus(id, 'idle');
  const page = await openApp({ servers: [studio] });
  await openSession(page, 'Say hello');

  await getControl(page, 'button', 'Shell mode').click();
  await getControl(page, 'textbox', 'Shell command').fill('touch "a b" && echo $((6 * 7))');
  await getControl(page, 'button', 'Run command').click();
  await getControl(page, 'button', 'Run').click();

  await getVisibleText(page, '42').waitFor();
  expect(existsSync(path.join(worktree, 'a b'))).toBe(true);
});
