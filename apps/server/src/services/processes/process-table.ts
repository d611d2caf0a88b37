import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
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

/** Reads procfs because minimal images have no `ps`, and its start times shift when the clock is set. */
async function readLinuxProcesses(): Promise<ProcessEntry[]> {
  const bootId = (await readFile('/proc/sys/kernel/random/boot_id', 'utf8')).trim();
  const entries: ProcessEntry[] = [];
  for (const name of (await readdir('/proc')).filter((entryName) => /^\d+$/.test(entryName))) {
    // The process can exit between the listing and this read.
    const stat = await readFile(`/proc/${name}/stat`, 'utf8').catch(() => '');
    const fields = stat.slice(stat.lastIndexOf(') ') + 2).split(' ');
    if (stat && fields[STAT_FIELD.state] !== 'Z') {
      entries.push({
        pid: Number(name),
        parentPid: Number(fields[STAT_FIELD.parentPid]),
        processGroupId: Number(fields[STAT_FIELD.processGroupId]),
        startTime: `${bootId}:${fields[STAT_FIELD.startTicks]}`,
      });
    }
  }
  return entries;
}

async function readMacProcesses(): Promise<ProcessEntry[]> {
  const { stdout } = await promisify(execFile)('/bin/ps', ['-A', '-o', 'pid=,ppid=,pgid=,lstart='], {
    env: { LC_ALL: 'C', TZ: 'UTC' },
  });
  return stdout
    .trim()
    .split('\n')
    .map((line) => {
      const [pid, parentPid, processGroupId, ...dateFields] = line.trim().split(/\s+/);
      return {
        pid: Number(pid),
        parentPid: Number(parentPid),
        processGroupId: Number(processGroupId),
        startTime: dateFields.join(' '),
      };
    });
}

export function readProcessTable(): Promise<ProcessEntry[]> {
  return process.platform === 'linux' ? readLinuxProcesses() : readMacProcesses();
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
