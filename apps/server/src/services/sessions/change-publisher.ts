import type { PermissionRequest, Question, TranscriptEvent } from '@pennant/shared';

import type { ServiceContext } from '../service-context';
import type { SessionViews } from './session-views';

/** Broadcasts changes in the order that they were made, and only once they are committed. */
export class ChangePublisher {
  private readonly pendingCallbacks: (() => void)[] = [];
  /** An index rather than `shift()`, which takes quadratic time over the events of a large import. */
  private nextCallbackIndex = 0;
  private readonly changedSessionIds = new Set<string>();

  constructor(
    private readonly context: Pick<ServiceContext, 'database' | 'eventBus'>,
    private readonly views: SessionViews,
  ) {}

  /** A nested call joins the outer transaction. A rollback discards what `write` published. */
  runTransaction<Result>(write: () => Result): Result {
    const connection = this.context.database.$client;
    if (connection.inTransaction) {
      return write();
    }
    const earlierCallbackCount = this.pendingCallbacks.length;
    let result: Result;
    try {
      // Immediate, because a CLI command may write between this transaction's first read and its first write.
      result = connection.transaction(write).immediate();
    } catch (error) {
      this.pendingCallbacks.length = earlierCallbackCount;
      this.changedSessionIds.clear();
      throw error;
    }
    this.flushCallbacks();
    return result;
  }

  /** Outside a transaction, `callback` runs at once. */
  runAfterCommit(callback: () => void): void {
    this.pendingCallbacks.push(callback);
    this.flushCallbacks();
  }

  /** A session that changes several times in one transaction is broadcast once. */
  publishSession(sessionId: string): void {
    this.views.invalidateCache(sessionId);
    this.changedSessionIds.add(sessionId);
    this.runAfterCommit(() => {
      if (this.changedSessionIds.delete(sessionId)) {
        this.context.eventBus.emit('sessionChanged', this.views.getSession(sessionId));
      }
    });
  }

  /** For a session that was created, archived or restored, which changes the sessions that are listed. */
  publishListChange(sessionId: string): void {
    this.views.invalidateListedIds();
    this.publishSession(sessionId);
  }

  publishEvent(event: TranscriptEvent): void {
    this.views.invalidateCache(event.sessionId);
    this.runAfterCommit(() => this.context.eventBus.emit('transcriptEventStored', event));
  }

  publishPermission(permission: PermissionRequest): void {
    this.runAfterCommit(() => this.context.eventBus.emit('permissionChanged', permission));
  }

  publishQuestion(question: Question): void {
    this.runAfterCommit(() => this.context.eventBus.emit('questionChanged', question));
  }

  private flushCallbacks(): void {
    if (this.context.database.$client.inTransaction) {
      return;
    }
    while (this.nextCallbackIndex < this.pendingCallbacks.length) {
      this.pendingCallbacks[this.nextCallbackIndex++]?.();
    }
    this.pendingCallbacks.length = 0;
    this.nextCallbackIndex = 0;
  }
}
