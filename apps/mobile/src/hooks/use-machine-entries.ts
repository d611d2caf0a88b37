import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listMachineEntries, type MachineEntry } from '../services/machine-entries';
import { UNKNOWN_REACHABILITY } from '../stores/reachability-store';
import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';
import { useReachabilities } from './use-reachability';
import { useServers } from './use-servers';

function useSnapshots(servers: Server[]) {
  const services = useAppServices();
  // `combine` is not used: it copies the sessions that moved in the list, and their rows would render again.
  const queries = useQueries({
    queries: servers.map(({ id }) => ({
      ...services.getFleetQueryOptions(id),
      notifyOnChangeProps: ['data' as const],
    })),
  });
  const selectSnapshots = useShallow((results: typeof queries) => results.map(({ data }) => data));
  return selectSnapshots(queries);
}

/** Every machine of the active servers, with its sessions. A poll that changes nothing causes no render. */
export function useMachineEntries(): MachineEntry[] {
  const servers = useServers();
  const reachabilities = useReachabilities(servers);
  const snapshots = useSnapshots(servers);

  return useMemo(
    () =>
      servers.flatMap((server, index) =>
        listMachineEntries({
          server,
          reachability: reachabilities[index] ?? UNKNOWN_REACHABILITY,
          machines: snapshots[index]?.machines ?? [],
          sessions: snapshots[index]?.sessions ?? [],
        }),
      ),
    [servers, snapshots, reachabilities],
  );
}
