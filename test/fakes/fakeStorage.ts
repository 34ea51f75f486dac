import type { KeyValueStore, StorageInstances } from '@/lib/persistence/keyValueStore';

export type InstanceName = keyof StorageInstances;
export type RecordedWrite = {
  instance: InstanceName;
  operation: 'setString' | 'removeKey' | 'eraseAll';
  key: string | null;
  value: string | null;
};
export type WriteFailure = {
  /**
   * `throw` and `silent` drop the write, with and without an error. `kill` stands for the end of
   * the process: from that write on, every call to either instance throws.
   */
  mode: 'throw' | 'silent' | 'kill';
  /** Both instances when omitted. */
  instance?: InstanceName;
  /** The matching writes that succeed first. */
  skipCount?: number;
  /** The matching writes that then fail. All of them when omitted. */
  failureCount?: number;
};

/** In-memory `StorageInstances` that record every attempted write and can inject failures. */
export function createFakeStorage() {
  const writes: RecordedWrite[] = [];
  const unreadableInstances = new Set<InstanceName>();
  let failure: WriteFailure | null = null;
  let matchingWriteCount = 0;
  let isKilled = false;

  function getFailureMode(instance: InstanceName) {
    if (isKilled) return 'kill';
    if (!failure || (failure.instance ?? instance) !== instance) return null;
    const failureIndex = matchingWriteCount++ - (failure.skipCount ?? 0);
    const isFailing = failureIndex >= 0 && failureIndex < (failure.failureCount ?? Infinity);
    return isFailing ? failure.mode : null;
  }

  function createInstance(instance: InstanceName) {
    const values = new Map<string, string>();

    function runWrite(write: Omit<RecordedWrite, 'instance'>, applyWrite: () => void) {
      writes.push({ instance, ...write });
      const mode = getFailureMode(instance);
      isKilled = mode === 'kill';
      if (mode === null) applyWrite();
      else if (mode !== 'silent') throw new Error(`injected ${write.operation} failure (${mode})`);
    }

    const store: KeyValueStore = {
      getString(key) {
        if (isKilled || unreadableInstances.has(instance)) {
          throw new Error('injected getString failure');
        }
        return values.get(key) ?? null;
      },
      setString: (key, value) =>
        runWrite({ operation: 'setString', key, value }, () => values.set(key, value)),
      removeKey: (key) =>
        runWrite({ operation: 'removeKey', key, value: null }, () => values.delete(key)),
      eraseAll: () =>
        runWrite({ operation: 'eraseAll', key: null, value: null }, () => values.clear()),
    };
    // Access through `values` is not recorded and never fails.
    return { ...store, values };
  }

  const primary = createInstance('primary');
  const replica = createInstance('replica');

  return {
    primary,
    replica,
    writes,
    failWrites(nextFailure: WriteFailure = { mode: 'throw' }) {
      failure = nextFailure;
      matchingWriteCount = 0;
    },
    failReads(instances: InstanceName[] = ['primary', 'replica']) {
      instances.forEach((instance) => unreadableInstances.add(instance));
    },
    clearFailures() {
      failure = null;
      isKilled = false;
      unreadableInstances.clear();
    },
    /** Returns every key and value of both instances as one text. */
    getStoredText: () => [...primary.values, ...replica.values].flat().join('\n'),
  };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
