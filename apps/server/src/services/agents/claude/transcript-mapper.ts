import type { TranscriptEventDraft } from '@pennant/shared';

import type { AgentEvent } from '../agent-event';
import { createToolCallDraft } from '../describe-tool-call';
import { isPlanFileAccess } from './create-claude-action';
import type { DiffContext } from './create-edit-diff';
import { describeClaudeTool } from './describe-claude-tool';
import { TaskTracker } from './task-tracker';
import { getString, type ClaudeToolUse } from './tool-use';

interface ContentBlock {
  type: string;
  text?: string;
  id?: string;
  name?: string;
  input?: unknown;
  tool_use_id?: string;
  content?: unknown;
  is_error?: boolean;
}

/** The part that an SDK message and a row of a JSONL transcript have in common. */
export interface ClaudeMessage {
  role: string;
  content: string | ContentBlock[];
}

export interface MessageDetails {
  parentToolCallId?: string;
  /** The tool's structured output: `tool_use_result` in the SDK, `toolUseResult` in a transcript. */
  toolUseResult?: unknown;
}

interface StructuredOutput {
  interrupted?: boolean;
  backgroundTaskId?: string;
  returnCodeInterpretation?: string;
  agentId?: string;
  content?: unknown;
  task?: { id: string };
}

/** The `entrypoint` of the transcript rows that an agent writes when this server has started it. */
export const SDK_ENTRYPOINT = 'sdk-ts';

const SYSTEM_REMINDER_PATTERN = /<system-reminder[^>]*>.*?<\/system-reminder[^>]*>/gs;
const EXIT_CODE_PATTERN = /^Exit code (\d+)\n?/;
const ABORTED_COMMAND_PATTERN = /Command timed out|\[Request interrupted|Command was aborted/;

/**
 * Maps the messages of one conversation, in order, to `transcript_event` and `task_changed` events.
 * It leaves out the user's prompts, which the caller knows.
 */
export class ClaudeTranscriptMapper {
  private readonly pendingToolUses = new Map<string, ClaudeToolUse>();
  private readonly taskTracker = new TaskTracker();
  private writtenPlan = '';

  constructor(private readonly context: DiffContext & { plansDirectory: string }) {}

  mapMessage({ role, content }: ClaudeMessage, details: MessageDetails = {}): AgentEvent[] {
    const previousTask = this.taskTracker.currentTask;
    const blocks = typeof content === 'string' ? [{ type: 'text', text: content }] : content;
    const events = blocks.flatMap((block): AgentEvent[] => {
      const event = this.mapBlock(role, block, details);
      return event ? [{ type: 'transcript_event', event }] : [];
    });

    const { currentTask } = this.taskTracker;
    return currentTask === previousTask ? events : [...events, { type: 'task_changed', currentTask }];
  }

  private mapBlock(role: string, block: ContentBlock, details: MessageDetails): TranscriptEventDraft | null {
    const { parentToolCallId } = details;
    if (block.type === 'text' && role === 'assistant' && block.text?.trim()) {
      const payload = parentToolCallId ? { parentToolCallId } : undefined;
      return { kind: 'assistant', text: block.text, payload };
    }
    if (block.type === 'tool_use' && block.id && block.name) {
      return this.mapToolUse(
        { id: block.id, name: block.name, input: Object(block.input) },
        parentToolCallId,
      );
    }
    return block.type === 'tool_result' ? this.mapToolResult(block, Object(details.toolUseResult)) : null;
  }

  private mapToolUse(toolUse: ClaudeToolUse, parentToolCallId?: string): TranscriptEventDraft | null {
    if (toolUse.name === 'ToolSearch') return null;
    if (isPlanFileAccess(toolUse, this.context.plansDirectory)) {
      if (toolUse.name === 'Write') this.writtenPlan = getString(toolUse.input, 'content');
      return null;
    }
    this.pendingToolUses.set(toolUse.id, toolUse);
    if (!parentToolCallId) this.taskTracker.recordToolUse(toolUse);

    // ExitPlanMode lacks the plan when the same response writes the plan file.
    const input =
      toolUse.name === 'ExitPlanMode' ? { plan: this.writtenPlan, ...toolUse.input } : toolUse.input;
    return createToolCallDraft(
      toolUse.id,
      describeClaudeTool({ ...toolUse, input }, this.context),
      parentToolCallId,
    );
  }

  private mapToolResult(block: ContentBlock, output: StructuredOutput): TranscriptEventDraft | null {
    const toolUse = this.pendingToolUses.get(block.tool_use_id ?? '');
    if (!toolUse) return null;
    this.pendingToolUses.delete(toolUse.id);
    if (output.task) this.taskTracker.recordCreatedTask(output.task.id, toolUse);

    const isError = block.is_error === true;
    // A subagent's result block wraps its report in instructions for the model.
    const text = getContentText(output.agentId ? output.content : block.content);
    const exitCode = toolUse.name === 'Bash' ? getExitCode(toolUse, text, isError, output) : undefined;
    return {
      kind: 'tool_result',
      text: isError ? text.replace(EXIT_CODE_PATTERN, '') : text,
      payload: { toolCallId: toolUse.id, isError, exitCode },
    };
  }
}

function getContentText(content: unknown): string {
  const text = Array.isArray(content)
    ? content.map((block: ContentBlock) => block.text ?? `[${block.type}]`).join('\n')
    : String(content ?? '');
  return text
    .replace(SYSTEM_REMINDER_PATTERN, '')
    .replace(/<\/?tool_use_error>/g, '')
    .replace(/^PreToolUse:\S+ hook error: /, '')
    .trimEnd();
}

/** Returns undefined unless the command ran to completion. */
function getExitCode(
  toolUse: ClaudeToolUse,
  text: string,
  isError: boolean,
  output: StructuredOutput,
): number | undefined {
  if (toolUse.input.run_in_background || output.backgroundTaskId || output.interrupted) return undefined;
  // Claude Code reports exit code 1 of grep, diff and test as a success with an interpretation.
  if (!isError) return output.returnCodeInterpretation ? 1 : 0;
  const match = EXIT_CODE_PATTERN.exec(text);
  return match && !ABORTED_COMMAND_PATTERN.test(text) ? Number(match[1]) : undefined;
}
