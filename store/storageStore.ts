import { createStore, type StoreApi } from 'zustand/vanilla';

import { logFailure } from '@/lib/logger';
import {
  createBackup,
  createImportChange,
  getBackupFileName,
  serializeBackup,
  type Backup,
} from '@/lib/persistence/backup';
import type { StorageStatus } from '@/lib/persistence/loadSnapshot';
import { pickBackupFile, type PickBackupResult } from '@/lib/persistence/pickBackupFile';
import type { Repository } from '@/lib/persistence/repository';
import type { AppServices } from '@/lib/services';

import type { DataAccess } from './dataAccess';

export type StorageState = {
  /** Unless this is `ready`, the other stores are empty and only `eraseAllData` writes. */
  status: StorageStatus;
  /** The records and settings that the last load could read from neither copy. */
  skippedRecordCount: number;
  /** The writing actions of all data stores that have failed since launch. */
  saveFailureCount: number;
  reloadData: () => void;
  eraseAllData: () => boolean;
  /** Resolves to false when the share sheet could not be opened. That is not a save failure. */
  exportBackup: () => Promise<boolean>;
  /** Changes nothing. */
  pickBackup: () => Promise<PickBackupResult>;
  importBackup: (backup: Backup) => boolean;
};
export type StorageStore = StoreApi<StorageState>;

export function createStorageStore(
  { attemptWrite, onWriteFailure }: DataAccess,
  repository: Repository,
  { clock, files }: Pick<AppServices, 'clock' | 'files'>
): StorageStore {
  function runWriteAndReport(operation: string, write: () => void): boolean {
    const isWritten = attemptWrite(operation, write);
    store.setState(repository.getLoadReport());
    return isWritten;
  }

  const store = createStore<StorageState>(() => ({
    ...repository.getLoadReport(),
    saveFailureCount: 0,

    reloadData() {
      runWriteAndReport('reloadData', repository.loadData);
    },

    eraseAllData: () =>
      runWriteAndReport('eraseAllData', () => {
        // Cached backups hold script text. They go first, so that a failure changes no data.
        files.deleteCachedFiles();
        repository.eraseData();
      }),

    async exportBackup() {
      if (repository.getLoadReport().status !== 'ready') return false;
      try {
        const backup = createBackup(repository.getData(), clock.getDate());
        await files.shareFile(getBackupFileName(backup), serializeBackup(backup));
        return true;
      } catch (error) {
        logFailure('exportBackup', error);
        return false;
      }
    },

    pickBackup: () => pickBackupFile(files),

    importBackup: (backup) =>
      runWriteAndReport('importBackup', () =>
        repository.saveChange(createImportChange(backup, repository.getData()))
      ),
  }));
  onWriteFailure(() =>
    store.setState(({ saveFailureCount }) => ({ saveFailureCount: saveFailureCount + 1 }))
  );
  return store;
}
