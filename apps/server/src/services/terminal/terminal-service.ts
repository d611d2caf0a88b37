import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { ApiError, type TerminalAttach } from '@pennant/shared';

import type { Config } from '../../config';
import type { SharedTerminal } from './shared-terminal';

export const MAX_TERMINAL_COUNT = 12;

/** One terminal per session, and one for the home directory. Each outlives its clients. */
export class TerminalService {
  /** Keyed by session id, and ordered from the least to the most recently opened. */
  private readonly terminals = new Map<string | undefined, SharedTerminal>();

  constructor(
    private readonly config: Config,
    private readonly getWorktree: (sessionId: string) => string,
  ) {}

  async openTerminal({ sessionId, cols, rows }: TerminalAttach): Promise<SharedTerminal> {
    const { SharedTerminal } = await import('./shared-terminal');
    let terminal = this.terminals.get(sessionId);
    if (!terminal) {
      const workingDirectory = this.getWorkingDirectory(sessionId);
      this.ensureCapacity();
      // The server may itself run inside tmux, and its terminals are not panes of that tmux.
      const { TMUX, TMUX_PANE, COLUMNS, LINES, ...environment } = this.config.agentEnvironment;
      terminal = new SharedTerminal({
        shell: environment.SHELL || userInfo().shell || '/bin/sh',
        workingDirectory,
        environment: { LANG: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8', ...environment },
        size: { cols, rows },
        onExit: () => {
          if (this.terminals.get(sessionId) === terminal) {
            this.terminals.delete(sessionId);
          }
        },
      });
    }
    this.terminals.delete(sessionId);
    this.terminals.set(sessionId, terminal);
    return terminal;
  }

  stop(): void {
    for (const terminal of this.terminals.values()) {
      terminal.close();
    }
  }

  private getWorkingDirectory(sessionId: string | undefined): string {
    if (sessionId === undefined) {
      return this.config.homeDirectory;
    }
    const worktree = this.getWorktree(sessionId);
    if (!existsSync(worktree)) {
      throw new ApiError('worktree_missing', `The session's worktree ${worktree} does not exist`);
    }
    return worktree;
  }

  /** At the limit, closes the oldest unused terminal. One that runs a program is never closed. */
  private ensureCapacity(): void {
    if (this.terminals.size < MAX_TERMINAL_COUNT) {
      return;
    }
    const unusedEntry = [...this.terminals].find(([, terminal]) => terminal.isUnused);
    if (!unusedEntry) {
      throw new ApiError(
        'terminal_limit_reached',
        `At most ${MAX_TERMINAL_COUNT} terminals can be open, and each is attached or running a program`,
      );
    }
    const [sessionId, terminal] = unusedEntry;
    this.terminals.delete(sessionId);
    terminal.close();
  }
}
