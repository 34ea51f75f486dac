/** One synchronous storage instance. A write may throw, or may fail without any report. */
export interface KeyValueStore {
  getString(key: string): string | null;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getKeys(): string[];
  /** Removes every key, and overwrites the bytes that removed values leave in the file. */
  eraseAll(): void;
}

/** Two independent instances that hold the same data. */
export type StorageInstances = { primary: KeyValueStore; replica: KeyValueStore };
