import { MAX_INLINE_EVENT_BYTES, type PermissionRequest } from '@pennant/shared';

import type { PermissionRow } from '../../db/schema/requests';
import { MAX_INLINE_DIFF_BYTES, truncateDiffs, truncateText } from '../transcripts/truncate-content';

export function toPermissionRequest({ allowRuleTarget, ...row }: PermissionRow): PermissionRequest {
  return { ...row, canCreateAllowRule: allowRuleTarget !== null, isTruncated: false };
}

/** The form that goes into session lists and onto the socket. */
export function toInlinePermissionRequest(row: PermissionRow): PermissionRequest {
  const detail = truncateText(row.detail, MAX_INLINE_EVENT_BYTES);
  const diffs = truncateDiffs(row.diffs, MAX_INLINE_DIFF_BYTES);
  return {
    ...toPermissionRequest(row),
    detail,
    diffs,
    isTruncated: detail !== row.detail || diffs !== row.diffs,
  };
}
