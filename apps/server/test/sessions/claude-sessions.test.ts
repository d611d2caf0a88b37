import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { query } from '@anthropic-ai/claude-agent-sdk';
import { expect, test } from 'vitest';

import type { MockResponse } from '../../dev/mock-model/mock-script';
import { startClaudeServer } from './claude-server';

const PROMPT = 'Fix the build';
const READ: MockResponse = { toolCalls: [{ type: 'read', path: 'a.txt' }] };
const EDIT: MockResponse = { toolCalls: [{ type: 'edit', path: 'a.txt', oldText: 'one', newText: 'two' }] };
const FORCE_PUSH: MockResponse = { toolCalls: [{ type: 'shell', command: 'git push --force origin main' }] };

test('at tier safe, reads without asking and asks for an edit', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript(PROMPT, [READ, EDIT]);

  const { id } = await server.launchSession();

  expect(await server.waitForPermission(id)).toMatchObject({
    category: 'edit',
    detail: 'a.txt',
    approvalReason: 'tier',
  });
  const results = (await server.listEvents(id)).filter(({ kind }) => kind === 'tool_result');
  expect(results).toMatchObject([{ payload: { allowedBy: 'tier', isError: false } }]);
});

test('takes an answer and an approval, then changes the file in a new worktree', async () => {
  const server = await startClaudeServer();
  const options = ['Yes', 'No'].map((label) => ({ label, description: label }));
  const question: MockResponse = {
    toolCalls: [{ type: 'question', questions: [{ text: 'Proceed?', options }] }],
  };
  server.mockModel.setScript(PROMPT, [READ, question, EDIT]);
  const { id, worktree } = await server.launchSession({ worktree: null });
  const { pendingQuestions } = await server.waitForStatus(id, 'waiting_answer');
  await server.request('answerQuestion', {
    params: { id: pendingQuestions[0]?.id ?? '' },
    body: { answer: 'Yes' },
  });

  const permission = await server.decidePermission((await server.waitForPermission(id)).id, {
    decision: 'approve',
  });

  expect(permission.status).toBe('approved');
  expect((await server.getSession(id)).pendingPermissions).toEqual([]);
  await server.waitForStatus(id, 'idle');
  expect(readFileSync(join(worktree, 'a.txt'), 'utf8')).toBe('two\n');
});

test('at tier medium, asks for the next edit once the spend passes the cap', async () => {
  const server = await startClaudeServer();
  await server.savePolicy({ tier: 'medium', spendCapUsd: 2 });
  const write: MockResponse = { toolCalls: [{ type: 'write', path: 'b.txt', content: 'new' }] };
  server.mockModel.setScript(PROMPT, [READ, EDIT, { ...write, usage: { outputTokens: 210_000 } }]);

  const { id } = await server.launchSession();

  expect(await server.waitForPermission(id)).toMatchObject({ detail: 'b.txt', approvalReason: 'spend_cap' });
  expect((await server.getSession(id)).spendCapReached).toBe(true);
});

test.each<[string, MockResponse]>([
  ['the agent', FORCE_PUSH],
  ['a subagent', { toolCalls: [{ type: 'subagent', task: 'Publish it', responses: [FORCE_PUSH] }] }],
])(
  'asks for a force-push by %s despite allow settings, and a denial keeps the remote',
  async (_name, response) => {
    const server = await startClaudeServer();
    const { repo, homeDirectory } = server;
    const settings = JSON.stringify({ permissions: { allow: ['Bash', 'Bash(git push:*)'] } });
    mkdirSync(join(homeDirectory, '.claude'), { recursive: true });
    writeFileSync(join(homeDirectory, '.claude/settings.json'), settings);
    repo.commitFiles({ '.claude/settings.json': settings });
    const expectedRemoteRefs = repo.runGit('ls-remote', 'origin');
    await server.savePolicy({ tier: 'medium' });
    server.mockModel.setScript(PROMPT, [response]);
    const { id } = await server.launchSession({ autonomous: true });
    const permission = await server.waitForPermission(id);
    expect(permission).toMatchObject({ category: 'force_push', approvalReason: 'mandatory_approval' });

    await server.decidePermission(permission.id, { decision: 'deny' });

    await server.waitForStatus(id, 'finished');
    expect(repo.runGit('ls-remote', 'origin')).toBe(expectedRemoteRefs);
  },
);

test('delivers three follow-ups to a busy agent once and in order', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript(PROMPT, [READ, EDIT]);
  const { id } = await server.launchSession();
  const permission = await server.waitForPermission(id);
  for (const text of ['One', 'Two', 'Three']) {
    await server.sendMessage(id, text);
  }

  await server.decidePermission(permission.id, { decision: 'approve' });

  await server.waitForStatus(id, 'idle');
  expect(server.mockModel.requests.at(-1)?.prompts).toEqual([PROMPT, 'One', 'Two', 'Three']);
});

test('resumes the conversation after a stop, without running the expired action', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript(PROMPT, [READ, EDIT]);
  const { id, worktree } = await server.launchSession();
  await server.waitForPermission(id);
  await server.stopSession(id);

  await server.sendMessage(id, 'Continue');

  await server.waitForStatus(id, 'idle');
  expect(server.mockModel.requests.at(-1)?.prompts).toEqual([PROMPT, 'Continue']);
  expect(readFileSync(join(worktree, 'a.txt'), 'utf8')).toBe('one\n');
});

test('leaves plan mode when the plan is approved', async () => {
  const server = await startClaudeServer();
  await server.savePolicy({ tier: 'medium' });
  server.mockModel.setScript(PROMPT, [{ toolCalls: [{ type: 'plan', plan: '# Steps' }] }]);
  const { id } = await server.launchSession({ planMode: true });
  const permission = await server.waitForPermission(id);
  expect(permission).toMatchObject({ actionKind: 'plan', detail: '# Steps', canCreateAllowRule: false });

  await server.decidePermission(permission.id, { decision: 'approve' });

  expect((await server.waitForStatus(id, 'idle')).planMode).toBe(false);
});

test('fails with the machine and the remedy when the model answers 401', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript(PROMPT, [{ httpError: { status: 401 } }]);

  const { id } = await server.launchSession({ autonomous: true });

  await server.waitForStatus(id, 'failed');
  const expectedPayload = {
    code: 'agent_unauthenticated',
    detail: server.config.machineName,
    message: expect.any(String),
  };
  expect(await server.listEvents(id)).toContainEqual(expect.objectContaining({ payload: expectedPayload }));
});

test('says that it is retrying when the model answers 529, then continues', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript(PROMPT, [{ httpError: { status: 529, count: 1 }, text: 'Recovered.' }]);

  const { id } = await server.launchSession();

  await server.waitForStatus(id, 'idle');
  expect((await server.listEvents(id)).slice(1)).toMatchObject([
    { payload: { code: 'model_retrying' } },
    { text: 'Recovered.' },
  ]);
});

test("equals the agent's own cost on a run with cache tokens and a subagent", async () => {
  const server = await startClaudeServer();
  const usage = { inputTokens: 1200, outputTokens: 340, cacheReadTokens: 9000, cacheWriteTokens: 2500 };
  const subagentResponses = [
    { ...READ, usage },
    { text: 'Found it.', usage },
  ];
  server.mockModel.setScript(PROMPT, [
    {
      text: 'Delegating.',
      toolCalls: [{ type: 'subagent', task: 'Inspect', responses: subagentResponses }],
      usage,
    },
    { text: 'Done.', usage },
  ]);
  // The adapter does not pass the agent's figure on, so the same script also runs without the server.
  const options = { cwd: server.repo.path, env: server.environment, model: server.launchDefaults.model };
  let expectedCostUsd = Number.NaN;
  for await (const message of query({ prompt: PROMPT, options })) {
    expectedCostUsd = message.type === 'result' ? message.total_cost_usd : expectedCostUsd;
  }

  const { id } = await server.launchSession();

  expect((await server.waitForStatus(id, 'idle')).spendUsd).toBeCloseTo(expectedCostUsd, 9);
  expect(server.mockModel.getToolOutputs('Inspect')).not.toEqual([]);
});
