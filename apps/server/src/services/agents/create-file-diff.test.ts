import { expect, test } from 'vitest';

import { compareFileContents } from './create-file-diff';

function createLines(prefix: string, lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `${prefix} ${index}\n`).join('');
}

test('omits carriage returns and the missing-newline marker', () => {
  expect(compareFileContents('a.txt', 'one\r\ntwo', 'one\r\nTWO').hunks).toEqual([
    { oldStart: 1, newStart: 1, lines: [' one', '-two', '+TWO'] },
  ]);
});

test('counts every line of a rewrite that is too large to show', () => {
  const diff = compareFileContents('a.txt', createLines('old', 20_000), createLines('new', 30_000));

  expect(diff).toMatchObject({ added: 30_000, removed: 20_000, isTruncated: true });
  expect(diff.hunks[0].lines.length).toBeLessThan(20_000);
});
