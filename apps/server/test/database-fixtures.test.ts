import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createCleanupStack, createTemporaryDirectory } from './support/temporary-directory';
import { startTestServer, type TestServer } from './support/test-server';

/** One database from each release, written by dev/create-database-fixture.ts. */
const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/databases');
const FINISHED = { params: { id: 'finished-session' } };
const STOPPED = { params: { id: 'stopped-session' } };
const REPO_PATH = '/home/user/code/storefront';

describe.for(readdirSync(FIXTURE_DIRECTORY))('the database %s', (fileName) => {
  const cleanups = createCleanupStack();
  let server: TestServer;

  beforeAll(async () => {
    const homeDirectory = createTemporaryDirectory(cleanups.register);
    cpSync(join(FIXTURE_DIRECTORY, fileName), join(homeDirectory, '.pennant/pennant.db'));
    server = await startTestServer({ homeDirectory, registerCleanup: cleanups.register });
  });
  afterAll(cleanups.runAll);

  test('keeps its sessions', async () => {
    expect(await server.request('listSessions')).toMatchObject([
      { id: 'stopped-session', status: 'stopped', queuedMessageCount: 1 },
      { id: 'finished-session', status: 'finished', title: 'Fix the cart total', repo: REPO_PATH },
    ]);
  });

  test('keeps every kind of event', async () => {
    const events = [
      ...(await server.request('listEvents', { ...FINISHED, query: {} })),
      ...(await server.request('listEvents', { ...STOPPED, query: {} })),
    ];

    expect(new Set(events.map(({ kind }) => kind))).toEqual(
      new Set(['user', 'assistant', 'tool_call', 'tool_result', 'shell', 'system']),
    );
    expect(events[0].payload).toMatchObject({ attachments: [{ mediaType: 'image/png' }] });
  });

  test('keeps a queued follow-up and the slash commands', async () => {
    expect(await server.request('listQueuedMessages', STOPPED)).toMatchObject([
      { text: 'Then tag the release' },
    ]);
    expect(await server.request('listSlashCommands', STOPPED)).toMatchObject([{ name: 'review' }]);
  });

  test('keeps a permission request', async () => {
    const [{ id }] = (await server.request('getResult', STOPPED)).skippedRequests;

    expect(await server.request('getPermission', { params: { id } })).toMatchObject({
      category: 'force_push',
      status: 'expired',
    });
  });

  test('keeps an answered question', async () => {
    const events = await server.request('listEvents', { ...FINISHED, query: {} });
    const id = events.find(({ payload }) => payload?.code === 'question_answered').payload.requestId;

    const { body } = await server.send('answerQuestion', { params: { id }, body: { answer: 'Again' } });

    expect(body.question).toMatchObject({ status: 'answered', answer: 'Nearest cent' });
  });

  test('keeps a result with its diff and its finding', async () => {
    const result = await server.request('getResult', FINISHED);
    const diff = await server.request('getFileDiff', { ...FINISHED, query: { path: 'src/cart.js' } });

    expect(result).toMatchObject({
      files: [{ path: 'src/cart.js' }],
      findings: [{ sessionId: 'finished-session' }],
      testEvidence: { outcome: 'passed' },
    });
    expect(diff.hunks[0].lines).toContainEqual(expect.stringMatching(/^\+.*Math\.round/));
  });

  test('keeps notes, their links and the search index', async () => {
    const [{ id }] = await server.request('searchNotes', { query: { q: 'discount rounding' } });

    expect(await server.request('getNote', { params: { id } })).toMatchObject({
      title: 'Discount rounding',
      linkedNotes: [{ title: 'Money is integer cents' }],
    });
  });

  test('keeps usage and prices', async () => {
    const { endedAt } = await server.request('getSession', STOPPED);
    vi.setSystemTime(Date.parse(endedAt) + 2 * 24 * 60 * 60_000);
    onTestFinished(() => void vi.useRealTimers());

    const { records, prices } = await server.request('getUsage', { query: { days: 7 } });

    expect(records[0].costUsd).toBeGreaterThan(0);
    expect(prices).toContainEqual(expect.objectContaining({ model: 'local-model', source: 'user' }));
  });

  test('keeps a schedule', async () => {
    expect(await server.request('listSchedules')).toMatchObject([
      { runAt: '2100-01-01T09:00:00.000Z', recurrence: 'weekly', status: 'pending' },
    ]);
  });

  test('keeps the autonomy policy and an allow rule', async () => {
    expect(await server.request('getAutonomy')).toMatchObject({ tier: 'medium', spendCapUsd: 2.5 });
    expect(await server.request('listAllowRules')).toMatchObject([{ value: 'make deploy-preview' }]);
  });

  test('keeps a device and its push registration', async () => {
    expect(await server.request('listDevices')).toContainEqual(expect.objectContaining({ id: 'phone' }));
    expect(await server.request('getPushStatus')).toMatchObject({
      vapidPublicKey: 'public-key',
      registeredDeviceIds: ['phone'],
    });
  });

  // The route would refuse a repository that is not on this machine.
  test('keeps the settings of a repository', () => {
    expect(server.services.repoSettings.getSettings(REPO_PATH)).toMatchObject({ copyPaths: ['.env'] });
  });
});
