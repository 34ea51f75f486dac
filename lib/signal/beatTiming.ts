import { clampValue } from '@/lib/math';

import { computeDifferences, computeGaussianWeight, interpolatePeakOffset } from './statistics';
import type { TimedValue } from './timeSeries';
import { removeTimestampJitter } from './timestampJitter';
import { TYPICAL_WIDTH_MS } from './upstrokeFinder';

export type TimedBeat = {
  t: number;
  /** The wide estimate of `t` minus the narrow one. Upstrokes of one shape have one offset. */
  scaleOffsetMs: number;
};

/** The span of frames that `measureBeatTime` needs, up to the frame that confirms the beat. */
export const TIMING_HISTORY_MS = 1100;
/** Sway displaces the narrow estimate less, and sensor noise displaces the wide one less. */
const NARROW_SIGMA_MS = 35;
const WIDE_SIGMA_MS = 65;
/** Both widen for a slow upstroke, as far as the frames after the beat allow. */
const MAX_SIGMA_MS = 80;
/** An interval is unknown when its narrow and wide estimates differ by more than this. */
const MAX_DISAGREEMENT_MS = 45;
const SEARCH_STEP_MS = 10;
const MAX_SEARCH_STEP_COUNT = 10;

/** Climbs from `startMs` to the nearest maximum of the slope, smoothed by a Gaussian. */
function findSteepestTime(
  timesMs: readonly number[],
  changes: readonly number[],
  startMs: number,
  sigmaMs: number
): number {
  // A change spreads evenly over its frame interval, which adds a variance of interval² / 12.
  const sigmasMs = computeDifferences(timesMs).map((intervalMs) =>
    Math.sqrt(sigmaMs ** 2 + intervalMs ** 2 / 12)
  );

  function computeSlope(t: number): number {
    let slope = 0;
    for (let index = 0; index < changes.length; index += 1) {
      const distanceMs = (timesMs[index] + timesMs[index + 1]) / 2 - t;
      slope +=
        (changes[index] * computeGaussianWeight(distanceMs, sigmasMs[index])) / sigmasMs[index];
    }
    return slope;
  }

  let t = startMs;
  for (let stepIndex = 0; stepIndex < MAX_SEARCH_STEP_COUNT; stepIndex += 1) {
    const [before, peak, after] = [t - SEARCH_STEP_MS, t, t + SEARCH_STEP_MS].map(computeSlope);
    if (peak > before && peak >= after)
      return t + SEARCH_STEP_MS * interpolatePeakOffset(before, peak, after);
    t += after > before ? SEARCH_STEP_MS : -SEARCH_STEP_MS;
  }
  return t;
}

/** Times the upstroke near `approximateMs` between frames, from the unfiltered `volumes`. */
export function measureBeatTime(
  volumes: readonly TimedValue[],
  approximateMs: number,
  widthMs: number
): TimedBeat {
  const timesMs = removeTimestampJitter(volumes.map(({ t }) => t));
  const changes = computeDifferences(volumes.map(({ value }) => value));
  const [narrowMs, wideMs] = [NARROW_SIGMA_MS, WIDE_SIGMA_MS]
    .map((sigmaMs) => clampValue((sigmaMs * widthMs) / TYPICAL_WIDTH_MS, sigmaMs, MAX_SIGMA_MS))
    .map((sigmaMs) => findSteepestTime(timesMs, changes, approximateMs, sigmaMs));
  return { t: (narrowMs + wideMs) / 2, scaleOffsetMs: wideMs - narrowMs };
}

export function isMeasurableInterval(start: TimedBeat, end: TimedBeat): boolean {
  return Math.abs(end.scaleOffsetMs - start.scaleOffsetMs) <= MAX_DISAGREEMENT_MS;
}
