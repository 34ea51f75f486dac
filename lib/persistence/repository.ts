import { commitSnapshot, synchronizeCopies } from './commitSnapshot';
import type { StorageInstances } from './keyValueStore';
import { loadSnapshot, rankCopies } from './loadSnapshot';
import type { StorageStatus } from './loadSnapshot';
import { applyChange, EMPTY_SNAPSHOT, replacesCollection } from './snapshot';
import type { DataChange, StoredData } from './snapshot';
import { createStorageCopy } from './storageCopy';

export type LoadReport = { status: StorageStatus; skippedRecordCount: number };

export interface Repository {
  /** Parts that a change does not touch keep their identity. Empty unless the status is ready. */
  getData(): StoredData;
  getLoadReport(): LoadReport;
  /** Reads storage again, and repairs a copy that is empty, stale or corrupt. Never throws. */
  loadData(): void;
  /** Stores all of `change`, or throws and stores none of it. */
  saveChange(change: DataChange): void;
  /** Works in every status. Throws when a copy cannot be erased. */
  eraseData(): void;
}

/** Loads synchronously, so no write can precede the load. */
export function createRepository({ primary, replica }: StorageInstances): Repository {
  const copies = [createStorageCopy('primary', primary), createStorageCopy('replica', replica)];
  let snapshot = EMPTY_SNAPSHOT;
  let status: StorageStatus = 'unreadable';
  let skippedRecordCount = 0;
  /** Advances on failed writes too, so that their page keys are not used for other content. */
  let lastRevision = 0;

  function loadData(): void {
    status = 'unreadable';
    const result = loadSnapshot(copies);
    if (result.status === 'ready') synchronizeCopies(copies, result.snapshot);
    ({ snapshot, status, skippedRecordCount } = result);
    lastRevision = Math.max(lastRevision, snapshot.revision);
  }

  loadData();

  return {
    getData: () => snapshot.data,
    getLoadReport: () => ({ status, skippedRecordCount }),
    loadData,

    saveChange(change) {
      if (status !== 'ready') throw new Error(`storage status is "${status}", expected "ready"`);
      const next = applyChange(snapshot, change, ++lastRevision);
      // A copy that missed a Restart or an import could later bring the replaced data back.
      const requiredCopyCount = replacesCollection(change) ? copies.length : 1;
      if (!commitSnapshot(copies, snapshot, next, requiredCopyCount)) {
        throw new Error(
          `revision ${next.revision} was not verified (requiredCopyCount: ${requiredCopyCount})`
        );
      }
      snapshot = next;
    },

    eraseData() {
      // The deciding copy goes last, so an interrupted erase leaves the current data whole.
      const isErased = rankCopies(copies)
        .reverse()
        .every(({ copy }) => copy.eraseAll());
      loadData();
      if (!isErased) throw new Error('eraseAll was not verified on every copy');
    },
  };
}
