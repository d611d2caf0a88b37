import path from 'node:path';

import { expect, test } from 'vitest';

import { classifyAction } from '../../src/services/permissions/classifier/classify-action';
import { createClassifierFixture } from './classifier-fixture';

const { context } = createClassifierFixture();

const resolvePaths = (...paths) => paths.map((filePath) => path.resolve(context.worktree, filePath));
const classify = (action) => classifyAction({ toolCallId: 'call', toolName: 'Tool', ...action }, context);

test.each([
  ['src/cart.ts', 'read'],
  ['.env.example', 'read'],
  ['.env', 'credential'],
  ['links/settings', 'credential'],
  ['../server-data/pennant.db', 'credential'],
  ['links/outside/todo.txt', 'other'],
  ['../shop-copy/README.md', 'other'],
])('classifies a read of %s as %s', async (filePath, category) => {
  expect(await classify({ kind: 'file_read', paths: resolvePaths(filePath) })).toMatchObject({ category });
});

test.each([
  [null, 'read'],
  ['*.{ts,tsx}', 'read'],
  ['*.ts,.env', 'credential'],
  ['*', 'credential'],
])('classifies a search with the glob %s as %s', async (glob, category) => {
  expect(await classify({ kind: 'file_read', paths: resolvePaths('.'), search: { glob } })).toMatchObject({
    category,
  });
});

test.each([
  ['src/new/file.ts', 'edit'],
  ['.env.local', 'credential'],
  ['.git/hooks/pre-commit', 'other'],
  ['.Claude/settings.local.json', 'other'],
  ['links/dangling', 'other'],
])('classifies an edit of %s as %s', async (filePath, category) => {
  expect(
    await classify({ kind: 'file_edit', paths: resolvePaths(filePath), deletedPaths: [], diffs: [] }),
  ).toMatchObject({ category });
});

test('classifies a patch that deletes a file as irreversible', async () => {
  const action = {
    kind: 'file_edit',
    paths: resolvePaths('README.md'),
    deletedPaths: resolvePaths('src/cart.ts'),
    diffs: [],
  };

  expect(await classify(action)).toEqual({ category: 'irreversible', description: 'Delete src/cart.ts' });
});

test.each([
  ['search_notes', 'read'],
  ['read_note', 'read'],
  ['write_note', 'edit'],
])('classifies the server tool %s as %s', async (toolName, category) => {
  expect(await classify({ kind: 'tool', toolName, input: {}, isServerTool: true })).toMatchObject({
    category,
  });
});

test('does not trust another tool that has the name of a server tool', async () => {
  expect(
    (await classify({ kind: 'tool', toolName: 'read_note', input: {}, isServerTool: false })).category,
  ).toBe('other');
});

test('classifies a tool whose input names a credential as credential access', async () => {
  const action = {
    kind: 'tool',
    toolName: 'mcp__files__read',
    input: { path: '~/.ssh/id_ed25519' },
    isServerTool: false,
  };

  expect((await classify(action)).category).toBe('credential');
});

test('requires approval to leave plan mode', async () => {
  expect((await classify({ kind: 'plan', plan: 'Fix rounding' })).category).toBe('other');
});
