import { QueryClient } from '@tanstack/react-query';

import { createInMemoryKeyValueStorage } from '../../dev/fakes/fake-storage';
import { createOfflineCache, MAX_OFFLINE_ENTRY_COUNT, MAX_OFFLINE_ENTRY_LENGTH } from './offline-cache';

function createCache(storage = createInMemoryKeyValueStorage()) {
  const queryClient = new QueryClient();
  const offlineCache = createOfflineCache({ storage, queryClient, isSavedServer: () => true });

  async function storeData(name, data, storagePolicy?) {
    const queryKey = ['studio', name];
    await queryClient.query({
      queryKey,
      queryFn: () => data,
      ...offlineCache.getQueryOptions(queryKey, storagePolicy),
    });
    await jest.advanceTimersByTimeAsync(1_000);
  }
  function readEntry(name) {
    const { initialData, initialDataUpdatedAt } = offlineCache.getQueryOptions(['studio', name]);
    return { data: initialData(), updatedAt: initialDataUpdatedAt() };
  }
  return { storage, queryClient, offlineCache, storeData, readEntry };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores the data and its age after a restart', async () => {
  const { storage, storeData } = createCache();
  const updatedAt = Date.now();
  await storeData('note', { title: 'Money rounding' });

  expect(createCache(storage).readEntry('note')).toEqual({ data: { title: 'Money rounding' }, updatedAt });
});

test('stores nothing of a query that has not opted in', async () => {
  const { storage, queryClient } = createCache();

  queryClient.setQueryData(['studio', 'devices'], ['Test phone']);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(storage.getAllKeys()).toEqual([]);
});

test('stores only what selectStoredData returns', async () => {
  const { storeData, readEntry } = createCache();

  await storeData('events', [1, 2, 3], { selectStoredData: (events) => events.slice(-2) });

  expect(readEntry('events').data).toEqual([2, 3]);
});

test('lists the stored data of one endpoint', async () => {
  const { offlineCache, storeData } = createCache();
  await storeData('getNote', 'note');
  await storeData('getSession', 'session');

  expect(offlineCache.listStoredData('studio', 'getNote').map(({ data }) => data)).toEqual(['note']);
});

test('does not store an entry past the length limit', async () => {
  const { storeData, readEntry } = createCache();

  await storeData('note', 'x'.repeat(MAX_OFFLINE_ENTRY_LENGTH));

  expect(readEntry('note').data).toBeUndefined();
});

test('evicts the least recently updated entry that is not pinned', async () => {
  const { storeData, readEntry } = createCache();
  await storeData('fleet', 'fleet', { isPinned: true });

  for (let index = 0; index < MAX_OFFLINE_ENTRY_COUNT; index += 1) await storeData(`note-${index}`, index);

  expect(['fleet', 'note-0', 'note-1'].map((name) => readEntry(name).data)).toEqual(['fleet', undefined, 1]);
});
