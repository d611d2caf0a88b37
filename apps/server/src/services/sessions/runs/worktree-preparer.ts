import type { RepoSettingsStore } from '../../git/repo-settings-store';
import type { WorktreeService } from '../../git/worktree-service';
import type { TranscriptStore } from '../../transcripts/transcript-store';
import { assertWorktreeExists } from '../session-guards';
import type { SessionStore } from '../session-store';
import type { ShellRunner } from '../shell/shell-runner';

export interface WorktreePreparerDependencies {
  sessions: SessionStore;
  transcripts: TranscriptStore;
  shellRunner: ShellRunner;
  worktrees: WorktreeService;
  repoSettings: RepoSettingsStore;
}

/** Creates a session's new worktree and runs its set-up command. After an abort, the next run repeats both. */
export async function prepareWorktree(
  dependencies: WorktreePreparerDependencies,
  sessionId: string,
  signal: AbortSignal,
): Promise<void> {
  const { sessions, transcripts, shellRunner, worktrees, repoSettings } = dependencies;
  const session = sessions.getRow(sessionId);
  const { repo, worktree, branch, baseCommit } = session;
  if (session.isWorktreeReady || branch === null || baseCommit === null) {
    return assertWorktreeExists(session);
  }

  const { missingCopyPaths } = await worktrees.createWorktree({ repo, path: worktree, branch, baseCommit });
  signal.throwIfAborted();
  transcripts.appendSystemEvent(sessionId, { code: 'worktree_created', detail: branch });
  for (const path of missingCopyPaths) {
    transcripts.appendSystemEvent(sessionId, { code: 'copy_path_missing', detail: path });
  }

  const { setupCommand } = repoSettings.getSettings(repo);
  const exitCode = setupCommand?.trim() ? await shellRunner.runCommand(session, setupCommand) : 0;
  signal.throwIfAborted();
  if (exitCode !== 0) {
    transcripts.appendSystemEvent(sessionId, { code: 'setup_failed' });
  }
  sessions.updateSession(sessionId, { isWorktreeReady: true });
}
