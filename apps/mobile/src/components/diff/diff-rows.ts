import type { FileDiff } from '@pennant/shared';

export interface DiffLineRow {
  type: 'added' | 'removed' | 'context';
  /** The old file's number for a removed line, and the new file's otherwise. */
  lineNumber: number;
  text: string;
}

/** A `separator` stands for the unchanged lines between two hunks. */
export type DiffRow = DiffLineRow | { type: 'separator' };

export function buildDiffRows({ hunks }: FileDiff): DiffRow[] {
  const rows: DiffRow[] = [];
  for (const hunk of hunks) {
    if (rows.length > 0) {
      rows.push({ type: 'separator' });
    }
    let oldLineNumber = hunk.oldStart;
    let newLineNumber = hunk.newStart;
    for (const line of hunk.lines) {
      const text = line.slice(1).replace(/\r$/, '');
      if (line.startsWith('+')) {
        rows.push({ type: 'added', lineNumber: newLineNumber++, text });
      } else if (line.startsWith('-')) {
        rows.push({ type: 'removed', lineNumber: oldLineNumber++, text });
      } else {
        rows.push({ type: 'context', lineNumber: newLineNumber++, text });
        oldLineNumber++;
      }
    }
  }
  return rows;
}

/** The number of digits of the highest line number, which sizes the gutter. */
export function getGutterDigitCount({ hunks }: FileDiff): number {
  const lastHunk = hunks[hunks.length - 1];
  return lastHunk ? String(Math.max(lastHunk.oldStart, lastHunk.newStart) + lastHunk.lines.length).length : 1;
}

export function sumLineCounts(files: readonly { added: number; removed: number }[]) {
  return {
    added: files.reduce((sum, file) => sum + file.added, 0),
    removed: files.reduce((sum, file) => sum + file.removed, 0),
  };
}
