import { expect, test } from 'vitest';

import { FAKE_MODEL } from './fake-agent-adapter';
import { startFakeAgentServer } from './fake-agent-server';

const MILLION = 1_000_000;
const FLAT_PRICE = { inputUsd: 3, outputUsd: 3, cacheReadUsd: 3, cacheWriteUsd: 3 };

async function startCappedSession() {
  const server = await startFakeAgentServer();
  await server.savePolicy({ tier: 'medium', spendCapUsd: 2 });
  return { server, ...(await server.startSession()) };
}

test('counts a repeated usageId once, with cache tokens at their own prices', async () => {
  const { server, id, run } = await startCappedSession();
  const tokens = { inputTokens: MILLION, cacheReadTokens: MILLION, cacheWriteTokens: MILLION };

  run.reportUsage({ ...tokens, outputTokens: 1 }, { usageId: 'message-1' });
  run.reportUsage({ ...tokens, outputTokens: MILLION }, { usageId: 'message-1' });

  expect((await server.getSession(id)).spendUsd).toBeCloseTo(1 + 0.1 + 1.25 + 5, 9);
});

test('prices the one-hour cache at its own rate', async () => {
  const { server, id, run } = await startCappedSession();

  run.reportUsage({ cacheWriteTokens: 2 * MILLION, cacheWrite1hTokens: MILLION });

  expect((await server.getSession(id)).spendUsd).toBeCloseTo(1.25 + 2, 9);
});

test('prices a long prompt at its higher rate, and shorter ones of the same sum at the base rate', async () => {
  const { server, run } = await startCappedSession();

  // The library lists the model at $3 for input, and $6 in a prompt of more than 200,000 tokens.
  for (const inputTokens of [300_000, 150_000, 150_000]) {
    run.reportUsage({ inputTokens }, { model: 'claude-sonnet-4-5' });
  }

  const { records } = await server.request('getUsage', { query: {} });
  expect(records).toMatchObject([{ costUsd: expect.closeTo(0.3 * 6 + 0.3 * 3, 9) }]);
});

test('reports reaching the cap once', async () => {
  const { server, id, run } = await startCappedSession();

  run.reportUsage({ inputTokens: 2 * MILLION });
  run.reportUsage({ inputTokens: MILLION });

  expect(await server.listSystemCodes(id)).toEqual(['spend_cap_reached']);
});

test('raises the cap for one session alone', async () => {
  const { server, params, run } = await startCappedSession();
  const other = await server.startSession();
  run.reportUsage({ inputTokens: 2 * MILLION });

  await server.request('updateSession', { params, body: { spendCapUsd: 5 } });

  expect((await run.authorizeCommand('git status')).isAllowed).toBe(true);
  expect((await server.getSession(other.id)).spendCapUsd).toBe(2);
});

test('shows a lowered server cap in the session list', async () => {
  const { server, run } = await startCappedSession();
  run.reportUsage({ inputTokens: MILLION });
  await server.request('listSessions');

  await server.savePolicy({ spendCapUsd: 0.5 });

  expect(await server.request('listSessions')).toMatchObject([{ spendCapUsd: 0.5, spendCapReached: true }]);
});

test('keeps the spend and the cap across a restart', async () => {
  const { server, id, run } = await startCappedSession();
  run.reportUsage({ inputTokens: 2 * MILLION });
  await server.close();

  const restarted = await startFakeAgentServer({ homeDirectory: server.homeDirectory });

  expect(await restarted.getSession(id)).toMatchObject({ spendUsd: 2, spendCapReached: true });
});

test('asks under a cap while a model has no price', async () => {
  const { server, id, run } = await startCappedSession();
  run.reportUsage({ inputTokens: 10 }, { model: 'in-house-model' });

  void run.authorizeCommand('git status');

  expect((await server.waitForPermission(id)).approvalReason).toBe('spend_cap');
  expect((await server.getSession(id)).unpricedModel).toBe('in-house-model');
});

test('prices earlier usage once the user adds a price', async () => {
  const { server, id, run } = await startCappedSession();
  run.reportUsage({ inputTokens: MILLION / 2 }, { model: 'in-house-model' });

  await server.request('savePriceOverride', { body: { model: 'in-house-model', ...FLAT_PRICE } });

  expect(await server.getSession(id)).toMatchObject({
    spendUsd: 1.5,
    unpricedModel: null,
    spendCapReached: false,
  });
});

test('returns to the library price when an override is deleted', async () => {
  const { server, id, run } = await startCappedSession();
  await server.request('savePriceOverride', { body: { model: FAKE_MODEL, ...FLAT_PRICE } });
  run.reportUsage({ inputTokens: MILLION });
  expect((await server.getSession(id)).spendUsd).toBe(3);

  await server.request('deletePriceOverride', { query: { model: FAKE_MODEL } });

  expect((await server.getSession(id)).spendUsd).toBe(1);
});

test('sums the sessions of a repository by day and model, within the period', async () => {
  const { server, id, run } = await startCappedSession();
  const other = await server.startSession();
  const recordUsage = await server.services.usage.createRecorder(id);
  const usage = {
    model: FAKE_MODEL,
    inputTokens: MILLION,
    outputTokens: 0,
    cacheReadTokens: 0,
    cacheWriteTokens: 0,
  };
  for (const dayCount of [6, 7]) {
    const date = new Date();
    date.setDate(date.getDate() - dayCount);
    recordUsage(`earlier-${dayCount}`, usage, date);
  }
  run.reportUsage({ inputTokens: MILLION });
  other.run.reportUsage({ outputTokens: MILLION });

  const report = await server.request('getUsage', { query: { days: 7 } });

  expect(report).toMatchObject({
    records: [
      { repo: server.repoPath, model: FAKE_MODEL, costUsd: 1 },
      { inputTokens: MILLION, outputTokens: MILLION, costUsd: 6 },
    ],
    prices: [{ model: FAKE_MODEL, source: 'library', inputUsd: 1 }],
  });
});
