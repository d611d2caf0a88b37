import { expect, test } from 'vitest';

import { startRecordedSession } from './recorded-terminal';

/** Replays up to a dialog of `toolName`, after `skippedCount` others, and leaves its hook waiting. */
async function startSessionWithDialog(toolName: string, skippedCount = 0) {
  const { server, terminal, id } = await startRecordedSession();
  for (let index = 0; index < skippedCount; index += 1) {
    await terminal.replayUntilHook('PermissionRequest', toolName);
  }
  const hookController = new AbortController();
  const hookInput = await terminal.replayUntilHook('PermissionRequest', toolName);
  const output = terminal.sendHook(hookInput, hookController.signal).catch(() => 'disconnected');
  const session = await server.waitForSession(id, { status: expect.stringMatching(/^waiting_/) });
  const [permission] = session.pendingPermissions;
  const [question] = session.pendingQuestions;
  const getPermission = () => server.request('getPermission', { params: { id: permission.id } });
  const answerQuestion = (answer: string) =>
    server.request('answerQuestion', { params: { id: question.id }, body: { answer } });
  const listAnswers = async () =>
    (await server.listEvents(id)).flatMap(({ payload }) =>
      payload?.code === 'question_answered' ? payload.message : [],
    );
  return {
    server,
    terminal,
    id,
    hookController,
    output,
    permission,
    getPermission,
    answerQuestion,
    listAnswers,
  };
}

test.each(['safe', 'medium'] as const)(
  "tier %s leaves an edit to Claude Code's own settings",
  async (tier) => {
    const { server, terminal } = await startRecordedSession();
    await server.savePolicy({ tier });

    expect(await terminal.replayThroughHook('PreToolUse', 'Write')).toBeNull();
  },
);

test('tier off forces a prompt', async () => {
  const { server, terminal } = await startRecordedSession();
  await server.savePolicy({ tier: 'off' });

  expect(await terminal.replayThroughHook('PreToolUse', 'Read')).toMatchObject({ permissionDecision: 'ask' });
});

test('the gate forces a prompt', async () => {
  const { server, terminal, id } = await startRecordedSession();
  await server.request('setSessionGate', { params: { id }, body: { enabled: true } });

  expect(await terminal.replayThroughHook('PreToolUse', 'Write')).toMatchObject({
    permissionDecision: 'ask',
  });
});

test('the request that passes the cap forces a prompt for its own action', async () => {
  const { server, terminal } = await startRecordedSession();
  await server.savePolicy({ tier: 'medium', spendCapUsd: 0.0001 });

  expect(await terminal.replayThroughHook('PreToolUse', 'Write')).toMatchObject({
    permissionDecision: 'ask',
  });
});

test('a force-push forces a prompt at tier medium', async () => {
  const { server, terminal } = await startRecordedSession();
  await server.savePolicy({ tier: 'medium' });

  const output = await terminal.replayThroughHook('PreToolUse', 'Bash', {
    tool_input: { command: 'git push --force' },
  });

  expect(output).toMatchObject({ permissionDecision: 'ask' });
});

test('an action that cannot be stored forces a prompt', async () => {
  const { server, terminal } = await startRecordedSession();
  const hookInput = await terminal.replayUntilHook('PreToolUse', 'Write', { isReporting: false });
  server.services.database.$client.pragma('query_only = ON');

  expect(await terminal.sendHook(hookInput)).toMatchObject({ permissionDecision: 'ask' });

  server.services.database.$client.pragma('query_only = OFF');
});

test("a prompt from Claude Code's own settings waits for the user although the tier allows the action", async () => {
  const { server, terminal, id } = await startRecordedSession();
  await server.savePolicy({ tier: 'medium' });

  terminal.replayThroughHook('PermissionRequest', 'Write').catch(() => {});

  expect(await server.waitForPermission(id)).toMatchObject({
    approvalReason: 'agent_settings',
    canCreateAllowRule: false,
  });
});

test('an approval from the phone is unconfirmed until the call starts', async () => {
  const { server, terminal, output, permission, getPermission } = await startSessionWithDialog('Write');

  await server.decidePermission(permission.id, { decision: 'approve' });

  expect(await output).toMatchObject({ decision: { behavior: 'allow' } });
  expect(await getPermission()).toMatchObject({ status: 'pending', unconfirmedDecision: 'approve' });
  await terminal.replayUntilHook('PreToolUse', 'Bash');
  await expect.poll(getPermission).toMatchObject({ status: 'approved', unconfirmedDecision: null });
});

test('a denial from the phone passes its reason to Claude Code', async () => {
  const { server, output, permission } = await startSessionWithDialog('Write');

  await server.decidePermission(permission.id, { decision: 'deny', message: 'Use c.txt' });

  expect(await output).toMatchObject({
    decision: { behavior: 'deny', message: expect.stringContaining('Use c.txt') },
  });
});

test('an approval at the keyboard settles the request and ends its hook', async () => {
  const { terminal, output, getPermission } = await startSessionWithDialog('Write');

  await terminal.replayUntilHook('PreToolUse', 'Bash');

  expect(await output).toBeNull();
  expect(await getPermission()).toMatchObject({ status: 'approved' });
});

test('a denial from the phone that lost to the keyboard shows as approved', async () => {
  const { server, terminal, permission, getPermission } = await startSessionWithDialog('Write');
  await server.decidePermission(permission.id, { decision: 'deny' });

  await terminal.replayUntilHook('PreToolUse', 'Bash');

  await expect.poll(getPermission).toMatchObject({ status: 'approved', unconfirmedDecision: null });
});

test('an approval from the phone that lost to the keyboard shows as denied', async () => {
  const { server, terminal, permission, getPermission } = await startSessionWithDialog('Bash', 1);
  await server.decidePermission(permission.id, { decision: 'approve' });

  await terminal.replayThroughHook('Interrupt');

  expect(await getPermission()).toMatchObject({ status: 'denied', unconfirmedDecision: null });
});

test('a request expires when its hook exits without an answer', async () => {
  const { hookController, getPermission } = await startSessionWithDialog('Write');

  hookController.abort();

  await expect.poll(getPermission).toMatchObject({ status: 'expired' });
});

test('stopping the server ends a waiting hook without a decision', async () => {
  const { server, output } = await startSessionWithDialog('Write');

  await server.close();

  expect([null, 'disconnected']).toContain(await output);
});

test("an answer from the phone becomes the question's input", async () => {
  const { output, answerQuestion } = await startSessionWithDialog('AskUserQuestion');

  await answerQuestion('A');

  expect(await output).toMatchObject({
    decision: { behavior: 'allow', updatedInput: { answers: { 'Which?': 'A' } } },
  });
});

test('an answer at the keyboard settles the question', async () => {
  const { terminal, output, listAnswers } = await startSessionWithDialog('AskUserQuestion');

  await terminal.replayUntilHook('PreToolUse', 'Agent');

  expect(await output).toBeNull();
  expect(await listAnswers()).toEqual(['B']);
});

test("an answer from the phone that lost to the keyboard is replaced by the keyboard's", async () => {
  const { terminal, answerQuestion, listAnswers } = await startSessionWithDialog('AskUserQuestion');
  await answerQuestion('A');

  await terminal.replayUntilHook('PreToolUse', 'Agent');

  await expect.poll(async () => (await listAnswers()).at(-1)).toBe('B');
});
