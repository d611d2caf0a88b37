import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Server } from '../stores/server-store';
import { showToast } from '../stores/toast-store';
import { useAppServices } from './use-app-services';
import { useServerStatus } from './use-server-status';

/** Revokes this device's token if the server answers, and removes the server from the phone either way. */
export function useDeleteServer(server: Server) {
  const { id: serverId, name } = server;
  const { t } = useTranslation('settings');
  const services = useAppServices();
  const status = useServerStatus(serverId);

  /** Resolves to true if the server no longer accepts the token. */
  async function tryRevokeToken(): Promise<boolean> {
    if (status === 'unauthorized') return true;
    if (status === 'offline') return false;
    try {
      const devices = await services.request(serverId, 'listDevices', {});
      const currentDevice = devices.find((device) => device.isCurrent);
      if (!currentDevice) return false;
      await services.request(serverId, 'revokeDevice', { params: { id: currentDevice.id } });
      return true;
    } catch {
      return false;
    }
  }

  /** Revoking the token also ends the server's pushes, so a failure here is not reported. */
  async function tryDisablePush(): Promise<void> {
    if (status !== 'online') return;
    await services.push.disablePush(server).catch(() => undefined);
  }

  return useMutation({
    async mutationFn() {
      await tryDisablePush();
      await services.platformAdapters.pushGateway.unregister(server.machineId);
      const isRevoked = await tryRevokeToken();
      await services.serverRegistry.removeServer(serverId);
      showToast(
        t(isRevoked ? 'delete.done' : 'delete.doneNotRevoked', { name }),
        isRevoked ? 'success' : 'error',
      );
    },
  });
}
