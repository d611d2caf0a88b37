import type { Worktree } from '@pennant/shared';

import type { GitClient } from './git-client';

interface WorktreeStatus {
  /** Staged, unstaged and untracked files. */
  changedPaths: string[];
  /** An ignored directory is one entry with a trailing slash. */
  ignoredPaths: string[];
}

/** The main checkout comes first. Bare repositories and worktrees whose directory is gone are omitted. */
export async function listWorktrees(git: GitClient, directory: string): Promise<Worktree[]> {
  const output = await git.runGit(directory, ['worktree', 'list', '--porcelain']);
  return output.split('\n\n').flatMap((block) => {
    const path = /^worktree (.+)$/m.exec(block)?.[1];
    if (path === undefined || /^(bare|prunable)\b/m.test(block)) {
      return [];
    }
    return [{ path, branch: /^branch refs\/heads\/(.+)$/m.exec(block)?.[1] ?? null }];
  });
}

/** Local branches, then remote ones, each with the most recent commit first. */
export async function listBranches(git: GitClient, directory: string): Promise<string[]> {
  const output = await git.runGit(directory, [
    'for-each-ref',
    '--sort=-committerdate',
    '--format=%(refname)',
    'refs/heads',
    'refs/remotes',
  ]);
  const refs = output.split('\n').filter((ref) => !ref.endsWith('/HEAD'));
  return ['refs/heads/', 'refs/remotes/'].flatMap((prefix) =>
    refs.filter((ref) => ref.startsWith(prefix)).map((ref) => ref.slice(prefix.length)),
  );
}

/** Resolves with null when `revision` names no commit. */
export async function resolveCommit(
  git: GitClient,
  directory: string,
  revision: string,
): Promise<string | null> {
  const commit = await git.runGit(
    directory,
    ['rev-parse', '--verify', '--quiet', '--end-of-options', `${revision}^{commit}`],
    { allowedExitCodes: [1, 128] },
  );
  return /^[0-9a-f]+$/.test(commit) ? commit : null;
}

/** Resolves with null on a detached HEAD. */
export async function getCurrentBranch(git: GitClient, directory: string): Promise<string | null> {
  return (await git.runGit(directory, ['branch', '--show-current'])) || null;
}

export async function getWorktreeStatus(git: GitClient, directory: string): Promise<WorktreeStatus> {
  const records = await git.listGitRecords(directory, [
    'status',
    '--porcelain',
    '-z',
    '--no-renames',
    '--untracked-files=all',
    '--ignored=matching',
    '--ignore-submodules=none',
  ]);
  const getPath = (record: string) => record.slice('XY '.length);
  return {
    changedPaths: records.filter((record) => !record.startsWith('!!')).map(getPath),
    ignoredPaths: records.filter((record) => record.startsWith('!!')).map(getPath),
  };
}
