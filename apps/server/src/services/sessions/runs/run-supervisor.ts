import { SessionRun, type SessionRunDependencies } from './session-run';

/** Keeps at most one run per session. */
export class RunSupervisor {
  private readonly runs = new Map<string, SessionRun>();
  private orphanTermination: Promise<void> = Promise.resolve();
  private isShutDown = false;

  constructor(private readonly dependencies: SessionRunDependencies) {}

  /** Runs wait for this, because an orphaned agent may still be writing to their conversation. */
  terminateOrphans(): Promise<void> {
    this.orphanTermination = this.dependencies.processes.terminateOrphans();
    return this.orphanTermination;
  }

  /** Returns the session's run, unless it is ending. */
  findRun(sessionId: string): SessionRun | undefined {
    const run = this.runs.get(sessionId);
    return run?.isEnding ? undefined : run;
  }

  /** Has the session's stored messages delivered, by its current run or by a new one. */
  deliverMessages(sessionId: string): void {
    const currentRun = this.findRun(sessionId);
    if (currentRun || this.isShutDown) {
      return currentRun?.notifyMessageQueued();
    }
    const predecessor = this.runs.get(sessionId)?.completion ?? this.orphanTermination;
    const run = new SessionRun(this.dependencies, sessionId, predecessor);
    this.runs.set(sessionId, run);
    void run.completion.then(() => {
      if (this.runs.get(sessionId) === run) {
        this.runs.delete(sessionId);
      }
    });
  }

  /** Resolves once the session has no agent process. It leaves the status unchanged. */
  async endRun(sessionId: string): Promise<void> {
    const run = this.runs.get(sessionId);
    run?.endRun();
    await run?.completion;
  }

  /** Active sessions keep their status, so the next start recovers them as it does after a crash. */
  async shutDown(): Promise<void> {
    this.isShutDown = true;
    await Promise.all([this.orphanTermination, ...[...this.runs.keys()].map((id) => this.endRun(id))]);
  }
}
