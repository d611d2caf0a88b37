import type { ChangedFile } from '@pennant/shared';

const CHANGE_TYPE_BY_STATUS: Record<string, ChangedFile['changeType']> = {
  A: 'added',
  D: 'deleted',
  R: 'renamed',
};

/**
 * Parses the records of `git diff-tree -z --raw --numstat`: every file's raw entry, then every file's counts.
 * A renamed file has two path records after each of the two.
 */
export function parseChangedFiles(records: string[]): ChangedFile[] {
  let recordIndex = 0;
  const readRecord = () => records[recordIndex++] ?? '';

  const entries: Pick<ChangedFile, 'path' | 'previousPath' | 'changeType'>[] = [];
  while (records[recordIndex]?.startsWith(':')) {
    const status = /([A-Z])\d*$/.exec(readRecord())?.[1] ?? '';
    const changeType = CHANGE_TYPE_BY_STATUS[status] ?? 'modified';
    const previousPath = changeType === 'renamed' ? readRecord() : null;
    entries.push({ path: readRecord(), previousPath, changeType });
  }

  return entries.map((entry) => {
    const [added, removed] = readRecord().split('\t');
    if (entry.changeType === 'renamed') {
      recordIndex += 2;
    }
    const isBinary = added === '-';
    return {
      ...entry,
      isBinary,
      added: isBinary ? 0 : Number(added),
      removed: isBinary ? 0 : Number(removed),
    };
  });
}
