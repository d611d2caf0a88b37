import {
  ACTIVE_SESSION_STATUSES,
  type PermissionRequest,
  type Question,
  type Session,
  type TranscriptEvent,
} from '@pennant/shared';

import { deriveUuid } from '../derive-uuid';
import type { EventBus } from '../event-bus';
import type { SessionStore } from '../sessions/session-store';
import type { PushMessage } from './push-message';
import type { PushQueue } from './push-queue';

/** While a terminal drives the session, the user can probably answer there. */
const TERMINAL_SESSION_DELAY_MS = 30_000;

function getOutcomeType(session: Session, hasPhoneMessage: boolean): 'finished' | 'failed' | 'reply' | null {
  if (session.status === 'finished' || session.status === 'failed') {
    return session.status;
  }
  // In a terminal, most turns answer a prompt that was typed there.
  const isReply = session.status === 'idle' && session.isUnread;
  return isReply && (hasPhoneMessage || !session.isInTerminal) ? 'reply' : null;
}

/** Turns live changes into messages. It reads no history, so a restart or a resume repeats nothing. */
export class PushTriggers {
  private readonly activeSessionIds = new Set<string>();
  private readonly sessionIdsWithPhoneMessage = new Set<string>();

  constructor(
    private readonly queue: PushQueue,
    private readonly sessions: Pick<SessionStore, 'findRow' | 'listActiveRows'>,
  ) {}

  subscribe(eventBus: EventBus): void {
    this.sessions.listActiveRows().forEach(({ id }) => this.activeSessionIds.add(id));
    eventBus.on('permissionChanged', (permission) => this.handlePermission(permission));
    eventBus.on('questionChanged', (question) => this.handleQuestion(question));
    eventBus.on('sessionChanged', (session) => this.handleSession(session));
    eventBus.on('transcriptEventStored', (event) => this.handleTranscriptEvent(event));
  }

  private handlePermission(permission: PermissionRequest): void {
    const ids = { notificationId: permission.id, sessionId: permission.sessionId, requestId: permission.id };
    if (permission.status !== 'pending') {
      this.queue.enqueueMessage({ ...ids, type: 'removal' });
    } else if (permission.unconfirmedDecision !== null) {
      this.queue.cancelMessage(permission.id);
    } else {
      this.enqueueSessionMessage({ ...ids, type: 'permission', permission });
    }
  }

  private handleQuestion(question: Question): void {
    const ids = { notificationId: question.id, sessionId: question.sessionId, requestId: question.id };
    if (question.status === 'pending') {
      this.enqueueSessionMessage({ ...ids, type: 'question' });
    } else {
      this.queue.enqueueMessage({ ...ids, type: 'removal' });
    }
  }

  private handleSession(session: Session): void {
    const sessionId = session.id;
    const notificationId = deriveUuid(`outcome:${sessionId}`);
    const isActive = ACTIVE_SESSION_STATUSES.includes(session.status);
    if (session.queuedMessageCount > 0) {
      this.sessionIdsWithPhoneMessage.add(sessionId);
    }
    if (isActive || !session.isUnread) {
      this.queue.cancelMessage(notificationId);
    }

    if (isActive) {
      this.activeSessionIds.add(sessionId);
    } else if (this.activeSessionIds.delete(sessionId)) {
      const type = getOutcomeType(session, this.sessionIdsWithPhoneMessage.delete(sessionId));
      if (type) {
        this.enqueueSessionMessage({ type, notificationId, sessionId });
      }
    }
  }

  private handleTranscriptEvent(event: TranscriptEvent): void {
    if (event.kind === 'system' && event.payload?.code === 'spend_cap_reached') {
      const { sessionId } = event;
      const notificationId = deriveUuid(`spend_cap:${sessionId}`);
      this.enqueueSessionMessage({ type: 'spend_cap', notificationId, sessionId });
    }
  }

  private enqueueSessionMessage(message: PushMessage & { sessionId: string }): void {
    const isInTerminal = this.sessions.findRow(message.sessionId)?.isInTerminal;
    this.queue.enqueueMessage(message, isInTerminal ? TERMINAL_SESSION_DELAY_MS : 0);
  }
}
