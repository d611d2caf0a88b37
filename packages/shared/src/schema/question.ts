import * as z from 'zod';

import { idSchema, textSchema, timestampSchema } from './primitives';

/** Joins the chosen options of a multi-select question into its `answer`. */
export const MULTI_SELECT_SEPARATOR = ', ';

export const questionSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  text: z.string(),
  /** Empty for a free-text question. */
  options: z.array(z.string()),
  /** Parallel to `options`. An option without a description has an empty string. */
  optionDescriptions: z.array(z.string()),
  multiSelect: z.boolean(),
  answer: z.string().nullable(),
  status: z.enum(['pending', 'answered', 'expired']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

const answerRequestSchema = z.object({ answer: textSchema });

export const QUESTION_ENDPOINTS = {
  answerQuestion: {
    method: 'POST',
    path: '/questions/:id/answer',
    body: answerRequestSchema,
    response: questionSchema,
  },
} as const;
