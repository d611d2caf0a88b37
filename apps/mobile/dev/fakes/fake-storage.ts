import type { KeyValueStorage, SecureStorage } from '../../src/platform/storage';

export function createInMemoryKeyValueStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: (key) => valueByKey.get(key) ?? null,
    setItem: (key, value) => void valueByKey.set(key, value),
    removeItem: (key) => void valueByKey.delete(key),
    getAllKeys: () => [...valueByKey.keys()],
  };
}

export interface FakeSecureStorage extends SecureStorage {
  getAllKeys(): string[];
}

export function createFakeSecureStorage(backingStorage: KeyValueStorage): FakeSecureStorage {
  return {
    getItem: async (key) => backingStorage.getItem(key),
    setItem: async (key, value) => backingStorage.setItem(key, value),
    removeItem: async (key) => backingStorage.removeItem(key),
    getAllKeys: () => backingStorage.getAllKeys(),
  };
}
