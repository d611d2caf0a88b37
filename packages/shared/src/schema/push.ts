import * as z from 'zod';

import { emptyResponseSchema, idSchema, timestampSchema } from './primitives';

export const pushRegistrationSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), pushToken: z.hex().min(1).max(400) }),
  z.object({
    platform: z.literal('android'),
    endpoint: z.url({ protocol: /^https?$/ }).max(2000),
    /** An uncompressed P-256 public key and a 16-byte secret (RFC 8291). */
    keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushStatusSchema = z.object({
  /** How this server reaches iOS devices. Android needs no configuration. */
  iosTransport: z.enum(['apns', 'relay']).nullable(),
  vapidPublicKey: z.string(),
  registeredDeviceIds: z.array(z.string()),
  /** The latest attempt to reach the device that asks. */
  lastDelivery: z.object({ at: timestampSchema, error: z.string().nullable() }).nullable(),
});
export type PushStatus = z.infer<typeof pushStatusSchema>;

/** Holds no token, prompt, file content or address: the app finds the server by `machineId`. */
export const pushPayloadSchema = z.object({
  /** An open string, so that a type from a newer server is shown as plain text. See `PushType`. */
  type: z.string(),
  /** A notification replaces the one with the same id, and a `removal` removes it. */
  notificationId: idSchema,
  machineId: idSchema,
  machineName: z.string(),
  sessionId: idSchema.optional(),
  requestId: idSchema.optional(),
  title: z.string(),
  body: z.string(),
  /** True when `body` is the request's entire `detail`. Otherwise Approve opens the request. */
  showsWholeAction: z.boolean(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export type PushType =
  'permission' | 'question' | 'finished' | 'failed' | 'spend_cap' | 'reply' | 'test' | 'removal';

/** The iOS notification categories, which select the buttons of a permission notification. */
export const PUSH_CATEGORY_IDS = { decide: 'permission_decide', review: 'permission_review' } as const;

export const PUSH_ENDPOINTS = {
  getPushStatus: { method: 'GET', path: '/push/status', response: pushStatusSchema },
  registerPushDevice: {
    method: 'PUT',
    path: '/push/devices/:deviceId',
    body: pushRegistrationSchema,
    status: 204,
    response: emptyResponseSchema,
  },
  unregisterPushDevice: {
    method: 'DELETE',
    path: '/push/devices/:deviceId',
    status: 204,
    response: emptyResponseSchema,
  },
  sendTestPush: { method: 'POST', path: '/push/devices/:deviceId/test', response: pushStatusSchema },
} as const;
