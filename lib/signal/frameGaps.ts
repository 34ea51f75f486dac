import { clampValue } from '@/lib/math';

import { removeBefore } from './timeSeries';

/**
 * An upstroke takes about this share of its cycle, within these limits. A longer interval between
 * frames is a gap.
 */
const UPSTROKE_SHARE = 0.25;
const MIN_UPSTROKE_MS = 110;
const MAX_UPSTROKE_MS = 150;
/** Longer than any span that the detector examines. */
const HISTORY_MS = 30_000;

export type FrameGaps = {
  pushFrameInterval(startMs: number, endMs: number): void;
  /** True if missing frames can hide or shift a beat of the cycle from `startMs` to `endMs`. */
  hasGap(startMs: number, endMs: number): boolean;
};

/** Records where frames are missing. The filter interpolates there, so its output is not data. */
export function createFrameGaps(): FrameGaps {
  const gaps: { t: number; endMs: number }[] = [];
  return {
    pushFrameInterval(startMs, endMs) {
      if (endMs - startMs > MIN_UPSTROKE_MS) gaps.push({ t: startMs, endMs });
      removeBefore(gaps, endMs - HISTORY_MS);
    },
    hasGap(startMs, endMs) {
      const upstrokeMs = clampValue(
        UPSTROKE_SHARE * (endMs - startMs),
        MIN_UPSTROKE_MS,
        MAX_UPSTROKE_MS
      );
      return gaps.some(
        (gap) =>
          gap.endMs - gap.t > upstrokeMs &&
          gap.t < endMs + upstrokeMs / 2 &&
          gap.endMs > startMs - upstrokeMs / 2
      );
    },
  };
}
