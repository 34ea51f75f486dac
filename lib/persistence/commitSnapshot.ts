import type { Snapshot } from './snapshot';
import type { StorageCopy } from './storageCopy';

/** Brings every writable copy to `snapshot`. A copy that already holds it receives no write. */
export function synchronizeCopies(copies: StorageCopy[], snapshot: Snapshot): void {
  for (const copy of copies) {
    if (copy.writePages(snapshot)) copy.writeManifest(snapshot);
    copy.removeUnusedPages(snapshot);
  }
}

/**
 * Moves storage from `previous` to `next`, and rolls back when fewer than `requiredCopyCount`
 * copies verify the write. Returns whether the next load reads `next`.
 */
export function commitSnapshot(
  copies: StorageCopy[],
  previous: Snapshot,
  next: Snapshot,
  requiredCopyCount: number
): boolean {
  const stagedCopies = copies.filter((copy) => copy.writePages(next));
  const isCommitted =
    stagedCopies.length >= requiredCopyCount &&
    stagedCopies.filter((copy) => copy.writeManifest(next)).length >= requiredCopyCount;
  if (isCommitted) {
    for (const copy of copies) copy.removeUnusedPages(next);
    return true;
  }

  const changedCopies = copies.filter((copy) => copy.holdsManifest(next));
  synchronizeCopies(copies, previous);
  // A copy that refuses the rollback keeps the highest revision, so the change stands.
  return changedCopies.some((copy) => !copy.holdsManifest(previous));
}
