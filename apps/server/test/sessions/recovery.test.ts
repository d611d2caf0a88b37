import { spawn } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { childProcesses } from '../../src/db/schema/child-processes';
import { findProcessTree, readProcess, readProcessTable } from '../../src/services/processes/process-table';
import { startServerProcess } from '../support/server-process';
import { WAIT_OPTIONS } from '../support/wait-options';
import { createClaudeWorkspace, startClaudeServer } from './claude-server';
import { startFakeAgentServer } from './fake-agent-server';
import { createSessionClient } from './session-client';

const SESSION_COUNT = 10;
const LONG_COMMAND = 'echo $$ > command.pid; sleep 600';

type Workspace = Awaited<ReturnType<typeof createClaudeWorkspace>>;

/** Has an agent start a long command, and resolves with that command's pid. */
async function startLongCommand(
  client: ReturnType<typeof createSessionClient>,
  { mockModel, repo }: Workspace,
) {
  mockModel.setScript('Run it', [{ toolCalls: [{ type: 'shell', command: LONG_COMMAND }] }]);
  const { id } = await client.launchSession({ prompt: 'Run it' });
  await client.decidePermission((await client.waitForPermission(id)).id, { decision: 'approve' });
  const pid = await vi.waitUntil(() => {
    const pidPath = join(repo.path, 'command.pid');
    return existsSync(pidPath) && Number(readFileSync(pidPath, 'utf8'));
  }, WAIT_OPTIONS);
  return { id, pid };
}

test('recovers ten sessions after SIGKILL, one of them awaiting approval', { timeout: 180_000 }, async () => {
  const workspace = await createClaudeWorkspace();
  const { mockModel, repo, launchDefaults } = workspace;
  mockModel.setScript('Write', [{ toolCalls: [{ type: 'write', path: 'b.txt', content: 'new' }] }]);
  mockModel.setScript('Think', [{ waitFor: new Promise(() => {}) }]);
  const server = await startServerProcess(workspace);
  const client = createSessionClient(server, launchDefaults);
  const waiting = await client.launchSession({ prompt: 'Write' });
  const permission = await client.waitForPermission(waiting.id);
  const sessionIds = [waiting.id, (await startLongCommand(client, workspace)).id];
  while (sessionIds.length < SESSION_COUNT) {
    sessionIds.push((await client.launchSession({ prompt: 'Think' })).id);
  }
  await expect
    .poll(() => mockModel.requests.filter(({ prompts }) => prompts.includes('Think')).length, WAIT_OPTIONS)
    .toBe(SESSION_COUNT - 2);
  const expectedEvents = await Promise.all(sessionIds.map((id) => client.listEvents(id)));
  const oldPids = findProcessTree(await readProcessTable(), [Number(server.pid)]).map(({ pid }) => pid);

  await server.kill('SIGKILL');
  const restarted = await startServerProcess(workspace);

  const restartedClient = createSessionClient(restarted, launchDefaults);
  await expect
    .poll(async () => (await readProcessTable()).filter(({ pid }) => oldPids.includes(pid)))
    .toEqual([]);
  expect((await restarted.request('getPermission', { params: { id: permission.id } })).status).toBe(
    'expired',
  );
  for (const [index, id] of sessionIds.entries()) {
    const events = await restartedClient.listEvents(id);
    expect(events).toEqual(expect.arrayContaining(expectedEvents[index] ?? []));
    expect(events.at(-1)?.payload).toEqual({ code: 'server_restarted' });
    await restartedClient.sendMessage(id, 'Continue');
  }
  for (const id of sessionIds) {
    await restartedClient.waitForStatus(id, 'idle');
  }
  expect(existsSync(join(repo.path, 'b.txt'))).toBe(false);
});

test('ends a shell command after SIGKILL, and records its exit', async () => {
  const workspace = await createClaudeWorkspace();
  const server = await startServerProcess(workspace);
  const client = createSessionClient(server, workspace.launchDefaults);
  const { id } = await client.stopSession((await client.launchSession()).id);
  await client.runShellCommand(id, 'echo $$; sleep 600');
  const pid = await vi.waitUntil(async () => Number(await client.getShellOutput(id)), WAIT_OPTIONS);

  await server.kill('SIGKILL');
  const restarted = await startServerProcess(workspace);

  await expect.poll(() => readProcess(pid)).toBeUndefined();
  const events = await restarted.request('listEvents', { params: { id }, query: { limit: 1 } });
  expect(events).toMatchObject([{ kind: 'shell', payload: { phase: 'exit' } }]);
});

test('ends the command of an agent that was killed', async () => {
  const server = await startClaudeServer();
  const { id, pid } = await startLongCommand(server, server);
  const listTrackedPids = () =>
    server.services.database
      .select()
      .from(childProcesses)
      .all()
      .map((row) => row.pid);
  await expect.poll(listTrackedPids).toContain(pid);
  const agent = (await readProcessTable()).find(
    (entry) => entry.parentPid === process.pid && listTrackedPids().includes(entry.pid),
  );
  expect.assert(agent);

  process.kill(agent.pid, 'SIGKILL');

  await server.waitForStatus(id, 'failed');
  await expect.poll(() => readProcess(pid)).toBeUndefined();
});

test("ends an agent's command at a clean shutdown", async () => {
  const server = await startClaudeServer();
  const { pid } = await startLongCommand(server, server);

  await server.close();

  expect(readProcess(pid)).toBeUndefined();
});

test('does not end an unrelated process that reuses the pid of an orphan', async () => {
  const unrelatedProcess = spawn('sleep', ['600'], { detached: true });
  onTestFinished(() => void unrelatedProcess.kill());
  const pid = Number(unrelatedProcess.pid);
  const server = await startFakeAgentServer();
  server.services.database
    .insert(childProcesses)
    .values({ pid, ownerId: 'agent:old', startTime: 'earlier' })
    .run();
  await server.close();

  await startFakeAgentServer({ homeDirectory: server.homeDirectory });

  expect(readProcess(pid)).toBeDefined();
});
