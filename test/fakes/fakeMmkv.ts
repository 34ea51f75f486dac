import type { MmkvInstance, MmkvLibrary, MmkvLoader } from '@/platform/storage/mmkvStorage';

const MEMORY_PAGE_LENGTH = 16 * 1024;

/**
 * Follows the source of react-native-mmkv-storage: the file is append-only, `clearStore` leaves the
 * bytes of its first memory page, and a write returns true whatever it did.
 */
export function createFakeMmkv() {
  const faults = { bindingsMissing: false, instanceMissing: false, writesDropped: false };
  const files = new Map<string, { values: Map<string, string>; content: string; offset: number }>();

  function openInstance(instanceId: string): MmkvInstance {
    const file = files.get(instanceId) ?? { values: new Map(), content: '', offset: 0 };
    files.set(instanceId, file);
    return {
      getString: (key) => (faults.instanceMissing ? undefined : (file.values.get(key) ?? null)),
      setString(key, value) {
        if (faults.writesDropped) return true;
        const endOffset = file.offset + value.length;
        file.content = file.content.slice(0, file.offset) + value + file.content.slice(endOffset);
        file.offset = endOffset;
        file.values.set(key, value);
        return true;
      },
      removeItem(key) {
        file.values.delete(key);
        return true;
      },
      clearStore() {
        file.values.clear();
        file.content = file.content.slice(0, MEMORY_PAGE_LENGTH);
        file.offset = 0;
        return true;
      },
    };
  }

  class MMKVLoader implements MmkvLoader {
    instanceId = 'default';

    withInstanceID(instanceId: string) {
      this.instanceId = instanceId;
      return this;
    }

    disableIndexing() {
      return this;
    }

    initialize() {
      if (faults.bindingsMissing) throw new Error('MMKVStorage bindings not installed');
      return openInstance(this.instanceId);
    }
  }

  const library: MmkvLibrary = { MMKVLoader };
  return {
    library,
    faults,
    getFileContents: () => [...files.values()].map((file) => file.content),
  };
}
