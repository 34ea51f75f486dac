import { clampValue } from '@/lib/math';

import { computeDotProduct, computeGaussianWeight } from './statistics';
import { interpolateValue, pushBounded, type TimedValue } from './timeSeries';

export type FilteredPoint = {
  t: number;
  /** The smoothed blood volume, in arbitrary units. */
  volume: number;
  /** The band-passed rate of change of the blood volume, in absorbance per second. */
  slope: number;
};

type PulseFilter = {
  /** Returns the points of the uniform grid that `volume` completes. */
  pushVolume(volume: TimedValue): FilteredPoint[];
};

export const GRID_STEP_MS = 20;
/** The kernels extend this many steps to each side, which is also the delay of the filter. */
const HALF_LENGTH = 9;
/** The derivative of a Gaussian of this width is a band-pass whose upper edge is near 3.5 Hz. */
const SLOPE_SIGMA_MS = 60;
const VOLUME_SIGMA_MS = 30;
/** Time constant of the mean slope, which is baseline drift and is subtracted. */
const DRIFT_TIME_MS = 1000;
/** The drift ignores slope beyond this multiple of its mean deviation, which is a movement. */
const OUTLIER_FACTOR = 2;
const MIN_OUTLIER_SLOPE = 0.005;
const DEVIATION_TIME_MS = 3000;

const OFFSETS_MS = Array.from(
  { length: 2 * HALF_LENGTH + 1 },
  (_, index) => (index - HALF_LENGTH) * GRID_STEP_MS
);
const VOLUME_KERNEL = OFFSETS_MS.map((offsetMs) =>
  computeGaussianWeight(offsetMs, VOLUME_SIGMA_MS)
);
const SLOPE_KERNEL = OFFSETS_MS.map(
  (offsetMs) => offsetMs * computeGaussianWeight(offsetMs, SLOPE_SIGMA_MS)
);
const SLOPE_GAIN = 1000 / computeDotProduct(SLOPE_KERNEL, OFFSETS_MS);

/** Resamples by timestamp and applies linear-phase filters, which do not distort beat timing. */
export function createPulseFilter(initial: TimedValue): PulseFilter {
  const grid = OFFSETS_MS.map(() => initial.value);
  let previous = initial;
  let nextGridMs = initial.t + GRID_STEP_MS;
  let drift = 0;
  let meanDeviation = 0;

  function pushVolume(volume: TimedValue): FilteredPoint[] {
    const points: FilteredPoint[] = [];
    for (; nextGridMs <= volume.t; nextGridMs += GRID_STEP_MS) {
      pushBounded(grid, interpolateValue(previous, volume, nextGridMs), OFFSETS_MS.length);
      const slope = SLOPE_GAIN * computeDotProduct(grid, SLOPE_KERNEL);
      const limit = OUTLIER_FACTOR * meanDeviation + MIN_OUTLIER_SLOPE;
      const deviation = clampValue(slope - drift, -limit, limit);
      drift += (deviation * GRID_STEP_MS) / DRIFT_TIME_MS;
      meanDeviation += ((Math.abs(deviation) - meanDeviation) * GRID_STEP_MS) / DEVIATION_TIME_MS;
      points.push({
        t: nextGridMs - HALF_LENGTH * GRID_STEP_MS,
        volume: computeDotProduct(grid, VOLUME_KERNEL),
        slope: slope - drift,
      });
    }
    previous = volume;
    return points;
  }

  return { pushVolume };
}
