import type { RunResult } from '@pennant/shared';

export type GitAction = 'commit' | 'push' | 'openPullRequest' | 'viewPullRequest';

/** The git actions that apply, with the next step of commit, push and pull request first. */
export function listGitActions({ worktreeState, pullRequestUrl, files }: RunResult): GitAction[] {
  const actions: GitAction[] = [];
  const canPublish = worktreeState !== null && worktreeState.hasRemote && worktreeState.branch !== null;
  if (worktreeState?.hasUncommittedChanges) {
    actions.push('commit');
  }
  if (canPublish && worktreeState.unpushedCommitCount > 0) {
    actions.push('push');
  }
  if (pullRequestUrl !== null) {
    actions.push('viewPullRequest');
  } else if (canPublish && worktreeState.canOpenPullRequest && files.length > 0) {
    actions.push('openPullRequest');
  }
  return actions;
}
