import { z } from 'zod';

import { BACKUP_APP_ID } from './backup';
import type { Backup, BackupData } from './backup';
import { COLLECTIONS } from './collections';
import type { CollectionName, RecordTypes } from './collections';
import { hasNewerVersion } from './formatVersion';
import { isJsonObject, parseJson } from './json';
import { FORMAT_VERSION, profileSchema, settingsSchema } from './schemas';

/** `header` is the top level of the file. */
export type BackupRecordKind = 'header' | keyof BackupData;

type InvalidRecord = {
  kind: BackupRecordKind;
  /** Counts from 1. Null outside a list, and when the list itself is missing. */
  position: number | null;
  /** Null when the whole record is missing or is not an object. */
  field: string | null;
};

export type BackupRefusal =
  | { cause: 'tooLarge'; sizeBytes: number; maxSizeBytes: number }
  | { cause: 'unreadable' }
  | { cause: 'empty' }
  | { cause: 'truncated' }
  | { cause: 'foreign' }
  | { cause: 'newerVersion'; formatVersion: number }
  | ({ cause: 'invalidRecord' } & InvalidRecord);

export type BackupResult =
  { status: 'refused'; refusal: BackupRefusal } | { status: 'ready'; backup: Backup };

const JSON_OBJECT_START = /^\{\s*("|$)/;
/** The name of an unknown field comes from the file, and is shown on screen. */
const MAX_FIELD_NAME_LENGTH = 40;

const headerSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  data: z.custom<Record<string, unknown>>(isJsonObject),
});

class InvalidRecordError extends Error {
  readonly record: InvalidRecord;

  constructor(record: InvalidRecord) {
    super(`invalid record in "${record.kind}" at position ${record.position}`);
    this.record = record;
  }
}

function parseRecord<Item>(
  schema: z.ZodType<Item>,
  value: unknown,
  kind: BackupRecordKind,
  position: number | null = null
): Item {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  const field = path.join('.').slice(0, MAX_FIELD_NAME_LENGTH) || null;
  throw new InvalidRecordError({ kind, position, field });
}

/** Stops at the first invalid record, where `z.array` would collect the issues of all of them. */
function parseCollection<Name extends CollectionName>(
  data: Record<string, unknown>,
  kind: Name
): RecordTypes[Name][] {
  const values = data[kind];
  if (!Array.isArray(values)) throw new InvalidRecordError({ kind, position: null, field: null });
  const { schema, idField } = COLLECTIONS[kind];
  const ids = new Set<unknown>();
  return values.map((value, index) => {
    const position = index + 1;
    const record = parseRecord<RecordTypes[Name]>(schema, value, kind, position);
    if (ids.has(record[idField])) throw new InvalidRecordError({ kind, position, field: idField });
    ids.add(record[idField]);
    return record;
  });
}

function parseContents(value: unknown): Backup {
  const { data, ...header } = parseRecord(headerSchema, value, 'header');
  return {
    ...header,
    data: {
      profile: parseRecord(profileSchema.nullable(), data.profile, 'profile'),
      settings: parseRecord(settingsSchema, data.settings, 'settings'),
      sessionLogs: parseCollection(data, 'sessionLogs'),
      resetLogs: parseCollection(data, 'resetLogs'),
      spaceChecks: parseCollection(data, 'spaceChecks'),
      scripts: parseCollection(data, 'scripts'),
    },
  };
}

export function refuseBackup(refusal: BackupRefusal): BackupResult {
  return { status: 'refused', refusal };
}

export function parseBackup(fileText: string): BackupResult {
  // A byte order mark is whitespace to `trim`.
  const text = fileText.trim();
  if (text === '') return refuseBackup({ cause: 'empty' });
  if (!JSON_OBJECT_START.test(text)) return refuseBackup({ cause: 'foreign' });
  const value = parseJson(text);
  if (!isJsonObject(value)) return refuseBackup({ cause: 'truncated' });
  if (value.app !== BACKUP_APP_ID) return refuseBackup({ cause: 'foreign' });
  if (hasNewerVersion(value)) {
    return refuseBackup({ cause: 'newerVersion', formatVersion: value.formatVersion });
  }
  try {
    return { status: 'ready', backup: parseContents(value) };
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    return refuseBackup({ cause: 'invalidRecord', ...error.record });
  }
}
