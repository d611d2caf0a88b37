import { execFile, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';

export interface ProcessEntry {
  pid: number;
  parentPid: number;
  processGroupId: number;
  /** Opaque. Together with `pid` it identifies one process, also across reboots. */
  startTime: string;
}

/** Indexes of the fields that follow the command name in `/proc/PID/stat`. See proc(5). */
const STAT_FIELD = { state: 0, parentPid: 1, processGroupId: 2, startTicks: 19 };
/** A scan yields to the event loop after this many files. */
const STAT_BATCH_SIZE = 32;
const PS_FORMAT_ARGUMENTS = ['-o', 'pid=,ppid=,pgid=,lstart='];
const PS_ENVIRONMENT_ARGUMENTS = ['-x', '-E', '-ww', '-o', 'pid=,command='];
const PS_OPTIONS = { env: { LC_ALL: 'C', TZ: 'UTC' }, encoding: 'utf8' } as const;

let bootId: string | undefined;

/** Reads procfs because minimal images have no `ps`, and its start times shift when the clock is set. */
function readLinuxProcess(pid: number): ProcessEntry | undefined {
  bootId ??= readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim();
  let stat: string;
  try {
    stat = readFileSync(`/proc/${pid}/stat`, 'utf8');
  } catch {
    // The process has exited.
    return undefined;
  }
  const fields = stat.slice(stat.lastIndexOf(') ') + 2).split(' ');
  const entry = {
    pid,
    parentPid: Number(fields[STAT_FIELD.parentPid]),
    processGroupId: Number(fields[STAT_FIELD.processGroupId]),
    startTime: `${bootId}:${fields[STAT_FIELD.startTicks]}`,
  };
  return fields[STAT_FIELD.state] === 'Z' ? undefined : entry;
}

function getStartTicks(linuxStartTime: string): number {
  return Number(linuxStartTime.split(':')[1] ?? 0);
}

async function readLinuxProcesses(): Promise<ProcessEntry[]> {
  const pids = readdirSync('/proc').map(Number).filter(Number.isInteger);
  const entries: ProcessEntry[] = [];
  while (pids.length > 0) {
    entries.push(...pids.splice(0, STAT_BATCH_SIZE).flatMap((pid) => readLinuxProcess(pid) ?? []));
    await setImmediate();
  }
  return entries;
}

function parsePsOutput(output: string): ProcessEntry[] {
  return [...output.matchAll(/^ *(\d+) +(\d+) +(\d+) +(.*\S)/gm)].map(
    ([, pid, parentPid, processGroupId, startTime = '']) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      processGroupId: Number(processGroupId),
      startTime,
    }),
  );
}

/** Returns undefined when no process has `pid`. */
export function readProcess(pid: number): ProcessEntry | undefined {
  return process.platform === 'linux'
    ? readLinuxProcess(pid)
    : parsePsOutput(spawnSync('/bin/ps', ['-p', `${pid}`, ...PS_FORMAT_ARGUMENTS], PS_OPTIONS).stdout)[0];
}

export async function readProcessTable(): Promise<ProcessEntry[]> {
  return process.platform === 'linux'
    ? readLinuxProcesses()
    : parsePsOutput(
        (await promisify(execFile)('/bin/ps', ['-A', ...PS_FORMAT_ARGUMENTS], PS_OPTIONS)).stdout,
      );
}

/** Searches the environments. On Linux, a process older than `earliestStartTime` is skipped. */
export async function findProcessesWithVariable(
  assignmentPrefix: string,
  earliestStartTime: string,
): Promise<ProcessEntry[]> {
  if (process.platform !== 'linux') {
    const { stdout } = await promisify(execFile)('/bin/ps', PS_ENVIRONMENT_ARGUMENTS, {
      ...PS_OPTIONS,
      maxBuffer: Infinity,
    });
    const lines = stdout.split('\n').filter((line) => line.includes(assignmentPrefix));
    return lines.flatMap((line) => readProcess(parseInt(line, 10)) ?? []);
  }
  const matches: ProcessEntry[] = [];
  for (const entry of await readLinuxProcesses()) {
    if (getStartTicks(entry.startTime) >= getStartTicks(earliestStartTime)) {
      // The read fails when the process has exited or belongs to another user.
      const environment = await readFile(`/proc/${entry.pid}/environ`).catch(() => null);
      if (environment?.includes(assignmentPrefix)) {
        matches.push(entry);
      }
    }
  }
  return matches;
}

/** Returns the running processes in `rootPids`, their descendants, and the members of groups that they lead. */
export function findProcessTree(table: ProcessEntry[], rootPids: number[]): ProcessEntry[] {
  const treePids = new Set(rootPids);
  // Iterating a Set also visits the values added during the iteration.
  for (const treePid of treePids) {
    for (const { pid, parentPid, processGroupId } of table) {
      if (parentPid === treePid || processGroupId === treePid) {
        treePids.add(pid);
      }
    }
  }
  return table.filter(({ pid }) => treePids.has(pid));
}
