import type { SessionRow } from '../../db/schema/sessions';
import type { ChangeTracker } from '../results/change-tracker';
import type { StorageReserve } from '../storage-reserve';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { MessageQueue } from './message-queue';
import type { RunSupervisor } from './runs/run-supervisor';
import type { SessionLifecycle } from './session-lifecycle';
import type { SessionStore } from './session-store';
import type { ShellRunner } from './shell/shell-runner';

interface RecoveryDependencies {
  publisher: ChangePublisher;
  storageReserve: StorageReserve;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  messageQueue: MessageQueue;
  lifecycle: SessionLifecycle;
  supervisor: RunSupervisor;
  shellRunner: ShellRunner;
  changeTracker: ChangeTracker;
}

function recoverSession(dependencies: RecoveryDependencies, session: SessionRow): void {
  const { publisher, transcripts, messageQueue, lifecycle, supervisor } = dependencies;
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

/**
 * Settles what was in progress when the last server process ended, cleanly or not. The stored state is
 * consistent when the call returns. The promise resolves once orphaned processes have exited.
 */
export async function recoverSessions(dependencies: RecoveryDependencies): Promise<void> {
  const { sessions, supervisor, shellRunner, changeTracker, storageReserve } = dependencies;
  const orphanTermination = supervisor.terminateOrphans();
  storageReserve.runCriticalWrite(() => shellRunner.closeOrphanedRuns());
  const interruptedSessions = sessions.listActiveRows();
  for (const session of interruptedSessions) {
    storageReserve.runCriticalWrite(() => recoverSession(dependencies, session));
  }

  await orphanTermination;
  for (const session of interruptedSessions) {
    if (!session.isInTerminal && !supervisor.findRun(session.id)) {
      void changeTracker.recordTurnEnd(session);
    }
  }
}
