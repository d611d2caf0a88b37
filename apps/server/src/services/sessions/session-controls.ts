import { ApiError, type SessionUpdate, type SystemEventCode } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';
import type { AgentAdapter } from '../agents/agent-adapter';
import type { ModelCatalog } from '../models/model-catalog';
import { quoteShellWord } from '../quote-shell-word';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ChangePublisher } from './change-publisher';
import type { RunSupervisor } from './runs/run-supervisor';
import { assertNotInTerminal } from './session-guards';
import type { SessionLifecycle } from './session-lifecycle';
import { isSessionActive, type SessionStore } from './session-store';
import type { ShellRunner } from './shell/shell-runner';

interface SessionControlsDependencies {
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  lifecycle: SessionLifecycle;
  supervisor: RunSupervisor;
  shellRunner: ShellRunner;
  models: ModelCatalog;
  getAdapter: (session: SessionRow) => AgentAdapter;
}

/** Quotes only the words that need it, because the user reads the command. */
function formatCommand(words: string[]): string {
  return words.map((word) => (/^[\w./:-]+$/.test(word) ? word : quoteShellWord(word))).join(' ');
}

/** The controls in a session's menu. */
export class SessionControls {
  constructor(private readonly dependencies: SessionControlsDependencies) {}

  async updateSession(sessionId: string, update: SessionUpdate): Promise<void> {
    const { publisher, sessions, transcripts, supervisor, models } = this.dependencies;
    const { model: modelId, ...changes } = update;
    const session = sessions.getRow(sessionId);
    if (modelId === undefined || modelId === session.model) {
      return sessions.updateSession(sessionId, changes);
    }
    assertNotInTerminal(session);
    const model = await models.getModel(modelId, session.agentType);
    await supervisor.findRun(sessionId)?.setModel(model.id);
    publisher.runTransaction(() => {
      sessions.updateSession(sessionId, { ...changes, model: model.id, modelName: model.name });
      transcripts.appendSystemEvent(sessionId, { code: 'model_changed', detail: model.name });
    });
  }

  setGate(sessionId: string, gateEnabled: boolean): void {
    const { sessions } = this.dependencies;
    sessions.updateSession(sessions.getRow(sessionId).id, { gateEnabled });
  }

  /** Resolves once the agent, the session's shell commands and their descendants have exited. */
  async stopSession(sessionId: string): Promise<void> {
    const { sessions, shellRunner } = this.dependencies;
    const session = sessions.getRow(sessionId);
    assertNotInTerminal(session);
    await Promise.all([this.endRun(session, 'session_stopped'), shellRunner.terminateCommands(sessionId)]);
  }

  /** Ends the current turn and keeps the agent process. Before the agent has started, it stops the session. */
  async interruptSession(sessionId: string): Promise<void> {
    const { sessions, supervisor } = this.dependencies;
    const session = sessions.getRow(sessionId);
    assertNotInTerminal(session);
    if (session.status === 'starting') {
      return this.stopSession(sessionId);
    }
    await supervisor.findRun(sessionId)?.interruptTurn();
  }

  /** Ends the agent process, and returns the shell command that resumes its conversation. */
  async releaseSession(sessionId: string): Promise<string> {
    const { sessions, getAdapter } = this.dependencies;
    const session = sessions.getRow(sessionId);
    assertNotInTerminal(session);
    if (session.conversationId === null) {
      throw new ApiError('session_not_resumable', `session ${sessionId} has not started a conversation`);
    }
    await this.endRun(session, 'session_released');
    const resumeArguments = getAdapter(session).getResumeArguments(session.conversationId);
    return `${formatCommand(['cd', session.worktree])} && ${formatCommand(resumeArguments)}`;
  }

  private async endRun(session: SessionRow, code: SystemEventCode): Promise<void> {
    const { lifecycle, supervisor } = this.dependencies;
    // First, so that the agent stops even when the status cannot be stored.
    const runCompletion = supervisor.endRun(session.id);
    if (isSessionActive(session) || session.status === 'idle') {
      lifecycle.endSession(session.id, 'stopped', { code });
    }
    await runCompletion;
  }
}
