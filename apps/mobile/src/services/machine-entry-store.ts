import type { QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { type ReachabilityStore, selectReachability } from '../stores/reachability-store';
import { selectActiveServers, type Server, type ServerStore } from '../stores/server-store';
import type { FleetSnapshot } from './fleet-snapshot';
import { listMachineEntries, type MachineEntry } from './machine-entries';
import { getFleetQueryKey } from './query-keys';

/** Updates within this time, such as the answers of many servers, cause one render. */
const BATCH_DELAY_MS = 50;

interface MachineEntryStoreOptions {
  queryClient: QueryClient;
  serverStore: ServerStore;
  reachabilityStore: ReachabilityStore;
}

/** A read-only view of the query cache and the reachability store. An unchanged server keeps its entries. */
export function createMachineEntryStore({
  queryClient,
  serverStore,
  reachabilityStore,
}: MachineEntryStoreOptions) {
  const machineEntryStore = createStore<{ entries: MachineEntry[] }>(() => ({ entries: [] }));
  const previousResults = new WeakMap<Server, { inputs: object; entries: MachineEntry[] }>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function getServerEntries(server: Server): MachineEntry[] {
    const snapshot = queryClient.getQueryData<FleetSnapshot>(getFleetQueryKey(server.id));
    const reachability = selectReachability(reachabilityStore.getState(), server.id);
    const inputs = { snapshot, ...reachability };
    const previous = previousResults.get(server);
    if (previous && shallow(previous.inputs, inputs)) return previous.entries;

    const entries = listMachineEntries({ server, reachability, machines: [], sessions: [], ...snapshot });
    previousResults.set(server, { inputs, entries });
    return entries;
  }

  function updateEntries(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    const entries = selectActiveServers(serverStore.getState()).flatMap(getServerEntries);
    if (!shallow(entries, machineEntryStore.getState().entries)) machineEntryStore.setState({ entries });
  }

  function scheduleUpdate(): void {
    batchTimer ??= setTimeout(updateEntries, BATCH_DELAY_MS);
  }

  /** Returns the function that stops the updates. */
  function startEntryUpdates(): () => void {
    const unsubscribeFunctions = [
      serverStore.subscribe(updateEntries),
      reachabilityStore.subscribe(scheduleUpdate),
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && shallow(query.queryKey, getFleetQueryKey(query.queryKey[0])))
          scheduleUpdate();
      }),
    ];
    updateEntries();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(batchTimer);
    };
  }

  return { machineEntryStore, startEntryUpdates };
}
