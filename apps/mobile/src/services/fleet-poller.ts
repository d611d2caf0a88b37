import { type QueryClient, queryOptions } from '@tanstack/react-query';

import {
  type ReachabilityStore,
  recordPollFailure,
  recordPollSuccess,
  selectPollIntervalMs,
  selectReachability,
} from '../stores/reachability-store';
import type { FleetSnapshot } from './fleet-snapshot';
import type { OfflineCache } from './offline-cache';
import { getFleetQueryKey } from './query-keys';
import { isUnreachableError, RequestError } from './request-error';
import type { ServerConnection } from './server-connection';
import type { SessionCache } from './session-cache';

const RECONNECT_DELAY_MS = 1_000;

interface FleetPollerOptions {
  serverId: string;
  connection: ServerConnection;
  queryClient: QueryClient;
  sessionCache: SessionCache;
  offlineCache: OfflineCache;
  reachabilityStore: ReachabilityStore;
}

/**
 * Keeps one server's fleet current. Each successful poll also reconnects a dropped socket, so the socket
 * follows the poll's backoff. The timer is our own because each socket update would restart
 * react-query's `refetchInterval`, and a busy server would never be polled.
 */
export function createFleetPoller(options: FleetPollerOptions) {
  const { serverId, connection, queryClient, sessionCache, offlineCache, reachabilityStore } = options;
  const { realtimeChannel } = connection;
  const queryKey = getFleetQueryKey(serverId);
  let isRunning = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function fetchSnapshot(signal: AbortSignal): Promise<FleetSnapshot> {
    try {
      const [machines, sessions] = await Promise.all([
        connection.request('listMachines', {}, { signal }),
        connection.request('listSessions', {}, { signal }),
      ]);
      if (!signal.aborted) handlePollSuccess();
      return { machines, sessions };
    } catch (error) {
      if (!signal.aborted) handlePollFailure(error);
      throw error;
    }
  }

  function handlePollSuccess(): void {
    const wasUnreachable =
      selectReachability(reachabilityStore.getState(), serverId).status === 'unreachable';
    recordPollSuccess(reachabilityStore, serverId);
    if (wasUnreachable)
      void queryClient.invalidateQueries({ queryKey: [serverId] }, { cancelRefetch: false });
    // A failure here is the identity check's, which the next poll repeats and reports.
    if (!realtimeChannel.isConnected) connection.connectSocket().catch(() => undefined);
  }

  function handlePollFailure(error: unknown): void {
    const requestError = error instanceof RequestError ? error : new RequestError('refused', String(error));
    recordPollFailure(reachabilityStore, serverId, requestError);
    if (isUnreachableError(requestError)) connection.close();
  }

  const fleetQueryOptions = queryOptions({
    queryKey,
    queryFn: ({ signal }) => sessionCache.mergePoll(serverId, () => fetchSnapshot(signal)),
    // Components only read this query.
    enabled: false,
    // The poller stops itself in the background, so react-query must not also pause it.
    networkMode: 'always',
    structuralSharing: false,
    gcTime: Infinity,
    ...offlineCache.getQueryOptions<FleetSnapshot>(queryKey, { isPinned: true }),
  });

  function schedulePoll(delayMs: number): void {
    clearTimeout(pollTimer);
    if (isRunning) pollTimer = setTimeout(pollServer, delayMs);
  }

  /** Never rejects: the outcome is in the reachability store. Joins a poll that is in flight. */
  async function pollServer(): Promise<void> {
    if (!isRunning) return;
    await queryClient.query(fleetQueryOptions).catch(() => undefined);
    schedulePoll(selectPollIntervalMs(reachabilityStore.getState(), serverId));
  }

  realtimeChannel.subscribe('session', (session) => sessionCache.applySession(serverId, session));
  realtimeChannel.subscribe('permission', (permission) => sessionCache.applyPermission(serverId, permission));
  realtimeChannel.subscribe('question', (question) => sessionCache.applyQuestion(serverId, question));
  realtimeChannel.subscribe('disconnect', () => schedulePoll(RECONNECT_DELAY_MS));

  return {
    fleetQueryOptions,
    pollServer,

    startPolling(): void {
      if (isRunning) return;
      isRunning = true;
      void pollServer();
    },

    stopPolling(): void {
      isRunning = false;
      clearTimeout(pollTimer);
      void queryClient.cancelQueries({ queryKey });
      connection.close();
    },
  };
}

export type FleetPoller = ReturnType<typeof createFleetPoller>;
