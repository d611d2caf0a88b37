import { existsSync } from 'node:fs';

import { ApiError, calculateGrade, type FileDiff, type RunResult } from '@pennant/shared';
import { and, eq } from 'drizzle-orm';

import { permissionRequests } from '../../db/schema/requests';
import { type SessionRow, sessions } from '../../db/schema/sessions';
import type { ServiceContext } from '../service-context';
import { isSessionActive } from '../sessions/session-store';
import type { BranchPublisher } from './branch-publisher';
import type { ChangeTracker } from './change-tracker';
import { iterateCompletedActions } from './completed-actions';
import { findTestEvidence } from './find-test-evidence';
import type { FindingStore } from './finding-store';
import type { ResultStore } from './result-store';

interface ResultDependencies extends Pick<ServiceContext, 'config' | 'database'> {
  store: ResultStore;
  findings: FindingStore;
  changeTracker: ChangeTracker;
  branchPublisher: BranchPublisher;
}

export class ResultService {
  constructor(private readonly dependencies: ResultDependencies) {}

  async getResult(sessionId: string): Promise<RunResult> {
    const { config, database, store, branchPublisher } = this.dependencies;
    const { worktree } = await this.refreshChanges(sessionId);
    const result = store.findResult(sessionId);
    const files = store.listChangedFiles(sessionId);
    const findings = this.dependencies.findings.listFindings(sessionId);
    const [testEvidence, worktreeState] = await Promise.all([
      findTestEvidence(iterateCompletedActions(database, sessionId), result?.lastModifiedAt ?? null, {
        ...config,
        worktree,
      }),
      // The directory is gone, or a terminal session runs outside a repository.
      branchPublisher.getWorktreeState(worktree, files).catch(() => null),
    ]);
    return {
      sessionId,
      files,
      grade: calculateGrade(testEvidence, findings),
      testEvidence,
      findings,
      skippedRequests: this.listSkippedRequests(sessionId),
      worktreeState,
      pullRequestUrl: result?.pullRequestUrl ?? null,
    };
  }

  /** Returns the diff as of the last `getResult` or turn end, so it agrees with the counts on screen. */
  getFileDiff(sessionId: string, path: string): FileDiff {
    const diff = this.dependencies.store.findFileDiff(sessionId, path);
    if (!diff) {
      throw new ApiError('not_found', `path ${path} is not a changed file of session ${sessionId}`);
    }
    return diff;
  }

  async commitChanges(sessionId: string, message: string): Promise<RunResult> {
    const { branchPublisher, store } = this.dependencies;
    const worktree = await this.requireWorktree(sessionId);
    await branchPublisher.commitFiles(worktree, store.listChangedFiles(sessionId), message);
    return this.getResult(sessionId);
  }

  async pushBranch(sessionId: string): Promise<RunResult> {
    await this.dependencies.branchPublisher.pushBranch(await this.requireWorktree(sessionId));
    return this.getResult(sessionId);
  }

  async openPullRequest(sessionId: string): Promise<RunResult> {
    const { branchPublisher, store } = this.dependencies;
    const worktree = await this.requireWorktree(sessionId);
    if (!store.findResult(sessionId)?.pullRequestUrl) {
      store.updateResult(sessionId, { pullRequestUrl: await branchPublisher.openPullRequest(worktree) });
    }
    return this.getResult(sessionId);
  }

  private async refreshChanges(sessionId: string): Promise<SessionRow> {
    const { database, changeTracker } = this.dependencies;
    const session = database.select().from(sessions).where(eq(sessions.id, sessionId)).get();
    if (!session) {
      throw new ApiError('not_found', `session ${sessionId} does not exist`);
    }

    // An ended session still has an open turn when the server was killed during it.
    await (isSessionActive(session)
      ? changeTracker.recordProgress(session)
      : changeTracker.recordTurnEnd(session));
    return session;
  }

  private async requireWorktree(sessionId: string): Promise<string> {
    const { worktree } = await this.refreshChanges(sessionId);
    if (!existsSync(worktree)) {
      throw new ApiError('worktree_missing', `worktree ${worktree} no longer exists`);
    }
    return worktree;
  }

  private listSkippedRequests(sessionId: string): RunResult['skippedRequests'] {
    const { id, action, detail, status, createdAt } = permissionRequests;
    return this.dependencies.database
      .select({ id, action, detail })
      .from(permissionRequests)
      .where(and(eq(permissionRequests.sessionId, sessionId), eq(status, 'expired')))
      .orderBy(createdAt)
      .all();
  }
}
