import type { MMKVInstance } from 'react-native-mmkv-storage';

import type { KeyValueStore, StorageInstances } from '@/lib/persistence/keyValueStore';

export type MmkvInstance = Pick<
  MMKVInstance,
  'getString' | 'setString' | 'removeItem' | 'clearStore'
>;
export type MmkvLoader = {
  withInstanceID(instanceId: string): MmkvLoader;
  disableIndexing(): MmkvLoader;
  initialize(): MmkvInstance;
};
export type MmkvLibrary = { MMKVLoader: new () => MmkvLoader };

const FILLER_KEY = 'filler';
/** `clearStore` truncates the file to one memory page (4 or 16 KB) and leaves that page's bytes. */
const FILLER_LENGTH = 64 * 1024;

function createMmkvStore(library: MmkvLibrary, instanceId: string): KeyValueStore {
  let instance: MmkvInstance | undefined;

  // Opened on first use, so that a failure reaches the load, which can be retried. With indexing
  // on, every new key would also rewrite an index of all keys.
  function getInstance(): MmkvInstance {
    instance ??= new library.MMKVLoader().withInstanceID(instanceId).disableIndexing().initialize();
    return instance;
  }

  function getString(key: string): string | null {
    const value = getInstance().getString(key);
    if (value === undefined) throw new Error(`MMKV instance "${instanceId}" is not loaded`);
    return value;
  }

  // The library returns true whatever a write did, so callers read the value back instead.
  return {
    getString,
    setString(key, value) {
      getInstance().setString(key, value);
    },
    removeKey(key) {
      getInstance().removeItem(key);
    },
    eraseAll() {
      const filler = '0'.repeat(FILLER_LENGTH);
      getInstance().clearStore();
      getInstance().setString(FILLER_KEY, filler);
      const isOverwritten = getString(FILLER_KEY) === filler;
      getInstance().clearStore();
      if (!isOverwritten) throw new Error(`filler write to MMKV instance "${instanceId}" failed`);
    },
  };
}

export function createMmkvStorage(library: MmkvLibrary): StorageInstances {
  return {
    primary: createMmkvStore(library, 'evenswell.primary'),
    replica: createMmkvStore(library, 'evenswell.replica'),
  };
}
