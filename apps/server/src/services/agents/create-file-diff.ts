import type { DiffHunk, FileDiff } from '@pennant/shared';
import { structuredPatch } from 'diff';

const CONTEXT_LINE_COUNT = 3;
/** Bounds the diff algorithm's time. A larger change is shown as a replacement of the whole file. */
const MAX_EDIT_LENGTH = 1000;
const MAX_DIFF_CHARACTERS = 64 * 1024;

/** Counts the changed lines of `hunks`, and keeps as many lines as fit in the size limit. */
export function createFileDiff(path: string, hunks: DiffHunk[]): FileDiff {
  const diff: FileDiff = { path, added: 0, removed: 0, isBinary: false, isTruncated: false, hunks: [] };
  let characterCount = 0;
  for (const { oldStart, newStart, lines } of hunks) {
    const keptLines: string[] = [];
    for (const line of lines) {
      if (line.startsWith('\\')) continue; // "\ No newline at end of file"
      if (line.startsWith('+')) diff.added += 1;
      if (line.startsWith('-')) diff.removed += 1;
      characterCount += line.length;
      if (characterCount > MAX_DIFF_CHARACTERS) diff.isTruncated = true;
      else keptLines.push(line.replace(/\r$/, ''));
    }
    if (keptLines.length > 0) diff.hunks.push({ oldStart, newStart, lines: keptLines });
  }
  return diff;
}

export function compareFileContents(path: string, oldContent: string, newContent: string): FileDiff {
  const patch = structuredPatch(path, path, oldContent, newContent, undefined, undefined, {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (patch) return createFileDiff(path, patch.hunks);

  const lines = [...prefixLines('-', oldContent), ...prefixLines('+', newContent)];
  return createFileDiff(path, [{ oldStart: 1, newStart: 1, lines }]);
}

function prefixLines(prefix: string, content: string): string[] {
  if (content === '') return [];
  return content
    .replace(/\n$/, '')
    .split('\n')
    .map((line) => prefix + line);
}
