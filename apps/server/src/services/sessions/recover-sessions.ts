import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { MessageQueue } from './message-queue';
import type { RunSupervisor } from './runs/run-supervisor';
import type { SessionLifecycle } from './session-lifecycle';
import type { SessionStore } from './session-store';

interface RecoveryDependencies {
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  messageQueue: MessageQueue;
  lifecycle: SessionLifecycle;
  supervisor: RunSupervisor;
}

/** Settles the sessions that were active when the last server process ended, cleanly or not. */
export function recoverSessions(dependencies: RecoveryDependencies): void {
  const { publisher, sessions, transcripts, messageQueue, lifecycle, supervisor } = dependencies;
  for (const session of sessions.listActiveRows()) {
    if (session.isInTerminal) {
      // Its process is not this server's, so only the requests were lost.
      lifecycle.expireRequests(session.id);
    } else if (messageQueue.hasNextMessage(session.id)) {
      // The user was told that the message will be delivered, so the session resumes without another.
      publisher.runTransaction(() => {
        lifecycle.expireRequests(session.id);
        transcripts.appendSystemEvent(session.id, { code: 'server_restarted' });
        transcripts.appendSystemEvent(session.id, { code: 'session_resumed' });
        lifecycle.activateSession(session.id, 'starting');
      });
      supervisor.deliverMessages(session.id);
    } else {
      lifecycle.endSession(session.id, 'stopped', { code: 'server_restarted' });
    }
  }
}
