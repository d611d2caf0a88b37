import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from 'vitest';

import { test } from './support/fixtures';
import { getControl, getVisibleText, pressButton } from './support/page-actions';
import { createDevSessionClient, launchScriptedSession, openSession } from './support/session-steps';

test('changes a file on disk after adding a server, launching, answering and approving', async ({
  openApp,
  startServers,
}) => {
  const [studio] = await startServers(1);
  const page = await openApp();
  await pressButton(page, 'Add server');
  await getControl(page, 'textbox', 'Address').fill(studio.baseUrl);
  await page.getByLabel('Access token (optional)', { exact: true }).fill(studio.token);
  await pressButton(page, 'Test and save');

  await getVisibleText(page, 'No sessions, launch one').waitFor();
  await pressButton(page, 'Launch a session');
  await pressButton(page, /^Repo:/);
  await getControl(page, 'radio', /^storefront/).click();
  await getControl(page, 'textbox', 'Prompt').fill('Fix the discount rounding');
  const launchResponse = page.waitForResponse((response) => response.status() === 201);
  await pressButton(page, /^Launch on /);
  const { id } = await (await launchResponse).json();

  await openSession(page, 'Fix the discount rounding');
  await getControl(page, 'radio', /^Always down/).click();
  await pressButton(page, 'Answer');
  await page
    .getByLabel(/^Added line \d+: +return Math.floor/)
    .last()
    .waitFor();
  const { worktree } = await createDevSessionClient(studio).getSession(id);
  const readSource = () => readFileSync(path.join(worktree, 'src/cart.js'), 'utf8');
  expect(readSource()).not.toContain('Math.floor');
  await pressButton(page, 'Approve');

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
  await pressButton(page, 'View result');
  await getVisibleText(page, '1 file changed').waitFor();
  await getVisibleText(page, 'No tags exist.').waitFor();
  await getControl(page, 'button', /^CHANGELOG.md 2 added, 0 removed/).waitFor();
  await page.getByLabel('Added line 2: First release.').waitFor();
  await pressButton(page, 'Commit');
  await pressButton(page, 'Commit changes');
  await pressButton(page, 'Push');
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
  const { id } = await launchScriptedSession(studio, 'Count the runs', [
    { toolCalls: [{ type: 'shell', command: 'echo run >> runs.txt' }] },
  ]);
  const page = await openApp({ servers: [studio] });
  await page.route('**/decision', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await openSession(page, 'Count the runs');
  await getControl(page, 'button', 'Deny with a message').waitFor();
  await pressButton(page, 'Approve');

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
  const { id } = await launchScriptedSession(studio, 'Say hello', [{ text: 'Hello.' }]);
  const { worktree } = await client.waitForStatus(id, 'idle');
  const page = await openApp({ servers: [studio] });
  await openSession(page, 'Say hello');

  await pressButton(page, 'Shell mode');
  await getControl(page, 'textbox', 'Shell command').fill('touch "a b" && echo $((6 * 7))');
  await pressButton(page, 'Run command');
  await pressButton(page, 'Run');

  await getVisibleText(page, '42').waitFor();
  expect(existsSync(path.join(worktree, 'a b'))).toBe(true);
});
