import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

import which from 'which';

/** Set in every agent that the server starts, so that the terminal plugin's hooks skip the session. */
const MANAGED_AGENT_VARIABLE = 'AGENT_LAUNCHED_BY_PENNANT';

export const MODEL_LIST_TIMEOUT_MS = 30_000;

const STDERR_TAIL_LENGTH = 2000;
const TERMINATION_TIMEOUT_MS = 3000;

export function findProgram(name: string, environment: Record<string, string>): Promise<string | null> {
  return environment.PATH ? which(name, { path: environment.PATH, nothrow: true }) : Promise.resolve(null);
}

interface AgentProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env: Record<string, string | undefined>;
  /** Ends the process after this time. */
  timeoutMs?: number;
}

/** An agent program that leads its own process group. */
export class AgentProcess {
  readonly child: ChildProcessWithoutNullStreams;
  /** Resolves with the cause of the exit. */
  readonly exited: Promise<string>;

  private stderrTail = '';

  constructor({ command, args, cwd, env, timeoutMs }: AgentProcessOptions) {
    this.child = spawn(command, args, {
      cwd,
      env: { ...env, [MANAGED_AGENT_VARIABLE]: '1' },
      detached: true,
      timeout: timeoutMs,
    });
    this.child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
      this.stderrTail = (this.stderrTail + chunk).slice(-STDERR_TAIL_LENGTH);
    });
    // A write to a process that has exited fails with EPIPE, and `exited` reports the cause.
    this.child.stdin.on('error', () => {});

    this.exited = new Promise((resolve) => {
      this.child.once('error', (error) => resolve(`Cannot start ${command} in ${cwd}: ${error.message}`));
      this.child.once('exit', (exitCode, signal) => {
        this.signalGroup('SIGKILL');
        const status = signal ? `signal ${signal}` : `code ${exitCode}`;
        const stderr = stripVTControlCharacters(this.stderrTail);
        resolve(`The agent process exited with ${status}. ${stderr}`.trim());
      });
    });
  }

  get hasExited(): boolean {
    return this.child.exitCode !== null || this.child.signalCode !== null;
  }

  async terminate(): Promise<void> {
    if (this.hasExited) return;
    this.signalGroup('SIGTERM');
    const timer = setTimeout(() => this.signalGroup('SIGKILL'), TERMINATION_TIMEOUT_MS);
    await this.exited;
    clearTimeout(timer);
  }

  private signalGroup(signal: NodeJS.Signals): void {
    if (this.child.pid === undefined) return;
    try {
      process.kill(-this.child.pid, signal);
    } catch {
      // The group has no process left.
    }
  }
}
