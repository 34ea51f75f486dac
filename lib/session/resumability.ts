import { getLocalDate } from '@/lib/localDate';
import type { Checkpoint } from '@/lib/persistence/schemas';

const MIDNIGHT_GRACE_MS = 3_600_000;

/**
 * A log keeps the date on which its session started, so resuming on a later date would credit the
 * wrong one. A session interrupted around midnight can still be resumed for an hour.
 */
export function canResumeSession({ localDate, updatedAt }: Checkpoint, now: Date): boolean {
  return (
    localDate === getLocalDate(now) || now.getTime() - Date.parse(updatedAt) < MIDNIGHT_GRACE_MS
  );
}
