import { type ChildProcess, spawn } from 'node:child_process';

import { ACTIVE_SESSION_STATUSES, type Session } from '@pennant/shared';

import type { ServiceContext } from '../service-context';

/** A program that prevents idle sleep for as long as the command appended to its arguments runs. */
export type SleepInhibitorCommand = [program: string, ...programArguments: string[]];

export function getSleepInhibitorCommand(): SleepInhibitorCommand {
  return process.platform === 'darwin'
    ? ['/usr/bin/caffeinate', '-i']
    : ['systemd-inhibit', '--what=idle', '--who=Pennant', '--why=An agent is working'];
}

/** Keeps the machine awake while a session works or waits for the user, who must be able to answer it. */
export class SleepInhibitor {
  private readonly activeSessionIds = new Set<string>();
  private inhibitorProcess: ChildProcess | undefined;
  private hasLoggedFailure = false;

  constructor(
    private readonly context: Pick<ServiceContext, 'config' | 'eventBus' | 'logger'>,
    private readonly command: SleepInhibitorCommand,
  ) {}

  start(): void {
    this.context.eventBus.on('sessionChanged', this.handleSessionChange);
  }

  stop(): void {
    this.context.eventBus.off('sessionChanged', this.handleSessionChange);
    this.releaseInhibitor();
  }

  private readonly handleSessionChange = ({ id, status }: Session): void => {
    if (ACTIVE_SESSION_STATUSES.includes(status)) {
      this.activeSessionIds.add(id);
      this.inhibitorProcess ??= this.spawnInhibitor();
    } else if (this.activeSessionIds.delete(id) && this.activeSessionIds.size === 0) {
      this.releaseInhibitor();
    }
  };

  private spawnInhibitor(): ChildProcess {
    const [program, ...programArguments] = this.command;
    // cat exits when its stdin closes, so the inhibition also ends when this process is killed.
    return spawn(program, [...programArguments, 'cat'], {
      env: this.context.config.agentEnvironment,
      stdio: ['pipe', 'ignore', 'ignore'],
    })
      .on('error', (error) => this.logFailure(error.message))
      .on('exit', (exitCode) => {
        if (exitCode) {
          this.logFailure(`${program} exited with code ${exitCode}`);
        }
      });
  }

  private releaseInhibitor(): void {
    this.inhibitorProcess?.stdin?.destroy();
    this.inhibitorProcess = undefined;
  }

  private logFailure(cause: string): void {
    if (!this.hasLoggedFailure) {
      this.hasLoggedFailure = true;
      this.context.logger.warn(
        { cause },
        'Cannot prevent idle sleep; the machine may sleep while an agent works',
      );
    }
  }
}
