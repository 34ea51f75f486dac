import { z } from 'zod';

import { COLLECTION_NAMES } from './collections';
import { DEFAULT_SETTINGS } from './defaultSettings';
import { hasNewerVersion } from './formatVersion';
import { isJsonObject, parseJson } from './json';
import { checkpointSchema, FORMAT_VERSION, profileSchema, settingsSchema } from './schemas';

export const MANIFEST_KEY = 'manifest';

/** The values that are stored in the manifest itself. */
export const inlineValuesSchema = z.object({
  profile: profileSchema.nullable(),
  settings: settingsSchema,
  checkpoint: checkpointSchema.nullable(),
});

// The inline values are validated separately, so that a bad one cannot invalidate the manifest.
const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  revision: z.int().min(1),
  profile: z.unknown().optional(),
  settings: z.unknown().optional(),
  checkpoint: z.unknown().optional(),
  invalidValues: z.array(z.unknown()),
  pages: z.record(
    z.enum(COLLECTION_NAMES),
    z.array(z.object({ key: z.string(), recordCount: z.int().min(0) }))
  ),
});

export type InlineValues = z.infer<typeof inlineValuesSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestResult =
  | { status: 'missing' | 'unreadable' | 'newerVersion' }
  | { status: 'valid'; manifest: Manifest; text: string };

export function parseManifest(text: string | null): ManifestResult {
  if (text === null) return { status: 'missing' };
  const value = parseJson(text);
  if (hasNewerVersion(value)) return { status: 'newerVersion' };
  const result = manifestSchema.safeParse(value);
  return result.success
    ? { status: 'valid', manifest: result.data, text }
    : { status: 'unreadable' };
}

/** Replaces each invalid value or single setting with its default, and returns what it replaced. */
export function parseInlineValues(manifest: Manifest): {
  values: InlineValues;
  invalidValues: unknown[];
} {
  const invalidValues: unknown[] = [];

  function parseValue<Value>(
    name: string,
    schema: z.ZodType<Value>,
    value: unknown,
    fallback: Value
  ): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    invalidValues.push({ name, value });
    return fallback;
  }

  function repairSettings(settings: unknown): unknown {
    if (!isJsonObject(settings)) return settings;
    const schemas: Record<string, z.ZodType> = settingsSchema.shape;
    return Object.fromEntries(
      Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => [
        name,
        parseValue(`settings.${name}`, schemas[name], settings[name], fallback),
      ])
    );
  }

  const { profile, settings, checkpoint } = inlineValuesSchema.shape;
  const values = {
    profile: parseValue('profile', profile, manifest.profile, null),
    settings: parseValue('settings', settings, repairSettings(manifest.settings), DEFAULT_SETTINGS),
    checkpoint: parseValue('checkpoint', checkpoint, manifest.checkpoint, null),
  };
  return { values, invalidValues };
}
