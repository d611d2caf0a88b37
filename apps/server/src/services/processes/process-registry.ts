import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';
import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { childProcesses } from '../../db/schema/child-processes';
import { EnvironmentTracker } from './environment-tracker';
import { findProcessTree, readProcess, readProcessTable } from './process-table';

const ORPHAN_OWNER_ID = 'orphans';
const SCAN_INTERVAL_MS = 2000;
const EXIT_POLL_INTERVAL_MS = 25;
/** SIGTERM comes first so that programs such as git can remove their lock files. */
const TERMINATION_STEPS = [
  { signal: 'SIGTERM', timeoutMs: 1000 },
  { signal: 'SIGKILL', timeoutMs: 2000 },
] as const;

type TrackedProcess = typeof childProcesses.$inferSelect;

/**
 * Tracks child processes and their descendants. An agent starts its commands in other process groups,
 * and they are reparented when it dies, so the tree is scanned and stored while it is still intact.
 * A descendant that is reparented between two scans is found by its environment.
 */
export class ProcessRegistry {
  private processes: TrackedProcess[] = [];
  private storedProcesses: TrackedProcess[];
  private scanTimer: NodeJS.Timeout | undefined;
  private queuedScan: Promise<void> | undefined;
  private readonly environmentTracker: EnvironmentTracker;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.storedProcesses = database.select().from(childProcesses).all();
    this.environmentTracker = new EnvironmentTracker(database);
  }

  /** Returns what to add to the environment of a process that will be passed to `trackProcess`. */
  createTrackingVariables(ownerId: string): Record<string, string> {
    return this.environmentTracker.createVariables(ownerId);
  }

  /** Stores the process before it returns, and never throws. `pid` must lead its own process group. */
  trackProcess(ownerId: string, pid: number): void {
    this.processes.push({ pid, ownerId, startTime: readProcess(pid)?.startTime ?? null });
    this.saveProcesses();
    this.scheduleScan();
  }

  /** Records new descendants and removes exited processes. Never rejects. */
  scanProcesses(): Promise<void> {
    // Callers share a scan that has not started, so that a burst of calls costs two scans at most.
    this.queuedScan ??= this.runExclusively(async () => {
      this.queuedScan = undefined;
      await this.updateProcesses().catch((error: unknown) =>
        this.logger.error({ err: error }, 'Failed to scan child processes'),
      );
      this.saveProcesses();
      clearTimeout(this.scanTimer);
      this.scanTimer = undefined;
      this.scheduleScan();
    });
    return this.queuedScan;
  }

  /** Resolves once every process of the owner, or of all owners without `ownerId`, has exited. */
  async terminateProcesses(ownerId?: string): Promise<void> {
    const listRunningPids = async () => {
      await this.scanProcesses();
      await this.trackReparentedProcesses(ownerId);
      return this.processes.filter((entry) => !ownerId || entry.ownerId === ownerId).map(({ pid }) => pid);
    };
    let pids = await listRunningPids();
    for (const { signal, timeoutMs } of TERMINATION_STEPS) {
      const deadline = performance.now() + timeoutMs;
      const signalledPids = new Set<number>();
      while (pids.length > 0 && performance.now() < deadline) {
        for (const pid of pids.filter((runningPid) => !signalledPids.has(runningPid))) {
          this.sendSignal(pid, signal);
          signalledPids.add(pid);
        }
        await delay(EXIT_POLL_INTERVAL_MS);
        pids = await listRunningPids();
      }
    }
  }

  /** Ends the processes that an earlier server process left behind. Call it once, before `trackProcess`. */
  async terminateOrphans(): Promise<void> {
    // Any time may have passed, so a pid counts only when its start time matches too.
    this.processes = this.storedProcesses
      .filter(({ pid, startTime }) => readProcess(pid)?.startTime === startTime)
      .map((orphan) => ({ ...orphan, ownerId: ORPHAN_OWNER_ID }));
    await this.terminateProcesses(ORPHAN_OWNER_ID);
    try {
      this.environmentTracker.deleteEarlierInstances();
    } catch (error) {
      this.logger.error({ err: error }, 'Failed to delete earlier server instances');
    }
  }

  /** Never rejects. */
  private async trackReparentedProcesses(ownerId?: string): Promise<void> {
    const { environmentTracker } = this;
    try {
      const entries = await (ownerId === ORPHAN_OWNER_ID
        ? environmentTracker.findOrphans()
        : environmentTracker.findProcesses(ownerId));
      for (const { pid, startTime } of entries) {
        if (pid !== process.pid && !this.processes.some((tracked) => tracked.pid === pid)) {
          this.processes.push({ pid, ownerId: ownerId ?? ORPHAN_OWNER_ID, startTime });
        }
      }
    } catch (error) {
      this.logger.error({ err: error }, 'Failed to search process environments');
    }
  }

  private scheduleScan(): void {
    if (this.processes.length > 0) {
      this.scanTimer ??= setTimeout(() => void this.scanProcesses(), SCAN_INTERVAL_MS).unref();
    }
  }

  private async updateProcesses(): Promise<void> {
    const scannedCount = this.processes.length;
    if (scannedCount === 0) {
      return;
    }
    const table = await readProcessTable();
    // The table can lack a process that was tracked while it was read.
    const newProcesses = this.processes.splice(scannedCount);
    const startTimeByPid = new Map(table.map(({ pid, startTime }) => [pid, startTime]));
    // A process that exited since the last scan stays a root, because its group can outlive it.
    const roots = this.processes.filter(
      ({ pid, startTime }) => (startTimeByPid.get(pid) ?? startTime) === startTime,
    );
    const ownerIds = new Set(roots.map(({ ownerId }) => ownerId));
    this.processes = [...ownerIds].flatMap((ownerId) => {
      const rootPids = roots.filter((root) => root.ownerId === ownerId).map(({ pid }) => pid);
      return findProcessTree(table, rootPids)
        .filter(({ pid }) => pid !== process.pid)
        .map(({ pid, startTime }) => ({ pid, ownerId, startTime }));
    });
    this.processes.push(...newProcesses);
  }

  private saveProcesses(): void {
    if (isDeepStrictEqual(this.processes, this.storedProcesses)) {
      return;
    }
    try {
      this.database.transaction((transaction) => {
        transaction.delete(childProcesses).run();
        if (this.processes.length > 0) {
          transaction.insert(childProcesses).values(this.processes).onConflictDoNothing().run();
        }
      });
      this.storedProcesses = [...this.processes];
    } catch (error) {
      this.logger.error({ err: error }, 'Failed to store child processes');
    }
  }

  private sendSignal(pid: number, signal: NodeJS.Signals): void {
    try {
      process.kill(pid, signal);
    } catch (error) {
      this.logger.debug({ err: error, pid, signal }, 'Failed to signal a process');
    }
  }
}
