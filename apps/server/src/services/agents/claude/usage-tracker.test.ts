import { expect, test } from 'vitest';

import { toModelUsage, UsageTracker } from './usage-tracker';

function createUsageTracker() {
  const usages = [];
  return { usageTracker: new UsageTracker((event) => usages.push(event.usage)), usages };
}

function createTotals(inputTokens: number) {
  return { inputTokens, outputTokens: 0, cacheReadInputTokens: 0, cacheCreationInputTokens: 0 };
}

test('reports a side request under its own model', () => {
  const { usageTracker, usages } = createUsageTracker();
  usageTracker.setBaseline({});
  usageTracker.recordRequest('message', toModelUsage('opus', { input_tokens: 100 }));

  usageTracker.reconcile({ 'opus[1m]': createTotals(100), haiku: createTotals(7) });

  expect(usages).toMatchObject([
    { model: 'opus', inputTokens: 100 },
    { model: 'haiku', inputTokens: 7 },
  ]);
});

test('counts nothing twice when a gateway answers under another model name', () => {
  const { usageTracker, usages } = createUsageTracker();
  usageTracker.setBaseline({});
  usageTracker.recordRequest('message', toModelUsage('opus', { input_tokens: 100 }));

  usageTracker.reconcile({ 'gateway/opus': createTotals(100) });

  expect(usages).toHaveLength(1);
});

test('does not report earlier runs when the baseline is unknown', () => {
  const { usageTracker, usages } = createUsageTracker();

  usageTracker.reconcile({ opus: createTotals(9000) });
  usageTracker.reconcile({ opus: createTotals(9040) });

  expect(usages).toMatchObject([{ inputTokens: 40 }]);
});
