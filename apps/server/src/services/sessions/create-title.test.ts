import { expect, test } from 'vitest';

import { createTitle } from './create-title';

test.each([
  ['  Fix   the build \r\nIt fails.', 'Fix the build'],
  ['## Task\nDetails', 'Task'],
  ['Totals are off by a cent. Find the cause.', 'Totals are off by a cent'],
  ['Why is the build slow? Profile it.', 'Why is the build slow?'],
  ['Hi. Fix the build', 'Hi. Fix the build'],
  ['Update the tools, e.g. eslint and cart.js', 'Update the tools, e.g. eslint and cart.js'],
  ['#12 crashes', '#12 crashes'],
  ['word '.repeat(30), `${'word '.repeat(15).trim()}…`],
  ['🙂'.repeat(100), `${'🙂'.repeat(79)}…`],
])('creates a title from prompt %#', (prompt, expectedTitle) => {
  expect(createTitle(prompt)).toBe(expectedTitle);
});
