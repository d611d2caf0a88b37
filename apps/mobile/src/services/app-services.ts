import type { EndpointName, EndpointRequest } from '@pennant/shared';
import { QueryClient } from '@tanstack/react-query';

import type { PlatformAdapters } from '../platform/platform-adapters';
import { createDraftStore } from '../stores/draft-store';
import { createReachabilityStore } from '../stores/reachability-store';
import { createServerStore } from '../stores/server-store';
import { createSettingsStore } from '../stores/settings-store';
import { createApiClient, type RequestOptions, type RequestTarget } from './api-client';
import { createCredentialStorage } from './credentials';
import type { DemoBackendFactory } from './demo-backend';
import { createMachineEntryStore } from './machine-entry-store';
import { createOfflineCache } from './offline-cache';
import { createPushService } from './push/push-service';
import { createServerPool } from './server-pool';
import { createServerRegistry } from './server-registry';
import { createSessionCache } from './session-cache';
import { NETWORK_TRANSPORT, type Transport } from './transport';

interface AppServicesOptions {
  platformAdapters: PlatformAdapters;
  createDemoBackend: DemoBackendFactory;
  networkTransport?: Transport;
}

/** Builds the data layer. It needs no UI, and it polls nothing until `start` is called. */
export function createAppServices({
  platformAdapters,
  createDemoBackend,
  networkTransport = NETWORK_TRANSPORT,
}: AppServicesOptions) {
  const storage = platformAdapters.keyValueStorage;
  const serverStore = createServerStore(storage);
  const settingsStore = createSettingsStore(storage);
  const draftStore = createDraftStore(storage);
  const reachabilityStore = createReachabilityStore(storage);
  const credentialStorage = createCredentialStorage(platformAdapters.secureStorage);

  const apiClient = createApiClient({
    getTimeoutMs: () => settingsStore.getState().requestTimeoutSec * 1000,
    classifyNetworkFailure: platformAdapters.classifyNetworkFailure,
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      // A retry would multiply the user's timeout setting.
      queries: { retry: false },
      // An action is sent or fails at once. It is never held back until the next return to the foreground.
      mutations: { networkMode: 'always' },
    },
  });
  const sessionCache = createSessionCache(queryClient);
  const offlineCache = createOfflineCache({
    storage,
    queryClient,
    isSavedServer: (serverId) => serverStore.getState().savedServers.some(({ id }) => id === serverId),
  });

  const serverRegistry = createServerRegistry({
    serverStore,
    draftStore,
    credentialStorage,
    networkTransport,
    createDemoBackend,
    onServerUpdated: (serverId) => serverPool.restartServer(serverId),
    onServerRemoved: (serverId) => serverPool.deleteServer(serverId),
  });
  const serverPool = createServerPool({
    apiClient,
    queryClient,
    sessionCache,
    offlineCache,
    serverStore,
    reachabilityStore,
    credentialStorage,
    resolveServer: serverRegistry.resolveServer,
  });

  const { machineEntryStore, startEntryUpdates } = createMachineEntryStore({
    queryClient,
    serverStore,
    reachabilityStore,
  });

  function sendRequest<Name extends EndpointName>(
    serverId: string,
    name: Name,
    request: EndpointRequest<Name>,
    options?: RequestOptions,
  ) {
    return serverPool.getEntry(serverId).connection.request(name, request, options);
  }

  const push = createPushService({
    gateway: platformAdapters.pushGateway,
    serverStore,
    request: sendRequest,
    findServerByMachineId: serverRegistry.findServerByMachineId,
    isAppLockEnabled: () => settingsStore.getState().isAppLockEnabled,
  });

  /** Returns the function that stops every poll and socket. */
  function start(): () => void {
    // The pool goes first, because starting a poll restores that server's fleet from the offline cache.
    const stopServerPool = serverPool.start();
    const stopEntryUpdates = startEntryUpdates();
    const stopPush = push.start();
    return () => {
      stopServerPool();
      stopEntryUpdates();
      stopPush();
    };
  }

  return {
    platformAdapters,
    queryClient,
    serverStore,
    settingsStore,
    draftStore,
    reachabilityStore,
    sessionCache,
    offlineCache,
    serverRegistry,
    machineEntryStore,
    push,
    start,
    request: sendRequest,

    /** For an address that the user has just entered, which has no saved `machineId` to check. */
    requestUnsavedServer: <Name extends EndpointName>(
      target: Pick<RequestTarget, 'baseUrl' | 'token' | 'headers'>,
      name: Name,
      request: EndpointRequest<Name>,
      options?: RequestOptions,
    ) =>
      apiClient.callEndpoint(
        { ...target, httpAdapter: networkTransport.httpAdapter },
        name,
        request,
        options,
      ),

    refreshServer: (serverId: string) => serverPool.getEntry(serverId).poller.pollServer(),
    getFleetQueryOptions: (serverId: string) => serverPool.getEntry(serverId).poller.fleetQueryOptions,
    getRealtimeChannel: (serverId: string) => serverPool.getEntry(serverId).connection.realtimeChannel,
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
