import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { startDevServers } from '../../dev/start-dev-servers';
import { createApiClient } from '../support/api-client';
import { WAIT_OPTIONS } from '../support/wait-options';
import { MODELS } from './agent-fixture';

async function startStudio() {
  const { servers, mockModel, close } = await startDevServers({ serverCount: 1 });
  onTestFinished(close);
  const [{ baseUrl, token, repos }] = servers;
  const { request } = createApiClient(baseUrl, token);

  /** Resolves with the session once it waits for the user or has stopped working. */
  function waitForPause(id: string) {
    return vi.waitUntil(async () => {
      const session = await request('getSession', { params: { id } });
      return !['starting', 'running'].includes(session.status) && session;
    }, WAIT_OPTIONS);
  }

  /** Approves every request and picks the last option of every question, until the session stops working. */
  async function acceptAllRequests(id: string) {
    let session = await waitForPause(id);
    while (session.status.startsWith('waiting')) {
      for (const permission of session.pendingPermissions) {
        await request('decidePermission', { params: { id: permission.id }, body: { decision: 'approve' } });
      }
      for (const question of session.pendingQuestions) {
        await request('answerQuestion', {
          params: { id: question.id },
          body: { answer: question.options.at(-1) },
        });
      }
      session = await waitForPause(id);
    }
    return session;
  }

  return { request, repos, mockModel, waitForPause, acceptAllRequests };
}

test('starts studio and rack, which accept the preview origin only', async () => {
  const { servers, close } = await startDevServers();
  onTestFinished(close);

  for (const [index, { baseUrl, token }] of servers.entries()) {
    const { send } = createApiClient(baseUrl, token);
    const preview = await send('listMachines', { headers: { origin: 'http://127.0.0.1:8080' } });
    const foreign = await send('listMachines', { headers: { origin: 'https://example.com' } });

    expect(preview.body).toMatchObject([{ hostname: ['studio', 'rack'][index] }]);
    expect(preview.headers.get('access-control-allow-origin')).toBe('http://127.0.0.1:8080');
    expect(foreign.headers.has('access-control-allow-origin')).toBe(false);
  }
});

describe.each([
  {
    agentType: 'claude',
    repoIndex: 0,
    planMode: false,
    sourcePath: 'src/cart.js',
    expectedFix: 'Math.floor',
  },
  { agentType: 'codex', repoIndex: 1, planMode: true, sourcePath: 'src/retry.js', expectedFix: '60_000' },
] as const)(
  '$agentType through the server',
  ({ agentType, repoIndex, planMode, sourcePath, expectedFix }) => {
    const agent = { agentType, model: MODELS[agentType][0] };

    test('plays the default script to a passing test run', async () => {
      const { request, repos, acceptAllRequests } = await startStudio();
      const body = { ...agent, repo: repos[repoIndex].path, prompt: 'Fix the failing test', planMode };
      const { id } = await request('launchSession', { body });

      const session = await acceptAllRequests(id);

      const events = await request('listEvents', { params: { id }, query: {} });
      expect(events.filter(({ payload }) => payload?.isError)).toEqual([]);
      expect(events.findLast(({ kind }) => kind === 'assistant').text).toContain('All 3 tests pass.');
      expect(readFileSync(path.join(session.worktree, sourcePath), 'utf8')).toContain(expectedFix);
      expect(await request('searchNotes', { query: {} })).toHaveLength(2);
    });

    test('asks for the edit of the request that passes the spend cap', async () => {
      const { request, repos, mockModel, waitForPause } = await startStudio();
      await request('saveAutonomy', { body: { tier: 'medium', spendCapUsd: 2, pushAllowlist: [] } });
      mockModel.setScript('Write', [
        { toolCalls: [{ type: 'write', path: 'cheap.txt', content: 'a\n' }] },
        {
          toolCalls: [{ type: 'write', path: 'costly.txt', content: 'b\n' }],
          usage: { outputTokens: 400_000 },
        },
      ]);

      const { id } = await request('launchSession', {
        body: { ...agent, repo: repos[0].path, prompt: 'Write' },
      });

      expect(await waitForPause(id)).toMatchObject({
        spendCapReached: true,
        pendingPermissions: [{ approvalReason: 'spend_cap', detail: expect.stringContaining('costly.txt') }],
      });
    });
  },
);

test("matches Claude Code's own cost for cache tokens, a subagent and a compaction", async () => {
  const { request, repos, mockModel, waitForPause } = await startStudio();
  const usage = { inputTokens: 3000, outputTokens: 700, cacheReadTokens: 40_000, cacheWriteTokens: 9000 };
  const responses = [
    { toolCalls: [{ type: 'read', path: 'README.md' }], usage },
    { text: 'Read.', usage },
  ];
  mockModel.setScript('Delegate', [
    {
      toolCalls: [{ type: 'subagent', task: 'Read', responses }],
      usage: { ...usage, cacheWrite1hTokens: 5000 },
    },
  ]);
  const body = { model: MODELS.claude[0], repo: repos[0].path, prompt: 'Delegate' };
  const { id } = await request('launchSession', { body });

  await request('sendMessage', { params: { id }, body: { text: '/compact' } });
  await request('sendMessage', { params: { id }, body: { text: '/usage' } });

  const reportedCost = await vi.waitUntil(async () => {
    const events = await request('listEvents', { params: { id }, query: {} });
    return /Estimated cost:\s+\$([\d.]+)/.exec(events.map(({ text }) => text).join('\n'))?.[1];
  }, WAIT_OPTIONS);
  expect((await waitForPause(id)).spendUsd).toBeCloseTo(Number(reportedCost), 3);
});
