import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { startFakeAgentServer } from './fake-agent-server';

test('answers 304 until a session changes', async () => {
  const server = await startFakeAgentServer();
  const { run } = await server.startSession();
  const headers = { 'if-none-match': (await server.send('listSessions')).headers.get('etag') ?? '' };
  expect((await server.send('listSessions', { headers })).status).toBe(304);

  run.emitText('Working');

  expect((await server.send('listSessions', { headers })).body).toMatchObject([{ lastSeq: 2 }]);
});

test.each(['cafe MENU', '100%', 'renamed'])('finds an archived session by the query %s', async (q) => {
  const server = await startFakeAgentServer();
  const { id, params } = await server.startIdleSession({ prompt: 'Menu\nMake the Café 100% offline' });
  await server.launchSession({ prompt: 'Add 100 tests' });
  await server.request('updateSession', { params, body: { title: 'Renamed' } });
  await server.request('archiveSession', { params, body: {} });

  expect(await server.request('searchSessions', { query: { q } })).toMatchObject([{ id }]);
});

test('lists each recent prompt once, newest first', async () => {
  const server = await startFakeAgentServer();
  for (const prompt of ['First', 'Second', 'First']) {
    await server.launchSession({ prompt });
  }

  expect(await server.request('listRecentPrompts')).toEqual(['First', 'Second']);
});

test('archives a session and removes the clean worktree that it created', async () => {
  const server = await startFakeAgentServer();
  const { params, worktree } = await server.startIdleSession({ worktree: null });

  await server.request('archiveSession', { params, body: {} });

  expect(await server.request('listSessions')).toEqual([]);
  expect(existsSync(worktree)).toBe(false);
});

test('keeps a worktree with uncommitted work', async () => {
  const server = await startFakeAgentServer();
  const { params, worktree } = await server.startIdleSession({ worktree: null });
  writeFileSync(join(worktree, 'draft.txt'), 'unsaved');

  await server.request('archiveSession', { params, body: {} });

  expect(existsSync(join(worktree, 'draft.txt'))).toBe(true);
});

test('keeps a shared worktree until its last session is archived', async () => {
  const server = await startFakeAgentServer();
  const creator = await server.startIdleSession({ worktree: null });
  const { worktree } = creator;
  const other = await server.startIdleSession({ worktree });

  await server.request('archiveSession', { params: creator.params, body: {} });
  expect(existsSync(worktree)).toBe(true);

  await server.request('archiveSession', { params: other.params, body: {} });
  expect(existsSync(worktree)).toBe(false);
});

test('refuses to archive an active session', async () => {
  const server = await startFakeAgentServer();
  const { params } = await server.startSession();

  expect((await server.send('archiveSession', { params })).body.error.code).toBe('session_active');
});

test('refuses a follow-up to an archived session', async () => {
  const server = await startFakeAgentServer();
  const { params } = await server.startIdleSession();
  await server.request('archiveSession', { params, body: {} });

  const { body } = await server.send('sendMessage', { params, body: { text: 'Continue' } });

  expect(body.error.code).toBe('session_archived');
});

test.each([
  'getSession',
  'updateSession',
  'setSessionGate',
  'stopSession',
  'interruptSession',
  'markSessionRead',
  'archiveSession',
  'releaseSession',
  'sendMessage',
  'runShellCommand',
] as const)('%s responds with 404 for an unknown session', async (name) => {
  const server = await startFakeAgentServer();
  const body = name === 'getSession' ? undefined : { enabled: true, text: 'x', command: 'true' };

  expect((await server.send(name, { params: { id: 'unknown' }, body })).status).toBe(404);
});
