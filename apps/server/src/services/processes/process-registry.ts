import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';
import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { childProcesses } from '../../db/schema/child-processes';
import { findProcessTree, readProcessTable } from './process-table';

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
 */
export class ProcessRegistry {
  private processes: TrackedProcess[] = [];
  private storedProcesses: TrackedProcess[];
  private scanTimer: NodeJS.Timeout | undefined;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.storedProcesses = database.select().from(childProcesses).all();
  }

  /** `pid` must lead its own process group. */
  trackProcess(ownerId: string, pid: number): void {
    void this.runExclusively(() => this.processes.push({ pid, ownerId, startTime: null }));
    void this.scanProcesses();
  }

  /** Records new descendants and forgets exited processes. Never rejects. */
  scanProcesses(): Promise<void> {
    return this.runExclusively(async () => {
      try {
        await this.updateProcesses();
        this.saveProcesses();
      } catch (error) {
        this.logger.error({ err: error }, 'scanning child processes failed');
      }
      clearTimeout(this.scanTimer);
      if (this.processes.length > 0) {
        this.scanTimer = setTimeout(() => void this.scanProcesses(), SCAN_INTERVAL_MS).unref();
      }
    });
  }

  /** Resolves once every process of the owner, or of all owners without `ownerId`, has exited. */
  async terminateProcesses(ownerId?: string): Promise<void> {
    const listRunningPids = async () => {
      await this.scanProcesses();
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
    if (this.storedProcesses.length === 0) {
      return;
    }
    await this.runExclusively(async () => {
      const table = await readProcessTable();
      // Any time may have passed, so a pid counts only when its start time matches too.
      this.processes = this.storedProcesses
        .filter(({ pid, startTime }) =>
          table.some((entry) => entry.pid === pid && entry.startTime === startTime),
        )
        .map((orphan) => ({ ...orphan, ownerId: ORPHAN_OWNER_ID }));
    });
    await this.terminateProcesses(ORPHAN_OWNER_ID);
  }

  private async updateProcesses(): Promise<void> {
    if (this.processes.length === 0) {
      return;
    }
    const table = await readProcessTable();
    const startTimeByPid = new Map(table.map(({ pid, startTime }) => [pid, startTime]));
    // A process that exited since the last scan stays a root, because its group can outlive it.
    const roots = this.processes.filter(
      ({ pid, startTime }) => startTime === null || (startTimeByPid.get(pid) ?? startTime) === startTime,
    );
    const ownerIds = new Set(roots.map(({ ownerId }) => ownerId));
    this.processes = [...ownerIds].flatMap((ownerId) => {
      const rootPids = roots.filter((root) => root.ownerId === ownerId).map(({ pid }) => pid);
      return findProcessTree(table, rootPids)
        .filter(({ pid }) => pid !== process.pid)
        .map(({ pid, startTime }) => ({ pid, ownerId, startTime }));
    });
  }

  private saveProcesses(): void {
    if (isDeepStrictEqual(this.processes, this.storedProcesses)) {
      return;
    }
    this.database.transaction((transaction) => {
      transaction.delete(childProcesses).run();
      if (this.processes.length > 0) {
        transaction.insert(childProcesses).values(this.processes).onConflictDoNothing().run();
      }
    });
    this.storedProcesses = [...this.processes];
  }

  private sendSignal(pid: number, signal: NodeJS.Signals): void {
    try {
      process.kill(pid, signal);
    } catch (error) {
      this.logger.debug({ err: error, pid, signal }, 'process exited or belongs to another user');
    }
  }
}
