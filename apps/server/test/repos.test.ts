import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { findRepoDirectories } from '../src/services/git/find-repo-directories';
import { createTemporaryDirectory } from './support/temporary-directory';
import { createTestRepo } from './support/test-repo';
import { startTestServer } from './support/test-server';

async function startServerWithRepo(repoOptions = {}) {
  const server = await startTestServer();
  const repo = createTestRepo({ parentDirectory: join(server.homeDirectory, 'code'), ...repoOptions });
  return { server, repo };
}

test('lists a repository with its branch and worktrees', async () => {
  const { server, repo } = await startServerWithRepo();
  const worktreePath = join(server.homeDirectory, 'code', 'feature checkout');
  repo.runGit('worktree', 'add', '-b', 'feature', worktreePath);

  await expect
    .poll(() => server.request('listRepos', {}))
    .toEqual([
      {
        path: repo.path,
        name: 'project',
        branch: 'main',
        worktrees: [
          { path: repo.path, branch: 'main' },
          { path: worktreePath, branch: 'feature' },
        ],
      },
    ]);
});

test('lists a repository with a detached HEAD without a branch', async () => {
  const { server, repo } = await startServerWithRepo();
  repo.runGit('switch', '--detach');

  await expect.poll(() => server.request('listRepos', {})).toMatchObject([{ branch: null }]);
});

test('lists a repository that has no commits', async () => {
  const { server } = await startServerWithRepo({ files: null });

  await expect
    .poll(() => server.request('listRepos', {}))
    .toMatchObject([{ name: 'project', branch: 'main' }]);
});

test('skips repositories in dependency and hidden directories', async () => {
  const homeDirectory = createTemporaryDirectory();
  createTestRepo({ parentDirectory: join(homeDirectory, 'node_modules') });
  createTestRepo({ parentDirectory: join(homeDirectory, '.cache') });

  expect(await findRepoDirectories([homeDirectory], '')).toEqual([]);
});

test('lists local branches before remote ones', async () => {
  const { server, repo } = await startServerWithRepo({ hasRemote: true });

  expect(await server.request('listBranches', { query: { repo: repo.path } })).toEqual([
    'main',
    'origin/main',
  ]);
});

test('rejects a repository outside the roots', async () => {
  const server = await startTestServer();

  const response = await server.send('listBranches', { query: { repo: createTestRepo().path } });

  expect(response.body.error.code).toBe('repo_not_found');
});

test('names git as the missing program when it is not on PATH', async () => {
  const server = await startTestServer({ environment: { PATH: '/nonexistent' } });
  mkdirSync(join(server.homeDirectory, 'project', '.git'), { recursive: true });

  const response = await server.send('listRepos', {});

  expect(response.body.error).toEqual({
    code: 'program_not_installed',
    message: expect.stringContaining('Install git'),
  });
});

test('saves copy paths relative to the repository, however they were typed', async () => {
  const { server, repo } = await startServerWithRepo();
  const copyPaths = [' .env ', './.env', 'config/', join(repo.path, 'local.json')];

  await server.request('saveRepoSettings', {
    body: { repo: `${repo.path}/`, copyPaths, setupCommand: 'npm ci\n' },
  });

  expect(await server.request('getRepoSettings', { query: { repo: repo.path } })).toEqual({
    repo: repo.path,
    copyPaths: ['.env', 'config', 'local.json'],
    setupCommand: 'npm ci',
  });
});

test.each(['../outside', '/etc/hosts', '~/.npmrc', '.git/config', '.'])(
  'rejects the copy path %s',
  async (copyPath) => {
    const { server, repo } = await startServerWithRepo();

    const response = await server.send('saveRepoSettings', {
      body: { repo: repo.path, copyPaths: [copyPath], setupCommand: null },
    });

    expect(response.body.error.code).toBe('invalid_request');
  },
);
