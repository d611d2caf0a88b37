import type { EndpointName } from '@pennant/shared';
import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, omitKey } from '../stores/create-persisted-store';

/** Part of each entry's key. Increment it when a cached type gains a required field. */
const ENTRY_FORMAT_VERSION = 1;
export const MAX_OFFLINE_ENTRY_COUNT = 200;
export const MAX_OFFLINE_ENTRY_LENGTH = 2_000_000;
const MAX_TOTAL_LENGTH = 16_000_000;
const WRITE_DELAY_MS = 1_000;

interface StoragePolicy<Data> {
  /** Trims the data before it is stored. */
  selectStoredData?: (data: Data) => Data;
  /** A pinned entry is evicted only after every other one. */
  isPinned?: boolean;
}

interface IndexEntry {
  serverId: string;
  length: number;
  updatedAt: number;
  isPinned: boolean;
}

interface OfflineCacheOptions {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  /** False for a demo server or a removed one, whose data must not reach the storage. */
  isSavedServer: (serverId: string) => boolean;
}

const getStorageKey = (queryKey: QueryKey) => `offline.${ENTRY_FORMAT_VERSION}.${hashKey(queryKey)}`;

/** Stores the queries that opt in, one entry each, and evicts the least recently updated. */
export function createOfflineCache({ storage, queryClient, isSavedServer }: OfflineCacheOptions) {
  const indexStore = createPersistedStore<Record<string, IndexEntry>>({
    name: 'offline-index',
    storage,
    initialState: {},
  });
  const changedQueries = new Set<Query>();
  const lastStoredData = new WeakMap<Query, unknown>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteStoredEntry(storageKey: string): void {
    storage.removeItem(storageKey);
    indexStore.setState((index) => omitKey(index, storageKey), true);
  }

  function writeQuery(query: Query): void {
    const serverId = String(query.queryKey[0]);
    const isRemoved = queryClient.getQueryCache().get(query.queryHash) !== query;
    if (isRemoved || !isSavedServer(serverId)) return;

    const storageKey = getStorageKey(query.queryKey);
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const storedEntry = indexStore.getState()[storageKey];
    if (storedEntry && lastStoredData.get(query) === data) {
      indexStore.setState({ [storageKey]: { ...storedEntry, updatedAt } });
      return;
    }

    const { selectStoredData, isPinned = false } = query.meta?.storagePolicy as StoragePolicy<unknown>;
    const json = JSON.stringify(selectStoredData ? selectStoredData(data) : data);
    if (json.length > MAX_OFFLINE_ENTRY_LENGTH) return deleteStoredEntry(storageKey);
    // The index is written first, so that a crash in between cannot leave an entry that nothing deletes.
    indexStore.setState({ [storageKey]: { serverId, length: json.length, updatedAt, isPinned } });
    storage.setItem(storageKey, json);
    lastStoredData.set(query, data);
  }

  function evictEntries(): void {
    const entriesByPriority = Object.entries(indexStore.getState()).sort(
      ([, a], [, b]) => Number(b.isPinned) - Number(a.isPinned) || b.updatedAt - a.updatedAt,
    );
    let totalLength = 0;
    entriesByPriority.forEach(([storageKey, entry], index) => {
      totalLength += entry.length;
      if (index >= MAX_OFFLINE_ENTRY_COUNT || totalLength > MAX_TOTAL_LENGTH) deleteStoredEntry(storageKey);
    });
  }

  function flushWrites(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    changedQueries.forEach(writeQuery);
    changedQueries.clear();
    evictEntries();
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.storagePolicy) {
      changedQueries.add(event.query);
      writeTimer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
    }
  });

  return {
    flushWrites,

    /** Spread the result into a query's options to store its data and to restore it after a restart. */
    getQueryOptions<Data>(queryKey: QueryKey, storagePolicy: StoragePolicy<Data> = {}) {
      return {
        meta: { storagePolicy },
        initialData: (): Data | undefined => {
          const json = storage.getItem(getStorageKey(queryKey));
          return json === null ? undefined : JSON.parse(json);
        },
        initialDataUpdatedAt: () => indexStore.getState()[getStorageKey(queryKey)]?.updatedAt,
      };
    },

    /** Every stored response of one endpoint, whatever its request was. */
    listStoredData<Data>(serverId: string, endpointName: EndpointName): { data: Data; updatedAt: number }[] {
      flushWrites();
      // A hashed key is a JSON array, so the prefix is the shorter key without its closing bracket.
      const keyPrefix = getStorageKey([serverId, endpointName]).slice(0, -1);
      return Object.entries(indexStore.getState()).flatMap(([storageKey, { updatedAt }]) => {
        const json = storageKey.startsWith(keyPrefix) ? storage.getItem(storageKey) : null;
        return json === null ? [] : [{ data: JSON.parse(json), updatedAt }];
      });
    },

    /** For data that was deleted on the server. */
    deleteEntry: (queryKey: QueryKey) => deleteStoredEntry(getStorageKey(queryKey)),

    deleteServerEntries(serverId: string): void {
      for (const [storageKey, entry] of Object.entries(indexStore.getState())) {
        if (entry.serverId === serverId) deleteStoredEntry(storageKey);
      }
    },
  };
}

export type OfflineCache = ReturnType<typeof createOfflineCache>;
