import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { deleteReachability, type ReachabilityStore } from '../stores/reachability-store';
import { selectActiveServers, type Server, type ServerStore } from '../stores/server-store';
import type { ApiClient } from './api-client';
import type { CredentialStorage } from './credentials';
import { createFleetPoller, type FleetPoller } from './fleet-poller';
import type { OfflineCache } from './offline-cache';
import { ServerConnection } from './server-connection';
import type { SessionCache } from './session-cache';
import type { Transport } from './transport';

interface ServerPoolOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  sessionCache: SessionCache;
  offlineCache: OfflineCache;
  serverStore: ServerStore;
  reachabilityStore: ReachabilityStore;
  credentialStorage: CredentialStorage;
  resolveServer: (serverId: string) => { server: Server; transport: Transport };
}

/** Holds a connection and a poller for each server, and runs the active servers' in the foreground only. */
export function createServerPool(options: ServerPoolOptions) {
  const { apiClient, queryClient, offlineCache, serverStore, reachabilityStore } = options;
  const entries = new Map<string, { connection: ServerConnection; poller: FleetPoller }>();
  let isInForeground = false;

  function createEntry(serverId: string) {
    const connection = new ServerConnection({
      apiClient,
      resolveServer: () => options.resolveServer(serverId),
      readCredentials: () => options.credentialStorage.readCredentials(serverId),
      isInForeground: () => isInForeground,
    });
    return { connection, poller: createFleetPoller({ ...options, serverId, connection }) };
  }

  function getEntry(serverId: string) {
    const entry = entries.get(serverId) ?? createEntry(serverId);
    entries.set(serverId, entry);
    return entry;
  }

  function syncPollers(): void {
    const polledIds = isInForeground ? selectActiveServers(serverStore.getState()).map(({ id }) => id) : [];
    for (const [serverId, { poller }] of entries) {
      if (!polledIds.includes(serverId)) poller.stopPolling();
    }
    polledIds.forEach((serverId) => getEntry(serverId).poller.startPolling());
  }

  function setForeground(isForeground: boolean): void {
    isInForeground = isForeground;
    syncPollers();
    if (!isForeground) offlineCache.flushWrites();
  }

  /** `inactive` is iOS's state under a system dialog, where the app is still visible. */
  function handleAppState(appState: AppStateStatus): void {
    const isForeground = appState !== 'background';
    setForeground(isForeground);
    // Being unfocused stops the intervals. Being offline also holds back invalidated and new queries.
    focusManager.setFocused(isForeground);
    onlineManager.setOnline(isForeground);
  }

  serverStore.subscribe(syncPollers);

  return {
    getEntry,

    /** Returns the function that stops every poll and socket. */
    start(): () => void {
      handleAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', handleAppState);
      return () => {
        subscription.remove();
        setForeground(false);
      };
    },

    restartServer(serverId: string): void {
      getEntry(serverId).poller.stopPolling();
      syncPollers();
    },

    deleteServer(serverId: string): void {
      entries.get(serverId)?.poller.stopPolling();
      entries.delete(serverId);
      queryClient.removeQueries({ queryKey: [serverId] });
      offlineCache.deleteServerEntries(serverId);
      deleteReachability(reachabilityStore, serverId);
    },
  };
}
