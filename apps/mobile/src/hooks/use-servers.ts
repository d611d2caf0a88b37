import { useStore } from 'zustand';

import { findServer, selectActiveServers, type Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';

export function useServers(): Server[] {
  return useStore(useAppServices().serverStore, selectActiveServers);
}

/** Undefined once the server is removed. */
export function useServer(serverId: string): Server | undefined {
  return useStore(useAppServices().serverStore, (state) => findServer(state, serverId));
}

export function useIsDemoActive(): boolean {
  return useStore(useAppServices().serverStore, (state) => state.isDemoActive);
}
