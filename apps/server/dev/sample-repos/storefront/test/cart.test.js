import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateTotal } from '../src/cart.js';

test('adds shipping to a small order', () => {
  assert.equal(calculateTotal([{ priceCents: 1200, quantity: 2 }]), 2895);
});

test('ships a large order for free', () => {
  assert.equal(calculateTotal([{ priceCents: 2500, quantity: 2 }]), 5000);
});

test('charges whole cents after a discount', () => {
  assert.ok(Number.isInteger(calculateTotal([{ priceCents: 1999, quantity: 1 }], 15)));
});
