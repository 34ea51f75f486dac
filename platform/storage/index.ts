import { MMKVLoader } from 'react-native-mmkv-storage';

import type { StorageInstances } from '@/lib/persistence/keyValueStore';

import { createMmkvStorage } from './mmkvStorage';

export function createDeviceStorage(): StorageInstances {
  return createMmkvStorage({ MMKVLoader });
}
