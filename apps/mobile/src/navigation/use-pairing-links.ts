import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { DeepLinks } from '../platform/device';
import { usePlatformAdapters } from '../platform/platform-adapters';
import { isPairingLink } from '../services/pairing-link';
import type { RootStackParamList } from './routes';

/** The navigator mounts again after an error, and the launch link must not open a second time. */
const sourcesWithHandledInitialUrl = new WeakSet<DeepLinks>();

/** Opens Add server for a `pennant://pair` link. Nothing is sent until the user confirms there. */
export function usePairingLinks(navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>): void {
  const { deepLinks } = usePlatformAdapters();

  useEffect(() => {
    function openLink(url: string | null) {
      if (url !== null && isPairingLink(url)) {
        navigationRef.navigate('AddServer', { pairingLink: url });
      }
    }

    if (!sourcesWithHandledInitialUrl.has(deepLinks)) {
      sourcesWithHandledInitialUrl.add(deepLinks);
      void deepLinks.getInitialUrl().then(openLink);
    }
    return deepLinks.subscribe(openLink);
  }, [deepLinks, navigationRef]);
}
