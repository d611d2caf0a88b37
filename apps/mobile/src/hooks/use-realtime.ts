import { useCallback, useSyncExternalStore } from 'react';

import { useAppServices } from './use-app-services';

export function useIsSocketConnected(serverId: string): boolean {
  const channel = useAppServices().getRealtimeChannel(serverId);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromConnect = channel.subscribe('connect', onChange);
      const unsubscribeFromDisconnect = channel.subscribe('disconnect', onChange);
      return () => {
        unsubscribeFromConnect();
        unsubscribeFromDisconnect();
      };
    },
    [channel],
  );
  return useSyncExternalStore(subscribe, () => channel.isConnected);
}
