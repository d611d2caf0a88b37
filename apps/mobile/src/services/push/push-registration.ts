import type { PushRegistration } from '@pennant/shared';

import { PushSetupError } from '../../platform/push-gateway';
import type { Server } from '../../stores/server-store';
import { RequestError } from '../request-error';
import type { PushDependencies } from './push-dependencies';
import { withTimeout } from './with-timeout';

/** Neither APNs nor a distributor answers while the phone is offline. */
const REGISTRATION_TIMEOUT_MS = 30_000;

/** Keeps this phone's registration and its allowlist entry, on each server. */
export function createPushRegistration({ gateway, request, findServerByMachineId }: PushDependencies) {
  /** A token made on the command line belongs to an id that the server chose, so the server is asked. */
  async function fetchDeviceId(serverId: string): Promise<string> {
    const device = (await request(serverId, 'listDevices', {})).find(({ isCurrent }) => isCurrent);
    if (!device) throw new RequestError('unauthorized', `serverId ${serverId} lists no current device`);
    return device.id;
  }

  async function isAllowlisted(serverId: string, deviceId: string): Promise<boolean> {
    return (await request(serverId, 'getAutonomy', {})).pushAllowlist.includes(deviceId);
  }

  async function setAllowlisted(serverId: string, deviceId: string, isIncluded: boolean): Promise<void> {
    const policy = await request(serverId, 'getAutonomy', {});
    const otherDeviceIds = policy.pushAllowlist.filter((id) => id !== deviceId);
    const pushAllowlist = isIncluded ? [...otherDeviceIds, deviceId] : otherDeviceIds;
    await request(serverId, 'saveAutonomy', { body: { ...policy, pushAllowlist } });
  }

  async function registerDevice({ id, machineId }: Server, deviceId: string, canPrompt: boolean) {
    const { vapidPublicKey } = await request(id, 'getPushStatus', {});
    const registration = await withTimeout(
      gateway.register({ machineId, vapidPublicKey, canPrompt }),
      REGISTRATION_TIMEOUT_MS,
      new PushSetupError('registration_failed', `the registration exceeded ${REGISTRATION_TIMEOUT_MS} ms`),
    );
    await request(id, 'registerPushDevice', { params: { deviceId }, body: registration });
  }

  return {
    async enablePush(server: Server): Promise<void> {
      if (!(await gateway.requestPermission())) {
        throw new PushSetupError('permission_denied', 'the notification permission is denied');
      }
      const deviceId = await fetchDeviceId(server.id);
      await registerDevice(server, deviceId, true);
      await setAllowlisted(server.id, deviceId, true);
    },

    async disablePush(server: Server): Promise<void> {
      const deviceId = await fetchDeviceId(server.id);
      await setAllowlisted(server.id, deviceId, false);
      await request(server.id, 'unregisterPushDevice', { params: { deviceId } });
      await gateway.unregister(server.machineId);
    },

    /** Repairs a registration that changed or that the server dropped. It never turns push on. */
    async refreshRegistration(server: Server): Promise<void> {
      const deviceId = await fetchDeviceId(server.id);
      if (await isAllowlisted(server.id, deviceId)) await registerDevice(server, deviceId, false);
    },

    async saveChangedRegistration(machineId: string, registration: PushRegistration): Promise<void> {
      const server = findServerByMachineId(machineId);
      if (!server) return gateway.unregister(machineId);
      const deviceId = await fetchDeviceId(server.id);
      await request(server.id, 'registerPushDevice', { params: { deviceId }, body: registration });
    },
  };
}
