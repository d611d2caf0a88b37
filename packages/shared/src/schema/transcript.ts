import * as z from 'zod';

import { MAX_EVENT_PAGE_COUNT } from '../limits';
import { attachmentSchema } from './attachment';
import { fileDiffSchema } from './diff';
import { idSchema, timestampSchema } from './primitives';

export const toolKindSchema = z.enum([
  'read',
  'search',
  'edit',
  'shell',
  'web',
  'subagent',
  'todo',
  'question',
  'plan',
  'note',
  'finding',
  'other',
]);
export type ToolKind = z.infer<typeof toolKindSchema>;

export const toolCallPayloadSchema = z.object({
  toolCallId: z.string(),
  /** The `subagent` call that this call belongs to. */
  parentToolCallId: z.string().optional(),
  toolKind: toolKindSchema.catch('other'),
  /** One line: the worktree-relative path, the command, the query or the subagent's task. */
  target: z.string(),
  diffs: z.array(fileDiffSchema).optional(),
});

export const toolResultPayloadSchema = z.object({
  toolCallId: z.string(),
  isError: z.boolean(),
  exitCode: z.int().optional(),
  /** What let the action run. Absent when it did not run or is not an action. */
  allowedBy: z.enum(['tier', 'allow_rule', 'user', 'agent_settings']).optional(),
});
export type ToolResultPayload = z.infer<typeof toolResultPayloadSchema>;

/** One shell run is a `command` event, any number of `output` events, then an `exit` event. */
export const shellPayloadSchema = z.object({
  shellRunId: z.string(),
  phase: z.enum(['command', 'output', 'exit']),
  exitCode: z.int().optional(),
});
export type ShellPayload = z.infer<typeof shellPayloadSchema>;

export const systemEventCodeSchema = z.enum([
  'worktree_created', // detail: branch
  'copy_path_missing', // detail: path
  'setup_failed',
  'permission_approved', // detail: the request's action
  'permission_denied', // detail: the request's action; message: the user's reason
  'permission_expired', // detail: the request's action
  'question_answered', // detail: the question; message: the answer
  'question_expired', // detail: the question
  'spend_cap_reached',
  'model_changed', // detail: model name
  'context_compacted',
  'conversation_restarted',
  'model_retrying', // detail: HTTP status
  'turn_interrupted',
  'session_stopped',
  'session_resumed',
  'session_released',
  'terminal_exited',
  'server_restarted',
  'agent_unauthenticated', // detail: hostname; message: remedy
  'agent_failed', // detail: hostname; message: cause
]);
export type SystemEventCode = z.infer<typeof systemEventCodeSchema>;

/** The app translates `code`. The event's `text` says the same in English for other clients. */
export const systemPayloadSchema = z.object({
  code: systemEventCodeSchema,
  detail: z.string().optional(),
  message: z.string().optional(),
  /** The permission request or question that the event resolves. */
  requestId: z.string().optional(),
  toolCallId: z.string().optional(),
});
export type SystemPayload = z.infer<typeof systemPayloadSchema>;

const eventBaseSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** Starts at 1 and has no gaps within a session. */
  seq: z.int(),
  /** For a `tool_call`, the input as `name: value` lines or the command. For a `tool_result`, the output. */
  text: z.string(),
  toolName: z.string().optional(),
  isTruncated: z.boolean().optional(),
  at: timestampSchema,
});

const knownEventSchema = z.discriminatedUnion('kind', [
  eventBaseSchema.extend({
    kind: z.literal('user'),
    payload: z.object({ attachments: z.array(attachmentSchema) }).optional(),
  }),
  eventBaseSchema.extend({
    kind: z.literal('assistant'),
    payload: z.object({ parentToolCallId: z.string() }).optional(),
  }),
  eventBaseSchema.extend({ kind: z.literal('tool_call'), payload: toolCallPayloadSchema }),
  eventBaseSchema.extend({ kind: z.literal('tool_result'), payload: toolResultPayloadSchema }),
  eventBaseSchema.extend({ kind: z.literal('shell'), payload: shellPayloadSchema }),
  eventBaseSchema.extend({ kind: z.literal('system'), payload: systemPayloadSchema.optional() }),
]);
export type TranscriptEvent = z.infer<typeof knownEventSchema>;

/** An event of a kind or payload from a newer server becomes a plain-text `system` event. */
export const transcriptEventSchema = z.union([
  knownEventSchema,
  eventBaseSchema.transform((event): TranscriptEvent => ({ ...event, kind: 'system' })),
]);

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

/** An event before the store assigns its identity. */
export type TranscriptEventDraft = OmitFromEach<TranscriptEvent, 'id' | 'sessionId' | 'seq' | 'at'>;

/** Text to append to the assistant message in progress. The next `assistant` event replaces it all. */
export const transcriptDeltaSchema = z.object({
  sessionId: idSchema,
  /** Length of the message before `text`. Zero starts a new message. */
  offset: z.int(),
  text: z.string(),
});
export type TranscriptDelta = z.infer<typeof transcriptDeltaSchema>;

export const eventPageQuerySchema = z.object({
  after: z.coerce.number().int().min(0).optional(),
  before: z.coerce.number().int().min(1).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_EVENT_PAGE_COUNT).optional(),
});
export type EventPageQuery = z.infer<typeof eventPageQuerySchema>;

export const TRANSCRIPT_ENDPOINTS = {
  listEvents: {
    method: 'GET',
    path: '/sessions/:id/events',
    query: eventPageQuerySchema,
    response: z.array(transcriptEventSchema),
  },
  getEventContent: {
    method: 'GET',
    path: '/sessions/:id/events/:seq/content',
    response: z.object({ text: z.string() }),
  },
} as const;
