import type {
  ActionCategory,
  ActionKind,
  AllowRule,
  ApprovalReason,
  FileDiff,
  PermissionDecision,
  PermissionRequest,
  Question,
} from '@pennant/shared';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sessions } from './sessions';

export type AllowRuleTarget = Pick<AllowRule, 'repo' | 'kind' | 'value'>;

export const permissionRequests = sqliteTable(
  'permission_requests',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    toolCallId: text('tool_call_id'),
    actionKind: text('action_kind').$type<ActionKind>().notNull(),
    action: text('action').notNull(),
    category: text('category').$type<ActionCategory>().notNull(),
    approvalReason: text('approval_reason').$type<ApprovalReason>().notNull(),
    /** The rule that an approval may save, or null when no rule would apply. */
    allowRuleTarget: text('allow_rule_target', { mode: 'json' }).$type<AllowRuleTarget>(),
    status: text('status').$type<PermissionRequest['status']>().notNull(),
    unconfirmedDecision: text('unconfirmed_decision').$type<PermissionDecision>(),
    createdAt: text('created_at').notNull(),
    expiresAt: text('expires_at'),
    decidedAt: text('decided_at'),
    detail: text('detail').notNull(),
    diffs: text('diffs', { mode: 'json' }).$type<FileDiff[]>().notNull(),
  },
  (table) => [index('permission_requests_session_id_status').on(table.sessionId, table.status)],
);
export type PermissionRow = typeof permissionRequests.$inferSelect;

/** A row has exactly the fields of a `Question`. */
export const questions = sqliteTable(
  'questions',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    text: text('text').notNull(),
    options: text('options', { mode: 'json' }).$type<string[]>().notNull(),
    optionDescriptions: text('option_descriptions', { mode: 'json' }).$type<string[]>().notNull(),
    multiSelect: integer('multi_select', { mode: 'boolean' }).notNull(),
    answer: text('answer'),
    status: text('status').$type<Question['status']>().notNull(),
    createdAt: text('created_at').notNull(),
    expiresAt: text('expires_at'),
  },
  (table) => [index('questions_session_id_status').on(table.sessionId, table.status)],
);
