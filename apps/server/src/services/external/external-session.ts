import { addAbortListener } from 'node:events';
import { basename } from 'node:path';

import pLimit from 'p-limit';

import type { ExternalProcess } from '../../db/schema/external-sessions';
import type { TurnOutcome } from '../agents/agent-event';
import { refreshBranch } from '../sessions/refresh-branch';
import type { UsageRecorder } from '../usage/usage-service';
import { readProcessState } from './claude-files';
import type { ExternalDependencies } from './external-dependencies';
import { ExternalRequests } from './external-requests';
import { ExternalTurns } from './external-turns';
import { FollowUpSender } from './follow-up-sender';
import type { HookCall, HookInput, HookOutput } from './hook-input';
import { waitForTerminalInput } from './terminal-device';
import { TmuxPane } from './tmux-pane';
import { TranscriptImporter } from './transcript-importer';

const EDIT_TOOL_NAMES = ['Edit', 'Write', 'NotebookEdit'];

function toFailedOutcome({ error, last_assistant_message }: HookInput): TurnOutcome {
  const code = error === 'authentication_failed' ? 'agent_unauthenticated' : 'agent_failed';
  return { status: 'failed', code, message: last_assistant_message };
}

/** Follows one session while a Claude Code process in a terminal drives it. */
export class ExternalSession {
  readonly conversationId: string;
  /** Hook calls and polls run one at a time. So no dialog opens while a follow-up is being pasted. */
  private readonly runExclusively = pLimit(1);
  private readonly requests: ExternalRequests;
  private readonly importer: TranscriptImporter;
  private readonly turns: ExternalTurns;
  private readonly followUps: FollowUpSender;
  private readonly pane: TmuxPane | null;
  private readonly sessionId: string;
  private isClosed = false;

  constructor(
    private readonly dependencies: ExternalDependencies,
    readonly externalProcess: ExternalProcess,
    recordUsage: UsageRecorder,
  ) {
    const { sessionId, transcriptPath, tmuxPane, pid } = externalProcess;
    const session = dependencies.sessions.getRow(sessionId);
    this.sessionId = sessionId;
    this.conversationId = basename(transcriptPath, '.jsonl');
    this.requests = new ExternalRequests(dependencies, session);
    this.importer = new TranscriptImporter(dependencies, session, transcriptPath, recordUsage, this.requests);
    this.turns = new ExternalTurns(dependencies, session, externalProcess);
    this.followUps = new FollowUpSender(dependencies, sessionId, this.importer);
    this.pane = tmuxPane && new TmuxPane(tmuxPane, pid, dependencies.config.agentEnvironment);
  }

  get isTurnRunning(): boolean {
    return this.turns.isTurnRunning;
  }

  /** False when the process has moved on to another conversation, without a hook call that arrived. */
  isCurrent(): boolean {
    return (readProcessState(this.externalProcess)?.sessionId ?? this.conversationId) === this.conversationId;
  }

  /** No hook call reports this. The pane then shows the copy, which is another session. */
  hasMovedToBackground(): boolean {
    const state = readProcessState(this.externalProcess);
    return state?.sessionId === this.conversationId && state.parkedJobId !== undefined;
  }

  /** Imports what happened while the server was not following the conversation. */
  async importHistory(): Promise<void> {
    await this.runTask(() => this.importer.importRows('all'));
  }

  /** Notices a turn that started while the server was down. `poll` notices one that ended. */
  async recoverTurn(): Promise<void> {
    await this.runTask(async () => {
      if (readProcessState(this.externalProcess)?.status === 'busy') {
        this.turns.startTurn();
      }
    });
  }

  async handleHook(call: HookCall): Promise<HookOutput> {
    const { input } = call;
    if (input.hook_event_name === 'PermissionRequest') {
      return this.waitForAnswer(call);
    }
    return this.runTask(() => this.handleEvent(call));
  }

  async poll(): Promise<void> {
    await this.runTask(async () => {
      await this.importer.importRows();
      if (this.isTurnRunning) {
        if (this.turns.hasMissedTurnEnd()) {
          await this.endTurn({ status: 'completed' });
        }
      } else if (this.pane && this.isProcessIdle() && (await this.followUps.sendThroughPane(this.pane))) {
        this.turns.startTurn();
      }
    });
  }

  /** Imports the last rows and expires the requests. Later calls do nothing. */
  async close(): Promise<void> {
    await this.runTask(async () => {
      this.isClosed = true;
      await this.importer.importRows('all');
      this.requests.expireCalls();
    });
  }

  /** Between turns, the process can still be compacting, running a `!` command or showing a menu. */
  private isProcessIdle(): boolean {
    return (
      this.isCurrent() && !['busy', 'waiting'].includes(readProcessState(this.externalProcess)?.status ?? '')
    );
  }

  private runTask<Result>(task: () => Promise<Result>): Promise<Result | null> {
    return this.runExclusively(() => (this.isClosed ? null : task()));
  }

  private async handleEvent({ input, signal }: HookCall): Promise<HookOutput> {
    if (input.agent_id) {
      this.importer.follower.followSubagent(input.agent_id);
    } else if (input.context_window) {
      this.importer.setContextWindowSize(input.context_window.context_window_size);
    }
    switch (input.hook_event_name) {
      case 'UserPromptSubmit':
        this.turns.startTurn();
        break;
      case 'PreToolUse':
        return this.checkToolUse(input);
      case 'PostToolUseFailure':
        this.requests.recordCallStart(input.tool_use_id);
        break;
      case 'Stop':
        return this.handleStop(input, signal);
      case 'StopFailure':
        if (!input.agent_id) {
          await this.endTurn(toFailedOutcome(input));
        }
        break;
      case 'Interrupt':
        await this.endTurn({ status: 'interrupted' });
        break;
    }
    return null;
  }

  private async checkToolUse(input: HookInput): Promise<HookOutput> {
    // Claude Code's internal agents, such as the one that suggests prompts, run between turns.
    if (!input.agent_id) {
      this.turns.startTurn();
    }
    // The cap needs the usage of the call's request, and an edit's diff needs the file before it changes.
    const hasSpendCap = this.dependencies.views.getSession(this.sessionId).spendCapUsd !== null;
    const needsRow = hasSpendCap || EDIT_TOOL_NAMES.includes(input.tool_name);
    await Promise.all([
      needsRow ? this.importer.waitForToolCall(input.tool_use_id) : undefined,
      this.turns.waitForSnapshot(),
    ]);
    return this.requests.checkToolUse(input);
  }

  private async waitForAnswer({ input, pid, signal }: HookCall): Promise<HookOutput> {
    const dialog = await this.runTask(async () => {
      const toolCallId = this.requests.findToolCallId(input);
      if (!toolCallId) {
        return this.requests.openDialog(input);
      }
      await this.importer.waitForToolCall(toolCallId);
      // The keyboard may have answered in the meantime.
      return this.requests.isCallOpen(toolCallId) ? this.requests.openDialog(input, toolCallId) : null;
    });
    if (!dialog) {
      return null;
    }
    addAbortListener(signal, () => this.expireRequest(dialog.toolCallId));
    if (input.agent_id) {
      // A background subagent's dialog opens only after the hook has ended. So a key press ends it.
      const inputController = new AbortController();
      const expireRequest = () => {
        if (!inputController.signal.aborted) {
          this.expireRequest(dialog.toolCallId);
        }
      };
      waitForTerminalInput(pid, this.dependencies.config.agentEnvironment, inputController.signal).then(
        expireRequest,
        expireRequest,
      );
      return dialog.output.finally(() => inputController.abort());
    }
    return dialog.output;
  }

  /** Waits briefly first, because the result of an answer at the keyboard may be about to be written. */
  private expireRequest(toolCallId: string): void {
    this.runTask(async () => {
      await this.importer.importUntil(() => !this.requests.isCallOpen(toolCallId));
      this.requests.expireCall(toolCallId);
    }).catch((error: unknown) =>
      this.dependencies.logger.error({ err: error }, 'Failed to expire a request'),
    );
  }

  private async handleStop(input: HookInput, signal: AbortSignal): Promise<HookOutput> {
    await this.importer.waitForFinalText(input.last_assistant_message);
    // A hook that has timed out would lose the follow-up.
    const output = this.pane || signal.aborted ? null : this.followUps.createStopOutput();
    // The end of a background subagent starts another turn.
    if (!output && !input.background_tasks.some(({ type }) => type === 'subagent')) {
      await this.endTurn({ status: 'completed' });
    }
    return output;
  }

  private async endTurn(outcome: TurnOutcome): Promise<void> {
    await this.importer.importUntil(() => !this.requests.hasOpenDialog());
    await Promise.all([this.importer.importRows('all'), refreshBranch(this.dependencies, this.sessionId)]);
    this.requests.expireCalls();
    this.turns.endTurn(outcome);
  }
}
