import { buildDiffRows } from './diff-rows';

test('numbers removed lines from the old file and the others from the new file', () => {
  const rows = buildDiffRows({
    hunks: [{ oldStart: 10, newStart: 20, lines: [' a', '-b', '+c', '+d', ' e'] }],
  });

  expect(rows).toEqual([
    { type: 'context', lineNumber: 20, text: 'a' },
    { type: 'removed', lineNumber: 11, text: 'b' },
    { type: 'added', lineNumber: 21, text: 'c' },
    { type: 'added', lineNumber: 22, text: 'd' },
    { type: 'context', lineNumber: 23, text: 'e' },
  ]);
});

test('puts a separator between hunks', () => {
  const hunk = { oldStart: 1, newStart: 1, lines: ['+a'] };

  expect(buildDiffRows({ hunks: [hunk, hunk] }).map((row) => row.type)).toEqual([
    'added',
    'separator',
    'added',
  ]);
});

test('drops the carriage return of a CRLF line', () => {
  expect(buildDiffRows({ hunks: [{ oldStart: 1, newStart: 1, lines: ['+a\r'] }] })[0].text).toBe('a');
});
