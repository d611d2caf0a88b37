import { useStore } from 'zustand';

import { selectPollIntervalMs } from '../stores/reachability-store';
import { useAppServices } from './use-app-services';

export function usePollIntervalMs(serverId: string): number {
  return useStore(useAppServices().reachabilityStore, (state) => selectPollIntervalMs(state, serverId));
}
