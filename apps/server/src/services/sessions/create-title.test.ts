import { expect, test } from 'vitest';

import { createTitle } from './create-title';

test.each([
  ['  Fix   the build \r\nIt fails.', 'Fix the build'],
  ['## Task\nDetails', 'Task'],
  ['#12 crashes', '#12 crashes'],
  ['word '.repeat(30), `${'word '.repeat(15).trim()}…`],
  ['🙂'.repeat(100), `${'🙂'.repeat(79)}…`],
])('creates a title from prompt %#', (prompt, expectedTitle) => {
  expect(createTitle(prompt)).toBe(expectedTitle);
});
