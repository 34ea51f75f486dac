import type { KeyValueStore, StorageInstances } from '@/lib/persistence/keyValueStore';

function createPrefixedStore(prefix: string): KeyValueStore {
  return {
    getString: (key) => localStorage.getItem(prefix + key),
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    eraseAll() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(prefix)) localStorage.removeItem(key);
      }
    },
  };
}

export function createBrowserStorage(): StorageInstances {
  return {
    primary: createPrefixedStore('evenswell.primary.'),
    replica: createPrefixedStore('evenswell.replica.'),
  };
}
