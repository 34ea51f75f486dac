import type { Clock } from '@/lib/clock';

/** A delivery delay above this, sustained for as long again, means that the clocks diverged. */
const MAX_DELAY_MS = 1000;

/**
 * Returns a function that converts a capture time on a device's clock to the app's monotonic
 * clock. Call it as each frame arrives. The offset is the smallest delivery delay seen, so results
 * keep the device's spacing, carry no delivery jitter and are never in the future.
 */
export function createTimestampMapper(clock: Clock): (deviceTimeMs: number) => number {
  let offsetMs = Infinity;
  let lastDeviceTimeMs = -Infinity;
  let delayedSinceMs: number | null = null;

  return (deviceTimeMs) => {
    const nowMs = clock.getMonotonicMs();
    const observedOffsetMs = nowMs - deviceTimeMs;
    delayedSinceMs = observedOffsetMs - offsetMs > MAX_DELAY_MS ? (delayedSinceMs ?? nowMs) : null;
    const hasDiverged = delayedSinceMs !== null && nowMs - delayedSinceMs >= MAX_DELAY_MS;
    const hasRestarted = lastDeviceTimeMs - deviceTimeMs > MAX_DELAY_MS;
    lastDeviceTimeMs = deviceTimeMs;
    if (observedOffsetMs < offsetMs || hasDiverged || hasRestarted) {
      offsetMs = observedOffsetMs;
      delayedSinceMs = null;
    }
    return deviceTimeMs + offsetMs;
  };
}
