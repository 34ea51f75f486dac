import type {
  HeartSource,
  HeartSourceError,
  SourceAvailability,
  SourceBlocker,
} from './heartSource';
import { logRedactedFailure } from './redactedLog';

export type SourceErrorCode = HeartSourceError['code'];
export type SourceAccess = Pick<HeartSource, 'getAvailability' | 'requestAccess'>;

export const UNRESTRICTED_ACCESS: SourceAccess = {
  getAvailability: async () => 'available',
  requestAccess: async () => 'available',
};

/** Returns what prevents a start. A start never prompts, so an unanswered prompt prevents it. */
export function getStartBlocker(availability: SourceAvailability): SourceBlocker | null {
  if (availability === 'available') return null;
  return availability === 'needsPermission' ? 'notPermitted' : availability;
}

/** Wraps `access` so that a library failure reads `unsupported` and its message goes no further. */
export function guardAccess(sourceName: string, access: SourceAccess): SourceAccess {
  async function callMethod(methodName: keyof SourceAccess): Promise<SourceAvailability> {
    try {
      return await access[methodName]();
    } catch (error) {
      logRedactedFailure(`${sourceName}.${methodName}`, error);
      return 'unsupported';
    }
  }
  return {
    getAvailability: () => callMethod('getAvailability'),
    requestAccess: () => callMethod('requestAccess'),
  };
}
