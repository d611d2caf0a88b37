import { expect, test } from 'vitest';

import { canCreateAllowRule, evaluatePolicy } from './evaluate-policy';

const DEFAULT_INPUT = {
  category: 'edit',
  tier: 'medium',
  spendUsd: 0,
  spendCapUsd: null,
  gateEnabled: false,
};

test.each([
  ['off', []],
  ['safe', ['read']],
  ['medium', ['read', 'edit', 'git', 'build']],
])('tier %s allows exactly %j', (tier, expectedCategories) => {
  const categories = ['read', 'edit', 'git', 'build', 'credential', 'force_push', 'irreversible', 'other'];

  const allowedCategories = categories.filter(
    (category) => !evaluatePolicy({ ...DEFAULT_INPUT, tier, category }).requiresApproval,
  );

  expect(allowedCategories).toEqual(expectedCategories);
});

test.each([
  [
    'a force-push, despite an allow rule',
    { category: 'force_push', hasAllowRule: true },
    'mandatory_approval',
  ],
  ['a credential, ahead of the gate', { category: 'credential', gateEnabled: true }, 'mandatory_approval'],
  ['a read while the gate is on', { category: 'read', gateEnabled: true }, 'session_gate'],
  ['an edit when spendUsd reaches spendCapUsd', { spendUsd: 2, spendCapUsd: 2 }, 'spend_cap'],
  ['an edit by an unpriced model under a cap', { spendCapUsd: 2, hasUnpricedModel: true }, 'spend_cap'],
  ['an allow rule at tier safe', { category: 'other', tier: 'safe', hasAllowRule: true }, 'tier'],
])('requires approval for %s', (_name, input, approvalReason) => {
  expect(evaluatePolicy({ ...DEFAULT_INPUT, ...input })).toEqual({ requiresApproval: true, approvalReason });
});

test('allows an action that has an allow rule at tier medium', () => {
  const decision = evaluatePolicy({ ...DEFAULT_INPUT, category: 'other', hasAllowRule: true });

  expect(decision).toEqual({ requiresApproval: false, allowedBy: 'allow_rule' });
});

test.each([
  [{ category: 'other' }, true],
  [{ category: 'other', tier: 'safe' }, false],
  [{ category: 'other', gateEnabled: true }, false],
  [{ category: 'other', spendUsd: 3, spendCapUsd: 2 }, false],
  [{ category: 'irreversible' }, false],
])('canCreateAllowRule(%j) is %s', (input, expected) => {
  expect(canCreateAllowRule({ ...DEFAULT_INPUT, ...input })).toBe(expected);
});
