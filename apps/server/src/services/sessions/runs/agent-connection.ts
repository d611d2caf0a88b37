import type { QueuedMessage } from '@pennant/shared';

import type { SessionRow } from '../../../db/schema/sessions';
import type { AgentAdapter, AgentRun } from '../../agents/agent-adapter';
import type { AgentTool } from '../../agents/agent-tool';
import type { AttachmentStore } from '../../attachments/attachment-store';
import type { AutonomyStore } from '../../autonomy/autonomy-store';
import type { ServiceContext } from '../../service-context';
import type { UsageService } from '../../usage/usage-service';
import { createAutonomyInstructions } from './agent-instructions';
import { raceWithSignal } from '../../race-with-signal';
import { RunSink, type RunSinkDependencies } from './run-sink';
import { SessionRecorder, type SessionRecorderDependencies } from './session-recorder';

const INTERRUPT_TIMEOUT_MS = 3000;
const CLOSE_TIMEOUT_MS = 3000;

/** Tools that the server provides to a session's agent, with the instructions for using them. */
export type ToolProvider = (session: SessionRow) => { tools: AgentTool[]; instructions: string };

export interface AgentConnectionDependencies
  extends RunSinkDependencies, SessionRecorderDependencies, Pick<ServiceContext, 'config'> {
  getAdapter: (session: SessionRow) => AgentAdapter;
  toolProviders: ToolProvider[];
  autonomy: AutonomyStore;
  attachments: AttachmentStore;
  usage: UsageService;
}

/** One agent process. `signal` aborts when its run ends. */
export class AgentConnection {
  private agentRun: AgentRun | null = null;
  private model: string | null = null;

  private constructor(
    private readonly dependencies: AgentConnectionDependencies,
    private readonly sessionId: string,
    private readonly signal: AbortSignal,
    readonly sink: RunSink,
  ) {}

  static async create(dependencies: AgentConnectionDependencies, sessionId: string, signal: AbortSignal) {
    const recorder = new SessionRecorder(
      dependencies,
      sessionId,
      await dependencies.usage.createRecorder(sessionId),
    );
    return new AgentConnection(
      dependencies,
      sessionId,
      signal,
      new RunSink(dependencies, sessionId, recorder, signal),
    );
  }

  async startProcess(): Promise<void> {
    const { config, processes, sessions, autonomy, toolProviders, getAdapter } = this.dependencies;
    this.signal.throwIfAborted();
    const session = sessions.getRow(this.sessionId);
    const toolSets = toolProviders.map((provideTools) => provideTools(session));
    const autonomyInstructions = createAutonomyInstructions(session, autonomy.getPolicy().tier);
    const options = {
      workingDirectory: session.worktree,
      model: session.model,
      conversationId: session.conversationId,
      planMode: session.planMode,
      instructions: [...toolSets.map(({ instructions }) => instructions), autonomyInstructions]
        .join('\n\n')
        .trim(),
      tools: toolSets.flatMap(({ tools }) => tools),
      environment: {
        ...config.agentEnvironment,
        ...processes.createTrackingVariables(this.sink.processOwnerId),
      },
    };
    this.model = session.model;
    const start = getAdapter(session)
      .startRun(options, this.sink)
      .then((agentRun) => {
        this.agentRun = agentRun;
        // `close` ran before the process could be addressed.
        return this.signal.aborted ? agentRun.close() : undefined;
      });
    await raceWithSignal(start, this.signal);
  }

  async setModel(model: string): Promise<void> {
    if (this.agentRun && model !== this.model) {
      await raceWithSignal(this.agentRun.setModel(model), this.signal);
      this.model = model;
    }
  }

  /** Starts a turn with `messages` as one message. Resolves with whether a conversation now holds it. */
  async sendMessages(messages: QueuedMessage[]): Promise<boolean> {
    const { attachments } = this.dependencies;
    const text = messages.map((message) => message.text).join('\n\n');
    const images = messages
      .flatMap((message) => message.attachments)
      .map((attachment) => ({ path: attachments.getFilePath(attachment), mediaType: attachment.mediaType }));
    this.sink.openTurn();
    if (!this.agentRun || this.sink.hasExited) {
      return false;
    }
    await this.agentRun.sendMessage({ text, images });
    await this.sink.waitUntil(() => this.sink.hasConversation || !this.sink.isTurnInProgress);
    return this.sink.hasConversation;
  }

  /** Resolves once the turn has ended, or after a timeout. */
  async interruptTurn(): Promise<void> {
    const { agentRun, sink } = this;
    if (agentRun && sink.isTurnInProgress) {
      const turnEnd = sink.waitUntil(() => !sink.isTurnInProgress);
      await this.waitWithTimeout(Promise.all([agentRun.interruptTurn(), turnEnd]), INTERRUPT_TIMEOUT_MS);
    }
  }

  /** Ends the process and its descendants. Never rejects. */
  async close(): Promise<void> {
    const { processes } = this.dependencies;
    // Descendants can be identified only while their parents are alive.
    const scan = processes.scanProcesses();
    // An interrupted turn reports its last usage and leaves a conversation that resumes cleanly.
    await Promise.all([scan, this.interruptTurn()]);
    await this.waitWithTimeout(this.agentRun?.close(), CLOSE_TIMEOUT_MS);
    await processes.terminateProcesses(this.sink.processOwnerId);
  }

  private async waitWithTimeout(promise: Promise<unknown> | undefined, timeoutMs: number): Promise<void> {
    try {
      await raceWithSignal(Promise.resolve(promise), AbortSignal.timeout(timeoutMs));
    } catch (error) {
      this.dependencies.logger.warn(
        { err: error, sessionId: this.sessionId },
        'The agent process did not respond',
      );
    }
  }
}
