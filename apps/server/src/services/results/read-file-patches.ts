import type { Readable } from 'node:stream';

import type { FileDiff } from '@pennant/shared';

const MAX_FILE_PATCH_LENGTH = 512 * 1024;
const MAX_TOTAL_PATCH_LENGTH = 32 * 1024 * 1024;
const HUNK_HEADER_PATTERN = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;

export type FilePatch = Pick<FileDiff, 'hunks' | 'isTruncated'>;

/** Reads the output of `git diff-tree --patch` as one patch per file, in bounded memory. */
export async function readFilePatches(output: Readable): Promise<FilePatch[]> {
  const patches: FilePatch[] = [];
  let patch: FilePatch = { hunks: [], isTruncated: false };
  let fileHeader = '';
  let isInHunk = false;
  let fileLength = 0;
  let totalLength = 0;

  const readLine = (line: string) => {
    if (line.startsWith('diff --git ')) {
      isInHunk = false;
      // A file that became a symbolic link, or the reverse, has two sections with one header.
      if (line !== fileHeader) {
        fileHeader = line;
        fileLength = 0;
        patch = { hunks: [], isTruncated: false };
        patches.push(patch);
      }
      return;
    }
    const hunkHeader = HUNK_HEADER_PATTERN.exec(line);
    isInHunk ||= hunkHeader !== null;
    if (!isInHunk || patch.isTruncated || line.startsWith('\\')) {
      return;
    }
    if (fileLength + line.length > MAX_FILE_PATCH_LENGTH || totalLength > MAX_TOTAL_PATCH_LENGTH) {
      patch.isTruncated = true;
      return;
    }
    fileLength += line.length;
    totalLength += line.length;
    if (hunkHeader) {
      patch.hunks.push({ oldStart: Number(hunkHeader[1]), newStart: Number(hunkHeader[2]), lines: [] });
    } else {
      patch.hunks.at(-1)?.lines.push(line);
    }
  };

  // node:readline would also end a line at a lone carriage return, and buffers a line of any length.
  let partialLine = '';
  for await (const chunk of output.setEncoding('utf8')) {
    const lines = `${partialLine}${chunk}`.split('\n');
    partialLine = (lines.pop() ?? '').slice(0, MAX_FILE_PATCH_LENGTH + 2);
    lines.forEach((line) => readLine(line.replace(/\r$/, '')));
  }
  return patches;
}
