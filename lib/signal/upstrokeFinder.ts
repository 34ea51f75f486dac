import { computeMedian } from '@/lib/math';

import { measureAbruptness } from './abruptness';
import { GRID_STEP_MS, type FilteredPoint } from './pulseFilter';
import { interpolatePeakOffset } from './statistics';
import { removeBefore, type TimedValue } from './timeSeries';

/** A local maximum of the slope: a beat, a dicrotic wave or noise. */
export type Upstroke = {
  t: number;
  height: number;
  /** `height` relative to that of a typical recent beat. */
  strength: number;
  /** See `measureAbruptness`. */
  abruptness: number;
  /** Standard deviation of the Gaussian that has the same height and curvature. */
  widthMs: number;
};

/** The `widthMs` of a fingertip pulse at rest. */
export const TYPICAL_WIDTH_MS = 70;
/** A block of this length holds at least one beat at 40 bpm or more. */
const BLOCK_MS = 1500;
const BLOCK_COUNT = 4;

type UpstrokeFinder = {
  /** `volumes` are the unfiltered values around `point`. */
  pushPoint(point: FilteredPoint, volumes: readonly TimedValue[]): Upstroke | null;
};

/** The median over blocks ignores a movement, and the latest block follows a fading pulse. */
function estimateBeatHeight(
  peaks: readonly { t: number; height: number }[],
  nowMs: number
): number {
  const blockMaxima = new Array<number>(BLOCK_COUNT).fill(0);
  for (const { t, height } of peaks) {
    const index = Math.min(BLOCK_COUNT - 1, Math.floor((nowMs - t) / BLOCK_MS));
    blockMaxima[index] = Math.max(blockMaxima[index], height);
  }
  return Math.min(blockMaxima[0], computeMedian(blockMaxima.filter((height) => height > 0)));
}

export function createUpstrokeFinder(): UpstrokeFinder {
  const peaks: { t: number; height: number }[] = [];
  let before = 0;
  let height = 0;

  function pushPoint(
    { t: nowMs, slope: after }: FilteredPoint,
    volumes: readonly TimedValue[]
  ): Upstroke | null {
    let upstroke: Upstroke | null = null;
    if (height > 0 && height > before && height >= after) {
      const t = nowMs + GRID_STEP_MS * (interpolatePeakOffset(before, height, after) - 1);
      peaks.push({ t, height });
      removeBefore(peaks, t - BLOCK_COUNT * BLOCK_MS);
      upstroke = {
        t,
        height,
        strength: height / estimateBeatHeight(peaks, t),
        widthMs: GRID_STEP_MS * Math.sqrt(height / (2 * height - before - after)),
        abruptness: measureAbruptness(volumes, t),
      };
    }
    before = height;
    height = after;
    return upstroke;
  }

  return { pushPoint };
}
