import { EventEmitter, once } from 'node:events';

import type { Logger } from 'pino';

import { getErrorMessage, isStorageFullError, STORAGE_FULL_MESSAGE } from '../../../errors';
import type { AgentAction } from '../../agents/agent-action';
import type { ActionAuthorization, AgentQuestion, AgentSink } from '../../agents/agent-adapter';
import type { AgentEvent, TurnOutcome } from '../../agents/agent-event';
import type { QuestionBroker } from '../../permissions/question-broker';
import type { ProcessRegistry } from '../../processes/process-registry';
import { type AuthorizationDependencies, authorizeAction } from './authorize-action';
import type { SessionRecorder } from './session-recorder';

export interface RunSinkDependencies extends AuthorizationDependencies {
  logger: Logger;
  questions: QuestionBroker;
  processes: ProcessRegistry;
}

export function toFailedOutcome(error: unknown): TurnOutcome {
  const message = isStorageFullError(error) ? STORAGE_FULL_MESSAGE : getErrorMessage(error);
  return { status: 'failed', code: 'agent_failed', message };
}

/** Receives the output of one agent process and tracks its state. Emits `change` when that state changes. */
export class RunSink extends EventEmitter<{ change: [] }> implements AgentSink {
  readonly processOwnerId: string;
  hasConversation = false;
  /** True from the start of a turn until `takeTurnOutcome`. */
  isTurnOpen = false;
  private readonly writeFailureController = new AbortController();
  private turnOutcome: TurnOutcome | null = null;
  private exitOutcome: TurnOutcome | null = null;

  /** `runSignal` aborts when the run ends. No action is allowed after that. */
  constructor(
    private readonly dependencies: RunSinkDependencies,
    private readonly sessionId: string,
    private readonly recorder: SessionRecorder,
    private readonly runSignal: AbortSignal,
  ) {
    super();
    this.processOwnerId = `agent:${sessionId}`;
  }

  get hasExited(): boolean {
    return this.exitOutcome !== null;
  }

  get isTurnInProgress(): boolean {
    return this.isTurnOpen && this.turnOutcome === null && !this.hasExited;
  }

  async waitUntil(isSatisfied: () => boolean, signal?: AbortSignal): Promise<void> {
    while (!isSatisfied()) {
      await once(this, 'change', { signal });
    }
  }

  openTurn(): void {
    if (!this.isTurnOpen) {
      this.isTurnOpen = true;
      this.emit('change');
    }
  }

  takeTurnOutcome(): TurnOutcome {
    const outcome = this.turnOutcome ?? this.exitOutcome ?? { status: 'completed' };
    this.isTurnOpen = false;
    this.turnOutcome = null;
    return outcome;
  }

  handleEvent(event: AgentEvent): void {
    try {
      this.recorder.recordEvent(event);
    } catch (error) {
      this.handleWriteFailure(error);
    }

    switch (event.type) {
      case 'process_started':
        return this.dependencies.processes.trackProcess(this.processOwnerId, event.pid);
      case 'turn_started':
        // A turn that starts before the last one's outcome is taken continues that one.
        if (this.turnOutcome?.status === 'completed') {
          this.turnOutcome = null;
        }
        return this.openTurn();
      case 'conversation_started':
        this.hasConversation = true;
        this.emit('change');
        return;
      case 'turn_ended':
        if (this.isTurnOpen) {
          this.endTurn(event.outcome);
        }
        return;
      case 'process_exited':
        this.exitOutcome = toFailedOutcome(event.errorMessage ?? 'The agent process exited.');
        this.emit('change');
        return;
    }
  }

  async authorizeAction(action: AgentAction, signal: AbortSignal): Promise<ActionAuthorization> {
    this.openTurn();
    try {
      const requestSignal = AbortSignal.any([signal, this.runSignal, this.writeFailureController.signal]);
      const result = await authorizeAction(this.dependencies, this.sessionId, action, requestSignal);
      if (result.isAllowed && result.allowedBy) {
        this.recorder.recordAuthorization(action.toolCallId, result.allowedBy);
      }
      return result;
    } catch (error) {
      this.handleWriteFailure(error);
      return { isAllowed: false, message: 'The server could not ask the user, so this action did not run.' };
    }
  }

  async askQuestions(agentQuestions: AgentQuestion[], signal: AbortSignal): Promise<string[] | null> {
    this.openTurn();
    const requestSignal = AbortSignal.any([signal, this.runSignal]);
    return requestSignal.aborted
      ? null
      : this.dependencies.questions.askQuestions(this.sessionId, agentQuestions, requestSignal);
  }

  /** A run must not continue, or be allowed an action, with a transcript or a spend that is incomplete. */
  private handleWriteFailure(error: unknown): void {
    this.dependencies.logger.error({ err: error, sessionId: this.sessionId }, 'Failed to store agent output');
    this.endTurn(toFailedOutcome(error));
    this.writeFailureController.abort();
  }

  /** The first outcome wins, so that the end of a turn does not hide a failure within it. */
  private endTurn(outcome: TurnOutcome): void {
    this.turnOutcome ??= outcome;
    this.emit('change');
  }
}
