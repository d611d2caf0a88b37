import { ApiError } from '@pennant/shared';

import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

/** A device that could register another's id would receive that device's notifications. */
function getOwnDeviceId({ params, deviceId }: { params: { deviceId: string }; deviceId: string }): string {
  if (params.deviceId !== deviceId) {
    throw new ApiError(
      'invalid_request',
      `deviceId must be ${JSON.stringify(deviceId)}, the id of the token's device, received ${JSON.stringify(params.deviceId)}`,
    );
  }
  return deviceId;
}

export function createPushRoutes({ push }: Services): Route[] {
  return [
    defineRoute('getPushStatus', ({ deviceId }) => push.getStatus(deviceId)),
    defineRoute('registerPushDevice', (request) =>
      push.registerDevice(getOwnDeviceId(request), request.body),
    ),
    defineRoute('unregisterPushDevice', (request) => push.unregisterDevice(getOwnDeviceId(request))),
    defineRoute('sendTestPush', (request) => push.sendTestPush(getOwnDeviceId(request))),
  ];
}
