import { getErrorMessage } from '../../../errors';
import type { AgentEvent, TurnOutcome } from '../agent-event';
import type { CodexConnection } from './codex-connection';

/**
 * Joins Codex's turns into one turn of the adapter contract. It lasts while any thread has a turn, or the
 * adapter has a task that may start one, such as a plan that awaits approval.
 */
export class TurnTracker {
  outcome: TurnOutcome = { status: 'completed' };

  /** Null for a turn that has been requested and has not started. */
  private readonly turnIdsByThreadId = new Map<string, string | null>();
  private abortController = new AbortController();
  private taskCount = 0;
  private isActive = false;

  constructor(
    private readonly connection: CodexConnection,
    private readonly emit: (event: AgentEvent) => void,
  ) {}

  /** Aborts when the turn is interrupted or ends. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  begin(): void {
    this.isActive = true;
    this.outcome = { status: 'completed' };
    this.abortController = new AbortController();
  }

  /** Keeps the turn open until `task` settles. A rejection fails the turn. */
  async runTask(task: () => Promise<void>): Promise<void> {
    this.taskCount += 1;
    try {
      await task();
    } catch (error) {
      this.outcome = { status: 'failed', code: 'agent_failed', message: getErrorMessage(error) };
    }
    this.taskCount -= 1;
    this.endIfIdle();
  }

  expectTurn(threadId: string): void {
    if (!this.turnIdsByThreadId.has(threadId)) this.turnIdsByThreadId.set(threadId, null);
  }

  /** Sends a request that starts a turn in the thread, or adds input to its running turn. */
  async requestTurn(
    method: 'turn/start' | 'thread/compact/start',
    params: { threadId: string },
  ): Promise<void> {
    if (this.signal.aborted) return;
    this.expectTurn(params.threadId);
    try {
      await this.connection.sendRequest(method, params);
    } catch (error) {
      if (this.turnIdsByThreadId.get(params.threadId) === null)
        this.turnIdsByThreadId.delete(params.threadId);
      throw error;
    }
  }

  handleTurnStart(threadId: string, turnId: string): void {
    if (!this.isActive) {
      this.begin();
      this.emit({ type: 'turn_started' });
    }
    this.turnIdsByThreadId.set(threadId, turnId);
    if (this.signal.aborted) void this.interruptThread(threadId, turnId);
  }

  handleTurnCompletion(threadId: string): void {
    this.turnIdsByThreadId.delete(threadId);
    this.endIfIdle();
  }

  async interrupt(): Promise<void> {
    this.abortController.abort();
    await Promise.all(
      [...this.turnIdsByThreadId].map(
        ([threadId, turnId]) => turnId && this.interruptThread(threadId, turnId),
      ),
    );
  }

  /** Ends the turn without an event, because the process has exited. */
  abandon(): void {
    this.isActive = false;
    this.abortController.abort();
  }

  private async interruptThread(threadId: string, turnId: string): Promise<void> {
    // The request fails when the turn has just completed.
    await this.connection.sendRequest('turn/interrupt', { threadId, turnId }).catch(() => {});
  }

  private endIfIdle(): void {
    const isBusy = this.taskCount > 0 || this.turnIdsByThreadId.size > 0;
    if (!this.isActive || isBusy || this.connection.process.hasExited) return;
    const outcome: TurnOutcome = this.signal.aborted ? { status: 'interrupted' } : this.outcome;
    this.abandon();
    this.emit({ type: 'turn_ended', outcome });
  }
}
