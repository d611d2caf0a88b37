import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_PATH_LENGTH, MAX_TEXT_LENGTH } from '../limits';

export const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const pathSchema = z.string().min(1).max(MAX_PATH_LENGTH);

/** A prompt, message, answer or shell command. Surrounding whitespace is preserved. */
export const textSchema = z.string().max(MAX_TEXT_LENGTH).regex(/\S/, 'must not be blank');

/** The body of a 202 or 204 response, which clients ignore. */
export const emptyResponseSchema = z.unknown();
