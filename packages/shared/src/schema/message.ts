import * as z from 'zod';

import { attachmentIdsSchema, attachmentSchema } from './attachment';
import { emptyResponseSchema, idSchema, textSchema, timestampSchema } from './primitives';

export const messageRequestSchema = z.object({
  text: textSchema,
  attachmentIds: attachmentIdsSchema.optional(),
});
export type MessageRequest = z.infer<typeof messageRequestSchema>;

/** A stored follow-up. It becomes a `user` transcript event when the agent receives it. */
export const queuedMessageSchema = z.object({
  id: idSchema,
  text: z.string(),
  attachments: z.array(attachmentSchema),
  createdAt: timestampSchema,
});
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

const shellRequestSchema = z.object({ command: textSchema });

export const MESSAGE_ENDPOINTS = {
  sendMessage: {
    method: 'POST',
    path: '/sessions/:id/messages',
    body: messageRequestSchema,
    status: 202,
    response: queuedMessageSchema,
  },
  listQueuedMessages: {
    method: 'GET',
    path: '/sessions/:id/messages',
    response: z.array(queuedMessageSchema),
  },
  cancelQueuedMessage: {
    method: 'DELETE',
    path: '/sessions/:id/messages/:messageId',
    status: 204,
    response: emptyResponseSchema,
  },
  runShellCommand: {
    method: 'POST',
    path: '/sessions/:id/shell',
    body: shellRequestSchema,
    status: 202,
    response: emptyResponseSchema,
  },
} as const;
