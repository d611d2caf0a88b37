import type { TranscriptEventDraft } from '@pennant/shared';

export const CONTEXT_COMPACTED_DRAFT: TranscriptEventDraft = {
  kind: 'system',
  text: 'The conversation was compacted.',
  payload: { code: 'context_compacted' },
};

/** `httpStatus` is null when the request got no response. */
export function createRetryDraft(httpStatus: number | null): TranscriptEventDraft {
  return {
    kind: 'system',
    text: `The model request failed${httpStatus ? ` with HTTP ${httpStatus}` : ''}. Retrying.`,
    payload: { code: 'model_retrying', detail: httpStatus?.toString() },
  };
}
