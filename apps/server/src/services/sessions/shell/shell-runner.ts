import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { constants } from 'node:os';

import type { ShellPayload } from '@pennant/shared';
import { eq } from 'drizzle-orm';

import { shellRuns, type SessionRow } from '../../../db/schema/sessions';
import type { ProcessRegistry } from '../../processes/process-registry';
import type { ServiceContext } from '../../service-context';
import type { TranscriptStore } from '../../transcripts/transcript-store';
import type { ChangePublisher } from '../change-publisher';
import { ShellOutputBuffer } from './shell-output-buffer';

/** A background process can hold the pipes open, so their end is awaited only this long after the exit. */
const OUTPUT_DRAIN_TIMEOUT_MS = 500;
const SPAWN_FAILURE_EXIT_CODE = 127;
const SIGNAL_EXIT_CODE_OFFSET = 128;

type ShellRun = Pick<typeof shellRuns.$inferSelect, 'id' | 'sessionId'>;

interface ShellRunnerDependencies extends Pick<ServiceContext, 'config' | 'database' | 'logger'> {
  publisher: ChangePublisher;
  transcripts: TranscriptStore;
  processes: ProcessRegistry;
}

function getProcessOwnerId(sessionId: string): string {
  return `shell:${sessionId}`;
}

/** Copies the child's output to `output`, and resolves with its exit code as a shell would report it. */
async function waitForExitCode(child: ChildProcess, output: ShellOutputBuffer): Promise<number> {
  const streams = [child.stdout, child.stderr];
  streams.forEach((stream) =>
    stream?.setEncoding('utf8').on('data', (text: string) => output.appendText(text)),
  );
  let drainTimer: NodeJS.Timeout | undefined;
  const exitCode = await new Promise<number>((resolve) => {
    child.once('error', (error) => {
      output.appendText(`${error.message}\n`);
      resolve(SPAWN_FAILURE_EXIT_CODE);
    });
    child.once('exit', (code, signal) => {
      const resolveExitCode = () =>
        resolve(code ?? SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal ?? 'SIGKILL']);
      drainTimer = setTimeout(resolveExitCode, OUTPUT_DRAIN_TIMEOUT_MS);
      child.once('close', resolveExitCode);
    });
  });
  clearTimeout(drainTimer);
  // The streams keep flowing, so that a background process does not block on a full pipe.
  streams.forEach((stream) => stream?.removeAllListeners('data'));
  return exitCode;
}

/** Runs the user's own commands and set-up commands in a session's worktree, with no approval. */
export class ShellRunner {
  private readonly runningCommands = new Map<Promise<number>, string>();

  constructor(private readonly dependencies: ShellRunnerDependencies) {}

  hasShellRun(shellRunId: string): boolean {
    return (
      this.dependencies.database.select().from(shellRuns).where(eq(shellRuns.id, shellRunId)).get() !==
      undefined
    );
  }

  /** Resolves with the exit code. Throws at once, and runs nothing, if the command cannot be stored. */
  runCommand(
    session: Pick<SessionRow, 'id' | 'worktree'>,
    command: string,
    shellRunId: string = randomUUID(),
  ): Promise<number> {
    const { config, database, logger, publisher, processes } = this.dependencies;
    const shellRun = { id: shellRunId, sessionId: session.id };
    const trackingVariables = processes.createTrackingVariables(getProcessOwnerId(session.id));
    publisher.runTransaction(() => {
      database.insert(shellRuns).values(shellRun).run();
      this.appendEvent(shellRun, command, { phase: 'command' });
    });
    // These writes happen in timers and stream callbacks, where an error would end the server.
    const attemptWrite = (write: () => void) => {
      try {
        write();
      } catch (error) {
        logger.error({ err: error, sessionId: session.id }, 'Failed to store shell output');
      }
    };

    const child = spawn(command, {
      shell: config.agentEnvironment.SHELL || true,
      cwd: session.worktree,
      env: { ...config.agentEnvironment, ...trackingVariables },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    });
    if (child.pid !== undefined) {
      processes.trackProcess(getProcessOwnerId(session.id), child.pid);
    }
    const output = new ShellOutputBuffer((text) =>
      attemptWrite(() => this.appendEvent(shellRun, text, { phase: 'output' })),
    );
    const completion = waitForExitCode(child, output).then((exitCode) => {
      output.close();
      attemptWrite(() => this.closeRun(shellRun, exitCode));
      this.runningCommands.delete(completion);
      return exitCode;
    });
    this.runningCommands.set(completion, session.id);
    return completion;
  }

  /** Ends the session's commands and their background processes, or every session's without `sessionId`. */
  async terminateCommands(sessionId?: string): Promise<void> {
    const completions = [...this.runningCommands]
      .filter(([, commandSessionId]) => !sessionId || commandSessionId === sessionId)
      .map(([completion]) => completion);
    await this.dependencies.processes.terminateProcesses(sessionId && getProcessOwnerId(sessionId));
    await Promise.all(completions);
  }

  /** Stores the `exit` event of each command that the last server process left running. */
  closeOrphanedRuns(): void {
    const { database } = this.dependencies;
    for (const shellRun of database.select().from(shellRuns).where(eq(shellRuns.isOpen, true)).all()) {
      this.closeRun(shellRun, SIGNAL_EXIT_CODE_OFFSET + constants.signals.SIGTERM);
    }
  }

  private closeRun(shellRun: ShellRun, exitCode: number): void {
    const { database, publisher } = this.dependencies;
    publisher.runTransaction(() => {
      database.update(shellRuns).set({ isOpen: false }).where(eq(shellRuns.id, shellRun.id)).run();
      this.appendEvent(shellRun, '', { phase: 'exit', exitCode });
    });
  }

  private appendEvent(
    { id, sessionId }: ShellRun,
    text: string,
    payload: Omit<ShellPayload, 'shellRunId'>,
  ): void {
    this.dependencies.transcripts.appendEvent(sessionId, {
      kind: 'shell',
      text,
      payload: { ...payload, shellRunId: id },
    });
  }
}
