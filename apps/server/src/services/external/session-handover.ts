import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import type { ExternalProcess } from '../../db/schema/external-sessions';
import type { SessionRow } from '../../db/schema/sessions';
import { isSessionActive } from '../sessions/session-store';
import type { ExternalDependencies } from './external-dependencies';
import type { HookInput } from './hook-input';

type ProcessDetails = Omit<ExternalProcess, 'sessionId'>;

/** Moves sessions between a terminal and this server, so that only one process drives each. */
export class SessionHandover {
  constructor(private readonly dependencies: ExternalDependencies) {}

  /** Resolves once the conversation has a session, and the server runs no agent for it. */
  async moveToTerminal(input: HookInput, details: ProcessDetails): Promise<ExternalProcess> {
    const { publisher, sessions, externalStore, supervisor, changeTracker } = this.dependencies;
    const directory = input.session_root_dir ?? input.cwd;
    const location = await this.dependencies.repoCatalog.locateDirectory(directory);
    const earlierSession = externalStore.findSession(input.session_id);
    const externalProcess = { ...details, sessionId: earlierSession?.id ?? randomUUID() };
    const { sessionId } = externalProcess;

    // First, so that the agent stops even when the status cannot be stored.
    const runCompletion = supervisor.endRun(sessionId);
    publisher.runTransaction(() => {
      if (earlierSession) {
        this.releaseSession(earlierSession);
      } else {
        this.createSession(
          sessionId,
          input,
          location ?? { repo: directory, worktree: directory, branch: null },
        );
      }
      externalStore.saveProcess(externalProcess);
      sessions.updateSession(sessionId, {
        status: 'idle',
        endedAt: null,
        isInTerminal: true,
        acceptsFollowUp: details.tmuxPane !== null,
        autonomous: false,
        expireUnansweredRequests: false,
      });
    });
    await runCompletion;
    void changeTracker.recordTurnEnd(sessions.getRow(sessionId));
    return externalProcess;
  }

  /** From here on, a follow-up resumes the conversation under this server. */
  moveToServer(sessionId: string): void {
    const { publisher, sessions, transcripts, messageQueue, lifecycle, externalStore, changeTracker } =
      this.dependencies;
    void changeTracker.recordTurnEnd(sessions.getRow(sessionId));
    publisher.runTransaction(() => {
      const isUnused = transcripts.getLastSeq(sessionId) === 0;
      externalStore.deleteProcess(sessionId);
      lifecycle.endSession(sessionId, 'stopped', { code: 'terminal_exited' });
      sessions.updateSession(sessionId, { isInTerminal: false, acceptsFollowUp: true });
      if (isUnused) {
        // Claude Code cannot resume a conversation without a message.
        const archivedAt = messageQueue.hasNextMessage(sessionId) ? null : new Date().toISOString();
        sessions.updateSession(sessionId, { conversationId: null, archivedAt });
      }
    });
  }

  private releaseSession(session: SessionRow): void {
    if (!session.isInTerminal && (isSessionActive(session) || session.status === 'idle')) {
      this.dependencies.lifecycle.endSession(session.id, 'stopped', { code: 'session_released' });
    }
  }

  private createSession(
    id: string,
    input: HookInput,
    location: Pick<SessionRow, 'repo' | 'worktree' | 'branch'>,
  ) {
    this.dependencies.sessions.createSession({
      ...location,
      id,
      conversationId: input.session_id,
      launchSource: 'external',
      status: 'idle',
      agentType: 'claude',
      // The first prompt and the hook inputs replace these.
      title: basename(location.worktree),
      prompt: '',
      model: '',
      modelName: '',
    });
  }
}
