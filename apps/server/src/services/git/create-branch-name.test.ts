import { expect, test } from 'vitest';

import { createBranchName } from './create-branch-name';

test.each([
  ['Fix checkout rounding', 'fix-checkout-rounding'],
  ['Update src/cart.ts so that totals add up', 'update-src-cart-ts'],
  ['Can you please fix the totals in the cart?', 'fix-totals-cart'],
  ['--force: réparer l’été', 'force-reparer-lete'],
  ['合計を直す', 'session'],
  ['x'.repeat(20_000), 'x'.repeat(40)],
])('names a branch from the prompt %#', (prompt, expectedSlug) => {
  expect(createBranchName(prompt)).toMatch(new RegExp(`^${expectedSlug}-[0-9a-f]{6}$`));
});
