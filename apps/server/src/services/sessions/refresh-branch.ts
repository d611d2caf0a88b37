import type { RepoCatalog } from '../git/repo-catalog';
import type { SessionStore } from './session-store';

/** Stores the branch of the session's worktree, which the user or the agent may have switched or renamed. */
export async function refreshBranch(
  { sessions, repoCatalog }: { sessions: SessionStore; repoCatalog: RepoCatalog },
  sessionId: string,
): Promise<void> {
  const { worktree } = sessions.getRow(sessionId);
  const location = await repoCatalog.locateDirectory(worktree);
  if (location?.worktree === worktree && location.branch !== sessions.getRow(sessionId).branch) {
    sessions.updateSession(sessionId, { branch: location.branch });
  }
}
