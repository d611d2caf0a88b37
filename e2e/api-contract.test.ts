import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startDemoServer, startRealServer } from './support/contract-servers';

const ASK_EVERYTHING_POLICY = { tier: 'off', spendCapUsd: null, pushAllowlist: [] };
const HOUR_MS = 3_600_000;

describe.each([
  ['the demo server', startDemoServer],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let server;
  let launchBody;

  beforeAll(async () => {
    server = await startServer();
    const [[repo], [model]] = await Promise.all([
      server.request('listRepos', {}),
      server.request('listModels', {}),
    ]);
    launchBody = { repo: repo.path, model: model.id, prompt: 'Fix the rounding' };
    await server.request('saveAutonomy', { body: ASK_EVERYTHING_POLICY });
  });
  afterAll(() => server.close());

  async function launchSession() {
    const session = await server.request('launchSession', { body: launchBody });
    onTestFinished(() => server.request('stopSession', { params: { id: session.id } }));
    return { session, params: { id: session.id } };
  }

  async function launchUntilPermission() {
    const { params } = await launchSession();
    const getPermission = async () => (await server.request('getSession', { params })).pendingPermissions[0];
    return { params, permission: await vi.waitUntil(getPermission, { timeout: 30_000 }) };
  }

  async function connectSocket() {
    const socket = server.createSocket();
    onTestFinished(() => void socket.disconnect());
    await new Promise((resolve) => {
      socket.on('connect', resolve);
      socket.connect();
    });
    return socket;
  }

  test('reports one machineId everywhere', async () => {
    const { machineId } = await server.request('getHealth', {});

    expect(await server.request('listMachines', {})).toMatchObject([{ id: machineId, online: true }]);
  });

  test('returns a launched session as starting', async () => {
    const { session } = await launchSession();

    expect(session).toMatchObject({
      status: 'starting',
      repo: launchBody.repo,
      launchSource: 'app',
      autonomous: false,
    });
  });

  test.each([
    ['invalid_request', { prompt: ' ' }],
    ['invalid_request', { prompt: 'x'.repeat(20_001) }],
    ['repo_not_found', { repo: '/absent' }],
    ['worktree_not_found', { worktree: '/absent' }],
    ['unknown_model', { model: 'absent' }],
    ['run_at_in_past', { runAt: '2020-01-01T00:00:00Z' }],
  ])('refuses launch %# with %s', async (code, fields) => {
    await expect(
      server.request('launchSession', { body: { ...launchBody, ...fields } }),
    ).rejects.toMatchObject({ status: 400, code });
  });

  test.each(['getSession', 'getResult', 'getPermission', 'getNote', 'cancelSchedule'])(
    'answers %s of an unknown id with 404',
    async (name) => {
      await expect(server.request(name, { params: { id: 'absent' } })).rejects.toMatchObject({
        status: 404,
        code: 'not_found',
      });
    },
  );

  test('answers a second decision with the final status', async () => {
    const { permission } = await launchUntilPermission();
    const params = { id: permission.id };
    await server.request('decidePermission', { params, body: { decision: 'deny' } });

    await expect(
      server.request('decidePermission', { params, body: { decision: 'approve' } }),
    ).rejects.toMatchObject({
      status: 409,
      details: { permission: { status: 'denied', approvalReason: 'tier' } },
    });
  });

  test('expires a pending request when the session stops', async () => {
    const { params, permission } = await launchUntilPermission();

    await server.request('stopSession', { params });

    expect(await server.request('getPermission', { params: { id: permission.id } })).toMatchObject({
      status: 'expired',
    });
  });

  test('pages the transcript by seq', async () => {
    const { params } = await launchUntilPermission();
    const listSeqs = async (query) =>
      (await server.request('listEvents', { params, query })).map(({ seq }) => seq);

    expect([await listSeqs({ after: 1, limit: 2 }), await listSeqs({ before: 3, limit: 1 })]).toEqual([
      [2, 3],
      [2],
    ]);
  });

  test('cancels a follow-up that is queued behind a turn', async () => {
    const { params } = await launchUntilPermission();
    const message = await server.request('sendMessage', { params, body: { text: 'Also add tests' } });
    expect(await server.request('listQueuedMessages', { params })).toEqual([message]);

    await server.request('cancelQueuedMessage', { params: { ...params, messageId: message.id } });

    expect(await server.request('listQueuedMessages', { params })).toEqual([]);
  });

  test('finds an archived session only by search', async () => {
    const { params } = await launchSession();
    await server.request('updateSession', { params, body: { title: 'Archived title' } });
    await server.request('stopSession', { params });

    await server.request('archiveSession', { params, body: {} });

    expect(await server.request('listSessions', {})).not.toContainEqual(expect.objectContaining(params));
    expect(await server.request('searchSessions', { query: { q: 'archived tit' } })).toMatchObject([params]);
  });

  test('refuses to edit a cancelled schedule', async () => {
    const runAt = new Date(Date.now() + HOUR_MS).toISOString();
    const { id } = await server.request('launchSession', { body: { ...launchBody, runAt } });
    await server.request('cancelSchedule', { params: { id } });

    await expect(
      server.request('updateSchedule', { params: { id }, body: { prompt: 'Later' } }),
    ).rejects.toMatchObject({
      code: 'schedule_not_pending',
    });
  });

  test.each([
    ['git status', 'read', 'tier'],
    ['npm test', 'build', 'tier'],
    ['git push -f', 'force_push', 'mandatory_approval'],
    ['cat .env', 'credential', 'mandatory_approval'],
  ])('checks %s as %s', async (command, category, approvalReason) => {
    const check = await server.request('checkCommand', { body: { command, repo: launchBody.repo } });

    expect(check).toMatchObject({ category, approvalReason });
  });

  test('returns a saved price with the usage', async () => {
    const body = { model: 'local-model', inputUsd: 1, outputUsd: 2, cacheReadUsd: 0, cacheWriteUsd: 0 };

    await server.request('savePriceOverride', { body });

    expect((await server.request('getUsage', { query: { days: 7 } })).prices).toContainEqual({
      ...body,
      source: 'user',
    });
  });

  test("sends a shell command's output to a subscribed socket", async () => {
    const { params } = await launchUntilPermission();
    const socket = await connectSocket();
    const events = [];
    socket.on('transcript', (event) => events.push(event));
    await new Promise((resolve) => socket.emit('session:subscribe', { sessionId: params.id }, resolve));

    await server.request('runShellCommand', { params, body: { command: 'echo hello' } });

    await expect
      .poll(() =>
        events
          .filter(({ kind }) => kind === 'shell')
          .map(({ text, payload }) => payload.exitCode ?? text.trim()),
      )
      .toEqual(['echo hello', 'hello', 0]);
  });

  test('starts a terminal with a snapshot of the requested size', async () => {
    const socket = await connectSocket();
    const firstChunk = new Promise((resolve) => socket.on('terminal:data', resolve));

    socket.emit('terminal:attach', { cols: 50, rows: 20 }, () => {});

    expect(await firstChunk).toMatchObject({ snapshotSize: { cols: 50, rows: 20 } });
  });
});
