import { expect, test } from 'vitest';

import { recordSocketEvents } from '../support/api-client';
import { DEVICE_PARAMS, startRelayServer } from './push-server';

test('pushes a permission request with its ids and its command', async () => {
  const server = await startRelayServer();

  const permission = await server.requestApproval();

  expect(await server.waitForPayloads(1)).toEqual([
    {
      type: 'permission',
      notificationId: permission.id,
      machineId: server.services.machineId,
      machineName: 'studio',
      sessionId: permission.sessionId,
      requestId: permission.id,
      title: 'studio asks to force-push',
      body: 'git push --force origin main',
      showsWholeAction: true,
    },
  ]);
});

test("pushes exactly once while the phone's socket is still open", async () => {
  const server = await startRelayServer();
  const socketPermissions = recordSocketEvents(await server.connectSocket(), 'permission');

  await server.requestApproval();

  await expect.poll(() => socketPermissions).toHaveLength(1);
  await server.waitForPayloads(1);
  expect((await server.listFinalTypes()).filter((type) => type === 'permission')).toHaveLength(1);
});

test('removes the notification of a request that was decided elsewhere', async () => {
  const server = await startRelayServer();
  const permission = await server.requestApproval();

  await server.decidePermission(permission.id, { decision: 'deny' });

  expect(await server.waitForPayloads(2)).toMatchObject([
    { type: 'permission' },
    { type: 'removal', notificationId: permission.id },
  ]);
});

test('pushes a question without its text or the prompt', async () => {
  const server = await startRelayServer();
  const { run } = await server.startSession({ prompt: 'Acquire Initech' });

  void run.askQuestions('Offer Initech 5 million?');

  expect(await server.waitForPayloads(1)).toMatchObject([{ type: 'question' }]);
  expect(JSON.stringify(server.relay.notifications)).not.toContain('Initech');
});

test.each([
  ['finished', { autonomous: true }, { status: 'completed' }],
  ['failed', { autonomous: true }, { status: 'failed', code: 'agent_failed', message: 'Crashed' }],
  ['reply', { autonomous: false }, { status: 'completed' }],
] as const)('pushes %s once, although the session changes again', async (type, launchOptions, outcome) => {
  const server = await startRelayServer();
  const { run, params } = await server.startSession(launchOptions);

  run.endTurn(outcome);
  await server.waitForPayloads(1);
  await server.request('updateSession', { params, body: { title: 'Renamed' } });

  expect(await server.listFinalTypes()).toEqual([type]);
});

test('pushes nothing for a turn that the user interrupted', async () => {
  const server = await startRelayServer();
  const { id, params } = await server.startSession();

  await server.request('interruptSession', { params });
  await server.waitForStatus(id, 'idle');

  expect(await server.listFinalTypes()).toEqual([]);
});

test('pushes once when spending reaches the cap', async () => {
  const server = await startRelayServer();
  await server.savePolicy({ spendCapUsd: 2, pushAllowlist: [DEVICE_PARAMS.deviceId] });
  const { run } = await server.startSession();

  run.reportUsage({ outputTokens: 500_000 });
  await server.waitForPayloads(1);
  run.reportUsage({ outputTokens: 500_000 });

  expect(await server.listFinalTypes()).toEqual(['spend_cap']);
});

test('pushes no old request after a restart and a resume', async () => {
  const firstServer = await startRelayServer();
  const { sessionId } = await firstServer.requestApproval();
  await firstServer.waitForPayloads(1);
  await firstServer.close();

  const server = await startRelayServer({ homeDirectory: firstServer.homeDirectory }, firstServer.relay);
  await server.sendMessage(sessionId, 'Continue');
  await server.waitForRun(0);

  expect(await server.listFinalTypes()).toEqual(['permission', 'removal']);
});
