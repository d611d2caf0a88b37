import { type FileDiff, MAX_INLINE_EVENT_BYTES, type TranscriptEvent } from '@pennant/shared';

const MAX_PAYLOAD_STRING_BYTES = 1024;
export const MAX_INLINE_DIFF_BYTES = MAX_INLINE_EVENT_BYTES / 2;

export function getJsonByteCount(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Returns a prefix of `text` that takes at most `maxBytes` as a JSON string and splits no surrogate pair. */
export function truncateText(text: string, maxBytes: number): string {
  let prefix = text.slice(0, Math.max(maxBytes, 0));
  for (let size = getJsonByteCount(prefix); size > maxBytes && prefix; size = getJsonByteCount(prefix)) {
    prefix = prefix.slice(0, Math.floor((prefix.length * maxBytes) / size));
  }
  return prefix === text ? text : prefix.replace(/[\uD800-\uDBFF]$/, '');
}

/** Lists as many files as fit in `maxBytes`, then spends the remainder on their first lines. */
export function truncateDiffs(diffs: FileDiff[], maxBytes: number): FileDiff[] {
  if (getJsonByteCount(diffs) <= maxBytes) {
    return diffs;
  }
  let remainingBytes = maxBytes - getJsonByteCount([]);
  const reserveBytes = (value: unknown) => {
    remainingBytes -= getJsonByteCount(value) + ','.length;
    return remainingBytes >= 0;
  };

  // Half of the budget at most goes to file names, so that a patch of many files still shows lines.
  const listedDiffs: FileDiff[] = [];
  for (const diff of diffs) {
    if (remainingBytes < maxBytes / 2 || !reserveBytes({ ...diff, hunks: [], isTruncated: false })) {
      break;
    }
    listedDiffs.push(diff);
  }
  return listedDiffs.map((diff) => {
    const hunks = diff.hunks
      .map((hunk) => ({
        ...hunk,
        lines: reserveBytes({ ...hunk, lines: [] }) ? hunk.lines.filter(reserveBytes) : [],
      }))
      .filter((hunk) => hunk.lines.length > 0);
    return { ...diff, hunks, isTruncated: diff.isTruncated || remainingBytes < 0 };
  });
}

function truncatePayloadString(text: string): string;
function truncatePayloadString(text: string | undefined): string | undefined;
function truncatePayloadString(text: string | undefined): string | undefined {
  return text && truncateText(text, MAX_PAYLOAD_STRING_BYTES);
}

function truncatePayload(event: TranscriptEvent): TranscriptEvent {
  if (event.kind === 'tool_call') {
    const { target, diffs } = event.payload;
    const inlineDiffs = diffs && truncateDiffs(diffs, MAX_INLINE_DIFF_BYTES);
    return {
      ...event,
      payload: { ...event.payload, target: truncatePayloadString(target), diffs: inlineDiffs },
    };
  }
  if (event.kind === 'system' && event.payload) {
    const { detail, message } = event.payload;
    return {
      ...event,
      payload: {
        ...event.payload,
        detail: truncatePayloadString(detail),
        message: truncatePayloadString(message),
      },
    };
  }
  return event;
}

/** Shortens the payload and the text so that the whole event fits in `MAX_INLINE_EVENT_BYTES`. */
export function truncateEvent(event: TranscriptEvent): TranscriptEvent {
  const emptyEvent = {
    ...truncatePayload(event),
    toolName: truncatePayloadString(event.toolName),
    text: '',
    isTruncated: true,
  };
  return {
    ...emptyEvent,
    text: truncateText(event.text, MAX_INLINE_EVENT_BYTES - getJsonByteCount(emptyEvent)),
  };
}
