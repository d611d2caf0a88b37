import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { ToolKind, TranscriptEventDraft } from '@pennant/shared';

import { createSystemEvent } from '../../transcripts/system-events';
import type { AgentEvent } from '../agent-event';
import { createToolCallDraft, describeTodoList, type ToolCallDescription } from '../describe-tool-call';
import { createFileEditAction, type FileEditAction } from './convert-file-changes';
import type { ServerParams, ThreadItem } from './protocol';
import { unwrapShellCommand } from './unwrap-shell-command';

interface OpenCall {
  threadId: string;
  toolKind: ToolKind;
  /** True for a command or subagent, which can outlast the turn that started it. */
  isRunning: boolean;
  fileEditAction?: FileEditAction;
}

/** Writes the transcript. A call can be announced by the hook and by an item, and is written once. */
export class CodexTranscript {
  private readonly openCalls = new Map<string, OpenCall>();
  private readonly subagentsByThreadId = new Map<string, { toolCallId: string; lastMessage: string }>();

  constructor(
    private readonly worktree: string,
    private readonly emit: (event: AgentEvent) => void,
  ) {}

  addCall(threadId: string, toolCallId: string, description: ToolCallDescription): OpenCall {
    let call = this.openCalls.get(toolCallId);
    if (!call) {
      call = { threadId, toolKind: description.toolKind, isRunning: false };
      this.openCalls.set(toolCallId, call);
      const parentToolCallId = this.subagentsByThreadId.get(threadId)?.toolCallId;
      this.addDraft(createToolCallDraft(toolCallId, description, parentToolCallId));
    }
    return call;
  }

  addResult(toolCallId: string, text: string, isError: boolean, exitCode?: number): void {
    if (!this.openCalls.delete(toolCallId)) return;
    this.addDraft({ kind: 'tool_result', text: text.trimEnd(), payload: { toolCallId, isError, exitCode } });
  }

  addDraft(event: TranscriptEventDraft): void {
    this.emit({ type: 'transcript_event', event });
  }

  addTodoList({ threadId, plan }: ServerParams['turn/plan/updated']): void {
    const items = plan.map(({ step, status }) => ({
      text: step,
      isActive: status === 'inProgress',
      isCompleted: status === 'completed',
    }));
    const toolCallId = randomUUID();
    this.addCall(threadId, toolCallId, describeTodoList('update_plan', items));
    this.addResult(toolCallId, '', false);
    if (this.subagentsByThreadId.has(threadId)) return;
    this.emit({ type: 'task_changed', currentTask: items.find((item) => item.isActive)?.text ?? null });
  }

  getFileEditAction(toolCallId: string): FileEditAction | undefined {
    return this.openCalls.get(toolCallId)?.fileEditAction;
  }

  handleItemStart(threadId: string, item: ThreadItem): void {
    if (item.type === 'commandExecution') {
      this.addCall(threadId, item.id, describeCommand(unwrapShellCommand(item.command))).isRunning = true;
    } else if (item.type === 'fileChange') {
      const action = createFileEditAction(item.id, item.changes, this.worktree);
      const paths = action.diffs.map((diff) => diff.path);
      const call = this.addCall(threadId, item.id, {
        toolName: action.toolName,
        toolKind: 'edit',
        target: paths.join(', '),
        text: paths.map((filePath) => `file_path: ${filePath}`).join('\n'),
        diffs: action.diffs,
      });
      call.fileEditAction = action;
    }
  }

  handleItemCompletion(threadId: string, item: ThreadItem): void {
    switch (item.type) {
      case 'agentMessage':
        this.addMessage(threadId, item.text);
        break;
      case 'commandExecution': {
        // Codex reports a command that it killed as exit code -1.
        const exitCode = item.exitCode !== null && item.exitCode >= 0 ? item.exitCode : undefined;
        this.addResult(item.id, item.aggregatedOutput ?? '', exitCode !== 0, exitCode);
        break;
      }
      case 'fileChange':
        this.addResult(item.id, '', item.status !== 'completed');
        break;
      case 'mcpToolCall': {
        const output = item.result?.content.map((part) => part.text ?? `[${part.type}]`).join('\n');
        this.addResult(item.id, item.error?.message ?? output ?? '', item.status !== 'completed');
        break;
      }
      case 'imageView':
        this.addResult(item.id, '[image]', false);
        break;
      case 'contextCompaction':
        if (!this.subagentsByThreadId.has(threadId))
          this.addDraft(createSystemEvent({ code: 'context_compacted' }));
        break;
    }
  }

  addSubagent(threadId: string, toolCallId: string, subagent: SpawnedSubagent): void {
    const { task } = subagent;
    const description = { toolName: 'spawn_agent', toolKind: 'subagent' as const, target: task, text: task };
    this.addCall(threadId, toolCallId, description).isRunning = true;
    this.subagentsByThreadId.set(subagent.threadId, { toolCallId, lastMessage: '' });
  }

  /** Ends the thread's calls for which Codex sends no result. */
  handleTurnCompletion(threadId: string, isCompleted: boolean): void {
    for (const [toolCallId, call] of this.openCalls) {
      if (call.threadId !== threadId || (call.isRunning && isCompleted)) continue;
      // A command without an item never started.
      this.addResult(toolCallId, '', !isCompleted || call.toolKind === 'shell');
    }
    const subagent = this.subagentsByThreadId.get(threadId);
    if (subagent) this.addResult(subagent.toolCallId, subagent.lastMessage, !isCompleted);
  }

  private addMessage(threadId: string, text: string): void {
    if (!text.trim()) return;
    const subagent = this.subagentsByThreadId.get(threadId);
    if (subagent) subagent.lastMessage = text;
    this.addDraft({
      kind: 'assistant',
      text,
      payload: subagent && { parentToolCallId: subagent.toolCallId },
    });
  }
}

interface SpawnedSubagent {
  threadId: string;
  task: string;
}

/** Models use one of two subagent toolsets, and each has its own item type. */
export function getSpawnedSubagent(item: ThreadItem): SpawnedSubagent | null {
  if (item.type === 'subAgentActivity' && item.kind === 'started') {
    return { threadId: item.agentThreadId, task: path.basename(item.agentPath).replaceAll('_', ' ') };
  }
  if (item.type === 'collabAgentToolCall' && item.tool === 'spawnAgent' && item.receiverThreadIds[0]) {
    return { threadId: item.receiverThreadIds[0], task: item.prompt ?? '' };
  }
  return null;
}

export function describeCommand(command: string): ToolCallDescription {
  return { toolName: 'Bash', toolKind: 'shell', target: command, text: command };
}
