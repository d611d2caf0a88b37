import { existsSync } from 'node:fs';
import { lstat, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { ResultRow } from '../../db/schema/results';
import type { GitClient } from '../git/git-client';
import type { ServiceContext } from '../service-context';
import type { ResultStore } from './result-store';
import { SnapshotRepository } from './snapshot-repository';

interface TrackedSession {
  id: string;
  worktree: string;
}

async function getLastModifiedAt(worktree: string, files: { path: string }[]): Promise<string | null> {
  const stats = await Promise.all(files.map((file) => lstat(join(worktree, file.path)).catch(() => null)));
  const latestTimeMs = stats.reduce((latest, stat) => Math.max(latest, stat?.mtimeMs ?? 0), 0);
  return latestTimeMs > 0 ? new Date(latestTimeMs).toISOString() : null;
}

/** Moves what changed between two turns into the baseline, except in files that the session has changed. */
async function advanceBaseline(
  repository: SnapshotRepository,
  result: ResultRow,
  tree: string,
): Promise<string> {
  if (tree === result.latestTree) {
    return result.baselineTree;
  }
  const sessionPaths = new Set(await repository.listChangedPaths(result.baselineTree, result.latestTree));
  const outsidePaths = await repository.listChangedPaths(result.latestTree, tree);
  const paths = outsidePaths.filter((path) => !sessionPaths.has(path));
  return repository.replacePaths(result.baselineTree, tree, paths);
}

/**
 * Attributes to a session what changes in its worktree during its turns. No method rejects:
 * a snapshot that fails is logged and must not stop the agent.
 */
export class ChangeTracker {
  private readonly lastTaskBySessionId = new Map<string, Promise<void>>();

  constructor(
    private readonly context: Pick<ServiceContext, 'config' | 'logger'>,
    private readonly git: GitClient,
    private readonly store: ResultStore,
  ) {}

  recordTurnStart(session: TrackedSession): Promise<void> {
    return this.enqueueTask(session, async () => {
      const result = this.store.findResult(session.id);
      if (result?.isTurnOpen || !existsSync(session.worktree)) {
        return;
      }
      const repository = await this.openRepository(session);
      const latestTree = await repository.writeTree();
      const baselineTree = result ? await advanceBaseline(repository, result, latestTree) : latestTree;
      this.store.openTurn(session.id, { baselineTree, latestTree });
      if (result && result.latestTree !== latestTree) {
        await this.storeChanges(session, repository, baselineTree, latestTree);
      }
    });
  }

  /** Brings the stored changes up to date in the middle of a turn. */
  recordProgress(session: TrackedSession): Promise<void> {
    return this.enqueueTask(session, () => this.recordChanges(session));
  }

  recordTurnEnd(session: TrackedSession): Promise<void> {
    return this.enqueueTask(session, async () => {
      await this.recordChanges(session);
      this.store.updateResult(session.id, { isTurnOpen: false });
    });
  }

  /** Deletes the session's snapshots. Its stored changes remain. */
  releaseSession(session: TrackedSession): Promise<void> {
    return this.enqueueTask(session, () =>
      rm(this.getStorageDirectory(session), { recursive: true, force: true }),
    );
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.lastTaskBySessionId.values());
  }

  private async recordChanges(session: TrackedSession): Promise<void> {
    const result = this.store.findResult(session.id);
    if (!result?.isTurnOpen || !existsSync(session.worktree)) {
      return;
    }
    const repository = await this.openRepository(session);
    const latestTree = await repository.writeTree();
    if (latestTree !== result.latestTree) {
      await this.storeChanges(session, repository, result.baselineTree, latestTree);
    }
  }

  private async storeChanges(
    session: TrackedSession,
    repository: SnapshotRepository,
    baselineTree: string,
    latestTree: string,
  ) {
    const files = await repository.diffTrees(baselineTree, latestTree);
    const lastModifiedAt = await getLastModifiedAt(session.worktree, files);
    this.store.replaceChangedFiles(session.id, files, { latestTree, lastModifiedAt });
  }

  private openRepository(session: TrackedSession): Promise<SnapshotRepository> {
    return SnapshotRepository.open(this.git, session.worktree, this.getStorageDirectory(session));
  }

  private getStorageDirectory(session: TrackedSession): string {
    return join(this.context.config.dataDirectory, 'snapshots', session.id);
  }

  /** A session's tasks share one index file, so they run one at a time. */
  private enqueueTask(session: TrackedSession, runTask: () => Promise<void>): Promise<void> {
    const task = Promise.resolve(this.lastTaskBySessionId.get(session.id))
      .then(runTask)
      .catch((error: unknown) =>
        this.context.logger.warn({ err: error, sessionId: session.id }, 'Failed to snapshot the worktree'),
      )
      .finally(() => {
        if (this.lastTaskBySessionId.get(session.id) === task) {
          this.lastTaskBySessionId.delete(session.id);
        }
      });
    this.lastTaskBySessionId.set(session.id, task);
    return task;
  }
}
