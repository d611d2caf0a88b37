import path from 'node:path';

import { expect, test } from 'vitest';

import { classifyCommand } from '../../src/services/permissions/classifier/classify-command';
import { createClassifierFixture, writeFiles } from './classifier-fixture';

const { context, classify, runGit } = createClassifierFixture({
  'keys/server.key': 'key',
  'certificates/root.pem': '-----BEGIN CERTIFICATE-----',
  'hooks/package.json': JSON.stringify({ scripts: { postinstall: 'git reset --hard' } }),
  'options/--force': '',
  'site/Makefile': 'deploy:\n\t./upload\n',
  'loop/Makefile': 'include Makefile\ntest:\n\tpytest\n',
  'schema/reset.sql': 'DROP TABLE orders;\n',
});

test('treats a plain push as forced when the remote has a forced refspec', async () => {
  runGit('config', 'remote.forced.push', '+refs/heads/*:refs/heads/*');

  expect((await classify('git push forced')).category).toBe('force_push');
});

test('treats a plain push to a mirror as forced', async () => {
  runGit('config', 'remote.backup.mirror', 'true');

  expect((await classify('git push backup')).category).toBe('force_push');
});

test('ignores the settings of other remotes in a push', async () => {
  runGit('config', 'remote.archive.mirror', 'true');

  expect((await classify('git push origin main')).category).toBe('git');
});

test('sees an option that a glob expands to', async () => {
  expect((await classify('cd options && git push origin *')).category).toBe('force_push');
});

test('switches to a branch that has the name of a directory', async () => {
  runGit('branch', 'docs');

  expect((await classify('git checkout docs')).category).toBe('git');
});

test('treats ripgrep over a key that is not ignored as credential access', async () => {
  expect((await classify('rg BEGIN')).category).toBe('credential');
});

test('treats a search of public certificates as a read', async () => {
  expect((await classify('rg BEGIN certificates')).category).toBe('read');
});

test('checks the scripts that an install triggers', async () => {
  expect((await classify('npm ci')).category).toBe('irreversible');
});

test('requires approval for make when the default goal deploys', async () => {
  expect((await classify('make -C site')).category).toBe('other');
});

test('reads a makefile that includes itself', async () => {
  expect((await classify('make -C loop test')).category).toBe('build');
});

test('finds a destructive statement in a file that a database client runs', async () => {
  expect((await classify('psql --file=schema/reset.sql')).category).toBe('irreversible');
});

test('requires approval for a script whose package.json cannot be parsed', async () => {
  writeFiles(context.worktree, { '.broken/package.json': '{' });

  expect((await classify('cd .broken && npm test')).category).toBe('other');
});

test('protects the .git file of a linked worktree', async () => {
  const worktree = path.join(context.homeDirectory, 'linked');
  runGit('worktree', 'add', worktree);

  expect((await classifyCommand('echo "gitdir: x" > .git', { ...context, worktree })).category).toBe('other');
});

test('allows edits in a worktree under an agent directory', async () => {
  const worktree = path.join(context.worktree, '.claude/worktrees/fix');
  runGit('worktree', 'add', worktree);

  expect((await classifyCommand('touch src/new.ts', { ...context, worktree })).category).toBe('edit');
});

test('resolves paths from the directory in which the command starts', async () => {
  const workingDirectory = path.join(context.worktree, 'src');

  expect((await classifyCommand('cat ../README.md', context, workingDirectory)).category).toBe('read');
});
