import * as z from 'zod';

import { MAX_ATTACHMENT_COUNT } from '../limits';
import { idSchema } from './primitives';

export const imageMediaTypeSchema = z.enum(['image/png', 'image/jpeg', 'image/gif', 'image/webp']);
export type ImageMediaType = z.infer<typeof imageMediaTypeSchema>;

export const attachmentSchema = z.object({ id: idSchema, mediaType: imageMediaTypeSchema });
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentIdsSchema = z.array(idSchema).max(MAX_ATTACHMENT_COUNT);

/** Base64 in JSON, so that the upload is the one JSON body allowed past `MAX_JSON_BODY_BYTES`. */
const attachmentUploadSchema = z.object({ base64Data: z.string().min(1) });

export const ATTACHMENT_ENDPOINTS = {
  uploadAttachment: {
    method: 'POST',
    path: '/attachments',
    body: attachmentUploadSchema,
    status: 201,
    response: attachmentSchema,
  },
  getAttachment: {
    method: 'GET',
    path: '/attachments/:id',
    response: attachmentSchema.extend(attachmentUploadSchema.shape),
  },
} as const;
