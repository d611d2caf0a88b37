import { ApiError, type MessageRequest, type QueuedMessage } from '@pennant/shared';

import type { AttachmentStore } from '../attachments/attachment-store';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { MessageQueue } from './message-queue';
import type { RunSupervisor } from './runs/run-supervisor';
import type { SessionArchiver } from './session-archiver';
import { assertWorktreeExists } from './session-guards';
import type { SessionLifecycle } from './session-lifecycle';
import { isSessionActive, type SessionStore } from './session-store';
import type { ShellRunner } from './shell/shell-runner';

interface MessageServiceDependencies {
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  messageQueue: MessageQueue;
  lifecycle: SessionLifecycle;
  attachments: AttachmentStore;
  supervisor: RunSupervisor;
  shellRunner: ShellRunner;
  archiver: SessionArchiver;
}

/** Accepts what the user sends from the composer. */
export class MessageService {
  constructor(private readonly dependencies: MessageServiceDependencies) {}

  /** Stores the follow-up and resumes the session. A repeat with the same `messageId` stores nothing. */
  sendMessage(sessionId: string, request: MessageRequest, messageId: string): QueuedMessage {
    const { publisher, sessions, transcripts, messageQueue, lifecycle, attachments, supervisor, archiver } =
      this.dependencies;
    const earlierMessage = messageQueue.findMessage(messageId);
    if (earlierMessage) {
      return earlierMessage;
    }
    const session = sessions.getRow(sessionId);
    archiver.assertNotArchived(session);
    if (!session.acceptsFollowUp) {
      throw new ApiError(
        'follow_up_unavailable',
        `session ${sessionId} is in a terminal that no message can reach`,
      );
    }
    const content = {
      id: messageId,
      text: request.text,
      attachments: attachments.getAttachments(request.attachmentIds),
    };
    if (session.isInTerminal) {
      return messageQueue.enqueueMessage(sessionId, content);
    }
    if (session.isWorktreeReady) {
      assertWorktreeExists(session);
    }

    const message = publisher.runTransaction(() => {
      if (session.status === 'stopped' || session.status === 'failed') {
        transcripts.appendSystemEvent(sessionId, { code: 'session_resumed' });
      }
      if (!isSessionActive(session)) {
        lifecycle.activateSession(sessionId, supervisor.findRun(sessionId) ? 'running' : 'starting');
      }
      return messageQueue.enqueueMessage(sessionId, content);
    });
    supervisor.deliverMessages(sessionId);
    return message;
  }

  /** Starts the command, whose output arrives as `shell` events. A repeat of `shellRunId` runs nothing. */
  runShellCommand(sessionId: string, command: string, shellRunId: string): void {
    const { sessions, shellRunner, archiver } = this.dependencies;
    if (shellRunner.hasShellRun(shellRunId)) {
      return;
    }
    const session = sessions.getRow(sessionId);
    archiver.assertNotArchived(session);
    assertWorktreeExists(session);
    void shellRunner.runCommand(session, command, shellRunId);
  }
}
