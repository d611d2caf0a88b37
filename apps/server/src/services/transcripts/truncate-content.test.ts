import { MAX_INLINE_EVENT_BYTES } from '@pennant/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getJsonByteCount, truncateDiffs, truncateEvent, truncateText } from './truncate-content';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const longText = fc
  .tuple(fc.constantFrom('a', '"', '\u0001', 'é', '語', '🙂', 'a🙂\n'), fc.nat(20_000))
  .map(([unit, count]) => unit.repeat(count));

function createDiff(path: string, lines: string[]) {
  const hunks = [{ oldStart: 1, newStart: 1, lines }];
  return { path, added: lines.length, removed: 0, isBinary: false, isTruncated: false, hunks };
}

test('returns a well-formed prefix within maxBytes', () => {
  const property = fc.property(longText, fc.integer({ min: 2, max: 5000 }), (text, maxBytes) => {
    const prefix = truncateText(text, maxBytes);

    expect(text.startsWith(prefix)).toBe(true);
    expect(Buffer.from(prefix).toString()).toBe(prefix);
    expect(getJsonByteCount(prefix)).toBeLessThanOrEqual(maxBytes);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('fits a tool call of any size, payload included, in the inline limit', () => {
  const property = fc.property(longText, longText, fc.nat(200), (text, target, fileCount) => {
    const lines = Array.from({ length: 50 }, () => `+${text.slice(0, 200)}`);
    const diffs = Array.from({ length: fileCount }, (_, index) => createDiff(`file-${index}`, lines));
    const payload = { toolCallId: 'call-1', toolKind: 'edit', target, diffs } as const;

    const event = truncateEvent({
      id: 'a:1',
      sessionId: 'a',
      seq: 1,
      at: '',
      kind: 'tool_call',
      text,
      payload,
    });

    expect(getJsonByteCount(event)).toBeLessThanOrEqual(MAX_INLINE_EVENT_BYTES);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps the counts and the first lines of a diff, and skips no line in between', () => {
  const lines = ['+first', `+${'x'.repeat(1000)}`, '+third'];

  expect(truncateDiffs([createDiff('a.txt', lines)], 500)).toMatchObject([
    { added: 3, isTruncated: true, hunks: [{ lines: ['+first'] }] },
  ]);
});
