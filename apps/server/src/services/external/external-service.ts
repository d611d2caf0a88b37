import pLimit from 'p-limit';

import type { ExternalProcess } from '../../db/schema/external-sessions';
import { FAILED_EVALUATION } from '../permissions/action-evaluator';
import { readProcess } from '../processes/process-table';
import { raceWithSignal } from '../race-with-signal';
import { AgentSettingsRecorder } from './agent-settings-recorder';
import { readProcessState } from './claude-files';
import type { ExternalDependencies } from './external-dependencies';
import { ExternalSession } from './external-session';
import { ExternalStore } from './external-store';
import { createAskOutput, type HookCall, type HookOutput } from './hook-input';
import { HookSocket } from './hook-socket';
import { SessionHandover } from './session-handover';
import { TmuxPane } from './tmux-pane';

const RUNNING_POLL_INTERVAL_MS = 250;
const IDLE_POLL_INTERVAL_MS = 750;
/** Below the timeout of the PreToolUse hook in the plugin's hooks.json, after which the action is unchecked. */
const TOOL_CHECK_TIMEOUT_MS = 10_000;

function isProcessAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Follows the Claude Code sessions that run in the user's terminals, as the plugin's hooks report them. */
export class ExternalService {
  private readonly dependencies: ExternalDependencies;
  private readonly socket: HookSocket;
  private readonly handover: SessionHandover;
  private readonly settings: AgentSettingsRecorder;
  private readonly sessions = new Set<ExternalSession>();
  /** Sessions attach and detach one at a time. */
  private readonly runExclusively = pLimit(1);
  private isStopped = false;

  constructor(dependencies: Omit<ExternalDependencies, 'externalStore'>) {
    this.dependencies = { ...dependencies, externalStore: new ExternalStore(dependencies.database) };
    this.socket = new HookSocket(dependencies, (call) => this.respondToHook(call));
    this.handover = new SessionHandover(this.dependencies);
    this.settings = new AgentSettingsRecorder(this.dependencies);
  }

  async start(): Promise<void> {
    for (const externalProcess of this.dependencies.externalStore.listProcesses()) {
      this.runExclusively(() => this.recoverSession(externalProcess)).catch(this.logError);
    }
    // The server stays usable for its own sessions where the data directory cannot hold a socket.
    await this.socket.listen().catch(this.logError);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.runExclusively(() =>
      Promise.all([...this.sessions].map((session) => session.close().catch(this.logError))),
    );
    await Promise.all([this.socket.close(), this.settings.waitForLookups()]);
  }

  private readonly logError = (error: unknown): void => {
    this.dependencies.logger.error({ err: error }, 'Failed to follow a terminal session');
  };

  private async respondToHook(call: HookCall): Promise<HookOutput> {
    if (call.input.hook_event_name !== 'PreToolUse') {
      return this.handleHook(call);
    }
    try {
      return await raceWithSignal(this.handleHook(call), AbortSignal.timeout(TOOL_CHECK_TIMEOUT_MS));
    } catch (error) {
      // An action that could not be checked may belong to a mandatory category, so it asks.
      this.logError(error);
      return createAskOutput(FAILED_EVALUATION.description);
    }
  }

  private async handleHook(call: HookCall): Promise<HookOutput> {
    const { input } = call;
    if (input.hook_event_name === 'SessionEnd') {
      await this.runExclusively(async () => {
        const session = this.findSession(call);
        if (session) {
          await this.detachSession(session);
        }
      });
      return null;
    }
    const isSpareProcess =
      input.hook_event_name === 'SessionStart' &&
      readProcessState({ pid: call.pid, transcriptPath: input.transcript_path })?.spare;
    if (isSpareProcess) {
      return null;
    }
    const session = this.findSession(call) ?? (await this.runExclusively(() => this.attachSession(call)));
    if (!session || this.isStopped) {
      return null;
    }
    this.settings.recordSettings(session.externalProcess.sessionId, input);
    const output = session.handleHook(call);
    // These have no output, so Claude Code need not wait behind the import of a long history.
    if (input.hook_event_name === 'SessionStart' || input.hook_event_name === 'UserPromptSubmit') {
      output.catch(this.logError);
      return null;
    }
    return output;
  }

  private findSession({ input, pid }: HookCall): ExternalSession | undefined {
    // A background subagent can outlive its conversation, as it does after /clear.
    return [...this.sessions].find(
      ({ conversationId, externalProcess }) =>
        externalProcess.pid === pid && (conversationId === input.session_id || input.agent_id),
    );
  }

  /** Any hook call attaches its session, because the terminal may have started before the server. */
  private async attachSession(call: HookCall): Promise<ExternalSession | undefined> {
    const { input, pid } = call;
    const attachedSession = this.findSession(call);
    const startTime = readProcess(pid)?.startTime;
    if (attachedSession || !startTime || this.isStopped) {
      return attachedSession;
    }
    for (const session of this.sessions) {
      if (session.conversationId === input.session_id) {
        // Another terminal has the same conversation open. The session follows the one that acted last.
        await session.close();
        this.sessions.delete(session);
      } else if (session.externalProcess.pid === pid) {
        await this.detachSession(session);
      }
    }
    const tmuxPane = await TmuxPane.findAddress(call, this.dependencies.config.agentEnvironment);
    const details = { pid, startTime, tmuxPane, transcriptPath: input.transcript_path };
    const session = await this.followProcess(await this.handover.moveToTerminal(input, details));
    session.importHistory().catch(this.logError);
    return session;
  }

  private async recoverSession(externalProcess: ExternalProcess): Promise<void> {
    const session = await this.followProcess(externalProcess);
    if (readProcess(externalProcess.pid)?.startTime !== externalProcess.startTime || !session.isCurrent()) {
      return this.detachSession(session);
    }
    session.importHistory().catch(this.logError);
    session.recoverTurn().catch(this.logError);
  }

  private async followProcess(externalProcess: ExternalProcess): Promise<ExternalSession> {
    const recordUsage = await this.dependencies.usage.createRecorder(externalProcess.sessionId);
    const session = new ExternalSession(this.dependencies, externalProcess, recordUsage);
    this.sessions.add(session);
    this.schedulePoll(session);
    return session;
  }

  private async detachSession(session: ExternalSession): Promise<void> {
    if (this.sessions.has(session) && !this.isStopped) {
      await session.close();
      this.handover.moveToServer(session.externalProcess.sessionId);
      this.sessions.delete(session);
    }
  }

  private schedulePoll(session: ExternalSession): void {
    const pollSession = async () => {
      if (this.sessions.has(session) && !this.isStopped) {
        await this.pollSession(session).catch(this.logError);
        this.schedulePoll(session);
      }
    };
    if (!this.isStopped) {
      const intervalMs = session.isTurnRunning ? RUNNING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
      setTimeout(() => void pollSession(), intervalMs).unref();
    }
  }

  /** A process that is killed makes no SessionEnd call. */
  private pollSession(session: ExternalSession): Promise<void> {
    return isProcessAlive(session.externalProcess.pid) && !session.hasMovedToBackground()
      ? session.poll()
      : this.runExclusively(() => this.detachSession(session));
  }
}
