import type { ToolKind } from '@pennant/shared';

import { i18n } from '../../locales/i18n';
import type { EventOfKind } from './transcript-rows';

export type TargetKind = 'path' | 'code' | 'prose';

const NOTE_TOOL_NAMES = ['search_notes', 'read_note', 'write_note'] as const;
const PROSE_TOOL_KINDS: readonly ToolKind[] = ['subagent', 'todo', 'question', 'plan', 'note', 'finding'];
/** A to-do list with no active item has its completed and total counts as its target. */
const TODO_PROGRESS_PATTERN = /^(\d+)\/(\d+)$/;

export function getToolLabel({ toolName, payload: { toolKind } }: EventOfKind<'tool_call'>): string {
  const noteToolName = NOTE_TOOL_NAMES.find((name) => toolKind === 'note' && name === toolName);
  if (noteToolName) return i18n.t(`transcript:tool.note.${noteToolName}`);
  return toolKind === 'other' && toolName ? toolName : i18n.t(`transcript:tool.kind.${toolKind}`);
}

export function getToolTarget({ payload: { toolKind, target } }: EventOfKind<'tool_call'>): string {
  const progress = toolKind === 'todo' && TODO_PROGRESS_PATTERN.exec(target);
  return progress
    ? i18n.t('transcript:tool.todoProgress', { completed: progress[1], total: progress[2] })
    : target;
}

export function getTargetKind(toolKind: ToolKind): TargetKind {
  if (toolKind === 'read' || toolKind === 'edit') return 'path';
  return PROSE_TOOL_KINDS.includes(toolKind) ? 'prose' : 'code';
}
