import path from 'node:path';

import type { FileDiff } from '@pennant/shared';
import { applyPatch, parsePatch } from 'diff';

import type { AgentAction } from '../agent-action';
import { compareFileContents, createFileDiff } from '../create-file-diff';
import { getDisplayPath } from '../describe-tool-call';
import { readTextFile } from '../read-text-file';
import type { FileUpdateChange } from './protocol';

export type FileEditAction = Extract<AgentAction, { kind: 'file_edit' }>;

export function createFileEditAction(
  toolCallId: string,
  changes: FileUpdateChange[],
  worktree: string,
): FileEditAction {
  const resolvePath = (filePath: string) => path.resolve(worktree, filePath);
  return {
    kind: 'file_edit',
    toolCallId,
    toolName: 'apply_patch',
    paths: changes.flatMap((change) => [change.path, ...getMovePaths(change)]).map(resolvePath),
    deletedPaths: changes
      .filter(({ kind }) => kind.type === 'delete')
      .map((change) => resolvePath(change.path)),
    diffs: changes.map((change) => convertChange(change, worktree)),
  };
}

function getMovePaths({ kind }: FileUpdateChange): string[] {
  return kind.type === 'update' && kind.move_path ? [kind.move_path] : [];
}

function convertChange(change: FileUpdateChange, worktree: string): FileDiff {
  const displayPath = getDisplayPath(getMovePaths(change)[0] ?? change.path, worktree);
  if (change.kind.type === 'add') return compareFileContents(displayPath, '', change.diff);
  if (change.kind.type === 'delete') return compareFileContents(displayPath, change.diff, '');

  // Codex includes one line of context. Applying the patch to the file gives the usual amount.
  const patch = change.diff.replace(/\n\nMoved to: .*$/, '');
  const content = readTextFile(path.resolve(worktree, change.path));
  const newContent = content !== null && applyPatch(content, patch);
  if (content !== null && newContent) return compareFileContents(displayPath, content, newContent);
  return createFileDiff(displayPath, parsePatch(patch)[0]?.hunks ?? []);
}
