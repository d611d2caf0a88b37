import type { QueuedMessage } from '@pennant/shared';

import type { TurnOutcome } from '../../agents/agent-event';
import { isMissingConversationError } from '../../agents/missing-conversation';
import type { RepoCatalog } from '../../git/repo-catalog';
import type { ChangeTracker } from '../../results/change-tracker';
import type { StorageReserve } from '../../storage-reserve';
import type { MessageQueue } from '../message-queue';
import { refreshBranch } from '../refresh-branch';
import type { SessionLifecycle } from '../session-lifecycle';
import { AgentConnection, type AgentConnectionDependencies } from './agent-connection';
import type { AgentSlots } from './agent-slots';
import { raceWithSignal } from '../../race-with-signal';
import { toFailedOutcome } from './run-sink';
import { prepareWorktree, type WorktreePreparerDependencies } from './worktree-preparer';

export const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface SessionRunDependencies extends AgentConnectionDependencies, WorktreePreparerDependencies {
  slots: AgentSlots;
  storageReserve: StorageReserve;
  messageQueue: MessageQueue;
  lifecycle: SessionLifecycle;
  changeTracker: ChangeTracker;
  repoCatalog: RepoCatalog;
}

/** Drives a session through the life of one agent process: a slot, the worktree, then a turn per message. */
export class SessionRun {
  /** Resolves once the process has exited and the slot is free. Never rejects. */
  readonly completion: Promise<void>;
  private readonly abortController = new AbortController();
  private readonly signal = this.abortController.signal;
  private connection: AgentConnection | null = null;
  private hasSlot = false;

  /** The run starts after `predecessor`, so that two processes never drive one session. */
  constructor(
    private readonly dependencies: SessionRunDependencies,
    private readonly sessionId: string,
    predecessor: Promise<unknown>,
  ) {
    this.completion = predecessor
      .then(() => this.runTurns())
      .catch((error: unknown) => this.failRun(toFailedOutcome(error)))
      .finally(() => this.releaseResources())
      .catch((error: unknown) => dependencies.logger.error({ err: error, sessionId }, 'Failed to end a run'));
  }

  get isEnding(): boolean {
    return this.signal.aborted;
  }

  /** From here on the run changes no status: that is left to the caller. */
  endRun(): void {
    this.abortController.abort();
  }

  notifyMessageQueued(): void {
    this.connection?.sink.emit('change');
  }

  async interruptTurn(): Promise<void> {
    await this.connection?.interruptTurn();
  }

  async setModel(model: string): Promise<void> {
    await this.connection?.setModel(model);
  }

  private async runTurns(): Promise<void> {
    const { lifecycle, storageReserve } = this.dependencies;
    await this.acquireSlot();
    await storageReserve.allocate();
    await prepareWorktree(this.dependencies, this.sessionId, this.signal);
    let connection = await this.startAgent();

    while (!this.isEnding) {
      const outcome = await this.runTurn(connection);
      this.signal.throwIfAborted();
      if (this.hasFailedToResume(connection, outcome)) {
        lifecycle.restartConversation(this.sessionId);
        await connection.close();
        connection = await this.startAgent();
        continue;
      }
      if (outcome.status === 'failed') {
        return this.failRun(outcome);
      }
      lifecycle.endTurn(this.sessionId, outcome);
      await this.waitForNextTurn(connection);
    }
  }

  private async startAgent(): Promise<AgentConnection> {
    const connection = await AgentConnection.create(this.dependencies, this.sessionId, this.signal);
    this.connection = connection;
    await connection.startProcess();
    return connection;
  }

  private hasFailedToResume({ sink }: AgentConnection, outcome: TurnOutcome): boolean {
    const isResume = this.dependencies.sessions.getRow(this.sessionId).conversationId !== null;
    return (
      isResume &&
      !sink.hasConversation &&
      outcome.status === 'failed' &&
      isMissingConversationError(outcome.message)
    );
  }

  private async acquireSlot(): Promise<void> {
    const { slots, sessions } = this.dependencies;
    this.signal.throwIfAborted();
    const mustWait = !slots.hasFreeSlot();
    if (mustWait) {
      sessions.updateSession(this.sessionId, { isWaitingForCapacity: true });
    }
    await slots.acquireSlot(this.signal);
    this.hasSlot = true;
    if (mustWait) {
      sessions.updateSession(this.sessionId, { isWaitingForCapacity: false });
    }
  }

  private async runTurn(connection: AgentConnection): Promise<TurnOutcome> {
    const { sessions, messageQueue, lifecycle, changeTracker } = this.dependencies;
    const { sink } = connection;
    const session = sessions.getRow(this.sessionId);
    await changeTracker.recordTurnStart(session);
    await connection.setModel(sessions.getRow(this.sessionId).model);
    this.signal.throwIfAborted();
    lifecycle.activateSession(this.sessionId, 'running');

    // No message is sent into a turn that the agent started itself. The queue is empty after a cancellation.
    const messages = sink.isTurnOpen ? [] : messageQueue.beginDelivery(this.sessionId);
    if (messages.length > 0) {
      await raceWithSignal(this.deliverMessages(connection, messages), this.signal);
    }
    await sink.waitUntil(() => !sink.isTurnInProgress, this.signal);
    const outcome = sink.takeTurnOutcome();
    await Promise.all([
      changeTracker.recordTurnEnd(session),
      refreshBranch(this.dependencies, this.sessionId),
    ]);
    return outcome;
  }

  /** The delivery can still be confirmed while the run is ending. */
  private async deliverMessages(connection: AgentConnection, messages: QueuedMessage[]): Promise<void> {
    const { messageQueue } = this.dependencies;
    const isDelivered = await connection.sendMessages(messages);
    if (isDelivered) {
      messageQueue.markDelivered(messages);
    } else if (!this.isEnding) {
      messageQueue.deferRecordedMessages(this.sessionId);
    }
  }

  /** Ends the run when the agent stays idle, a launch needs its slot, or its process exits. */
  private async waitForNextTurn(connection: AgentConnection): Promise<void> {
    const { slots, messageQueue } = this.dependencies;
    const hasWork = () => connection.sink.isTurnOpen || messageQueue.hasNextMessage(this.sessionId);
    const endIdleRun = () => {
      if (!hasWork()) {
        this.endRun();
      }
    };
    if (hasWork()) {
      return;
    }
    const idleTimer = setTimeout(endIdleRun, IDLE_TIMEOUT_MS);
    const unregisterIdleRun = slots.registerIdleRun(endIdleRun);
    try {
      await connection.sink.waitUntil(() => hasWork() || connection.sink.hasExited, this.signal);
    } finally {
      clearTimeout(idleTimer);
      unregisterIdleRun();
    }
    if (connection.sink.hasExited) {
      endIdleRun();
    }
  }

  private failRun(outcome: TurnOutcome): void {
    if (!this.isEnding) {
      this.endRun();
      this.dependencies.lifecycle.endTurn(this.sessionId, outcome);
    }
  }

  private async releaseResources(): Promise<void> {
    const { slots, sessions, changeTracker } = this.dependencies;
    await this.connection?.close();
    if (this.hasSlot) {
      slots.releaseSlot();
      await changeTracker.recordTurnEnd(sessions.getRow(this.sessionId));
    }
  }
}
