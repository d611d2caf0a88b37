import { expect, test } from 'vitest';

import { formatToolInput, getDisplayPath } from './describe-tool-call';

test('formats nested input as lines without JSON', () => {
  expect(formatToolInput({ issue: { title: 'Crash', labels: ['bug'] }, draft: false, assignee: null })).toBe(
    'issue.title: Crash\nissue.labels.0: bug\ndraft: false',
  );
});

test.each([
  ['/repo/src/a.ts', 'src/a.ts'],
  ['/repo/..hidden', '..hidden'],
  ['/repo-other/a.ts', '/repo-other/a.ts'],
])('displays %s as %s', (filePath, expectedPath) => {
  expect(getDisplayPath(filePath, '/repo')).toBe(expectedPath);
});
