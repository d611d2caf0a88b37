import type { PushStatus } from '@pennant/shared';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';

export interface PushSettings {
  deviceId: string;
  isAllowlisted: boolean;
  isRegistered: boolean;
  /** Null on iOS when the server has neither an APNs key nor a relay. */
  transport: PushStatus['iosTransport'] | 'unifiedPush';
  lastDelivery: PushStatus['lastDelivery'];
  hasPermission: boolean;
}

/** This phone's push state on `server`. It is read again on a return from the system settings. */
export function usePushSettings(server: Server) {
  const { request, push, queryClient, platformAdapters } = useAppServices();
  const { pushGateway } = platformAdapters;
  const queryKey = [server.id, 'pushSettings'];

  async function fetchSettings(): Promise<PushSettings> {
    const [devices, policy, status, hasPermission] = await Promise.all([
      request(server.id, 'listDevices', {}),
      request(server.id, 'getAutonomy', {}),
      request(server.id, 'getPushStatus', {}),
      pushGateway.hasPermission(),
    ]);
    const deviceId = devices.find(({ isCurrent }) => isCurrent)?.id ?? '';
    const transport = pushGateway.platform === 'ios' ? status.iosTransport : 'unifiedPush';
    return {
      deviceId,
      isAllowlisted: policy.pushAllowlist.includes(deviceId),
      isRegistered: status.registeredDeviceIds.includes(deviceId),
      transport,
      lastDelivery: status.lastDelivery,
      hasPermission,
    };
  }

  const refetchSettings = () => queryClient.invalidateQueries({ queryKey });

  return {
    settingsQuery: useQuery({ queryKey, queryFn: fetchSettings }),
    enableMutation: useMutation({
      // The allowlist is part of the policy, whose changes run in sequence.
      scope: { id: `${server.id}:autonomy` },
      mutationFn: (isEnabled: boolean) => (isEnabled ? push.enablePush(server) : push.disablePush(server)),
      onSettled: refetchSettings,
    }),
    testMutation: useMutation({
      mutationFn: (deviceId: string) => request(server.id, 'sendTestPush', { params: { deviceId } }),
      onSettled: refetchSettings,
    }),
  };
}
