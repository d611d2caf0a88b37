import { ApiError, type QueuedMessage } from '@pennant/shared';
import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { queuedMessages } from '../../db/schema/sessions';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { SessionStore } from './session-store';

type MessageRow = typeof queuedMessages.$inferSelect;

interface MessageQueueDependencies {
  database: Database;
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
}

function toQueuedMessage({ id, text, attachments, createdAt }: MessageRow): QueuedMessage {
  return { id, text, attachments, createdAt };
}

/** The stored messages of each session, from the request that sends one until the agent has it. */
export class MessageQueue {
  constructor(private readonly dependencies: MessageQueueDependencies) {}

  findMessage(messageId: string): QueuedMessage | undefined {
    const row = this.findRow(messageId);
    return row && toQueuedMessage(row);
  }

  /** The messages that can still be cancelled, oldest first. */
  listQueuedMessages(sessionId: string): QueuedMessage[] {
    return this.listUndeliveredRows(sessionId)
      .filter(({ state }) => state === 'queued')
      .map(toQueuedMessage);
  }

  hasNextMessage(sessionId: string): boolean {
    return this.listUndeliveredRows(sessionId).some(({ state }) => state !== 'deferred');
  }

  enqueueMessage(sessionId: string, content: Omit<QueuedMessage, 'createdAt'>): QueuedMessage {
    const { database, sessions } = this.dependencies;
    const message = { ...content, createdAt: new Date().toISOString() };
    database
      .insert(queuedMessages)
      .values({ ...message, sessionId, state: 'queued' })
      .run();
    sessions.updateSession(sessionId, { isUnread: false });
    return message;
  }

  cancelMessage(sessionId: string, messageId: string): void {
    const { database, sessions } = this.dependencies;
    const row = this.findRow(messageId);
    if (row?.sessionId !== sessionId) {
      throw new ApiError('not_found', `session ${sessionId} has no message ${messageId}`);
    }
    if (row.state !== 'queued') {
      throw new ApiError('message_already_delivered', `message ${messageId} has left the queue`);
    }
    database.delete(queuedMessages).where(eq(queuedMessages.id, messageId)).run();
    sessions.markSessionUpdated(sessionId);
  }

  /**
   * Returns the next message, preceded by any deferred ones, and gives it its `user` event.
   * It returns the same messages again until `markDelivered` is called.
   */
  beginDelivery(sessionId: string): QueuedMessage[] {
    const { publisher, sessions, transcripts } = this.dependencies;
    const rows = this.listUndeliveredRows(sessionId);
    const nextIndex = rows.findIndex(({ state }) => state !== 'deferred');
    const nextRow = rows[nextIndex];
    if (nextRow?.state === 'queued') {
      const { id, text, attachments } = nextRow;
      publisher.runTransaction(() => {
        this.setState([id], 'recorded');
        const payload = attachments.length > 0 ? { attachments } : undefined;
        transcripts.appendEvent(sessionId, { kind: 'user', text, payload });
        sessions.markSessionUpdated(sessionId);
      });
    }
    return rows.slice(0, nextIndex + 1).map(toQueuedMessage);
  }

  markDelivered(messages: QueuedMessage[]): void {
    this.setState(
      messages.map(({ id }) => id),
      'delivered',
    );
  }

  /** Keeps a message that is in the transcript, but never reached the agent, from starting a turn alone. */
  deferRecordedMessages(sessionId: string): void {
    const recordedRows = this.listUndeliveredRows(sessionId).filter(({ state }) => state === 'recorded');
    this.setState(
      recordedRows.map(({ id }) => id),
      'deferred',
    );
  }

  /** Makes the next delivery carry the deferred messages again, and the delivered ones if `includesDelivered`. */
  repeatDelivery(sessionId: string, includesDelivered: boolean): void {
    const states: MessageRow['state'][] = includesDelivered ? ['delivered', 'deferred'] : ['deferred'];
    const messageIds = this.dependencies.database
      .select({ id: queuedMessages.id })
      .from(queuedMessages)
      .where(and(eq(queuedMessages.sessionId, sessionId), inArray(queuedMessages.state, states)))
      .orderBy(queuedMessages.position)
      .all()
      .map(({ id }) => id);
    this.setState(messageIds.slice(0, -1), 'deferred');
    this.setState(messageIds.slice(-1), 'recorded');
  }

  private findRow(messageId: string): MessageRow | undefined {
    return this.dependencies.database
      .select()
      .from(queuedMessages)
      .where(eq(queuedMessages.id, messageId))
      .get();
  }

  private listUndeliveredRows(sessionId: string): MessageRow[] {
    return this.dependencies.database
      .select()
      .from(queuedMessages)
      .where(and(eq(queuedMessages.sessionId, sessionId), ne(queuedMessages.state, 'delivered')))
      .orderBy(queuedMessages.position)
      .all();
  }

  private setState(messageIds: string[], state: MessageRow['state']): void {
    this.dependencies.database
      .update(queuedMessages)
      .set({ state })
      .where(inArray(queuedMessages.id, messageIds))
      .run();
  }
}
