import { createHook } from 'node:async_hooks';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { utimesSync } from 'node:fs';

import { expect, onTestFinished, test, vi } from 'vitest';

import { SERVER_PACKAGE_DIRECTORY } from '../../src/package-info';
import { readProcess } from '../../src/services/processes/process-table';
import { startFakeAgentServer } from '../sessions/fake-agent-server';
import { attachTerminal } from '../support/terminal-client';
import { WAIT_OPTIONS } from '../support/wait-options';

const PNG_SIGNATURE = { base64Data: Buffer.from('89504e470d0a1a0a', 'hex').toString('base64') };

test('an upload deletes an old attachment that nothing refers to', async () => {
  const server = await startFakeAgentServer();
  const attachment = await server.request('uploadAttachment', { body: PNG_SIGNATURE });
  utimesSync(server.services.attachments.getFilePath(attachment), 0, 0);

  await server.request('uploadAttachment', { body: PNG_SIGNATURE });

  expect((await server.send('getAttachment', { params: { id: attachment.id } })).status).toBe(404);
});

test.for([
  { user: 'message', runAt: undefined },
  { user: 'schedule', runAt: '2100-01-01T00:00:00Z' },
])('an upload keeps the old attachment of a $user', async ({ runAt }) => {
  const server = await startFakeAgentServer();
  const attachment = await server.request('uploadAttachment', { body: PNG_SIGNATURE });
  await server.request('launchSession', {
    body: { ...server.launchDefaults, prompt: 'Look', attachmentIds: [attachment.id], runAt },
  });
  utimesSync(server.services.attachments.getFilePath(attachment), 0, 0);

  await server.request('uploadAttachment', { body: PNG_SIGNATURE });

  expect(await server.request('getAttachment', { params: { id: attachment.id } })).toMatchObject(
    PNG_SIGNATURE,
  );
});

test('Stop ends a daemon whose parent exited before any scan', async () => {
  const server = await startFakeAgentServer();
  const { id } = await server.startIdleSession();
  const script = `const child = child_process.spawn("sleep", ["150"], { detached: true, stdio: "ignore" }); child.unref(); console.log(child.pid)`;
  await server.runShellCommand(id, `node -e '${script}'`);
  const pid = await vi.waitUntil(async () => Number(await server.getShellOutput(id)), WAIT_OPTIONS);

  await server.stopSession(id);

  expect(readProcess(pid)).toBeUndefined();
});

test('the next start ends a process that the server spawned and died before it could track', async () => {
  const server = await startFakeAgentServer();
  const { run } = await server.startIdleSession();
  await server.close();
  const orphan = spawn('sleep', ['150'], { env: run.options.environment, detached: true });
  const exit = once(orphan, 'exit');

  await startFakeAgentServer({ homeDirectory: server.homeDirectory });

  expect(await exit).toEqual([null, 'SIGTERM']);
});

/** Returns a map from each pending timer that server code creates from now on to the stack of its creation. */
function trackServerTimers() {
  const stacksByTimerId = new Map<number, string>();
  const hook = createHook({
    init(asyncId, type) {
      const stack = type === 'Timeout' ? String(new Error().stack) : '';
      if (stack.includes(`${SERVER_PACKAGE_DIRECTORY}/src/`) && !stack.includes('AbortSignal.timeout')) {
        stacksByTimerId.set(asyncId, stack);
      }
    },
    destroy: (asyncId) => void stacksByTimerId.delete(asyncId),
  }).enable();
  onTestFinished(() => void hook.disable());
  return stacksByTimerId;
}

test('no timer outlives a shutdown', async () => {
  const pendingTimers = trackServerTimers();
  const server = await startFakeAgentServer();
  await server.startIdleSession();
  const { id, run } = await server.startSession({ expireUnansweredRequests: true });
  void run.askQuestions('Which one?');
  await server.runShellCommand(id, 'sleep 150');
  await attachTerminal(server);
  expect(pendingTimers.size).toBeGreaterThan(0);

  await server.close();

  await expect.poll(() => [...pendingTimers.values()]).toEqual([]);
});
