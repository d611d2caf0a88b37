import { MAX_EVENT_PAGE_BYTES, MAX_INLINE_EVENT_BYTES } from '@pennant/shared';
import { expect, test } from 'vitest';

import { readProcess } from '../../src/services/processes/process-table';
import { MAX_STREAMED_OUTPUT_LENGTH } from '../../src/services/sessions/shell/shell-output-buffer';
import { getJsonByteCount } from '../../src/services/transcripts/truncate-content';
import { recordSocketEvents } from '../support/api-client';
import { startFakeAgentServer } from './fake-agent-server';

type FakeAgentServer = Awaited<ReturnType<typeof startFakeAgentServer>>;

function waitForExitCode(server: FakeAgentServer, sessionId: string) {
  return expect.poll(async () => {
    const [event] = await server.listEvents(sessionId, { limit: 1 });
    return event?.kind === 'shell' ? event.payload.exitCode : undefined;
  });
}

test.each([
  [{ limit: 2 }, [9, 10]],
  [{ after: 0, limit: 2 }, [1, 2]],
  [{ after: 8 }, [9, 10]],
  [{ after: 10 }, []],
  [{ before: 6, limit: 2 }, [4, 5]],
  [{ after: 2, before: 5 }, [3, 4]],
])('pages ten events with %o', async (query, expectedSeqs) => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  Array.from({ length: 9 }, () => run.emitText('Text'));

  expect((await server.listEvents(id, query)).map(({ seq }) => seq)).toEqual(expectedSeqs);
});

test('cuts the newest page at its byte limit, from the oldest end', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  Array.from({ length: 99 }, () => run.emitText('é'.repeat(20_000)));

  const events = await server.listEvents(id);

  expect(getJsonByteCount(events)).toBeLessThanOrEqual(MAX_EVENT_PAGE_BYTES);
  expect(events.length).toBeGreaterThan(30);
  expect(events.at(-1)?.seq).toBe(100);
});

test('truncates a large event and serves its whole text separately', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  const text = 'line 🙂\n'.repeat(100_000);

  run.emitText(text);

  const [event] = await server.listEvents(id, { limit: 1 });
  expect(event?.isTruncated).toBe(true);
  expect(getJsonByteCount(event)).toBeLessThanOrEqual(MAX_INLINE_EVENT_BYTES);
  expect(await server.request('getEventContent', { params: { id, seq: '2' } })).toEqual({ text });
});

test('streams deltas with offsets that restart after each message', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  const socket = await server.connectSocket();
  const deltas = recordSocketEvents(socket, 'transcript:delta');
  await socket.emitWithAck('session:subscribe', { sessionId: id });

  run.sink.handleEvent({ type: 'text_delta', text: 'One ' });
  run.sink.handleEvent({ type: 'text_delta', text: 'two' });
  run.emitText('One two');
  run.sink.handleEvent({ type: 'text_delta', text: 'Next' });

  await expect.poll(() => deltas.map(({ offset }) => offset)).toEqual([0, 4, 0]);
});

test('broadcasts nothing from a transaction that rolls back, and leaves no gap in seq', async () => {
  const server = await startFakeAgentServer();
  const { run } = await server.startSession();
  const broadcasts: [number, string][] = [];
  server.services.eventBus.on('transcriptEventStored', ({ seq, text }) => broadcasts.push([seq, text]));

  expect(() =>
    server.services.publisher.runTransaction(() => {
      run.emitText('Rolled back');
      throw new Error('write failed');
    }),
  ).toThrow('write failed');
  run.emitText('Committed');

  expect(broadcasts).toEqual([[2, 'Committed']]);
});

test('resumes a session of 2,000 events without repeating an event or a request', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  Array.from({ length: 2000 }, () => run.emitText('Text'));
  void run.authorizeCommand('touch file');
  await server.waitForPermission(id);
  const { lastSeq } = await server.stopSession(id);
  const permissions = recordSocketEvents(await server.connectSocket(), 'permission');

  await server.sendMessage(id, 'Resume');

  await server.waitForRun(1);
  expect(await server.listEvents(id, { after: lastSeq })).toMatchObject([
    { kind: 'system' },
    { text: 'Resume' },
  ]);
  expect(permissions).toEqual([]);
});

test('runs a shell command in the worktree and records its output and exit code', async () => {
  const server = await startFakeAgentServer();
  const { id, worktree } = await server.startSession();

  await server.runShellCommand(id, 'printf "\\033[31m%s\\033[0m" "$PWD$PENNANT_PORT" >&2; exit 4');

  await waitForExitCode(server, id).toBe(4);
  expect(await server.getShellOutput(id)).toBe(worktree);
});

test('refuses a shell command with a NUL character', async () => {
  const server = await startFakeAgentServer();
  const { params } = await server.startSession();

  expect((await server.send('runShellCommand', { params, body: { command: 'echo \0' } })).status).toBe(400);
});

test('bounds the output of a shell command and keeps its end', async () => {
  const server = await startFakeAgentServer();
  const { id } = await server.startSession();

  await server.runShellCommand(id, 'yes 123456789 | head -c 20000000; echo last line');

  await waitForExitCode(server, id).toBe(0);
  const output = await server.getShellOutput(id);
  expect(output.length).toBeLessThan(MAX_STREAMED_OUTPUT_LENGTH * 1.1);
  expect(output).toMatch(/characters omitted\][^]*last line\n$/);
});

test.each([
  ['that ignores SIGTERM', 'trap "" TERM; echo $$; sleep 600'],
  ['left in the background', 'sleep 600 & echo $!'],
])('ends a shell process %s on stop', async (_name, command) => {
  const server = await startFakeAgentServer();
  const { id } = await server.startSession();
  await server.runShellCommand(id, command);
  await expect.poll(() => server.getShellOutput(id)).toMatch(/^\d+\n$/);
  const pid = Number(await server.getShellOutput(id));
  expect(readProcess(pid)).toBeDefined();

  await server.stopSession(id);

  expect(readProcess(pid)).toBeUndefined();
});
