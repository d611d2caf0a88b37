import { expect, test } from 'vitest';

import { createClaudeAction } from './create-claude-action';

function createAction(name: string, input: Record<string, unknown>, fileContent: string | null = null) {
  return createClaudeAction(
    { id: 'call', name, input },
    {
      worktree: '/repo',
      currentDirectory: '/repo/src',
      plansDirectory: '/home/user/.claude/plans',
      readFile: () => fileContent,
    },
  );
}

test.each([
  ['**/*.ts', '/repo/src'],
  ['../../.ssh/*', '/.ssh'],
  ['/etc/*.conf', '/etc'],
])('resolves the Glob pattern %s to %s', (pattern, expectedPath) => {
  expect(createAction('Glob', { pattern })).toMatchObject({ kind: 'file_read', paths: [expectedPath] });
});

test('marks Grep as a recursive search of the current directory', () => {
  expect(createAction('Grep', { pattern: 'KEY' })).toMatchObject({
    paths: ['/repo/src'],
    search: { glob: null },
  });
});

test('treats the command of Monitor as a shell action', () => {
  expect(createAction('Monitor', { command: 'rm -rf dist' })).toMatchObject({ kind: 'shell' });
});

test('treats a subagent as an action only when it is isolated', () => {
  expect(createAction('Agent', { prompt: 'Work' })).toBeNull();
  expect(createAction('Agent', { prompt: 'Work', isolation: 'remote' })).toMatchObject({ kind: 'tool' });
});

test('exempts the plan file but no path that leaves its directory', () => {
  expect(createAction('Write', { file_path: '/home/user/.claude/plans/plan.md' })).toBeNull();
  expect(createAction('Write', { file_path: '/home/user/.claude/plans/../CLAUDE.md' })).toMatchObject({
    paths: ['/home/user/.claude/CLAUDE.md'],
  });
});

test('shows every replacement in a CRLF file, with dollar signs as written', () => {
  const input = { file_path: '/repo/a.txt', old_string: 'a\nb', new_string: '$&', replace_all: true };

  expect(createAction('Edit', input, 'a\r\nb\r\nc\r\na\r\nb\r\n').diffs[0].hunks).toEqual([
    { oldStart: 1, newStart: 1, lines: ['-a', '-b', '+$&', ' c', '-a', '-b', '+$&'] },
  ]);
});
