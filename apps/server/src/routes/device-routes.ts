import { API_VERSION } from '@pennant/shared';

import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';
import { SERVER_VERSION } from '../package-info';

export function createDeviceRoutes({ auth, devices, machineId }: Services): Route[] {
  const identity = { service: 'pennant', machineId } as const;
  return [
    defineRoute('getIdentity', () => identity, { isPublic: true }),
    defineRoute('getHealth', () => ({ ...identity, version: SERVER_VERSION, apiVersion: API_VERSION })),
    defineRoute('pairDevice', ({ body, remoteAddress }) => auth.pairDevice(body, remoteAddress), {
      isPublic: true,
    }),
    defineRoute('listDevices', ({ deviceId }) => devices.listDevices(deviceId)),
    defineRoute('revokeDevice', ({ params }) => devices.revokeDevice(params.id)),
  ];
}
