import {
  createEditStep,
  createNoteStep,
  createReadStep,
  createSearchStep,
  createShellStep,
  createSubagentStep,
  createTestStep,
  createTextStep,
} from '../sessions/script';
import type { SampleSession } from '../sessions/start-sample-session';

/** A finished unattended run, with everything that Result can show. */
export const REFUND_SESSION: SampleSession = {
  repoName: 'storefront',
  model: 'sonnet',
  prompt: 'Add partial refunds to the order page, with tests. Record anything doubtful as a finding.',
  autonomous: true,
  ageMinutes: 190,
  fields: {
    title: 'Add partial refunds',
    status: 'finished',
    launchSource: 'schedule',
    isUnread: true,
    contextUsedPct: 39,
    spendUsd: 0.85,
  },
  pastSteps: [
    createSubagentStep(
      'Find every caller of refundOrder',
      [
        createSearchStep('refundOrder', 'src/admin/OrderPage.tsx\nsrc/jobs/cancel-unpaid.ts'),
        createReadStep('src/jobs/cancel-unpaid.ts', 'await refundOrder(order);'),
      ],
      'Two callers, and both refund the whole order.',
    ),
    createReadStep('src/refund.ts', 'function refundOrder(order) {\n  return gateway.refund(order.id);\n}'),
    createReadStep('src/order.ts', 'export interface Order {\n  id: string;\n  total: Money;\n}'),
    createEditStep('src/refund.ts', 12, [
      '-function refundOrder(order) {',
      '-  return gateway.refund(order.id);',
      '+function refundOrder(order, amount) {',
      '+  if (amount.gt(getBalance(order))) {',
      "+    throw new RangeError('too large');",
      '+  }',
      '+  return gateway.refund(order, amount);',
      ' }',
    ]),
    createEditStep('src/order.ts', 3, [
      ' export interface Order {',
      '   id: string;',
      '   total: Money;',
      '+  refunded: Money;',
      ' }',
    ]),
    createEditStep('test/refund.test.ts', 0, [
      "+test('refunds part of an order', async () => {",
      '+  await refundOrder(order, usd(5));',
      '+  expect(gateway.refunds).toEqual([usd(5)]);',
      '+});',
      '+',
      "+test('rejects more than the remaining total', () => {",
      '+  expect(() => refundOrder(order, usd(500))).toThrow(RangeError);',
      '+});',
    ]),
    createTestStep('npm test', 'Test Files  32 passed (32)\n     Tests  214 passed (214)'),
    {
      type: 'finding',
      severity: 'warn',
      text: 'Refunds still round each line on its own.',
      file: 'src/refund.ts',
    },
    {
      type: 'finding',
      severity: 'info',
      text: 'Yen has no minor unit, so its refunds are whole numbers.',
      file: null,
    },
    createNoteStep('Refund flow'),
    {
      type: 'skipped',
      toolStep: createShellStep('npm run deploy:preview', {
        category: 'other',
        action: 'Deploy a preview',
        output: '',
      }),
    },
    createTextStep(
      'Partial refunds work:\n\n- `refundOrder` takes an amount, and refuses more than what remains.\n- Orders keep a `refunded` total.\n- All **214 tests** pass.\n\nNobody approved the preview deployment, so I left it out.',
    ),
  ],
};
