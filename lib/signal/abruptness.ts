import { scaleToFrameInterval, type TimedValue } from './timeSeries';

/** A more abrupt upstroke is a step in exposure or lighting. */
export const MAX_ABRUPTNESS = 0.72;
const HALF_WINDOW_MS = 50;

/**
 * Returns the share of the rise around time `t` that falls in one frame. Blood takes several frames
 * to arrive (0.3 to 0.6); a change of exposure or lighting takes one (near 1).
 */
export function measureAbruptness(volumes: readonly TimedValue[], t: number): number {
  let totalRise = 0;
  let largestRise = 0;
  for (let index = 1; index < volumes.length; index += 1) {
    const start = volumes[index - 1];
    const end = volumes[index];
    if (end.t < t - HALF_WINDOW_MS || start.t > t + HALF_WINDOW_MS) continue;
    const rise = Math.max(0, end.value - start.value);
    totalRise += rise;
    largestRise = Math.max(largestRise, scaleToFrameInterval(rise, end.t - start.t));
  }
  return totalRise > 0 ? largestRise / totalRise : 1;
}
