import { logFailure } from '@/lib/logger';

import type { KeyValueStore } from './keyValueStore';
import { MANIFEST_KEY, parseManifest } from './manifest';
import type { ManifestResult } from './manifest';
import { serializePage } from './pages';
import { listPages } from './snapshot';
import type { Snapshot } from './snapshot';

/**
 * One copy of the data. Every write is read back. No method throws: a failure is logged, and a
 * boolean result says whether the step was verified.
 */
export interface StorageCopy {
  /** Also discards what is known about the copy's pages, so that a load checks them again. */
  readManifest(): ManifestResult;
  /** Returns null when the page is missing or the read fails. */
  readPage(key: string): string | null;
  /** False once a read has thrown. Such a copy is not written, since it may hold anything. */
  isAccessible(): boolean;
  /** Records that the copy holds the right content under `key`, so that it is not written again. */
  markPageVerified(key: string): void;
  /** Writes the pages of `snapshot` that the copy lacks. They take effect with the manifest. */
  writePages(snapshot: Snapshot): boolean;
  writeManifest(snapshot: Snapshot): boolean;
  /** Does nothing unless the copy's manifest is that of `snapshot`. */
  removeUnusedPages(snapshot: Snapshot): void;
  holdsManifest(snapshot: Snapshot): boolean;
  eraseAll(): boolean;
}

export function createStorageCopy(copyName: string, store: KeyValueStore): StorageCopy {
  /** Page keys that may exist in `store`. */
  const storedKeys = new Set<string>();
  const verifiedKeys = new Set<string>();
  /** Undefined while unknown. */
  let manifestText: string | null | undefined;
  let isAccessible = false;

  function attemptStep(operation: string, step: () => void): boolean {
    try {
      step();
      return true;
    } catch (error) {
      logFailure(`${copyName}.${operation}`, error);
      return false;
    }
  }

  function verifyValue(key: string, expected: string | null): void {
    if (store.getString(key) !== expected) {
      throw new Error(`read-back of key "${key}" differs from the expected value`);
    }
  }

  function writeValue(key: string, value: string | null): void {
    if (!isAccessible) throw new Error('a read of this copy failed during the last load');
    if (value === null) store.removeKey(key);
    else store.setString(key, value);
    verifyValue(key, value);
  }

  function holdsManifest(snapshot: Snapshot): boolean {
    return manifestText === snapshot.manifestText;
  }

  function resetVerification(): void {
    manifestText = undefined;
    verifiedKeys.clear();
  }

  return {
    holdsManifest,
    isAccessible: () => isAccessible,

    readManifest() {
      resetVerification();
      isAccessible = attemptStep('readManifest', () => {
        manifestText = store.getString(MANIFEST_KEY);
      });
      if (manifestText === undefined) return { status: 'unreadable' };
      const result = parseManifest(manifestText);
      if (result.status === 'valid') {
        for (const { key } of Object.values(result.manifest.pages).flat()) storedKeys.add(key);
      }
      return result;
    },

    readPage(key) {
      let text: string | null = null;
      const isRead = attemptStep('readPage', () => {
        text = store.getString(key);
      });
      if (!isRead) isAccessible = false;
      return text;
    },

    markPageVerified(key) {
      storedKeys.add(key);
      verifiedKeys.add(key);
    },

    writePages: (snapshot) =>
      attemptStep('writePages', () => {
        for (const page of listPages(snapshot)) {
          if (!page.isReadable || verifiedKeys.has(page.key)) continue;
          storedKeys.add(page.key);
          writeValue(page.key, serializePage(page));
          verifiedKeys.add(page.key);
        }
      }),

    writeManifest: (snapshot) =>
      holdsManifest(snapshot) ||
      attemptStep('writeManifest', () => {
        manifestText = undefined;
        writeValue(MANIFEST_KEY, snapshot.manifestText);
        manifestText = snapshot.manifestText;
      }),

    removeUnusedPages(snapshot) {
      if (!holdsManifest(snapshot)) return;
      const usedKeys = new Set(listPages(snapshot).map((page) => page.key));
      attemptStep('removeUnusedPages', () => {
        for (const key of storedKeys) {
          if (usedKeys.has(key)) continue;
          verifiedKeys.delete(key);
          writeValue(key, null);
          storedKeys.delete(key);
        }
      });
    },

    eraseAll: () =>
      attemptStep('eraseAll', () => {
        resetVerification();
        store.eraseAll();
        for (const key of [MANIFEST_KEY, ...storedKeys]) verifyValue(key, null);
        storedKeys.clear();
      }),
  };
}
