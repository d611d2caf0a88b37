import * as z from 'zod';

import { timestampSchema } from './primitives';

export const agentTypeSchema = z.enum(['claude', 'codex']);
export type AgentType = z.infer<typeof agentTypeSchema>;

export const agentModelSchema = z.object({ id: z.string(), name: z.string(), agentType: agentTypeSchema });
export type AgentModel = z.infer<typeof agentModelSchema>;

export const slashCommandSchema = z.object({
  /** Without the leading slash. */
  name: z.string(),
  description: z.string(),
  argumentHint: z.string().nullable(),
});
export type SlashCommand = z.infer<typeof slashCommandSchema>;

/** Use of one window of the subscription plan's rate limit, as the agent last reported it. */
export const rateLimitSchema = z.object({
  agentType: agentTypeSchema,
  windowMinutes: z.number().nullable(),
  usedPct: z.number(),
  resetsAt: timestampSchema.nullable(),
});
export type RateLimit = z.infer<typeof rateLimitSchema>;

export const AGENT_ENDPOINTS = {
  listModels: { method: 'GET', path: '/models', response: z.array(agentModelSchema) },
  listRateLimits: { method: 'GET', path: '/rate-limits', response: z.array(rateLimitSchema) },
} as const;
