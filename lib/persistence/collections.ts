import type { z } from 'zod';

import { resetLogSchema, sessionLogSchema, spaceCheckSchema, userScriptSchema } from './schemas';
import type { ResetLog, Script, SessionLog, SpaceCheck } from './schemas';

export const COLLECTION_NAMES = ['sessionLogs', 'resetLogs', 'spaceChecks', 'scripts'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordTypes = {
  sessionLogs: SessionLog;
  resetLogs: ResetLog;
  spaceChecks: SpaceCheck;
  scripts: Script;
};
/** Each array is ordered oldest first. */
export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };

export type CollectionDefinition<Item> = {
  schema: z.ZodType<Item>;
  /** The field that is unique within the collection. */
  idField: keyof Item & string;
  /** The ISO date or timestamp that orders the collection. */
  timeField: keyof Item & string;
  /** The maximum number of records under one storage key. */
  pageSize: number;
};

export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> } = {
  sessionLogs: {
    schema: sessionLogSchema,
    idField: 'id',
    timeField: 'startedAt',
    pageSize: 200,
  },
  resetLogs: {
    schema: resetLogSchema,
    idField: 'id',
    timeField: 'at',
    pageSize: 400,
  },
  spaceChecks: {
    schema: spaceCheckSchema,
    idField: 'date',
    timeField: 'date',
    pageSize: 400,
  },
  scripts: {
    schema: userScriptSchema,
    idField: 'id',
    timeField: 'createdAt',
    pageSize: 20,
  },
};

/** Orders `records` oldest first. Records with equal times keep their order. */
export function sortRecords<Item>(
  { timeField }: CollectionDefinition<Item>,
  records: Item[]
): Item[] {
  const isSorted = records.every(
    (record, index) => index === 0 || records[index - 1][timeField] <= record[timeField]
  );
  if (isSorted) return records;
  return [...records].sort(
    (a, b) => Number(a[timeField] > b[timeField]) - Number(a[timeField] < b[timeField])
  );
}
