import type { PermissionRequest } from '@pennant/shared';

import { buildDiffRows } from '../diff/diff-rows';
import { hasHiddenCharacters } from '../diff/hidden-characters';

const MAX_SUMMARY_LINE_COUNT = 6;
const MAX_SUMMARY_LENGTH = 320;

/** The lines that the user has to read before approving. */
function listContentLines({ detail, diffs }: PermissionRequest): string[] {
  if (diffs.length === 0) {
    return detail.split('\n');
  }
  return diffs.flatMap((diff) => [
    diff.path,
    ...buildDiffRows(diff).map((row) => ('text' in row ? row.text : '')),
  ]);
}

/** True when a summary card can show all of the request, and so may approve it. */
export function canShowInSummary(permission: PermissionRequest): boolean {
  const lines = listContentLines(permission);
  return (
    permission.actionKind !== 'plan' &&
    !permission.isTruncated &&
    lines.length <= MAX_SUMMARY_LINE_COUNT &&
    lines.join('').length <= MAX_SUMMARY_LENGTH
  );
}

export function containsHiddenCharacters(permission: PermissionRequest): boolean {
  return listContentLines(permission).some(hasHiddenCharacters);
}
