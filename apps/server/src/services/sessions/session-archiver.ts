import { ApiError } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';
import type { WorktreeService } from '../git/worktree-service';
import type { ChangeTracker } from '../results/change-tracker';
import type { RunSupervisor } from './runs/run-supervisor';
import { assertNotInTerminal } from './session-guards';
import { isSessionActive, type SessionStore } from './session-store';
import type { ShellRunner } from './shell/shell-runner';

interface SessionArchiverDependencies {
  sessions: SessionStore;
  supervisor: RunSupervisor;
  shellRunner: ShellRunner;
  worktrees: WorktreeService;
  changeTracker: ChangeTracker;
}

export class SessionArchiver {
  private readonly pendingArchivals = new Map<string, Promise<void>>();

  constructor(private readonly dependencies: SessionArchiverDependencies) {}

  /** A session counts as archived from the moment that its worktree may be removed. */
  assertNotArchived(session: SessionRow): void {
    if (session.archivedAt !== null || this.pendingArchivals.has(session.id)) {
      throw new ApiError('session_archived', `session ${session.id} is archived`);
    }
  }

  async archiveSession(sessionId: string, ignoredFiles?: 'delete' | 'keep'): Promise<void> {
    const session = this.dependencies.sessions.getRow(sessionId);
    if (session.archivedAt !== null) {
      return;
    }
    assertNotInTerminal(session);
    if (isSessionActive(session)) {
      throw new ApiError(
        'session_active',
        `session ${sessionId} has status ${session.status}; stop it first`,
      );
    }
    const archival =
      this.pendingArchivals.get(sessionId) ??
      this.runArchival(session, ignoredFiles).finally(() => this.pendingArchivals.delete(sessionId));
    this.pendingArchivals.set(sessionId, archival);
    await archival;
  }

  private async runArchival(session: SessionRow, ignoredFiles?: 'delete' | 'keep'): Promise<void> {
    const { sessions, supervisor, shellRunner, worktrees, changeTracker } = this.dependencies;
    await Promise.all([supervisor.endRun(session.id), shellRunner.terminateCommands(session.id)]);
    await changeTracker.recordTurnEnd(session);

    const worktreeSessions = sessions.listRowsInWorktree(session.worktree);
    const isCreatedByServer = worktreeSessions.some(({ baseCommit }) => baseCommit !== null);
    const isInUse = worktreeSessions.some(({ id, archivedAt }) => id !== session.id && archivedAt === null);
    if (isCreatedByServer && !isInUse) {
      await worktrees.removeWorktree({ repo: session.repo, path: session.worktree }, ignoredFiles);
    }
    sessions.updateSession(session.id, { archivedAt: new Date().toISOString(), isUnread: false });
    await changeTracker.releaseSession(session);
  }
}
