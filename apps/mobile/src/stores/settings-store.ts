import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore } from './create-persisted-store';

export const MIN_REQUEST_TIMEOUT_SEC = 5;
export const MAX_REQUEST_TIMEOUT_SEC = 60;

export interface Settings {
  requestTimeoutSec: number;
  isAppLockEnabled: boolean;
  appearance: 'system' | 'light' | 'dark';
}

export function createSettingsStore(storage: KeyValueStorage) {
  return createPersistedStore<Settings>({
    name: 'settings',
    storage,
    initialState: { requestTimeoutSec: 15, isAppLockEnabled: false, appearance: 'system' },
  });
}
