import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startFakeAgentServer } from '../sessions/fake-agent-server';
import { RecordedTerminal, startRecordedSession, sumInputTokens } from './recorded-terminal';

function restartServer({ homeDirectory }) {
  return startFakeAgentServer({ homeDirectory });
}

test('without tmux, an idle session refuses a follow-up', async () => {
  const { server, id } = await startRecordedSession();

  const { body } = await server.send('sendMessage', { params: { id }, body: { text: 'Next' } });

  expect(body.error.code).toBe('follow_up_unavailable');
});

test('without tmux, follow-ups continue the running turn at its end', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('Stop');
  await server.sendMessage(id, 'First');
  await server.sendMessage(id, 'Second');

  const output = await terminal.replayThroughHook('Stop');

  expect(output.additionalContext).toContain('First\n\nSecond');
  expect(await server.getSession(id)).toMatchObject({ status: 'running', queuedMessageCount: 0 });
});

test.each(['stopSession', 'interruptSession', 'archiveSession', 'releaseSession'] as const)(
  '%s says that the session is in a terminal',
  async (endpoint) => {
    const { server, id } = await startRecordedSession();

    expect((await server.send(endpoint, { params: { id } })).body.error.code).toBe('session_in_terminal');
  },
);

test("a shell command runs in the terminal's worktree", async () => {
  const { server, id } = await startRecordedSession();

  await server.runShellCommand(id, 'pwd');

  await expect.poll(() => server.getShellOutput(id)).toBe(`${server.repoPath}\n`);
});

test('after the terminal exits, a follow-up resumes the conversation under the server', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('SessionEnd');

  await server.sendMessage(id, 'Next');

  const run = await server.waitForRun(0);
  expect(run.options).toMatchObject({ conversationId: terminal.conversationId, model: 'claude-sonnet-5-6' });
});

test('a killed terminal stops its session', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('PreToolUse', 'Write');

  await terminal.killProcess();

  await server.waitForSession(id, { status: 'stopped', isInTerminal: false, acceptsFollowUp: true });
  expect(await server.listSystemCodes(id)).toEqual(['terminal_exited']);
});

test('a terminal that exits without a prompt leaves no session in the list', async () => {
  const { server, terminal } = await startRecordedSession();

  await terminal.killProcess();

  await expect.poll(() => server.request('listSessions')).toEqual([]);
});

test("resuming in the terminal without a release ends the server's agent before the hook returns", async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();

  await new RecordedTerminal(server, run.conversationId).replayThroughHook('SessionStart');

  expect(run.isClosed).toBe(true);
  expect(await server.request('listSessions')).toMatchObject([{ id, isInTerminal: true, status: 'idle' }]);
});

test('a hook call that takes over a session approves none of its pending requests', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  const authorization = run.authorizeCommand('git push --force');
  await server.waitForPermission(id);

  await new RecordedTerminal(server, run.conversationId).replayThroughHook('SessionStart');

  expect(await authorization).toMatchObject({ isAllowed: false });
});

test("rows that the server's own agent wrote are not imported again", async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startIdleSession({ prompt: 'Fix it' });
  const terminal = new RecordedTerminal(server, run.conversationId);
  const message = { role: 'user', content: 'Fix it' };
  terminal.appendRow({
    type: 'user',
    uuid: randomUUID(),
    timestamp: new Date(),
    entrypoint: 'sdk-ts',
    message,
  });

  await terminal.replayThroughHook('Interrupt');

  const prompts = (await server.listEvents(id)).filter(({ kind }) => kind === 'user');
  expect(prompts.map(({ text }) => text)).toEqual(['Fix it', 'one']);
});

test('a session follows the second terminal that opens its conversation', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('Interrupt');
  await new RecordedTerminal(server, terminal.conversationId).replayThroughHook('SessionStart');

  await terminal.sendHook(await terminal.replayUntilHook('SessionEnd', undefined, { isReporting: false }));

  expect(await server.request('listSessions')).toMatchObject([{ id, isInTerminal: true }]);
});

test('a restart stores no event or usage twice, and imports what it missed', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('PreToolUse', 'Write');
  await server.close();
  await terminal.replayUntilHook('Interrupt', undefined, { isReporting: false });

  const restartedServer = await restartServer(server);
  await terminal.replayThroughHook('SessionEnd');

  const events = await restartedServer.listEvents(id);
  expect(events.filter(({ kind }) => kind === 'tool_call')).toHaveLength(6);
  expect(events.filter(({ kind }) => kind === 'tool_result')).toHaveLength(6);
  expect(await sumInputTokens(restartedServer)).toBe(900);
});

test('a restart notices a terminal that exited in the meantime', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('PreToolUse', 'Write');
  await server.close();
  await terminal.killProcess();

  await (await restartServer(server)).waitForSession(id, { status: 'stopped', isInTerminal: false });
});

test('a restart notices a turn that ended in the meantime', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('PreToolUse', 'Write');
  await server.close();
  terminal.writeProcessState({ status: 'idle' });

  await (await restartServer(server)).waitForSession(id, { status: 'idle', isInTerminal: true });
});

test('a restart notices a terminal that has moved to another conversation', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('PreToolUse', 'Write');
  await server.close();
  terminal.writeProcessState({ status: 'idle', sessionId: randomUUID() });

  await (await restartServer(server)).waitForSession(id, { status: 'stopped', isInTerminal: false });
});

test('a session stops when its conversation moves to a background process', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('Interrupt');

  terminal.writeProcessState({ status: 'idle', parkedJobId: '1c252a34' });

  await server.waitForSession(id, { status: 'stopped', isInTerminal: false });
});

test('a spare background process is not listed', async () => {
  const server = await startFakeAgentServer();
  const terminal = new RecordedTerminal(server);
  terminal.writeProcessState({ status: 'idle', spare: true });

  await terminal.replayThroughHook('SessionStart');

  expect(await server.request('listSessions')).toEqual([]);
});
