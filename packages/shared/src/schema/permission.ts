import * as z from 'zod';

import { MAX_TEXT_LENGTH } from '../limits';
import { actionCategorySchema, approvalReasonSchema } from './autonomy';
import { fileDiffSchema } from './diff';
import { idSchema, timestampSchema } from './primitives';

export const actionKindSchema = z.enum(['shell', 'file_read', 'file_edit', 'plan', 'tool']);
export type ActionKind = z.infer<typeof actionKindSchema>;

export const permissionDecisionSchema = z.enum(['approve', 'deny']);
export type PermissionDecision = z.infer<typeof permissionDecisionSchema>;

export const permissionRequestSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  toolCallId: z.string().nullable(),
  actionKind: actionKindSchema,
  /** Short imperative description, such as "Overwrite payments-v2 on origin". */
  action: z.string(),
  category: actionCategorySchema,
  /** The command, the file paths, the plan's Markdown, or the tool's input as `name: value` lines. */
  detail: z.string(),
  diffs: z.array(fileDiffSchema),
  /** True when `detail` or `diffs` was shortened. `GET /permissions/:id` returns them whole. */
  isTruncated: z.boolean(),
  approvalReason: approvalReasonSchema,
  canCreateAllowRule: z.boolean(),
  status: z.enum(['pending', 'approved', 'denied', 'expired']),
  /** A decision sent to an external session whose agent has not confirmed it. `status` is still `pending`. */
  unconfirmedDecision: permissionDecisionSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
});
export type PermissionRequest = z.infer<typeof permissionRequestSchema>;

export const decisionRequestSchema = z.object({
  decision: permissionDecisionSchema,
  /** Passed to the agent with a denial. */
  message: z.string().max(MAX_TEXT_LENGTH).optional(),
  createAllowRule: z.boolean().optional(),
});
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;

export const PERMISSION_ENDPOINTS = {
  getPermission: { method: 'GET', path: '/permissions/:id', response: permissionRequestSchema },
  decidePermission: {
    method: 'POST',
    path: '/permissions/:id/decision',
    body: decisionRequestSchema,
    response: permissionRequestSchema,
  },
} as const;
