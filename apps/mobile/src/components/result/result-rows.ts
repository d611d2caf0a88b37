import type { ChangedFile, FileDiff } from '@pennant/shared';

import type { FileDiffState } from '../../hooks/use-file-diffs';
import { buildDiffRows, getGutterDigitCount, type DiffRow } from '../diff/diff-rows';

export type FileListRow =
  | { type: 'file'; key: string; file: ChangedFile; isExpanded: boolean }
  | { type: 'line'; key: string; path: string; row: DiffRow; gutterDigitCount: number }
  | { type: 'status'; key: string; state: FileDiffState };

const lineRowsByDiff = new WeakMap<FileDiff, FileListRow[]>();

/** Memoized per diff, so that toggling one file does not render another file's lines again. */
function getLineRows(diff: FileDiff): FileListRow[] {
  const gutterDigitCount = getGutterDigitCount(diff);
  const rows =
    lineRowsByDiff.get(diff) ??
    buildDiffRows(diff).map((row, index) => ({
      type: 'line',
      key: `${index}:${diff.path}`,
      path: diff.path,
      row,
      gutterDigitCount,
    }));
  lineRowsByDiff.set(diff, rows);
  return rows;
}

/** Flattens files and the lines of the expanded ones into one list, so that both are virtualized. */
export function buildFileListRows(
  files: readonly ChangedFile[],
  diffStateByPath: ReadonlyMap<string, FileDiffState>,
): FileListRow[] {
  return files.flatMap((file) => {
    const state = diffStateByPath.get(file.path);
    const fileRow: FileListRow = {
      type: 'file',
      key: `file:${file.path}`,
      file,
      isExpanded: state !== undefined,
    };
    if (!state) {
      return [fileRow];
    }
    const lineRows = state.diff ? getLineRows(state.diff) : [];
    const isComplete = lineRows.length > 0 && !state.diff?.isTruncated;
    const statusRows: FileListRow[] = isComplete
      ? []
      : [{ type: 'status', key: `status:${file.path}`, state }];
    return [fileRow, ...lineRows, ...statusRows];
  });
}
