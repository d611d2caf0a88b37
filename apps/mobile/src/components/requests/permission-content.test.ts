import { createPermission } from '../../../test/support/fixtures';
import { canShowInSummary } from './permission-content';

function createDiff(lineCount) {
  return { path: 'cart.ts', hunks: [{ oldStart: 1, newStart: 1, lines: Array(lineCount).fill('+line') }] };
}

test.each([
  ['a short command', {}],
  ['a small diff', { diffs: [createDiff(3)] }],
])('lets a summary card approve %s', (_description, overrides) => {
  expect(canShowInSummary(createPermission(overrides))).toBe(true);
});

test.each([
  ['a long command', { detail: 'a'.repeat(500) }],
  ['a command padded with blank lines', { detail: `ls${'\n'.repeat(20)}rm data.db` }],
  ['a large diff', { diffs: [createDiff(40)] }],
  ['a truncated request', { isTruncated: true }],
  ['a plan', { actionKind: 'plan' }],
])('does not let a summary card approve %s', (_description, overrides) => {
  expect(canShowInSummary(createPermission(overrides))).toBe(false);
});
