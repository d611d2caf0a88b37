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

test('refuses a commit that would stage an unresolved conflict', async () => {
  const { server, params, repo, runTurn } = await createResultFixture({ files: { 'a.txt': 'a\n' } });
  await runTurn(() => {
    repo.writeFiles({ 'a.txt': 'stashed\n' });
    repo.runGit('stash');
    repo.commitFiles({ 'a.txt': 'committed\n' });
    expect(() => repo.runGit('stash', 'pop')).toThrow();
  });

  const response = await server.send('commitChanges', { params, body: { message: 'Update a' } });

  expect(response.body.error.message).toContain('unresolved conflicts');
  expect(repo.runGit('status', '--short')).toBe('UU a.txt');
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

/** A session on `main`, in a repository with a remote, on a server whose `gh` prints a URL. */
async function createPullRequestFixture() {
  const programDirectory = createTemporaryDirectory();
  writeFileSync(join(programDirectory, 'gh'), '#!/bin/sh\necho "https://git.example/pull/1?$4"\n', {
    mode: 0o755,
  });
  const environment = { PATH: `${programDirectory}:${createTestEnvironment(programDirectory).PATH}` };
  return createResultFixture({ hasRemote: true }, { environment });
}

test('opens a pull request with gh and keeps its URL', async () => {
  const { server, params, repo, runTurn, getResult } = await createPullRequestFixture();
  await runTurn(() => repo.runGit('switch', '-c', 'fix'));

  await server.request('openPullRequest', { params });

  expect((await getResult()).pullRequestUrl).toBe('https://git.example/pull/1?--head=fix');
});

test.each([
  { branch: 'trunk', canOpenPullRequest: false },
  { branch: 'main', canOpenPullRequest: true },
])(
  "canOpenPullRequest is $canOpenPullRequest on $branch when the remote's HEAD is trunk",
  async ({ branch, canOpenPullRequest }) => {
    const { repo, getResult } = await createPullRequestFixture();
    repo.runGit('push', 'origin', 'main:trunk');
    repo.runGit('remote', 'set-head', 'origin', 'trunk');
    repo.runGit('switch', branch);

    expect((await getResult()).worktreeState).toMatchObject({ canOpenPullRequest });
  },
);

test('refuses a pull request from the default branch before it pushes', async () => {
  const { server, params, repo, runTurn } = await createPullRequestFixture();
  const remoteCommit = repo.runGit('rev-parse', 'HEAD');
  await runTurn(() => repo.commitFiles({ 'a.txt': 'a\n' }));

  const response = await server.send('openPullRequest', { params });

  expect(response.body.error.message).toContain('default branch');
  expect(repo.runGit('--git-dir', repo.remotePath, 'rev-parse', 'main')).toBe(remoteCommit);
});
