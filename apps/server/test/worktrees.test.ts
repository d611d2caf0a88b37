import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { createTestRepo } from './support/test-repo';
import { startTestServer } from './support/test-server';

async function setUpRepo(files = { 'a.txt': 'a\n', '.gitignore': '.env\nnode_modules/\n' }) {
  const server = await startTestServer();
  const repo = createTestRepo({ parentDirectory: server.homeDirectory, files });
  const { repoCatalog, repoSettings, worktrees } = server.services;
  const planWorktree = async (baseBranch = undefined) =>
    worktrees.planWorktree({
      repo: await repoCatalog.getRepo(repo.path),
      prompt: 'Fix rounding',
      baseBranch,
    });
  return { repo, repoSettings, worktrees, planWorktree };
}

async function setUpWorktree() {
  const context = await setUpRepo();
  const plan = await context.planWorktree();
  await context.worktrees.createWorktree(plan);
  return { ...context, plan };
}

describe('creating a worktree', () => {
  test('branches off the chosen base', async () => {
    const { repo, worktrees, planWorktree } = await setUpRepo();
    repo.runGit('branch', 'release');
    repo.commitFiles({ 'a.txt': 'newer\n' });

    const plan = await planWorktree('release');
    await worktrees.createWorktree(plan);

    expect(repo.runGit('rev-parse', plan.branch)).toBe(repo.runGit('rev-parse', 'release'));
  });

  test('copies the saved files and reports the missing ones', async () => {
    const { repo, repoSettings, worktrees, planWorktree } = await setUpRepo();
    repo.writeFiles({ '.env': 'KEY=1\n' });
    repoSettings.saveSettings({ repo: repo.path, copyPaths: ['.env', 'absent.json'], setupCommand: null });

    const plan = await planWorktree();

    expect(await worktrees.createWorktree(plan)).toEqual({ missingCopyPaths: ['absent.json'] });
    expect(readFileSync(join(plan.path, '.env'), 'utf8')).toBe('KEY=1\n');
  });

  test('can be repeated after an interruption', async () => {
    const { worktrees, plan } = await setUpWorktree();

    await expect(worktrees.createWorktree(plan)).resolves.toEqual({ missingCopyPaths: [] });
  });

  test.each(['absent', '--detach', 'main..main'])('rejects the base %s', async (baseBranch) => {
    const { planWorktree } = await setUpRepo();

    await expect(planWorktree(baseBranch)).rejects.toMatchObject({ code: 'branch_not_found' });
  });

  test('names the cause in a repository without commits', async () => {
    const { planWorktree } = await setUpRepo(null);

    await expect(planWorktree()).rejects.toMatchObject({ code: 'repo_has_no_commits' });
  });
});

describe('removing a worktree', () => {
  test('removes a clean worktree that holds dependencies, and keeps its branch', async () => {
    const { repo, worktrees, plan } = await setUpWorktree();
    mkdirSync(join(plan.path, 'node_modules'));
    writeFileSync(join(plan.path, 'node_modules', 'index.js'), '');

    await worktrees.removeWorktree(plan);

    expect(existsSync(plan.path)).toBe(false);
    expect(repo.runGit('branch', '--list', plan.branch)).toBe(plan.branch);
  });

  test.each(['a.txt', 'untracked.txt'])(
    'keeps a worktree in which %s has uncommitted content',
    async (fileName) => {
      const { worktrees, plan } = await setUpWorktree();
      writeFileSync(join(plan.path, fileName), 'work\n');

      await worktrees.removeWorktree(plan, 'delete');

      expect(existsSync(join(plan.path, fileName))).toBe(true);
    },
  );

  test('keeps a worktree with a detached HEAD', async () => {
    const { repo, worktrees, plan } = await setUpWorktree();
    repo.runGit('-C', plan.path, 'switch', '--detach');

    expect(await worktrees.removeWorktree(plan)).toBe(false);
  });

  test('asks before it deletes an ignored file', async () => {
    const { worktrees, plan } = await setUpWorktree();
    writeFileSync(join(plan.path, '.env'), 'KEY=1\n');

    await expect(worktrees.removeWorktree(plan)).rejects.toMatchObject({
      code: 'worktree_has_ignored_files',
      details: { ignoredPaths: ['.env'] },
    });
  });

  test('deletes an ignored file once the user agrees', async () => {
    const { worktrees, plan } = await setUpWorktree();
    writeFileSync(join(plan.path, '.env'), 'KEY=1\n');

    expect(await worktrees.removeWorktree(plan, 'delete')).toBe(true);
  });
});
