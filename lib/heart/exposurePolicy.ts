import type { FingertipStatus } from '@/lib/signal/fingertipStatus';

/** Time for auto-exposure to converge on the lit fingertip. */
const LOCK_DELAY_MS = 1500;
/** Longer than the brightness step that locking itself can cause. */
const RELEASE_DELAY_MS = 1000;
/** A lock this old with a weak signal may have metered something other than the finger. */
const WEAK_LOCK_TIMEOUT_MS = 30_000;

export interface ExposurePolicy {
  pushStatus(status: Pick<FingertipStatus, 'placement' | 'isWeak'>, nowMs: number): void;
}

/** Decides when exposure is locked. Each change disturbs the signal, so changes are debounced. */
export function createExposurePolicy(setLocked: (isLocked: boolean) => void): ExposurePolicy {
  let lockedAtMs: number | null = null;
  let wasCovered = false;
  let stableSinceMs = 0;

  return {
    pushStatus({ placement, isWeak }, nowMs) {
      const isCovered = placement !== 'coverLens';
      if (isCovered !== wasCovered) stableSinceMs = nowMs;
      wasCovered = isCovered;
      const stableMs = nowMs - stableSinceMs;

      if (lockedAtMs === null) {
        if (!isCovered || stableMs < LOCK_DELAY_MS) return;
        lockedAtMs = nowMs;
        setLocked(true);
        return;
      }
      const hasLifted = !isCovered && stableMs >= RELEASE_DELAY_MS;
      if (hasLifted || (isWeak && nowMs - lockedAtMs >= WEAK_LOCK_TIMEOUT_MS)) {
        lockedAtMs = null;
        stableSinceMs = nowMs;
        setLocked(false);
      }
    },
  };
}
