import { MAX_ATTACHMENT_BYTES, MAX_JSON_BODY_BYTES } from '@pennant/shared';
import * as z from 'zod';

import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';
import { parseInput } from '../validation';

const seqSchema = z.coerce.number().int().min(1);
/** Base64 takes four characters for every three bytes. */
const MAX_UPLOAD_BODY_BYTES = Math.ceil((MAX_ATTACHMENT_BYTES * 4) / 3) + MAX_JSON_BODY_BYTES;

export function createTranscriptRoutes(services: Services): Route[] {
  const { sessions, transcripts, messages, messageQueue, attachments } = services;
  return [
    defineRoute('listEvents', ({ params, query }) =>
      transcripts.listEvents(sessions.getRow(params.id).id, query),
    ),
    defineRoute('getEventContent', ({ params }) => ({
      text: transcripts.getEventText(params.id, parseInput(seqSchema, params.seq, 'seq')),
    })),
    defineRoute(
      'sendMessage',
      ({ params, body, requestId }) => messages.sendMessage(params.id, body, requestId),
      { isIdempotent: true },
    ),
    defineRoute('listQueuedMessages', ({ params }) =>
      messageQueue.listQueuedMessages(sessions.getRow(params.id).id),
    ),
    defineRoute('cancelQueuedMessage', ({ params }) =>
      messageQueue.cancelMessage(params.id, params.messageId),
    ),
    defineRoute(
      'runShellCommand',
      ({ params, body, requestId }) => messages.runShellCommand(params.id, body.command, requestId),
      { isIdempotent: true },
    ),
    defineRoute('uploadAttachment', ({ body }) => attachments.saveAttachment(body.base64Data), {
      maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
    }),
    defineRoute('getAttachment', ({ params }) => attachments.readAttachment(params.id)),
  ];
}
