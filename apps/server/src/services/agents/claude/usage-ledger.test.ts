import { expect, test } from 'vitest';

import { toModelUsage, UsageLedger } from './usage-ledger';

function createLedger() {
  const usages = [];
  return { ledger: new UsageLedger((event) => usages.push(event.usage)), usages };
}

function createTotals(inputTokens: number) {
  return { inputTokens, outputTokens: 0, cacheReadInputTokens: 0, cacheCreationInputTokens: 0 };
}

test('reports a side request under its own model', () => {
  const { ledger, usages } = createLedger();
  ledger.setBaseline({});
  ledger.recordRequest('message', toModelUsage('opus', { input_tokens: 100 }));

  ledger.reconcile({ 'opus[1m]': createTotals(100), haiku: createTotals(7) });

  expect(usages).toMatchObject([
    { model: 'opus', inputTokens: 100 },
    { model: 'haiku', inputTokens: 7 },
  ]);
});

test('counts nothing twice when a gateway answers under another model name', () => {
  const { ledger, usages } = createLedger();
  ledger.setBaseline({});
  ledger.recordRequest('message', toModelUsage('opus', { input_tokens: 100 }));

  ledger.reconcile({ 'gateway/opus': createTotals(100) });

  expect(usages).toHaveLength(1);
});

test('does not report earlier runs when the baseline is unknown', () => {
  const { ledger, usages } = createLedger();

  ledger.reconcile({ opus: createTotals(9000) });
  ledger.reconcile({ opus: createTotals(9040) });

  expect(usages).toMatchObject([{ inputTokens: 40 }]);
});
