import { pairRequestSchema, textSchema } from '@pennant/shared';
import { expect, test } from 'vitest';
import * as z from 'zod';

import { parseInput } from './validation';

const schema = z.object({
  prompt: textSchema,
  spendCapUsd: z.number().positive().optional(),
  tier: z.enum(['off', 'safe']).optional(),
});

test.each([
  [undefined, 'body is required'],
  [{}, 'prompt is required'],
  [{ prompt: ' ' }, 'prompt must not be blank, received " "'],
  [
    { prompt: 'x'.repeat(20_001) },
    'prompt must have at most 20000 characters, received a string of 20001 characters',
  ],
  [{ prompt: 'x', spendCapUsd: -1 }, 'spendCapUsd must be greater than 0, received -1'],
  [{ prompt: 'x', tier: 'full' }, 'tier must be one of off, safe, received "full"'],
  [{ prompt: { text: 'x' } }, 'prompt must be of type string, received an object'],
])('names the parameter, the rule and the value (%#)', (input, expectedMessage) => {
  expect(() => parseInput(schema, input, 'body')).toThrow(
    expect.objectContaining({ message: expectedMessage }),
  );
});

test('does not echo a secret', () => {
  expect(() => parseInput(pairRequestSchema, { pairingCode: 123456 }, 'body')).toThrow(
    'pairingCode must be of type string, received a number',
  );
});
