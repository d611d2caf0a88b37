import path from 'node:path';

import type { FileDiff, ToolKind, TranscriptEventDraft } from '@pennant/shared';

const MAX_TARGET_LENGTH = 300;

export interface ToolCallDescription {
  toolName: string;
  toolKind: ToolKind;
  target: string;
  text: string;
  diffs?: FileDiff[];
}

export interface TodoItem {
  text: string;
  isActive: boolean;
  isCompleted: boolean;
}

/** Returns `filePath` relative to `worktree`, or unchanged when it is outside. */
export function getDisplayPath(filePath: string, worktree: string): string {
  const relativePath = path.relative(worktree, path.resolve(worktree, filePath));
  return relativePath.split(path.sep)[0] === '..' ? filePath : relativePath || '.';
}

/** Formats a tool's input as `name: value` lines. Nested values get dotted names. */
export function formatToolInput(value: unknown, name = ''): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return name ? `${name}: ${String(value)}` : String(value);
  return Object.entries(value)
    .map(([key, entry]) => formatToolInput(entry, name ? `${name}.${key}` : key))
    .filter(Boolean)
    .join('\n');
}

/** Describes a tool that has no description of its own. Its first text argument is the target. */
export function describeGenericTool(toolName: string, input: object): ToolCallDescription {
  const target = Object.values(input).find((value) => typeof value === 'string') ?? '';
  return { toolName, toolKind: 'other', target, text: formatToolInput(input) };
}

export function describeServerTool(toolName: string, input: Record<string, unknown>): ToolCallDescription {
  const description = describeGenericTool(toolName, input);
  const target = input.title ?? input.query ?? input.text;
  return {
    ...description,
    toolKind: toolName === 'record_finding' ? 'finding' : 'note',
    target: typeof target === 'string' ? target : description.target,
  };
}

export function describeTodoList(toolName: string, items: TodoItem[]): ToolCallDescription {
  const completedCount = items.filter((item) => item.isCompleted).length;
  return {
    toolName,
    toolKind: 'todo',
    target: items.find((item) => item.isActive)?.text ?? `${completedCount}/${items.length}`,
    text: items.map((item) => `- [${item.isCompleted ? 'x' : ' '}] ${item.text}`).join('\n'),
  };
}

export function describeQuestions(toolName: string, questions: string[]): ToolCallDescription {
  return { toolName, toolKind: 'question', target: questions[0] ?? '', text: questions.join('\n') };
}

/** The target is the plan's heading. */
export function describePlan(toolName: string, plan: string): ToolCallDescription {
  const [heading = ''] = plan.trimStart().split('\n', 1);
  return { toolName, toolKind: 'plan', target: heading.replace(/^#+/, ''), text: plan };
}

export function createToolCallDraft(
  toolCallId: string,
  { toolName, toolKind, target, text, diffs }: ToolCallDescription,
  parentToolCallId?: string,
): TranscriptEventDraft {
  const singleLineTarget = target.trim().slice(0, MAX_TARGET_LENGTH).replace(/\s+/g, ' ');
  return {
    kind: 'tool_call',
    text,
    toolName,
    payload: { toolCallId, parentToolCallId, toolKind, target: singleLineTarget, diffs },
  };
}
