import { expect, test } from 'vitest';

import { summarizeAction } from './summarize-action';

function summarize(detail: string, overrides = {}) {
  return summarizeAction({ actionKind: 'shell', detail, isTruncated: false, ...overrides }, []);
}

test('a short command is whole', () => {
  expect(summarize('npm install left-pad')).toEqual({ text: 'npm install left-pad', isWhole: true });
});

test.each([
  ['a masked secret', 'TOKEN=hunter2 npm publish', 'TOKEN=••• npm publish'],
  ['a second line', 'ls\nrm -rf ~', 'ls …'],
  ['a here-document', 'cat > a.txt <<EOF\ncontent\nEOF', 'cat > a.txt …'],
  ['text that continues', 'echo "one\ntwo" > a.txt', 'echo ••• …'],
  ['a here-string', 'tee a.txt <<< content', 'tee a.txt …'],
  ['a hidden character', 'ls \u202Ex', 'ls \uFFFDx'],
  ['too many characters', `rm ${'a '.repeat(100)}`, `rm ${'a '.repeat(58)}…`],
])('a command with %s is not whole', (_name, command, text) => {
  expect(summarize(command)).toEqual({ text, isWhole: false });
});

test('a request that the server shortened is not whole', () => {
  expect(summarize('ls', { isTruncated: true })).toMatchObject({ isWhole: false });
});

test('an edit names its files and is not whole', () => {
  expect(summarize('a.ts', { actionKind: 'file_edit' })).toEqual({ text: 'a.ts', isWhole: false });
});

test.each(['plan', 'tool'])('a %s has no summary', (actionKind) => {
  expect(summarize('Private text', { actionKind })).toBeNull();
});

test('a secret at the masking limit is not shown in part', () => {
  const command = `A=${'x'.repeat(970)} git push https://me:hunter2hunter2@host`;

  expect(summarize(command).text).not.toContain('hunter');
});
