import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_PATH_LENGTH, MAX_TEXT_LENGTH } from '../limits';

/** A NUL character cannot be passed in a file path or a program argument. */
export const nulFreeStringSchema = z
  .string()
  .refine((value) => !value.includes('\0'), 'must not contain a NUL character');

export const idSchema = nulFreeStringSchema.min(1).max(MAX_NAME_LENGTH);

/** ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

export const nameSchema = nulFreeStringSchema.trim().min(1).max(MAX_NAME_LENGTH);

export const pathSchema = nulFreeStringSchema.min(1).max(MAX_PATH_LENGTH);

/** A prompt, message, answer or shell command. Surrounding whitespace is preserved. */
export const textSchema = nulFreeStringSchema.max(MAX_TEXT_LENGTH).regex(/\S/, 'must not be blank');

/** The body of a 202 or 204 response, which clients ignore. */
export const emptyResponseSchema = z.unknown();
