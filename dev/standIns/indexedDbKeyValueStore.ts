import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/storage/keyValueStore';

/** Uses IndexedDB, because ten years of data exceed the 5 MB quota of localStorage. */
export function createIndexedDbKeyValueStore(): KeyValueStore {
  const store = createStore('weekstone', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
