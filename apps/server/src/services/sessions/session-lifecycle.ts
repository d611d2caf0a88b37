import type { SystemPayload } from '@pennant/shared';

import type { TurnOutcome } from '../agents/agent-event';
import type { PermissionBroker } from '../permissions/permission-broker';
import type { QuestionBroker } from '../permissions/question-broker';
import type { StorageReserve } from '../storage-reserve';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { MessageQueue } from './message-queue';
import type { SessionStore } from './session-store';

const END_RETRY_INTERVAL_MS = 1000;

interface SessionEnd {
  status: 'stopped' | 'failed';
  reason: SystemPayload;
}

interface SessionLifecycleDependencies {
  storageReserve: StorageReserve;
  machineName: string;
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  messageQueue: MessageQueue;
  permissions: PermissionBroker;
  questions: QuestionBroker;
}

/** The stored side of each status change. It starts and stops no process. */
export class SessionLifecycle {
  private readonly unstoredEnds = new Map<string, SessionEnd & { retryTimer: NodeJS.Timeout }>();

  constructor(private readonly dependencies: SessionLifecycleDependencies) {}

  activateSession(sessionId: string, status: 'starting' | 'running'): void {
    this.retryEnd(sessionId);
    this.dependencies.sessions.updateSession(sessionId, {
      status,
      endedAt: null,
      isWaitingForCapacity: false,
    });
  }

  /** The session stays `running` when a message is waiting for the next turn. */
  endTurn(sessionId: string, outcome: TurnOutcome): void {
    const { publisher, sessions, transcripts, messageQueue } = this.dependencies;
    if (outcome.status === 'failed') {
      const { code, message } = outcome;
      return this.endSession(sessionId, 'failed', { code, detail: this.dependencies.machineName, message });
    }
    publisher.runTransaction(() => {
      this.expireRequests(sessionId);
      if (outcome.status === 'interrupted') {
        transcripts.appendSystemEvent(sessionId, { code: 'turn_interrupted' });
      }
      if (messageQueue.hasNextMessage(sessionId)) {
        return;
      }
      const isCompleted = outcome.status === 'completed';
      const isFinished = isCompleted && sessions.getRow(sessionId).autonomous;
      sessions.updateSession(sessionId, {
        status: isFinished ? 'finished' : 'idle',
        endedAt: isFinished ? new Date().toISOString() : null,
        currentTask: null,
        isUnread: isCompleted,
      });
    });
  }

  /**
   * Queued messages stay in the queue, and are delivered when a follow-up resumes the session.
   * When the write throws it is retried in the background, because the session would otherwise stay active.
   */
  endSession(sessionId: string, status: SessionEnd['status'], reason: SystemPayload): void {
    clearTimeout(this.unstoredEnds.get(sessionId)?.retryTimer);
    this.unstoredEnds.delete(sessionId);
    try {
      this.dependencies.storageReserve.runCriticalWrite(() => this.storeEnd(sessionId, { status, reason }));
    } catch (error) {
      const retryTimer = setTimeout(() => this.retryEnd(sessionId), END_RETRY_INTERVAL_MS);
      this.unstoredEnds.set(sessionId, { status, reason, retryTimer });
      throw error;
    }
  }

  /**
   * Moves the session to a new conversation. An agent that is killed at once has not saved its conversation,
   * and agents delete old ones. Earlier messages are sent again only if that cannot repeat an action.
   */
  restartConversation(sessionId: string): void {
    const { publisher, sessions, transcripts, messageQueue } = this.dependencies;
    const hasActed = transcripts.hasToolCall(sessionId);
    publisher.runTransaction(() => {
      messageQueue.repeatDelivery(sessionId, !hasActed);
      if (hasActed) {
        transcripts.appendSystemEvent(sessionId, { code: 'conversation_restarted' });
      }
      sessions.updateSession(sessionId, { conversationId: null, contextUsedPct: 0 });
    });
  }

  expireRequests(sessionId: string): void {
    this.dependencies.permissions.expireRequests(sessionId);
    this.dependencies.questions.expireQuestions(sessionId);
  }

  /** The next start ends the sessions that are still stored as active. */
  cancelRetries(): void {
    this.unstoredEnds.forEach(({ retryTimer }) => clearTimeout(retryTimer));
  }

  private retryEnd(sessionId: string): void {
    const end = this.unstoredEnds.get(sessionId);
    if (!end) {
      return;
    }
    try {
      this.endSession(sessionId, end.status, end.reason);
    } catch {
      // The first failure was reported, and `endSession` has scheduled another retry.
    }
  }

  private storeEnd(sessionId: string, { status, reason }: SessionEnd): void {
    const { publisher, sessions, transcripts, messageQueue } = this.dependencies;
    publisher.runTransaction(() => {
      this.expireRequests(sessionId);
      messageQueue.deferRecordedMessages(sessionId);
      transcripts.appendSystemEvent(sessionId, reason);
      sessions.updateSession(sessionId, {
        status,
        endedAt: new Date().toISOString(),
        currentTask: null,
        isWaitingForCapacity: false,
        isUnread: status === 'failed' || reason.code === 'server_restarted',
      });
    });
  }
}
