import { replaceEqualDeep, useQueries } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FleetSnapshot } from '../services/fleet-snapshot';
import { type Reachability, selectReachability } from '../stores/reachability-store';
import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';
import { useServers } from './use-servers';

export interface ServerFleet extends FleetSnapshot {
  server: Server;
  reachability: Reachability;
  /** False until the server has answered once on this phone. */
  isLoaded: boolean;
}

const EMPTY_SNAPSHOT: FleetSnapshot = { machines: [], sessions: [] };

function useReachabilities(servers: Server[]): Reachability[] {
  const previous = useRef<Reachability[]>([]);
  return useStore(useAppServices().reachabilityStore, (state) => {
    const reachabilities = servers.map(({ id }) => selectReachability(state, id));
    previous.current = replaceEqualDeep(previous.current, reachabilities);
    return previous.current;
  });
}

/** Every active server's machines and sessions. A poll that changes nothing causes no render. */
export function useFleet(): ServerFleet[] {
  const services = useAppServices();
  const servers = useServers();
  const reachabilities = useReachabilities(servers);
  // `combine` is not used: it copies the sessions that moved in the list, and their rows would render again.
  const queries = useQueries({
    queries: servers.map(({ id }) => ({
      ...services.getFleetQueryOptions(id),
      notifyOnChangeProps: ['data' as const],
    })),
  });
  const snapshots = useShallow((results: typeof queries) => results.map(({ data }) => data))(queries);

  return useMemo(
    () =>
      servers.map((server, index) => ({
        ...(snapshots[index] ?? EMPTY_SNAPSHOT),
        server,
        reachability: reachabilities[index] ?? { status: 'unknown', error: null, lastSeenAt: null },
        isLoaded: snapshots[index] !== undefined,
      })),
    [servers, snapshots, reachabilities],
  );
}
