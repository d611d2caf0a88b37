import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestEnvironment } from '../support/test-environment';
import { createResultFixture } from './result-fixture';

test("commits the session's files and leaves the user's other changes", async () => {
  const { server, params, repo, runTurn } = await createResultFixture({ files: { 'deleted.txt': 'a\n' } });
  repo.writeFiles({ 'staged.txt': 'user\n', 'untracked.txt': 'user\n' });
  repo.runGit('add', 'staged.txt');
  await runTurn(() => {
    repo.writeFiles({ '*.txt': 'agent\n' });
    rmSync(join(repo.path, 'deleted.txt'));
  });

  await server.request('commitChanges', { params, body: { message: '--amend $(id)' } });

  expect(repo.runGit('show', '--name-status', '--format=%s')).toBe(
    '--amend $(id)\n\nA\t*.txt\nD\tdeleted.txt',
  );
  expect(repo.runGit('status', '--short')).toBe('A  staged.txt\n?? untracked.txt');
});

test('refuses a commit when nothing is uncommitted', async () => {
  const { server, params, repo, runTurn } = await createResultFixture();
  await runTurn(() => repo.commitFiles({ 'a.txt': 'a\n' }));

  const response = await server.send('commitChanges', { params, body: { message: 'Again' } });

  expect(response.body.error.code).toBe('nothing_to_commit');
});

test("reports a commit hook's output", async () => {
  const { server, params, repo, runTurn } = await createResultFixture();
  writeFileSync(join(repo.path, '.git/hooks/pre-commit'), '#!/bin/sh\necho lint failed\nexit 1\n', {
    mode: 0o755,
  });
  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\n' }));

  const response = await server.send('commitChanges', { params, body: { message: 'Add a' } });

  expect(response.body.error).toEqual({ code: 'git_failed', message: 'lint failed' });
});

test('pushes a new branch to the remote', async () => {
  const { server, params, repo } = await createResultFixture({ hasRemote: true });
  repo.runGit('switch', '-c', 'fix');
  repo.commitFiles({ 'a.txt': 'a\n' });

  await server.request('pushBranch', { params });

  expect(repo.runGit('--git-dir', repo.remotePath, 'rev-parse', 'fix')).toBe(
    repo.runGit('rev-parse', 'HEAD'),
  );
});

test('never forces a push, even when the repository is configured to', async () => {
  const { server, params, repo } = await createResultFixture({ hasRemote: true });
  const remoteCommit = repo.runGit('rev-parse', 'HEAD');
  repo.runGit('config', 'remote.origin.push', '+refs/heads/*:refs/heads/*');
  repo.runGit('commit', '--amend', '--message', 'Rewritten');

  const response = await server.send('pushBranch', { params });

  expect(response.body.error.code).toBe('push_rejected');
  expect(repo.runGit('--git-dir', repo.remotePath, 'rev-parse', 'main')).toBe(remoteCommit);
});

test.each([
  ['remote_not_configured', () => {}],
  ['detached_head', (repo) => repo.runGit('switch', '--detach')],
  ['worktree_missing', (repo) => rmSync(repo.path, { recursive: true })],
])('refuses a push with %s', async (expectedCode, prepareRepo) => {
  const { server, params, repo } = await createResultFixture();
  prepareRepo(repo);

  const response = await server.send('pushBranch', { params });

  expect(response.body.error.code).toBe(expectedCode);
});

test('opens a pull request with gh and keeps its URL', async () => {
  const programDirectory = createTemporaryDirectory();
  writeFileSync(join(programDirectory, 'gh'), '#!/bin/sh\necho "https://git.example/pull/1?$4"\n', {
    mode: 0o755,
  });
  const environment = { PATH: `${programDirectory}:${createTestEnvironment(programDirectory).PATH}` };
  const { server, params, runTurn, getResult } = await createResultFixture(
    { hasRemote: true },
    { environment },
  );
  await runTurn(() => {});

  await server.request('openPullRequest', { params });

  expect((await getResult()).pullRequestUrl).toBe('https://git.example/pull/1?--head=main');
});
