import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { startFakeAgentServer } from './fake-agent-server';

const SINGLE_SLOT = { environment: { PENNANT_MAX_CONCURRENT_AGENTS: '1' } };

test('responds with a starting session whose transcript holds the prompt', async () => {
  const server = await startFakeAgentServer();

  const session = await server.launchSession({ prompt: '\n# Fix the build\nIt fails on CI.' });

  expect(session).toMatchObject({
    status: 'starting',
    title: 'Fix the build',
    lastSeq: 1,
    queuedMessageCount: 0,
  });
  expect(await server.request('listSessions')).toMatchObject([{ id: session.id }]);
});

test.each([
  [{ prompt: ' \n' }, 'invalid_request'],
  [{ prompt: 'x'.repeat(20_001) }, 'invalid_request'],
  [{ model: 'unlisted-model' }, 'unknown_model'],
  [{ agentType: 'codex' }, 'agent_not_installed'],
  [{ attachmentIds: ['missing'] }, 'invalid_request'],
  [{ worktree: null, baseBranch: 'missing' }, 'branch_not_found'],
])('refuses invalid launch %# and stores no session', async (overrides, expectedCode) => {
  const server = await startFakeAgentServer();

  const { body } = await server.send('launchSession', {
    body: { ...server.launchDefaults, prompt: 'Fix', ...overrides },
  });

  expect(body.error.code).toBe(expectedCode);
  expect(await server.request('listSessions')).toEqual([]);
});

test('launches once for a repeated Idempotency-Key', async () => {
  const server = await startFakeAgentServer();
  const request = {
    body: { ...server.launchDefaults, prompt: 'Fix' },
    headers: { 'idempotency-key': 'first' },
  };

  await Promise.all([server.request('launchSession', request), server.request('launchSession', request)]);

  expect(await server.request('listSessions')).toHaveLength(1);
});

test('copies files and runs the set-up command in a new worktree before the agent starts', async () => {
  const server = await startFakeAgentServer();
  writeFileSync(join(server.repoPath, 'local.cfg'), 'port=1');
  const settings = { copyPaths: ['local.cfg', 'absent.cfg'], setupCommand: 'cat local.cfg | tee setup.log' };
  await server.request('saveRepoSettings', { body: { repo: server.repoPath, ...settings } });

  const { id, run } = await server.startSession({ worktree: null });

  expect(readFileSync(join(run.options.workingDirectory, 'setup.log'), 'utf8')).toBe('port=1');
  expect(await server.getShellOutput(id)).toBe('port=1');
  expect(await server.listSystemCodes(id)).toEqual(['worktree_created', 'copy_path_missing']);
});

test('reports a failed set-up command and starts the agent', async () => {
  const server = await startFakeAgentServer();
  await server.request('saveRepoSettings', {
    body: { repo: server.repoPath, copyPaths: [], setupCommand: 'exit 3' },
  });

  const { id } = await server.startSession({ worktree: null });

  expect(await server.listSystemCodes(id)).toContain('setup_failed');
});

test('sends the prompt with the next follow-up after a stop during set-up', async () => {
  const server = await startFakeAgentServer();
  const setupCommand = 'test -e started || { touch started; sleep 600; }';
  await server.request('saveRepoSettings', { body: { repo: server.repoPath, copyPaths: [], setupCommand } });
  const { id, worktree } = await server.launchSession({ worktree: null, prompt: 'Rename a' });
  await expect.poll(() => existsSync(join(worktree, 'started'))).toBe(true);
  await server.stopSession(id);

  await server.sendMessage(id, 'I meant b');

  expect((await server.waitForRun(0)).messageTexts).toEqual(['Rename a\n\nI meant b']);
});

test('fails with the cause when the agent cannot start', async () => {
  const server = await startFakeAgentServer();
  vi.spyOn(server.adapter, 'startRun').mockRejectedValue(new Error('claude is not on PATH'));

  const { id } = await server.launchSession();

  await server.waitForStatus(id, 'failed');
  expect((await server.listEvents(id)).at(-1)?.payload).toMatchObject({ message: 'claude is not on PATH' });
});

test('tells an autonomous agent which actions wait for approval', async () => {
  const server = await startFakeAgentServer();

  const { run } = await server.startSession({ autonomous: true });

  expect(run.options.instructions).toMatch(
    /run at once: reading[^;]*\n.*wait until.*changing files.*force-pushing/,
  );
});

test('waits visibly for a slot, and starts when the busy agent becomes idle', async () => {
  const server = await startFakeAgentServer(SINGLE_SLOT);
  const first = await server.startSession();
  const second = await server.launchSession();
  await server.waitForSession(second.id, { status: 'starting', isWaitingForCapacity: true });

  first.run.endTurn();

  await server.waitForSession(second.id, { status: 'running', isWaitingForCapacity: false });
  expect(first.run.isClosed).toBe(true);
});

test('closes an idle agent for a launch that needs its slot', async () => {
  const server = await startFakeAgentServer(SINGLE_SLOT);
  const first = await server.startIdleSession();

  await server.startSession();

  expect(first.run.isClosed).toBe(true);
  expect((await server.getSession(first.id)).status).toBe('idle');
});

test('passes over a waiting launch that was stopped', async () => {
  const server = await startFakeAgentServer(SINGLE_SLOT);
  const first = await server.startSession();
  await server.stopSession((await server.launchSession({ prompt: 'Second' })).id);
  await server.launchSession({ prompt: 'Third' });

  await server.stopSession(first.id);

  expect((await server.waitForRun(1)).messageTexts).toEqual(['Third']);
});

test('asks the agent for its models once, also across a restart', async () => {
  const server = await startFakeAgentServer();
  const expectedModels = await server.request('listModels');
  await server.close();
  const restarted = await startFakeAgentServer({ homeDirectory: server.homeDirectory });
  const listModels = vi.spyOn(restarted.adapter, 'listModels');

  expect(await restarted.request('listModels')).toEqual(expectedModels);
  expect(listModels).not.toHaveBeenCalled();
});
