import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../hooks/use-app-services';
import { useIsDemoActive } from '../hooks/use-servers';
import type { RootStackParamList } from './routes';

/** Opens the session of a pressed notification, also when the press launched the app. */
export function useNotificationTarget(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const { push, serverRegistry } = useAppServices();
  const target = useStore(push.targetStore, (state) => state.target);
  const isDemoActive = useIsDemoActive();

  useEffect(() => {
    if (!target) return;
    // A real session is never shown inside the demo. Leaving it runs this effect again.
    if (isDemoActive) return serverRegistry.exitDemo();
    push.targetStore.setState({ target: null });
    navigationRef.navigate('Session', target);
  }, [target, isDemoActive, push, serverRegistry, navigationRef]);
}
