import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../platform/storage';

/** Stored beside each state. Increment it, and add a `migrate` option, when a stored shape changes. */
const STORE_FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  name: string;
  storage: KeyValueStorage;
  initialState: State;
  /** Selects what survives a restart. Defaults to the whole state. */
  selectStoredState?: (state: State) => Partial<State>;
}

/** The storage is synchronous, so the returned store already holds the stored state. */
export function createPersistedStore<State>({
  name,
  storage,
  initialState,
  selectStoredState = (state) => state,
}: PersistedStoreOptions<State>): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name,
      version: STORE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: selectStoredState,
    }),
  );
}

export function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  const { [omittedKey]: _omittedValue, ...otherEntries } = record;
  return otherEntries;
}
