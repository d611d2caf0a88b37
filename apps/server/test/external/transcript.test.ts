import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { startFakeAgentServer } from '../sessions/fake-agent-server';
import {
  RecordedTerminal,
  startRecordedSession,
  sumInputTokens,
  waitForExternalSession,
} from './recorded-terminal';

async function listTexts(server, id: string, kind: string) {
  return (await server.listEvents(id)).filter((event) => event.kind === kind).map((event) => event.text);
}

test('a session appears with its repository and model when Claude Code starts', async () => {
  const { server, id } = await startRecordedSession();

  expect(await server.getSession(id)).toMatchObject({
    launchSource: 'external',
    isInTerminal: true,
    status: 'idle',
    repo: server.repoPath,
    branch: 'main',
    model: 'claude-sonnet-5-6',
  });
});

test('the first prompt becomes the title of the running session', async () => {
  const { server, terminal, id } = await startRecordedSession();

  await terminal.replayThroughHook('UserPromptSubmit');

  await server.waitForSession(id, { status: 'running', title: 'one' });
});

test('only what the user typed becomes a user event', async () => {
  const { server, terminal, id } = await startRecordedSession();

  await terminal.replayThroughHook('SessionEnd');

  expect(await listTexts(server, id, 'user')).toEqual(['one', 'two']);
});

test('a prompt that is typed during a turn becomes a user event', async () => {
  const { server, terminal, id } = await startRecordedSession();
  const attachment = { type: 'queued_command', prompt: 'Also this' };

  terminal.appendRow({ type: 'attachment', uuid: randomUUID(), timestamp: new Date(), attachment });

  await expect.poll(() => listTexts(server, id, 'user')).toEqual(['Also this']);
});

test("a subagent's events belong to the call that started it", async () => {
  const { server, terminal, id } = await startRecordedSession();

  await terminal.replayThroughHook('SessionEnd');

  const events = await server.listEvents(id);
  const subagentCall = events.find((event) => event.payload?.toolKind === 'subagent');
  expect(events.find((event) => event.text === 'subdone').payload).toEqual({
    parentToolCallId: subagentCall.payload.toolCallId,
  });
});

test('the session stays running until its background subagent has ended', async () => {
  const { server, terminal, id } = await startRecordedSession();

  await terminal.replayThroughHook('Stop');
  expect(await server.getSession(id)).toMatchObject({ status: 'running' });

  await terminal.replayThroughHook('Stop');
  expect(await server.getSession(id)).toMatchObject({ status: 'idle', isUnread: true });
});

test("each model request counts once, a subagent's included", async () => {
  const { server, terminal, id } = await startRecordedSession();

  await terminal.replayThroughHook('SessionEnd');

  expect(await sumInputTokens(server)).toBe(900);
  expect((await server.getSession(id)).spendUsd).toBeCloseTo((900 * 2 + 180 * 10) / 1_000_000, 8);
});

test('context use is the last request divided by the reported window', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await terminal.replayThroughHook('Stop');

  await terminal.replayThroughHook('Stop', undefined, { context_window: { context_window_size: 400 } });

  expect(await server.getSession(id)).toMatchObject({ contextUsedPct: 30 });
});

test('a terminal that started before the server appears with its history at its next hook call', async () => {
  const server = await startFakeAgentServer();
  const terminal = new RecordedTerminal(server);

  await terminal.sendHook(await terminal.replayUntilHook('PreToolUse', 'Agent', { isReporting: false }));

  const id = await waitForExternalSession(server);
  expect(await listTexts(server, id, 'user')).toEqual(['one', 'two']);
});

test('a forked conversation does not count its copied requests again', async () => {
  const { server, terminal } = await startRecordedSession();
  await terminal.replayThroughHook('SessionEnd');

  await new RecordedTerminal(server).replayThroughHook('SessionEnd');

  expect(await server.request('listSessions')).toHaveLength(2);
  expect(await sumInputTokens(server)).toBe(900);
});

test('the result holds what changed during a turn, and not what changed before it', async () => {
  const { server, terminal, id } = await startRecordedSession();
  writeFileSync(join(server.repoPath, 'earlier.txt'), 'x\n');
  await terminal.replayThroughHook('PreToolUse', 'Write');

  writeFileSync(join(server.repoPath, 'b.txt'), 'b\n');
  await terminal.replayThroughHook('Interrupt');

  const { files } = await server.request('getResult', { params: { id } });
  expect(files).toMatchObject([{ path: 'b.txt', added: 1 }]);
});

test('an API error fails the session with its cause', async () => {
  const { server, terminal, id } = await startRecordedSession();
  const failure = { hook_event_name: 'StopFailure', error: 'authentication_failed' };

  await terminal.replayThroughHook('PreToolUse', 'Write', failure);

  expect(await server.getSession(id)).toMatchObject({ status: 'failed', isInTerminal: true });
  expect(await server.listSystemCodes(id)).toEqual(['agent_unauthenticated']);
});

test("a hook input that names another conversation's file is refused", async () => {
  const server = await startFakeAgentServer();

  const output = new RecordedTerminal(server).replayThroughHook('SessionStart', undefined, {
    session_id: randomUUID(),
  });

  await expect(output).rejects.toThrow('status 500');
  expect(await server.request('listSessions')).toEqual([]);
});
