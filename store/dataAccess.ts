import { createEmitter } from '@/lib/emitter';
import { logFailure } from '@/lib/logger';
import type { Repository } from '@/lib/persistence/repository';
import type { DataChange, StoredData } from '@/lib/persistence/snapshot';

/** Connects the data stores to the repository, and turns its exceptions into boolean results. */
export interface DataAccess {
  getData(): StoredData;
  /** Runs `write`, then updates the stores. When `write` throws, reports it and returns false. */
  attemptWrite(operation: string, write: () => void): boolean;
  /** `createChange` returns null when there is nothing to write. */
  saveChange(operation: string, createChange: (data: StoredData) => DataChange | null): boolean;
  /** Calls `listener` when one of `parts` has changed. */
  onDataChange(parts: (keyof StoredData)[], listener: (data: StoredData) => void): void;
  onWriteFailure(listener: () => void): void;
}

export function createDataAccess(repository: Repository): DataAccess {
  const writeAttempts = createEmitter();
  const writeFailures = createEmitter();

  function attemptWrite(operation: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      logFailure(operation, error);
      writeFailures.emit();
      return false;
    } finally {
      writeAttempts.emit();
    }
  }

  return {
    getData: repository.getData,
    attemptWrite,
    saveChange: (operation, createChange) =>
      attemptWrite(operation, () => {
        const change = createChange(repository.getData());
        if (change) repository.saveChange(change);
      }),
    onDataChange(parts, listener) {
      let previous = repository.getData();
      writeAttempts.subscribe(() => {
        const data = repository.getData();
        const hasChanged = parts.some((part) => data[part] !== previous[part]);
        previous = data;
        if (hasChanged) listener(data);
      });
    },
    onWriteFailure: writeFailures.subscribe,
  };
}
