import { afterEach, expect, test, vi } from 'vitest';

import { IDLE_TIMEOUT_MS } from '../../src/services/sessions/runs/session-run';
import { OTHER_FAKE_MODEL } from './fake-agent-adapter';
import { startFakeAgentServer } from './fake-agent-server';

afterEach(() => void vi.useRealTimers());

test.each([
  [false, { status: 'idle', endedAt: null }],
  [true, { status: 'finished', endedAt: expect.any(String) }],
])('ends the work of a session with autonomous %s as unread', async (autonomous, expectedFields) => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession({ autonomous });

  run.endTurn();

  expect(await server.waitForSession(id, expectedFields)).toMatchObject({ isUnread: true });
});

test('marks a session read without changing updatedAt', async () => {
  const server = await startFakeAgentServer();
  const { id, params } = await server.startIdleSession();
  const { updatedAt } = await server.getSession(id);

  expect(await server.request('markSessionRead', { params })).toMatchObject({ isUnread: false, updatedAt });
});

test('fails the session when its process exits during a turn', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession({ autonomous: true });

  run.sink.handleEvent({ type: 'process_exited', errorMessage: 'killed by SIGKILL' });

  await server.waitForStatus(id, 'failed');
  expect((await server.listEvents(id)).at(-1)?.text).toContain('killed by SIGKILL');
});

test('starts a new process for a follow-up after an idle one exited', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startIdleSession();
  run.sink.handleEvent({ type: 'process_exited', errorMessage: 'killed by SIGKILL' });

  await server.sendMessage(id, 'Continue');

  expect((await server.waitForRun(1)).messageTexts).toEqual(['Continue']);
});

test('closes the process after the idle timeout and keeps the session idle', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  run.endTurn();
  await vi.waitUntil(() => server.services.views.getSession(id).status === 'idle', { timeout: 30_000 });

  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
  vi.useRealTimers();

  await expect.poll(() => run.isClosed).toBe(true);
  expect((await server.getSession(id)).status).toBe('idle');
});

test('shows a turn that the agent starts by itself as running', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startIdleSession();

  run.sink.handleEvent({ type: 'turn_started' });

  await server.waitForStatus(id, 'running');
  expect(run.messages).toHaveLength(1);
});

test('keeps the process and the streamed text when a turn is interrupted', async () => {
  const server = await startFakeAgentServer();
  const { id, params, run } = await server.startSession();
  run.sink.handleEvent({ type: 'text_delta', text: 'Half a sen' });

  await server.request('interruptSession', { params });

  await server.waitForStatus(id, 'idle');
  expect(run.isClosed).toBe(false);
  expect((await server.listEvents(id)).slice(1)).toMatchObject([
    { kind: 'assistant', text: 'Half a sen' },
    { payload: { code: 'turn_interrupted' } },
  ]);
});

test('stops a session whose agent never finishes starting', async () => {
  const server = await startFakeAgentServer();
  const startRun = vi.spyOn(server.adapter, 'startRun').mockReturnValue(new Promise(() => {}));
  const { id } = await server.launchSession();
  await expect.poll(() => startRun).toHaveBeenCalled();

  expect((await server.stopSession(id)).status).toBe('stopped');
});

test('starts the next process only after the stopped one has closed', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  const startRun = server.adapter.startRun.bind(server.adapter);
  let wasClosedAtStart = false;
  vi.spyOn(server.adapter, 'startRun').mockImplementation((...parameters) => {
    wasClosedAtStart = run.isClosed;
    return startRun(...parameters);
  });

  void server.services.controls.stopSession(id);
  server.services.messages.sendMessage(id, { text: 'Resume' }, 'message-1');

  await server.waitForRun(1);
  expect(wasClosedAtStart).toBe(true);
});

test('fails the run with the cause when an event cannot be stored', async () => {
  const server = await startFakeAgentServer({ environment: { PENNANT_LOG_LEVEL: 'silent' } });
  const { id, run } = await server.startSession();
  vi.spyOn(server.services.transcripts, 'appendEvent').mockImplementationOnce(() => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });

  run.emitText('Lost');

  await server.waitForStatus(id, 'failed');
  expect((await server.listEvents(id)).at(-1)?.text).toContain('The disk is full');
});

test('changes the model of the running agent', async () => {
  const server = await startFakeAgentServer();
  const { params, run } = await server.startSession();

  const session = await server.request('updateSession', { params, body: { model: OTHER_FAKE_MODEL } });

  expect(session.modelName).toBe('Opus');
  expect(run.model).toBe(OTHER_FAKE_MODEL);
});

test('releases the process and returns the command that resumes it', async () => {
  const server = await startFakeAgentServer();
  const { params, run } = await server.startSession();

  const { resumeCommand } = await server.request('releaseSession', { params });

  expect(resumeCommand).toBe(`cd ${server.repoPath} && claude --resume ${run.conversationId}`);
  expect(run.isClosed).toBe(true);
});

test('lists the slash commands and the current rate limits that the agent reported', async () => {
  const server = await startFakeAgentServer();
  const { params, run } = await server.startSession();
  const commands = [{ name: 'compact', description: 'Compact the conversation', argumentHint: null }];
  const rateLimit = { agentType: 'claude', windowMinutes: 300, usedPct: 40, resetsAt: null } as const;
  const expiredRateLimit = { ...rateLimit, windowMinutes: 60, resetsAt: '2020-01-01T00:00:00.000Z' };

  run.sink.handleEvent({ type: 'commands_listed', commands });
  run.sink.handleEvent({ type: 'rate_limit_changed', rateLimit });
  run.sink.handleEvent({ type: 'rate_limit_changed', rateLimit: expiredRateLimit });

  expect(await server.request('listSlashCommands', { params })).toEqual(commands);
  expect(await server.request('listRateLimits')).toEqual([rateLimit]);
});
