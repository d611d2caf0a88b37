import { REQUEST_EXPIRY_MS } from '@pennant/shared';
import { afterEach, expect, test, vi } from 'vitest';

import { startFakeAgentServer } from './fake-agent-server';

const UNKNOWN_COMMAND = 'custom-tool --sync';

afterEach(() => void vi.useRealTimers());

async function startWaitingSession(command = UNKNOWN_COMMAND, tier: 'safe' | 'medium' = 'medium') {
  const server = await startFakeAgentServer();
  await server.savePolicy({ tier });
  const session = await server.startSession();
  const authorization = session.run.authorizeCommand(command, 'call-1');
  return { server, ...session, authorization, permission: await server.waitForPermission(session.id) };
}

test('answers a repeated decision with 409 and the first decision', async () => {
  const { server, permission, authorization } = await startWaitingSession();
  await server.decidePermission(permission.id, { decision: 'approve' });

  const response = await server.send('decidePermission', {
    params: { id: permission.id },
    body: { decision: 'deny' },
  });

  expect(response).toMatchObject({ status: 409, body: { permission: { status: 'approved' } } });
  expect((await authorization).isAllowed).toBe(true);
});

test('passes the message of a denial to the agent', async () => {
  const { server, permission, authorization } = await startWaitingSession();

  await server.decidePermission(permission.id, { decision: 'deny', message: 'Use staging.' });

  expect(await authorization).toEqual({ isAllowed: false, message: expect.stringContaining('Use staging.') });
});

test('marks the tool result with what allowed it', async () => {
  const { server, id, run, permission, authorization } = await startWaitingSession();
  await server.decidePermission(permission.id, { decision: 'approve' });
  await Promise.all([authorization, run.authorizeCommand('git status', 'call-2')]);

  for (const toolCallId of ['call-1', 'call-2']) {
    const event = { kind: 'tool_result', text: '', payload: { toolCallId, isError: false } } as const;
    run.sink.handleEvent({ type: 'transcript_event', event });
  }

  expect(await server.listEvents(id, { limit: 2 })).toMatchObject([
    { payload: { allowedBy: 'user' } },
    { payload: { allowedBy: 'tier' } },
  ]);
});

test('applies a decision to its own action among parallel requests', async () => {
  const { server, id, run, permission } = await startWaitingSession();
  const secondAuthorization = run.authorizeCommand('second-tool');
  const { pendingPermissions } = await server.waitForSession(id, { pendingPermissions: [{}, {}] });

  await server.decidePermission(pendingPermissions[1].id, { decision: 'approve' });

  expect(await secondAuthorization).toMatchObject({ isAllowed: true });
  expect((await server.getSession(id)).pendingPermissions).toMatchObject([{ id: permission.id }]);
});

test('expires every pending request on stop', async () => {
  const { server, id, run, authorization } = await startWaitingSession();
  const authorizations = [authorization, run.authorizeCommand('second-tool')];
  await server.waitForSession(id, { pendingPermissions: [{}, {}] });

  await server.stopSession(id);

  expect(await Promise.all(authorizations)).toMatchObject([{ isAllowed: false }, { isAllowed: false }]);
  expect(await server.listSystemCodes(id)).toEqual([
    'permission_expired',
    'permission_expired',
    'session_stopped',
  ]);
});

test('allows no action after a stop', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  await server.stopSession(id);

  expect((await run.authorizeCommand('git status')).isAllowed).toBe(false);
});

test('asks for a read while the gate is on', async () => {
  const server = await startFakeAgentServer();
  const { id, params, run } = await server.startSession();
  await server.request('setSessionGate', { params, body: { enabled: true } });

  void run.authorizeCommand('git status');

  expect(await server.waitForPermission(id)).toMatchObject({
    category: 'read',
    approvalReason: 'session_gate',
  });
});

test('asks when the evaluation fails', async () => {
  const server = await startFakeAgentServer({ environment: { PENNANT_LOG_LEVEL: 'silent' } });
  const { id, run } = await server.startSession();
  vi.spyOn(server.services.allowRules, 'hasRule').mockImplementation(() => {
    throw new Error('read failed');
  });

  void run.authorizeCommand('git status');

  expect(await server.waitForPermission(id)).toMatchObject({ category: 'other', canCreateAllowRule: false });
});

test('records a finding without asking at tier off', async () => {
  const server = await startFakeAgentServer();
  await server.savePolicy({ tier: 'off' });
  const { run } = await server.startSession();
  const action = {
    kind: 'tool',
    toolCallId: '1',
    toolName: 'record_finding',
    input: {},
    isServerTool: true,
  } as const;

  expect((await run.sink.authorizeAction(action, new AbortController().signal)).isAllowed).toBe(true);
});

test('runs exactly the command of an allow rule without asking', async () => {
  const { server, id, run, permission } = await startWaitingSession();
  await server.decidePermission(permission.id, { decision: 'approve', createAllowRule: true });

  expect((await run.authorizeCommand(UNKNOWN_COMMAND)).isAllowed).toBe(true);

  void run.authorizeCommand(`${UNKNOWN_COMMAND} --all`);
  expect((await server.waitForPermission(id)).detail).toBe(`${UNKNOWN_COMMAND} --all`);
});

test('asks again after an allow rule is deleted', async () => {
  const { server, permission } = await startWaitingSession();
  await server.decidePermission(permission.id, { decision: 'approve', createAllowRule: true });
  const checkCommand = () =>
    server.request('checkCommand', { body: { command: UNKNOWN_COMMAND, repo: server.repoPath } });
  expect((await checkCommand()).requiresApproval).toBe(false);

  const [rule] = await server.request('listAllowRules');
  await server.request('deleteAllowRule', { params: { id: rule?.id ?? '' } });

  expect(await checkCommand()).toMatchObject({ requiresApproval: true, approvalReason: 'tier' });
});

test.each([
  ['git push --force', 'medium'],
  [UNKNOWN_COMMAND, 'safe'],
] as const)('refuses an allow rule for %s at tier %s and decides nothing', async (command, tier) => {
  const { server, id, permission } = await startWaitingSession(command, tier);
  const body = { decision: 'approve', createAllowRule: true };

  const response = await server.send('decidePermission', { params: { id: permission.id }, body });

  expect(response.body.error.code).toBe('allow_rule_not_permitted');
  expect((await server.getSession(id)).status).toBe('waiting_permission');
});

test('shortens a long command in the session, and returns it whole by id', async () => {
  const command = `custom-tool ${'x'.repeat(19_000)}`;
  const { server, permission } = await startWaitingSession(command);

  expect(permission.isTruncated).toBe(true);
  expect((await server.request('getPermission', { params: { id: permission.id } })).detail).toBe(command);
});

test('keeps a decision for a session in a terminal unconfirmed until it is resolved', async () => {
  const { server, id, permission } = await startWaitingSession();
  server.services.sessions.updateSession(id, { isInTerminal: true });

  const decided = await server.decidePermission(permission.id, { decision: 'approve' });

  expect(decided).toMatchObject({ status: 'pending', unconfirmedDecision: 'approve' });
});

test('expires an unanswered request and question after ten minutes when launched so', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession({ expireUnansweredRequests: true });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const responses = Promise.all([run.authorizeCommand(UNKNOWN_COMMAND), run.askQuestions('Which port?')]);
  await vi.waitUntil(() => server.services.views.getSession(id).pendingPermissions.length, {
    timeout: 30_000,
  });

  vi.advanceTimersByTime(REQUEST_EXPIRY_MS);
  vi.useRealTimers();

  expect(await responses).toMatchObject([{ isAllowed: false }, null]);
  expect((await server.getSession(id)).status).toBe('running');
});

test('continues once every question is answered, in any order', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  const answers = run.askQuestions('Host?', 'Port?');
  const { pendingQuestions } = await server.waitForStatus(id, 'waiting_answer');

  for (const question of pendingQuestions.reverse()) {
    await server.request('answerQuestion', {
      params: { id: question.id },
      body: { answer: `re ${question.text}` },
    });
  }

  expect(await answers).toEqual(['re Host?', 're Port?']);
});

test('answers a repeated answer with 409 and the first answer', async () => {
  const server = await startFakeAgentServer();
  const { id, run } = await server.startSession();
  void run.askQuestions('Port?');
  const params = { id: (await server.getSession(id)).pendingQuestions[0]?.id ?? '' };
  await server.request('answerQuestion', { params, body: { answer: '80' } });

  const response = await server.send('answerQuestion', { params, body: { answer: '443' } });

  expect(response).toMatchObject({ status: 409, body: { question: { answer: '80' } } });
});
