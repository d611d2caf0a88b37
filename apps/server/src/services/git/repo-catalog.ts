import { basename, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ApiError, type Repo, type Worktree } from '@pennant/shared';
import pLimit from 'p-limit';

import { findRepoDirectories } from './find-repo-directories';
import type { GitClient } from './git-client';
import { listBranches, listWorktrees } from './git-queries';

/** How long a listing waits for a refresh before it answers from the previous one. */
const REFRESH_WAIT_MS = 150;
const GIT_CONCURRENCY = 4;

interface DirectoryLocation {
  repo: string;
  worktree: string;
  branch: string | null;
}

/** The repositories under the configured roots. Sessions launch only in these. */
export class RepoCatalog {
  private repos: Repo[] | null = null;
  private pendingRefresh: Promise<Repo[]> | null = null;

  constructor(
    private readonly git: GitClient,
    private readonly directories: { repoRoots: string[]; worktreeDirectory: string },
  ) {}

  refresh(): Promise<Repo[]> {
    this.pendingRefresh ??= this.scanRepos().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  async listRepos(): Promise<Repo[]> {
    const refreshedRepos = this.refresh();
    const repos = this.repos
      ? await Promise.race([refreshedRepos, setTimeout(REFRESH_WAIT_MS, this.repos)])
      : await refreshedRepos;
    if (repos.length === 0) {
      await this.assertGitInstalled();
    }
    return repos;
  }

  async getRepo(path: string): Promise<Repo> {
    const repoPath = resolve('/', path);
    const repo = (await this.isDiscovered(repoPath)) ? await this.readRepo(repoPath) : null;
    if (repo?.path !== repoPath) {
      await this.assertGitInstalled();
      throw new ApiError('repo_not_found', `repo ${path} is not a git repository under PENNANT_REPO_ROOTS`);
    }
    return repo;
  }

  getWorktree(repo: Repo, path: string): Worktree {
    const worktree = repo.worktrees.find((candidate) => candidate.path === resolve('/', path));
    if (!worktree) {
      throw new ApiError('worktree_not_found', `worktree ${path} is not a worktree of repo ${repo.path}`);
    }
    return worktree;
  }

  async listBranches(path: string): Promise<string[]> {
    const repo = await this.getRepo(path);
    return listBranches(this.git, repo.path);
  }

  /** Accepts any directory, also outside the roots. Resolves with null outside a git worktree. */
  async locateDirectory(directory: string): Promise<DirectoryLocation | null> {
    const [repo, topLevel] = await Promise.all([
      this.readRepo(directory),
      this.git.runGit(directory, ['rev-parse', '--show-toplevel']).catch(() => null),
    ]);
    const worktree = repo?.worktrees.find((candidate) => candidate.path === topLevel);
    return repo && worktree ? { repo: repo.path, worktree: worktree.path, branch: worktree.branch } : null;
  }

  private async isDiscovered(repoPath: string): Promise<boolean> {
    const hasRepo = (repos: Repo[] | null) => repos?.some((repo) => repo.path === repoPath) ?? false;
    // A refresh in progress may have passed the directory before the repository was created.
    return hasRepo(this.repos) || hasRepo(await this.pendingRefresh) || hasRepo(await this.refresh());
  }

  private async scanRepos(): Promise<Repo[]> {
    const { repoRoots, worktreeDirectory } = this.directories;
    const directories = await findRepoDirectories(repoRoots, worktreeDirectory);
    const limit = pLimit(GIT_CONCURRENCY);
    const repos = await Promise.all(directories.map((directory) => limit(() => this.readRepo(directory))));
    // Each linked worktree that the search finds resolves to its repository again.
    const reposByPath = new Map(repos.filter((repo) => repo !== null).map((repo) => [repo.path, repo]));
    this.repos = [...reposByPath.values()].sort((left, right) => left.name.localeCompare(right.name));
    return this.repos;
  }

  /** Resolves with null when git cannot open `directory`. */
  private async readRepo(directory: string): Promise<Repo | null> {
    const worktrees = await listWorktrees(this.git, directory).catch(() => []);
    const mainWorktree = worktrees[0];
    return mainWorktree ? { ...mainWorktree, name: basename(mainWorktree.path), worktrees } : null;
  }

  /** Without git no repository opens, and the missing program is the cause to report. */
  private async assertGitInstalled(): Promise<void> {
    await this.git.runGit('/', ['--version']);
  }
}
