import { computeSum } from '@/lib/math';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import type { CollectionName, RecordTypes } from './collections';
import { parseInlineValues } from './manifest';
import type { ManifestResult } from './manifest';
import { parsePage } from './pages';
import type { Page, PageReference } from './pages';
import { EMPTY_SNAPSHOT, listPages, setCollectionPages } from './snapshot';
import type { Snapshot } from './snapshot';
import type { StorageCopy } from './storageCopy';

export type StorageStatus = 'ready' | 'newerVersion' | 'unreadable';
export type LoadResult = { status: StorageStatus; snapshot: Snapshot; skippedRecordCount: number };

type RankedCopy = { copy: StorageCopy; result: ManifestResult };

const PRECEDENCE = { newerVersion: Number.MAX_VALUE, unreadable: 0, missing: -1 };

function getPrecedence({ result }: RankedCopy): number {
  return result.status === 'valid' ? result.manifest.revision : PRECEDENCE[result.status];
}

function countInvalidValues({ result }: RankedCopy): number {
  return result.status === 'valid' ? parseInlineValues(result.manifest).invalidValues.length : 0;
}

/** Reads each manifest. The copy that decides the result of a load comes first. */
export function rankCopies(copies: StorageCopy[]): RankedCopy[] {
  return copies
    .map((copy) => ({ copy, result: copy.readManifest() }))
    .sort(
      (a, b) => getPrecedence(b) - getPrecedence(a) || countInvalidValues(a) - countInvalidValues(b)
    );
}

/** Takes the page from the copy in which most of its records are valid. */
function loadPage<Name extends CollectionName>(
  rankedCopies: RankedCopy[],
  name: Name,
  reference: PageReference
): Page<RecordTypes[Name]> {
  // A key that a copy's own manifest does not list may hold an uncommitted write.
  const copies = rankedCopies
    .filter(
      ({ result }) =>
        result.status === 'valid' &&
        result.manifest.pages[name].some(({ key }) => key === reference.key)
    )
    .map(({ copy }) => copy);
  const texts = copies.map((copy) => copy.readPage(reference.key));
  const [best] = texts
    .filter((text, index) => texts.indexOf(text) === index)
    .map((text) => ({ text, page: parsePage(COLLECTIONS[name], reference, text) }))
    .sort((a, b) => b.page.records.length - a.page.records.length);
  const isComplete = best.page.records.length >= reference.recordCount;
  copies.forEach((copy, index) => {
    // Only a complete page may overwrite different text.
    const needsRepair = texts[index] === null || (isComplete && texts[index] !== best.text);
    if (!needsRepair) copy.markPageVerified(reference.key);
  });
  return best.page;
}

function createEmptyResult(status: StorageStatus): LoadResult {
  return { status, snapshot: EMPTY_SNAPSHOT, skippedRecordCount: 0 };
}

/** Reads the newest revision that any copy holds. Writes nothing. */
export function loadSnapshot(copies: StorageCopy[]): LoadResult {
  const rankedCopies = rankCopies(copies);
  const { result } = rankedCopies[0];
  if (result.status !== 'valid') {
    return createEmptyResult(result.status === 'missing' ? 'ready' : result.status);
  }

  const { manifest, text } = result;
  const { values, invalidValues } = parseInlineValues(manifest);
  let snapshot: Snapshot = {
    ...EMPTY_SNAPSHOT,
    revision: manifest.revision,
    manifestText: text,
    data: { ...EMPTY_SNAPSHOT.data, ...values },
    invalidValues: [...manifest.invalidValues, ...invalidValues],
  };
  for (const name of COLLECTION_NAMES) {
    const pages = manifest.pages[name].map((reference) => loadPage(rankedCopies, name, reference));
    snapshot = setCollectionPages(snapshot, name, pages);
  }
  if (!copies.some((copy) => copy.isAccessible())) return createEmptyResult('unreadable');

  const skippedCounts = listPages(snapshot).map((page) =>
    Math.max(page.recordCount - page.records.length, page.invalidValues.length)
  );
  return {
    status: 'ready',
    snapshot,
    skippedRecordCount: invalidValues.length + computeSum(skippedCounts),
  };
}
