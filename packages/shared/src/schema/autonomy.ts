import * as z from 'zod';

import { emptyResponseSchema, idSchema, pathSchema, textSchema, timestampSchema } from './primitives';

export const actionCategorySchema = z.enum([
  'read',
  'edit',
  'git',
  'build',
  'credential',
  'force_push',
  'irreversible',
  'other',
]);
export type ActionCategory = z.infer<typeof actionCategorySchema>;

/** `agent_settings`: the policy allows the action, but an agent in a terminal asks by its own settings. */
export const approvalReasonSchema = z.enum([
  'mandatory_approval',
  'session_gate',
  'spend_cap',
  'tier',
  'agent_settings',
]);
export type ApprovalReason = z.infer<typeof approvalReasonSchema>;

export const autonomyTierSchema = z.enum(['off', 'safe', 'medium']);
export type AutonomyTier = z.infer<typeof autonomyTierSchema>;

export const spendCapSchema = z.number().positive().max(1_000_000);

export const autonomyPolicySchema = z.object({
  tier: autonomyTierSchema,
  spendCapUsd: spendCapSchema.nullable(),
  /** The `deviceId` of each phone that receives push notifications. */
  pushAllowlist: z.array(idSchema).max(100),
});
export type AutonomyPolicy = z.infer<typeof autonomyPolicySchema>;

export const DEFAULT_AUTONOMY_POLICY: AutonomyPolicy = { tier: 'safe', spendCapUsd: null, pushAllowlist: [] };

const commandCheckRequestSchema = z.object({ command: textSchema, repo: pathSchema });

export const commandCheckSchema = z.object({
  category: actionCategorySchema,
  requiresApproval: z.boolean(),
  approvalReason: approvalReasonSchema.nullable(),
  description: z.string(),
});
export type CommandCheck = z.infer<typeof commandCheckSchema>;

/** Lets one exact `other` action run without approval in one repository, at tier `medium`. */
export const allowRuleSchema = z.object({
  id: idSchema,
  repo: z.string(),
  kind: z.enum(['command', 'tool']),
  /** The whole command, or the tool's name. */
  value: z.string(),
  createdAt: timestampSchema,
});
export type AllowRule = z.infer<typeof allowRuleSchema>;

export const AUTONOMY_ENDPOINTS = {
  getAutonomy: { method: 'GET', path: '/autonomy', response: autonomyPolicySchema },
  saveAutonomy: {
    method: 'PUT',
    path: '/autonomy',
    body: autonomyPolicySchema,
    response: autonomyPolicySchema,
  },
  checkCommand: {
    method: 'POST',
    path: '/autonomy/check',
    body: commandCheckRequestSchema,
    response: commandCheckSchema,
  },
  listAllowRules: { method: 'GET', path: '/autonomy/rules', response: z.array(allowRuleSchema) },
  deleteAllowRule: {
    method: 'DELETE',
    path: '/autonomy/rules/:id',
    status: 204,
    response: emptyResponseSchema,
  },
} as const;
