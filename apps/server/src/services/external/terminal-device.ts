import { stat } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { runProgram } from './run-program';

const INPUT_POLL_INTERVAL_MS = 250;

/** Returns the controlling terminal of `pid`. Without one, `path` names no file. */
export async function readTerminalDevice(pid: number, environment: Record<string, string>) {
  const output = await runProgram('ps', ['-o', 'stat=', '-o', 'tty=', '-p', `${pid}`], environment);
  const [state = '', deviceName] = output.trim().split(/\s+/);
  // ps marks the foreground process group with `+`, and a stopped process with `T`.
  return { path: `/dev/${deviceName}`, isInForeground: state.includes('+') && !state.includes('T') };
}

/**
 * Resolves once `pid` reads input from its terminal, which moves the device's access time (on Linux, at most every
 * eight seconds). Rejects when `signal` aborts or the process has no terminal.
 */
export async function waitForTerminalInput(
  pid: number,
  environment: Record<string, string>,
  signal: AbortSignal,
) {
  const { path } = await readTerminalDevice(pid, environment);
  const { atimeMs } = await stat(path);
  while ((await stat(path)).atimeMs === atimeMs) {
    await setTimeout(INPUT_POLL_INTERVAL_MS, undefined, { signal });
  }
}
