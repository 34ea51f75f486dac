/** One synchronous storage instance. A write may throw, or may fail without any report. */
export interface KeyValueStore {
  /** Returns null for a missing key, and throws when the instance cannot be read. */
  getString(key: string): string | null;
  /** After a process kill, `key` holds either its previous value or `value`. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  /** Removes every key in one step, then overwrites the bytes that values leave in the file. */
  eraseAll(): void;
}

/** Two independent instances that hold the same data. */
export type StorageInstances = { primary: KeyValueStore; replica: KeyValueStore };
