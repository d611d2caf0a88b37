import * as z from 'zod';

import { emptyResponseSchema, timestampSchema } from './primitives';

export const pushRegistrationSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), pushToken: z.hex().min(1).max(400) }),
  z.object({
    platform: z.literal('android'),
    endpoint: z.url({ protocol: /^https?$/ }).max(2000),
    keys: z.object({ p256dh: z.string().max(200), auth: z.string().max(200) }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushStatusSchema = z.object({
  /** How this server reaches iOS devices. Android needs no configuration. */
  iosTransport: z.enum(['apns', 'relay']).nullable(),
  vapidPublicKey: z.string(),
  registeredDeviceIds: z.array(z.string()),
  lastDelivery: z.object({ at: timestampSchema, error: z.string().nullable() }).nullable(),
});
export type PushStatus = z.infer<typeof pushStatusSchema>;

export const PUSH_ENDPOINTS = {
  getPushStatus: { method: 'GET', path: '/push/status', response: pushStatusSchema },
  registerPushDevice: {
    method: 'PUT',
    path: '/push/devices/:deviceId',
    body: pushRegistrationSchema,
    response: emptyResponseSchema,
  },
  unregisterPushDevice: { method: 'DELETE', path: '/push/devices/:deviceId', response: emptyResponseSchema },
  sendTestPush: { method: 'POST', path: '/push/devices/:deviceId/test', response: pushStatusSchema },
} as const;
