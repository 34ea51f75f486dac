/** A longer gap between frames, or a step back of this size, breaks the signal. */
export const MAX_FRAME_GAP_MS = 1000;

type FrameClock = {
  /**
   * Returns the time since the last accepted timestamp: 0 if `timestampMs` is repeated, out of
   * order or not finite, and MAX_FRAME_GAP_MS after a break. The first timestamp returns 0.
   */
  advanceTo(timestampMs: number): number;
};

export function createFrameClock(): FrameClock {
  let previousMs: number | null = null;
  return {
    advanceTo(timestampMs) {
      if (!Number.isSafeInteger(Math.round(timestampMs))) return 0;
      previousMs ??= timestampMs;
      const elapsedMs = timestampMs - previousMs;
      if (elapsedMs <= 0 && elapsedMs > -MAX_FRAME_GAP_MS) return 0;
      previousMs = timestampMs;
      return Math.min(Math.abs(elapsedMs), MAX_FRAME_GAP_MS);
    },
  };
}
