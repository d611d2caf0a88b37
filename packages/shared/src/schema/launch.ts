import * as z from 'zod';

import { agentTypeSchema } from './agent';
import { attachmentIdsSchema } from './attachment';
import { idSchema, nameSchema, pathSchema, textSchema } from './primitives';

/** What a session is started with, now or from a schedule. */
export const launchOptionsSchema = z.object({
  repo: pathSchema,
  prompt: textSchema,
  model: idSchema,
  /** Defaults to the agent that lists `model`. */
  agentType: agentTypeSchema.optional(),
  /** An existing worktree of `repo`. Absent or null creates one. */
  worktree: pathSchema.nullish(),
  baseBranch: nameSchema.nullish(),
  autonomous: z.boolean().optional(),
  planMode: z.boolean().optional(),
  expireUnansweredRequests: z.boolean().optional(),
  attachmentIds: attachmentIdsSchema.optional(),
});
export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export const recurrenceSchema = z.enum(['once', 'daily', 'weekdays', 'weekly']);
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const launchRequestSchema = launchOptionsSchema.extend({
  /** Creates a `Schedule` instead of a `Session`. */
  runAt: z.iso.datetime({ offset: true }).optional(),
  recurrence: recurrenceSchema.optional(),
  /** IANA name of the zone whose wall-clock time a recurrence keeps. */
  timeZone: nameSchema.optional(),
});
export type LaunchRequest = z.infer<typeof launchRequestSchema>;
