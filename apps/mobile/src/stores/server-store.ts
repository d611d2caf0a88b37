import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore } from './create-persisted-store';

/** The token and extra headers are not here: they are in secure storage. */
export interface Server {
  id: string;
  name: string;
  /** May include a sub-path. Has no trailing slash. */
  baseUrl: string;
  machineId: string;
  isDemo: boolean;
}

interface ServerState {
  savedServers: Server[];
  demoServers: Server[];
  isDemoActive: boolean;
}

export function createServerStore(storage: KeyValueStorage) {
  return createPersistedStore<ServerState>({
    name: 'servers',
    storage,
    initialState: { savedServers: [], demoServers: [], isDemoActive: false },
    selectStoredState: ({ savedServers, isDemoActive }) => ({ savedServers, isDemoActive }),
  });
}

export type ServerStore = ReturnType<typeof createServerStore>;

/** The demo's servers or the saved ones, never both. */
export function selectActiveServers(state: ServerState): Server[] {
  return state.isDemoActive ? state.demoServers : state.savedServers;
}

export function findServer(state: ServerState, serverId: string): Server | undefined {
  return [...state.savedServers, ...state.demoServers].find((server) => server.id === serverId);
}
