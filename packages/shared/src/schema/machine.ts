import * as z from 'zod';

import { emptyResponseSchema, idSchema, timestampSchema } from './primitives';

export const networkInterfaceSchema = z.object({
  macAddress: z.string(),
  /** IPv4 network in CIDR notation, such as `192.168.1.0/24`. */
  subnet: z.string(),
});
export type NetworkInterface = z.infer<typeof networkInterfaceSchema>;

export const machineSchema = z.object({
  id: idSchema,
  hostname: z.string(),
  os: z.enum(['mac', 'linux', 'pi']),
  online: z.boolean(),
  wakeSupported: z.boolean(),
  lastSeenAt: timestampSchema,
  networkInterfaces: z.array(networkInterfaceSchema),
});
export type Machine = z.infer<typeof machineSchema>;

const wakeRequestSchema = z.object({ macAddresses: z.array(z.mac()).min(1).max(16) });

export const MACHINE_ENDPOINTS = {
  listMachines: { method: 'GET', path: '/machines', response: z.array(machineSchema) },
  wakeMachine: {
    method: 'POST',
    path: '/machines/:id/wake',
    body: wakeRequestSchema,
    status: 202,
    response: emptyResponseSchema,
  },
} as const;
