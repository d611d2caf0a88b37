import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';
import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { childProcesses } from '../../db/schema/child-processes';
import {
  findPidsWithVariable,
  findProcessTree,
  type ProcessEntry,
  readProcess,
  readProcessTable,
} from './process-table';

/** Set it to a new `trackingId` in the environment of each process that is passed to `trackProcess`. */
export const TRACKING_VARIABLE = 'AGENT_PROCESS_TRACKING_ID';

const ORPHAN_OWNER_ID = 'orphans';
const SCAN_INTERVAL_MS = 2000;
const EXIT_POLL_INTERVAL_MS = 25;
/** SIGTERM comes first so that programs such as git can remove their lock files. */
const TERMINATION_STEPS = [
  { signal: 'SIGTERM', timeoutMs: 1000 },
  { signal: 'SIGKILL', timeoutMs: 2000 },
] as const;

type TrackedProcess = typeof childProcesses.$inferSelect;

/** Returns the pids from which every current descendant of `members`, which share a `trackingId`, is found. */
async function findRootPids(table: ProcessEntry[], members: TrackedProcess[]): Promise<number[]> {
  const startTimeByPid = new Map(table.map(({ pid, startTime }) => [pid, startTime]));
  const isRunning = ({ pid, startTime }: TrackedProcess) => startTimeByPid.get(pid) === startTime;
  // A group can outlive its leader. An orphan's pid, however, may have been reused since it exited.
  const mayLeadGroup = ({ pid, ownerId }: TrackedProcess) =>
    !startTimeByPid.has(pid) && ownerId !== ORPHAN_OWNER_ID;
  const rootPids = members
    .filter((member) => isRunning(member) || mayLeadGroup(member))
    .map(({ pid }) => pid);

  const exitedMembers = members.filter((member) => !isRunning(member));
  if (!exitedMembers[0]) {
    return rootPids;
  }
  // The children that they started after the last scan were reparented. Only the environment identifies them.
  const assignment = `${TRACKING_VARIABLE}=${exitedMembers[0].trackingId}`;
  const parentStartTimes = exitedMembers.map(({ startTime }) => startTime ?? '');
  return [...rootPids, ...(await findPidsWithVariable(table, assignment, parentStartTimes))];
}

/**
 * Tracks child processes and their descendants. An agent starts its commands in other process groups,
 * and they are reparented when it dies, so the tree is scanned and stored while it is still intact.
 */
export class ProcessRegistry {
  private processes: TrackedProcess[] = [];
  private storedProcesses: TrackedProcess[];
  private scanTimer: NodeJS.Timeout | undefined;
  private queuedScan: Promise<void> | undefined;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.storedProcesses = database.select().from(childProcesses).all();
  }

  /** Stores the process before it returns, and never throws. `pid` must lead its own process group. */
  trackProcess(child: Omit<TrackedProcess, 'startTime'>): void {
    this.processes.push({ ...child, startTime: readProcess(child.pid)?.startTime ?? null });
    this.saveProcesses();
    this.scheduleScan();
  }

  /** Records new descendants and forgets exited processes. Never rejects. */
  scanProcesses(): Promise<void> {
    // Callers share a scan that has not started, so that a burst of calls costs two scans at most.
    this.queuedScan ??= this.runExclusively(async () => {
      this.queuedScan = undefined;
      await this.updateProcesses().catch((error: unknown) =>
        this.logger.error({ err: error }, 'scanning child processes failed'),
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
    this.processes = this.storedProcesses.map((orphan) => ({ ...orphan, ownerId: ORPHAN_OWNER_ID }));
    await this.terminateProcesses(ORPHAN_OWNER_ID);
  }

  private scheduleScan(): void {
    if (this.processes.length > 0) {
      this.scanTimer ??= setTimeout(() => void this.scanProcesses(), SCAN_INTERVAL_MS).unref();
    }
  }

  private async updateProcesses(): Promise<void> {
    const scannedProcesses = [...this.processes];
    if (scannedProcesses.length === 0) {
      return;
    }
    const table = await readProcessTable();
    const updatedProcesses: TrackedProcess[] = [];
    for (const { ownerId, trackingId } of new Map(
      scannedProcesses.map((entry) => [entry.trackingId, entry]),
    ).values()) {
      const members = scannedProcesses.filter((entry) => entry.trackingId === trackingId);
      for (const { pid, startTime } of findProcessTree(table, await findRootPids(table, members))) {
        if (pid !== process.pid) {
          updatedProcesses.push({ pid, ownerId, trackingId, startTime });
        }
      }
    }
    // The table can lack a process that was tracked while it was read.
    this.processes = [...updatedProcesses, ...this.processes.slice(scannedProcesses.length)];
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
      this.logger.error({ err: error }, 'storing child processes failed');
    }
  }

  private sendSignal(pid: number, signal: NodeJS.Signals): void {
    try {
      process.kill(pid, signal);
    } catch (error) {
      this.logger.debug({ err: error, pid, signal }, 'process exited or belongs to another user');
    }
  }
}
