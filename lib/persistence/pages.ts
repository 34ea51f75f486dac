import type { CollectionDefinition } from './collections';
import { parseJson } from './json';

export type PageReference = { key: string; recordCount: number };

/** A JSON array under one storage key. A page is immutable: changed content gets a new key. */
export type Page<Item> = PageReference & {
  records: Item[];
  /** Elements that fail the schema. They are written back unchanged. */
  invalidValues: unknown[];
  /** False when the stored text is missing or is not an array. Such a page is never written. */
  isReadable: boolean;
};

export type CollectionChange<Item> =
  { put: Item } | { removeId: string } | { replaceAll: readonly Item[] };

export function parsePage<Item>(
  { schema }: CollectionDefinition<Item>,
  reference: PageReference,
  text: string | null
): Page<Item> {
  const values = text === null ? null : parseJson(text);
  if (!Array.isArray(values)) {
    return { ...reference, records: [], invalidValues: [], isReadable: false };
  }
  const records: Item[] = [];
  const invalidValues: unknown[] = [];
  for (const value of values) {
    const result = schema.safeParse(value);
    if (result.success) records.push(result.data);
    else invalidValues.push(value);
  }
  return { ...reference, records, invalidValues, isReadable: true };
}

export function serializePage(page: Page<unknown>): string {
  return JSON.stringify(page.records.concat(page.invalidValues));
}

/**
 * Returns the pages after `change`. Unaffected pages keep their keys.
 * Throws when a record in `change` fails the schema.
 */
export function changePages<Item>(
  { schema, idField, pageSize }: CollectionDefinition<Item>,
  pages: Page<Item>[],
  change: CollectionChange<Item>,
  getPageKey: (pageIndex: number) => string
): Page<Item>[] {
  function createPage(index: number, records: Item[], invalidValues: unknown[] = []): Page<Item> {
    const recordCount = records.length + invalidValues.length;
    return { key: getPageKey(index), recordCount, records, invalidValues, isReadable: true };
  }

  function hasRecord(page: Page<Item>, id: unknown): boolean {
    return page.records.some((record) => record[idField] === id);
  }

  function replaceRecord(id: unknown, replacements: Item[]): Page<Item>[] {
    return pages
      .map((page, index) => {
        if (!hasRecord(page, id)) return page;
        const records = page.records.flatMap((record) =>
          record[idField] === id ? replacements : [record]
        );
        return createPage(index, records, page.invalidValues);
      })
      .filter((page) => page.recordCount > 0);
  }

  function appendRecord(record: Item): Page<Item>[] {
    const lastIndex = pages.length - 1;
    const lastPage: Page<Item> | undefined = pages[lastIndex];
    if (!lastPage?.isReadable || lastPage.recordCount >= pageSize) {
      return [...pages, createPage(pages.length, [record])];
    }
    const records = [...lastPage.records, record];
    return [...pages.slice(0, lastIndex), createPage(lastIndex, records, lastPage.invalidValues)];
  }

  if ('removeId' in change) return replaceRecord(change.removeId, []);
  if ('put' in change) {
    const record = schema.parse(change.put);
    const id = record[idField];
    const isStored = pages.some((page) => hasRecord(page, id));
    return isStored ? replaceRecord(id, [record]) : appendRecord(record);
  }
  const records = change.replaceAll.map((record) => schema.parse(record));
  return Array.from({ length: Math.ceil(records.length / pageSize) }, (_, index) =>
    createPage(index, records.slice(index * pageSize, (index + 1) * pageSize))
  );
}
