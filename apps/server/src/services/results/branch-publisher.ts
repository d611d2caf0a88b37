import { text } from 'node:stream/consumers';

import { ApiError, type ChangedFile, type WorktreeState } from '@pennant/shared';
import which from 'which';

import type { GitClient } from '../git/git-client';
import { getCurrentBranch, getWorktreeStatus } from '../git/git-queries';

const LITERAL_PATHS_FROM_INPUT = ['--pathspec-from-file=-', '--pathspec-file-nul'];

/** Assumed when the remote's HEAD is unknown, as it is in a repository that was not cloned. */
const COMMON_DEFAULT_BRANCHES = ['main', 'master'];

function formatPathspecs(paths: string[]): string {
  return paths.map((path) => `:(literal)${path}`).join('\0');
}

/** Commits a session's files, pushes its branch and opens its pull request. */
export class BranchPublisher {
  constructor(
    private readonly git: GitClient,
    private readonly programSearchPath: string | undefined,
  ) {}

  async getWorktreeState(worktree: string, files: ChangedFile[]): Promise<WorktreeState> {
    const [branch, uncommittedPaths, remotes, commitCount, ghPath] = await Promise.all([
      getCurrentBranch(this.git, worktree),
      this.listUncommittedPaths(worktree, files),
      this.listRemotes(worktree),
      this.git.runGit(worktree, [
        'rev-list',
        '--count',
        '--ignore-missing',
        'HEAD',
        '--not',
        '--remotes',
        '--',
      ]),
      which('gh', { path: this.programSearchPath, nothrow: true }),
    ]);
    const hasRemote = remotes.length > 0;
    const canOpenPullRequest =
      hasRemote && branch !== null && ghPath !== null && !(await this.isDefaultBranch(worktree, branch));
    return {
      branch,
      hasUncommittedChanges: uncommittedPaths.length > 0,
      unpushedCommitCount: hasRemote ? Number(commitCount) : 0,
      hasRemote,
      canOpenPullRequest,
    };
  }

  /** Commits only `files`. Other changes in the worktree stay as they are, staged or not. */
  async commitFiles(worktree: string, files: ChangedFile[], message: string): Promise<void> {
    await this.requireBranch(worktree);
    await this.assertNoConflicts(worktree);
    const paths = await this.listUncommittedPaths(worktree, files);
    if (paths.length === 0) {
      throw new ApiError(
        'nothing_to_commit',
        `worktree ${worktree} has no uncommitted change of this session`,
      );
    }
    // `commit --only` accepts only paths that git knows, and `update-index` also accepts deleted ones.
    await this.git.runGit(worktree, ['update-index', '--add', '--remove', '--replace', '-z', '--stdin'], {
      input: paths.map((path) => `${path}\0`).join(''),
    });
    await this.git.runGit(
      worktree,
      ['commit', '--only', `--message=${message}`, ...LITERAL_PATHS_FROM_INPUT],
      {
        input: formatPathspecs(paths),
      },
    );
  }

  /** The explicit refspec ignores any configured one, so the push is never forced. */
  async pushBranch(worktree: string): Promise<void> {
    const branch = await this.requireBranch(worktree);
    const remote = await this.selectRemote(worktree, branch);
    const refspec = `refs/heads/${branch}:refs/heads/${branch}`;
    await this.git
      .runGit(worktree, ['push', '--set-upstream', '--', remote, refspec])
      .catch((error: Error) => {
        // git does not translate the ` ! ` flag that marks a rejected ref.
        throw /^ ! /m.test(error.message) ? new ApiError('push_rejected', error.message) : error;
      });
  }

  /** Resolves with the pull request's URL. */
  async openPullRequest(worktree: string): Promise<string> {
    const branch = await this.requireBranch(worktree);
    // The push would publish the commits that the pull request is meant to hold for review.
    if (await this.isDefaultBranch(worktree, branch)) {
      throw new ApiError(
        'git_failed',
        `branch ${branch} is the default branch; switch to another to open a pull request`,
      );
    }
    await this.pushBranch(worktree);
    const output = await this.git.runProgram(
      'gh',
      worktree,
      ['pr', 'create', '--fill', `--head=${branch}`],
      text,
    );
    const url = /^https?:\/\/\S+$/m.exec(output)?.[0];
    if (url === undefined) {
      throw new ApiError('git_failed', `gh pr create printed no URL: ${output.trim()}`);
    }
    return url;
  }

  private async listUncommittedPaths(worktree: string, files: ChangedFile[]): Promise<string[]> {
    const sessionPaths = new Set(files.flatMap((file) => [file.path, file.previousPath]));
    const { changedPaths } = await getWorktreeStatus(this.git, worktree);
    return changedPaths.filter((path) => sessionPaths.has(path));
  }

  private async requireBranch(worktree: string): Promise<string> {
    const branch = await getCurrentBranch(this.git, worktree);
    if (branch === null) {
      throw new ApiError(
        'detached_head',
        `worktree ${worktree} has a detached HEAD; switch to a branch first`,
      );
    }
    return branch;
  }

  private async isDefaultBranch(worktree: string, branch: string): Promise<boolean> {
    const remote = await this.selectRemote(worktree, branch);
    const defaultRef = await this.git.runGit(
      worktree,
      ['symbolic-ref', '--quiet', `refs/remotes/${remote}/HEAD`],
      { allowedExitCodes: [1] },
    );
    return defaultRef
      ? defaultRef === `refs/remotes/${remote}/${branch}`
      : COMMON_DEFAULT_BRANCHES.includes(branch);
  }

  /** Staging a file would mark its conflict as resolved, with the conflict markers still in it. */
  private async assertNoConflicts(worktree: string): Promise<void> {
    if (await this.git.runGit(worktree, ['ls-files', '--unmerged'])) {
      throw new ApiError('git_failed', `worktree ${worktree} has unresolved conflicts; resolve them first`);
    }
  }

  private async listRemotes(worktree: string): Promise<string[]> {
    return (await this.git.runGit(worktree, ['remote'])).split('\n').filter(Boolean);
  }

  private async selectRemote(worktree: string, branch: string): Promise<string> {
    const remotes = await this.listRemotes(worktree);
    const pushRemote = await this.git.runGit(worktree, [
      'for-each-ref',
      '--format=%(push:remotename)',
      `refs/heads/${branch}`,
    ]);
    const remote = [pushRemote, 'origin'].find((name) => remotes.includes(name)) ?? remotes[0];
    if (remote === undefined) {
      throw new ApiError('remote_not_configured', `worktree ${worktree} has no remote to push ${branch} to`);
    }
    return remote;
  }
}
