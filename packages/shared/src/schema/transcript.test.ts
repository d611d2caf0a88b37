import { expect, test } from 'vitest';

import { transcriptEventSchema } from './transcript';

const EVENT = {
  id: 'event-1',
  sessionId: 'session-1',
  seq: 1,
  text: 'Hello',
  at: '2027-01-01T00:00:00.000Z',
};

test.each([
  ['kind', { kind: 'voice_note', payload: { durationMs: 1 } }],
  ['system code', { kind: 'system', payload: { code: 'machine_renamed' } }],
])('parses an event with an unknown %s as plain text', (_name, fields) => {
  expect(transcriptEventSchema.parse({ ...EVENT, ...fields })).toEqual({ ...EVENT, kind: 'system' });
});
