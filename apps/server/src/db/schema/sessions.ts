import type { AgentType, Attachment, Session, SessionStatus, SlashCommand } from '@pennant/shared';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The two waiting statuses are derived from pending requests and never stored. */
export type StoredSessionStatus = Exclude<SessionStatus, 'waiting_permission' | 'waiting_answer'>;

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    repo: text('repo').notNull(),
    worktree: text('worktree').notNull(),
    branch: text('branch'),
    /** Set when this session creates `worktree`: the commit that `branch` starts from. */
    baseCommit: text('base_commit'),
    /** False until the new worktree exists and its set-up command has ended. */
    isWorktreeReady: integer('is_worktree_ready', { mode: 'boolean' }).notNull().default(true),
    agentType: text('agent_type').$type<AgentType>().notNull(),
    model: text('model').notNull(),
    modelName: text('model_name').notNull(),
    /** The agent's own id for the conversation, once it has started. */
    conversationId: text('conversation_id'),
    launchSource: text('launch_source').$type<Session['launchSource']>().notNull(),
    title: text('title').notNull(),
    status: text('status').$type<StoredSessionStatus>().notNull(),
    currentTask: text('current_task'),
    isWaitingForCapacity: integer('is_waiting_for_capacity', { mode: 'boolean' }).notNull().default(false),
    isInTerminal: integer('is_in_terminal', { mode: 'boolean' }).notNull().default(false),
    acceptsFollowUp: integer('accepts_follow_up', { mode: 'boolean' }).notNull().default(true),
    isUnread: integer('is_unread', { mode: 'boolean' }).notNull().default(false),
    contextUsedPct: real('context_used_pct').notNull().default(0),
    gateEnabled: integer('gate_enabled', { mode: 'boolean' }).notNull().default(false),
    autonomous: integer('autonomous', { mode: 'boolean' }).notNull().default(false),
    planMode: integer('plan_mode', { mode: 'boolean' }).notNull().default(false),
    expireUnansweredRequests: integer('expire_unanswered_requests', { mode: 'boolean' })
      .notNull()
      .default(false),
    /** Replaces the server's cap for this session. */
    spendCapUsd: real('spend_cap_usd'),
    startedAt: text('started_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    endedAt: text('ended_at'),
    archivedAt: text('archived_at'),
    prompt: text('prompt').notNull(),
  },
  (table) => [index('sessions_conversation_id').on(table.conversationId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** A delivered message keeps its row, so that a repeated request does not queue it again. */
export const queuedMessages = sqliteTable(
  'queued_messages',
  {
    position: integer('position').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    /**
     * `queued` can be cancelled. `recorded` already has its transcript event. `deferred` was recorded
     * when its run stopped or failed, and is sent together with the next message.
     */
    state: text('state', { enum: ['queued', 'recorded', 'deferred', 'delivered'] }).notNull(),
    text: text('text').notNull(),
    attachments: text('attachments', { mode: 'json' }).$type<Attachment[]>().notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('queued_messages_session_id').on(table.sessionId)],
);

export const slashCommands = sqliteTable('slash_commands', {
  sessionId: text('session_id')
    .primaryKey()
    .references(() => sessions.id),
  commands: text('commands', { mode: 'json' }).$type<SlashCommand[]>().notNull(),
});

/** An ended shell command keeps its row, so that a repeated request does not run it again. */
export const shellRuns = sqliteTable('shell_runs', {
  id: text('id').primaryKey(),
  sessionId: text('session_id')
    .notNull()
    .references(() => sessions.id),
  /** True until the `exit` event is stored, which after a crash the next start does. */
  isOpen: integer('is_open', { mode: 'boolean' }).notNull().default(true),
});
