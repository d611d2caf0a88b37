import { describe, expect, test, vi } from 'vitest';

import type { MockToolCall } from '../../dev/mock-model/mock-script';
import { WAIT_OPTIONS } from '../support/wait-options';
import { createAgentFixture } from './agent-fixture';

const LIST_FILES: MockToolCall = { type: 'shell', command: 'ls' };

describe.each(['claude', 'codex'] as const)('%s usage', (agentType) => {
  test('counts a response of three content blocks once, with cache tokens apart', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();
    const usage = { inputTokens: 100, outputTokens: 50, cacheReadTokens: 4000, cacheWriteTokens: 300 };

    await runTurn('List', [
      { text: 'Listing.', toolCalls: [LIST_FILES, { type: 'shell', command: 'pwd' }], usage },
      { text: 'Done.', usage: { inputTokens: 1, outputTokens: 2 } },
    ]);

    expect(recorder.sumUsage()).toEqual({ ...usage, inputTokens: 101, outputTokens: 52 });
  });

  test("reports each request, a subagent's too, before it authorizes that request's action", async () => {
    const { startRun } = await createAgentFixture(agentType, { eventDelayMs: 20 });
    const outputTokenCounts = [];
    const { recorder, runTurn } = await startRun(
      {},
      {
        authorizeAction: async () => {
          outputTokenCounts.push(recorder.sumUsage().outputTokens);
          return { isAllowed: true };
        },
      },
    );
    const responses = [
      { toolCalls: [LIST_FILES], usage: { outputTokens: 30_000 } },
      { text: 'Listed.', usage: { outputTokens: 4000 } },
    ];

    await runTurn('Delegate', [
      { toolCalls: [LIST_FILES], usage: { outputTokens: 100 } },
      { toolCalls: [{ type: 'subagent', task: 'subtask', responses }], usage: { outputTokens: 20 } },
      { toolCalls: [LIST_FILES], usage: { outputTokens: 5 } },
    ]);

    expect(outputTokenCounts[0]).toBe(100);
    expect(outputTokenCounts[1]).toBeGreaterThanOrEqual(30_120);
    expect(outputTokenCounts.at(-1)).toBeGreaterThanOrEqual(34_125);
  });

  test('reports context use against the window, and less after compaction', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();
    const windowSize = { claude: 1_000_000, codex: 258_400 }[agentType];
    await runTurn('Read', [{ text: 'Read.', usage: { cacheReadTokens: windowSize * 0.3 } }]);
    expect(recorder.getEvents('context_changed').at(-1).contextUsedPct).toBe(30);

    await runTurn('/compact', []);

    expect(recorder.getEvents('context_changed').at(-1).contextUsedPct).toBeLessThan(10);
    expect(recorder.getDrafts('system')).toMatchObject([{ payload: { code: 'context_compacted' } }]);
  });

  test('counts a compaction request that follows a resume', async () => {
    const { startRun } = await createAgentFixture(agentType);
    const first = await startRun();
    await first.runTurn('Read', [{ text: 'Read.', usage: { inputTokens: 5000 } }]);
    await first.run.close();

    const [{ conversationId }] = first.recorder.getEvents('conversation_started');
    const { recorder, runTurn } = await startRun({ conversationId });
    await runTurn('/compact', []);

    expect(recorder.sumUsage()).toMatchObject({ inputTokens: 100, outputTokens: 20 });
  });
});

describe.each(['claude', 'codex'] as const)('%s faults', (agentType) => {
  test('fails with the remedy when the model answers 401', async () => {
    const { runTurn } = await (await createAgentFixture(agentType)).startRun();

    const outcome = await runTurn('Work', [{ httpError: { status: 401 } }]);

    expect(outcome).toMatchObject({
      status: 'failed',
      code: 'agent_unauthenticated',
      message: expect.stringContaining(agentType),
    });
  });

  test.each([429, 529])('reports a retry and continues after HTTP %i', async (status) => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();

    const outcome = await runTurn('Work', [{ text: 'Recovered.', httpError: { status, count: 1 } }]);

    expect(outcome).toEqual({ status: 'completed' });
    expect(recorder.getDrafts('system')).toMatchObject([{ payload: { code: 'model_retrying' } }]);
    expect(recorder.getDrafts('assistant')).toMatchObject([{ text: 'Recovered.' }]);
  });

  test("fails with the provider's message when the model answers 400", async () => {
    const { runTurn } = await (await createAgentFixture(agentType)).startRun();

    const outcome = await runTurn('Work', [{ httpError: { status: 400 } }]);

    expect(outcome).toMatchObject({
      code: 'agent_failed',
      message: expect.stringContaining('Scripted HTTP 400'),
    });
  });

  test('reports the signal when the process is killed', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();
    await runTurn('Work', []);

    process.kill(-recorder.getEvents('process_started')[0].pid, 'SIGKILL');

    const exit = await vi.waitUntil(() => recorder.getEvents('process_exited')[0], WAIT_OPTIONS);
    expect(exit.errorMessage).toContain('SIGKILL');
  });

  test('names a conversation that cannot be resumed', async () => {
    const conversationId = '00000000-0000-4000-8000-000000000000';
    const { runTurn } = await (await createAgentFixture(agentType)).startRun({ conversationId });

    await expect(runTurn('Work', [])).rejects.toThrow(conversationId);
  });
});
