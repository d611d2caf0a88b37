import type { KeyValueStorage } from '../../../src/platform/storage';

const APP_KEY_PREFIX = 'app:';

/** Backed by localStorage, so that a reload behaves as a cold start. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${APP_KEY_PREFIX}${namespace}:`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function eraseAppStorage(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(APP_KEY_PREFIX)) localStorage.removeItem(key);
  }
}
