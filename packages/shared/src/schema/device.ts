import * as z from 'zod';

import { emptyResponseSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const identitySchema = z.object({ service: z.literal('pennant'), machineId: idSchema });

const healthSchema = identitySchema.extend({ version: z.string(), apiVersion: z.int() });

export const pairRequestSchema = z.object({
  pairingCode: idSchema,
  deviceId: idSchema,
  deviceName: nameSchema,
});
export type PairRequest = z.infer<typeof pairRequestSchema>;

/** The holder of one access token. */
export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema.nullable(),
  /** True for the device whose token made the request. */
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const DEVICE_ENDPOINTS = {
  getIdentity: { method: 'GET', path: '/identity', response: identitySchema },
  getHealth: { method: 'GET', path: '/health', response: healthSchema },
  pairDevice: {
    method: 'POST',
    path: '/pair',
    body: pairRequestSchema,
    response: z.object({ token: z.string() }),
  },
  listDevices: { method: 'GET', path: '/devices', response: z.array(deviceSchema) },
  revokeDevice: { method: 'DELETE', path: '/devices/:id', status: 204, response: emptyResponseSchema },
} as const;
