import { COLLECTION_NAMES, COLLECTIONS, sortRecords } from './collections';
import type { CollectionName, Collections, RecordTypes } from './collections';
import { DEFAULT_SETTINGS } from './defaultSettings';
import { inlineValuesSchema } from './manifest';
import type { InlineValues } from './manifest';
import { changePages } from './pages';
import type { CollectionChange, Page } from './pages';
import { FORMAT_VERSION } from './schemas';

type CollectionPages = { [Name in CollectionName]: Page<RecordTypes[Name]>[] };
type CollectionChanges = { [Name in CollectionName]?: CollectionChange<RecordTypes[Name]> };

export type StoredData = InlineValues & Collections;
/** One atomic write. Whatever it omits stays as it is. */
export type DataChange = Partial<InlineValues> & CollectionChanges;

/** One immutable revision of the data, with its layout in storage. */
export type Snapshot = {
  revision: number;
  /** Null until the first write. */
  manifestText: string | null;
  data: StoredData;
  pages: CollectionPages;
  /** Inline values that failed their schema. Every later manifest keeps them. */
  invalidValues: unknown[];
};

export const EMPTY_SNAPSHOT: Snapshot = {
  revision: 0,
  manifestText: null,
  data: {
    profile: null,
    settings: DEFAULT_SETTINGS,
    checkpoint: null,
    sessionLogs: [],
    resetLogs: [],
    spaceChecks: [],
    scripts: [],
  },
  pages: { sessionLogs: [], resetLogs: [], spaceChecks: [], scripts: [] },
  invalidValues: [],
};

export function listPages(snapshot: Snapshot): Page<unknown>[] {
  return COLLECTION_NAMES.flatMap((name): Page<unknown>[] => snapshot.pages[name]);
}

export function setCollectionPages<Name extends CollectionName>(
  snapshot: Snapshot,
  name: Name,
  pages: Page<RecordTypes[Name]>[]
): Snapshot {
  const records = sortRecords(
    COLLECTIONS[name],
    pages.flatMap((page) => page.records)
  );
  return {
    ...snapshot,
    data: { ...snapshot.data, [name]: records },
    pages: { ...snapshot.pages, [name]: pages },
  };
}

function changeCollection<Name extends CollectionName>(
  snapshot: Snapshot,
  name: Name,
  changes: CollectionChanges
): Snapshot {
  const change: CollectionChange<RecordTypes[Name]> | undefined = changes[name];
  if (!change) return snapshot;
  const pages = changePages(
    COLLECTIONS[name],
    snapshot.pages[name],
    change,
    (pageIndex) => `${name}.${snapshot.revision}.${pageIndex}`
  );
  return setCollectionPages(snapshot, name, pages);
}

function serializeManifest({ revision, data, pages, invalidValues }: Snapshot): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    revision,
    ...inlineValuesSchema.parse(data),
    invalidValues,
    pages: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [
        name,
        pages[name].map(({ key, recordCount }) => ({ key, recordCount })),
      ])
    ),
  });
}

/** Throws when a value in `change` fails its schema. */
export function applyChange(previous: Snapshot, change: DataChange, revision: number): Snapshot {
  const { profile, settings, checkpoint } = { ...previous.data, ...change };
  let next = { ...previous, revision, data: { ...previous.data, profile, settings, checkpoint } };
  for (const name of COLLECTION_NAMES) next = changeCollection(next, name, change);
  return { ...next, manifestText: serializeManifest(next) };
}

export function replacesCollection(change: DataChange): boolean {
  return COLLECTION_NAMES.some((name) => 'replaceAll' in (change[name] ?? {}));
}
