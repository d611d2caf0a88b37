import { readFileSync, rmSync } from 'node:fs';

import { MAX_ATTACHMENT_BYTES } from '@pennant/shared';
import { expect, test } from 'vitest';

import { idempotentResponses } from '../../src/db/schema/idempotency';
import { startFakeAgentServer } from './fake-agent-server';

const PNG_CONTENT = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

test('delivers queued follow-ups once, in order, one per turn', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession({ prompt: 'Start' });
  for (const text of ['One', 'Two', 'Three']) {
    await server.sendMessage(id, text);
  }

  for (let messageCount = 1; messageCount <= 4; messageCount += 1) {
    await server.waitForRun(0, messageCount);
    expect(run.messages).toHaveLength(messageCount);
    run.endTurn();
  }

  await server.waitForSession(id, { status: 'idle', queuedMessageCount: 0 });
  expect(run.messageTexts).toEqual(['Start', 'One', 'Two', 'Three']);
  expect((await server.listEvents(id)).map(({ text }) => text)).toEqual(run.messageTexts);
});

test('stores one message for a repeated messageId, also after its delivery', async () => {
  const server = await startFakeAgentServer();
  const { id } = await server.startIdleSession();
  server.services.messages.sendMessage(id, { text: 'Once' }, 'message-1');
  await server.waitForRun(0, 2);

  server.services.messages.sendMessage(id, { text: 'Once' }, 'message-1');

  expect((await server.getSession(id)).queuedMessageCount).toBe(0);
});

test('does not deliver a cancelled message', async () => {
  const server = await startFakeAgentServer();
  const { id, params, run } = await server.startSession();
  const cancelled = await server.sendMessage(id, 'Cancelled');
  const kept = await server.sendMessage(id, 'Kept');

  await server.request('cancelQueuedMessage', { params: { id, messageId: cancelled.id } });

  expect(await server.request('listQueuedMessages', { params })).toEqual([kept]);
  run.endTurn();
  expect((await server.waitForRun(0, 2)).messageTexts.at(1)).toBe('Kept');
});

test('refuses to cancel a delivered message', async () => {
  const server = await startFakeAgentServer();
  const { id } = await server.startIdleSession();
  const message = await server.sendMessage(id, 'Delivered');
  await server.waitForRun(0, 2);

  const { body } = await server.send('cancelQueuedMessage', { params: { id, messageId: message.id } });

  expect(body.error.code).toBe('message_already_delivered');
});

test('keeps the queue through a stop, and delivers it first on resume', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  await server.sendMessage(id, 'Queued');
  expect(await server.stopSession(id)).toMatchObject({ status: 'stopped', queuedMessageCount: 1 });

  await server.sendMessage(id, 'Resume');

  const resumedRun = await server.waitForRun(1);
  expect(resumedRun.messageTexts).toEqual(['Queued']);
  expect(resumedRun.options.conversationId).toBe(run.conversationId);
});

test('resumes by itself after a restart when a follow-up was queued', async () => {
  const server = await startFakeAgentServer();
  const { id } = await server.startSession();
  await server.sendMessage(id, 'Queued');
  await server.close();

  const restarted = await startFakeAgentServer({ homeDirectory: server.homeDirectory });

  expect((await restarted.waitForRun(0)).messageTexts).toEqual(['Queued']);
  expect(await restarted.listSystemCodes(id)).toEqual(['server_restarted', 'session_resumed']);
});

test('names the cause when the worktree was deleted', async () => {
  const server = await startFakeAgentServer();
  const { params, worktree } = await server.startIdleSession({ worktree: null });
  rmSync(worktree, { recursive: true });

  const { body } = await server.send('sendMessage', { params, body: { text: 'Continue' } });

  expect(body.error.code).toBe('worktree_missing');
});

test('only stores a follow-up for a session in a terminal', async () => {
  const server = await startFakeAgentServer();
  const { id, params } = await server.startIdleSession();
  await server.request('releaseSession', { params });
  server.services.sessions.updateSession(id, { isInTerminal: true, status: 'idle' });

  await server.sendMessage(id, 'For the terminal');

  expect(await server.getSession(id)).toMatchObject({ status: 'idle', queuedMessageCount: 1 });
  expect(server.services.supervisor.findRun(id)).toBeUndefined();
});

test.each([
  ['plain base64', PNG_CONTENT.toString('base64')],
  ['a data URL with the wrong type', `data:image/jpeg;base64,${PNG_CONTENT.toString('base64')}`],
])('passes an image uploaded as %s to the agent', async (_name, base64Data) => {
  const server = await startFakeAgentServer();
  const attachment = await server.request('uploadAttachment', { body: { base64Data } });

  const { run } = await server.startSession({ attachmentIds: [attachment.id] });

  const images = run.messages.flatMap((message) => message.images);
  expect(images.map(({ path, mediaType }) => [mediaType, readFileSync(path)])).toEqual([
    ['image/png', PNG_CONTENT],
  ]);
});

test.each([
  ['unsupported_attachment', Buffer.from('<svg></svg>')],
  ['payload_too_large', Buffer.concat([PNG_CONTENT], MAX_ATTACHMENT_BYTES + 1)],
])('refuses an upload with %s', async (expectedCode, content) => {
  const server = await startFakeAgentServer();

  const { body } = await server.send('uploadAttachment', {
    body: { base64Data: content.toString('base64') },
  });

  expect(body.error.code).toBe(expectedCode);
});

test('a shell command runs once when the server died before it stored the response', async () => {
  const server = await startFakeAgentServer();
  const { id, params } = await server.startIdleSession();
  const request = { params, body: { command: 'true' }, headers: { 'idempotency-key': 'key' } };
  await server.request('runShellCommand', request);
  server.services.database.delete(idempotentResponses).run();

  await server.request('runShellCommand', request);

  expect((await server.listEvents(id)).filter(({ text }) => text === 'true')).toHaveLength(1);
});

test('a lone surrogate reaches the agent and the transcript as the same replacement character', async () => {
  const server = await startFakeAgentServer();

  const { id, run } = await server.startSession({ prompt: 'Cut \ud83d' });

  expect([run.messageTexts[0], (await server.listEvents(id))[0].text]).toEqual(['Cut \ufffd', 'Cut \ufffd']);
});
