import path from 'node:path';

import type { FileDiff } from '@pennant/shared';

import { compareFileContents } from '../create-file-diff';
import { getDisplayPath } from '../describe-tool-call';
import { getFilePath, getString, type ClaudeToolUse } from './tool-use';

export interface DiffContext {
  worktree: string;
  /** Returns the current content of the file at an absolute path, or null when it is unavailable. */
  readFile(filePath: string): string | null;
}

/** Returns the change that an Edit, Write or NotebookEdit call makes. */
export function createEditDiff(toolUse: ClaudeToolUse, { worktree, readFile }: DiffContext): FileDiff {
  const { name, input } = toolUse;
  const filePath = path.resolve(worktree, getFilePath(toolUse));
  const displayPath = getDisplayPath(filePath, worktree);
  if (name === 'NotebookEdit') return compareFileContents(displayPath, '', getString(input, 'new_source'));

  // Claude Code matches and writes text with LF line endings, and restores CRLF itself.
  const content = readFile(filePath)?.replaceAll('\r\n', '\n') ?? '';
  if (name === 'Write') return compareFileContents(displayPath, content, getString(input, 'content'));

  const oldText = getString(input, 'old_string');
  const newText = getString(input, 'new_string');
  // Without a match, as when an earlier edit is still pending, the position in the file is unknown.
  if (oldText === '' || !content.includes(oldText)) return compareFileContents(displayPath, oldText, newText);

  const newContent = input.replace_all
    ? content.replaceAll(oldText, () => newText)
    : content.replace(oldText, () => newText);
  return compareFileContents(displayPath, content, newContent);
}
