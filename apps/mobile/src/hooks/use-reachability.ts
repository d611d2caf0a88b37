import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Reachability, selectReachability } from '../stores/reachability-store';
import { useAppServices } from './use-app-services';

export function useReachability(serverId: string): Reachability {
  return useStore(
    useAppServices().reachabilityStore,
    useShallow((state) => selectReachability(state, serverId)),
  );
}
