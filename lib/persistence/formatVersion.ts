import { isJsonObject } from './json';
import { FORMAT_VERSION } from './schemas';

/** Reads only `formatVersion`, since a later version may change every other field. */
export function hasNewerVersion(value: unknown): value is { formatVersion: number } {
  return (
    isJsonObject(value) &&
    typeof value.formatVersion === 'number' &&
    value.formatVersion > FORMAT_VERSION
  );
}
