import { existsSync } from 'node:fs';
import { cp, mkdir, realpath } from 'node:fs/promises';
import { join } from 'node:path';

import { ApiError, type Repo } from '@pennant/shared';
import pLimit from 'p-limit';

import { createBranchName } from './create-branch-name';
import type { GitClient } from './git-client';
import { getCurrentBranch, getWorktreeStatus, resolveCommit } from './git-queries';
import { isRegenerablePath } from './regenerable-paths';
import type { RepoSettingsStore } from './repo-settings-store';

const MAX_REPORTED_PATH_COUNT = 100;

export interface WorktreePlan {
  repo: string;
  path: string;
  branch: string;
  baseCommit: string;
}

/** Creates and removes the worktrees in the server's worktree directory. */
export class WorktreeService {
  /** Concurrent `git worktree` commands read each other's half-written metadata and fail. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly git: GitClient,
    private readonly repoSettings: RepoSettingsStore,
    private readonly worktreeDirectory: string,
  ) {}

  /** Validates the base and names the branch. Changes nothing in the repository. */
  async planWorktree(request: {
    repo: Repo;
    prompt: string;
    baseBranch?: string | null;
  }): Promise<WorktreePlan> {
    const { repo, prompt, baseBranch } = request;
    const baseCommit = await resolveCommit(this.git, repo.path, baseBranch ?? 'HEAD');
    if (baseCommit === null) {
      throw baseBranch && baseBranch !== repo.branch
        ? new ApiError('branch_not_found', `baseBranch ${baseBranch} does not exist in repo ${repo.path}`)
        : new ApiError('repo_has_no_commits', `repo ${repo.path} has no commit to create a worktree from`);
    }
    const branch = createBranchName(prompt);
    await mkdir(this.worktreeDirectory, { recursive: true });
    // git reports worktrees by their real path, and sessions are matched to them by equality.
    const path = join(await realpath(this.worktreeDirectory), repo.name, branch);
    return { repo: repo.path, path, branch, baseCommit };
  }

  /** Safe to repeat after an interruption. */
  async createWorktree(plan: WorktreePlan): Promise<{ missingCopyPaths: string[] }> {
    if (!existsSync(plan.path)) {
      const hasBranch = (await resolveCommit(this.git, plan.repo, `refs/heads/${plan.branch}`)) !== null;
      const args = hasBranch ? [plan.path, plan.branch] : ['-b', plan.branch, plan.path, plan.baseCommit];
      await this.runExclusively(() => this.git.runGit(plan.repo, ['worktree', 'add', '--quiet', ...args]));
    }

    const missingCopyPaths: string[] = [];
    for (const copyPath of this.repoSettings.getSettings(plan.repo).copyPaths) {
      const sourcePath = join(plan.repo, copyPath);
      if (existsSync(sourcePath)) {
        await cp(await realpath(sourcePath), join(plan.path, copyPath), {
          recursive: true,
          verbatimSymlinks: true,
        });
      } else {
        missingCopyPaths.push(copyPath);
      }
    }
    return { missingCopyPaths };
  }

  /** Removes the worktree only if that loses no work, and keeps its branch. Resolves with whether it did. */
  async removeWorktree(
    worktree: { repo: string; path: string },
    ignoredFiles?: 'delete' | 'keep',
  ): Promise<boolean> {
    const { repo, path } = worktree;
    if (ignoredFiles === 'keep' || !existsSync(join(path, '.git')) || !existsSync(repo)) {
      return false;
    }
    const { changedPaths, ignoredPaths } = await getWorktreeStatus(this.git, path);
    // Commits made on a detached HEAD are reachable from this worktree alone.
    if (changedPaths.length > 0 || (await getCurrentBranch(this.git, path)) === null) {
      return false;
    }
    const uniquePaths = ignoredPaths.filter((ignoredPath) => !isRegenerablePath(ignoredPath));
    if (uniquePaths.length > 0 && ignoredFiles !== 'delete') {
      throw new ApiError(
        'worktree_has_ignored_files',
        `worktree ${path} holds ${uniquePaths.length} ignored paths; set ignoredFiles to "delete" or "keep"`,
        { ignoredPaths: uniquePaths.slice(0, MAX_REPORTED_PATH_COUNT) },
      );
    }
    // Without --force, git exits with 128 and keeps a worktree that is locked or has submodules.
    await this.runExclusively(() =>
      this.git.runGit(repo, ['worktree', 'remove', path], { allowedExitCodes: [128] }),
    );
    return !existsSync(path);
  }
}
