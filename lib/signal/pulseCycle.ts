import { clampValue } from '@/lib/math';

import type { FrameGaps } from './frameGaps';
import { GRID_STEP_MS, type FilteredPoint } from './pulseFilter';
import { computeDifferences, computeRms, computeSkewness, removeMean } from './statistics';
import { pushBounded } from './timeSeries';
import type { Upstroke } from './upstrokeFinder';

/** The signal between two consecutive beats. */
export type PulseCycle = {
  start: Upstroke;
  end: Upstroke;
  durationMs: number;
  /** True if frames are missing, so that the cycle may span more than one beat. */
  hasGap: boolean;
  /** The volume at SHAPE_LENGTH equal phases, detrended, with zero mean and unit RMS. */
  shape: number[];
  /** The net change in volume, in the units of `shape`. */
  drift: number;
  /** Skewness of the slope. It is positive when the volume rises faster than it falls. */
  slopeSkewness: number;
  /** The same measure of `shape`, which is sharper: less affected by sway, more by noise. */
  shapeSkewness: number;
  /** Magnitude of the most negative slope. */
  steepestFall: number;
  /** Height of the largest upstroke inside the cycle, relative to the two beats. */
  secondaryHeight: number;
};

type CycleExtractor = {
  pushPoint(point: FilteredPoint): void;
  /** Returns the cycles between consecutive `beats` that are still in the history. */
  extractCycles(beats: readonly Upstroke[]): PulseCycle[];
};

export const SHAPE_LENGTH = 24;
const HISTORY_LENGTH = 20_000 / GRID_STEP_MS;

function findLargestPeak(values: readonly number[]): number {
  return Math.max(
    0,
    ...values.filter((value, index) => value > values[index - 1] && value > values[index + 1])
  );
}

function measureCycle(
  history: readonly FilteredPoint[],
  start: Upstroke,
  end: Upstroke,
  hasGap: boolean
): PulseCycle {
  const getPosition = (t: number): number => (t - history[0].t) / GRID_STEP_MS;
  const getVolume = (t: number): number => {
    const position = getPosition(t);
    const index = clampValue(Math.floor(position), 0, history.length - 2);
    const { volume } = history[index];
    return volume + (position - index) * (history[index + 1].volume - volume);
  };

  const durationMs = end.t - start.t;
  const drift = getVolume(end.t) - getVolume(start.t);
  const volumes = removeMean(
    Array.from({ length: SHAPE_LENGTH }, (_, index) => {
      const phase = index / SHAPE_LENGTH;
      return getVolume(start.t + phase * durationMs) - phase * drift;
    })
  );
  const rms = Math.max(computeRms(volumes), Number.EPSILON);
  const slopes = history
    .slice(Math.round(getPosition(start.t)), Math.round(getPosition(end.t)))
    .map(({ slope }) => slope);
  return {
    start,
    end,
    durationMs,
    hasGap,
    shape: volumes.map((volume) => volume / rms),
    drift: drift / rms,
    slopeSkewness: computeSkewness(slopes),
    shapeSkewness: computeSkewness(computeDifferences([...volumes, volumes[0]])),
    steepestFall: -Math.min(...slopes),
    secondaryHeight: (2 * findLargestPeak(slopes)) / (start.height + end.height),
  };
}

export function createCycleExtractor(gaps: FrameGaps): CycleExtractor {
  const history: FilteredPoint[] = [];
  let cycles: PulseCycle[] = [];
  return {
    pushPoint: (point) => pushBounded(history, point, HISTORY_LENGTH),
    extractCycles(beats) {
      const retained = beats.filter(({ t }) => t >= history[0].t);
      cycles = retained.slice(1).map((end, index) => {
        const start = retained[index];
        const cached = cycles.find((cycle) => cycle.end === end && cycle.start === start);
        return cached ?? measureCycle(history, start, end, gaps.hasGap(start.t, end.t));
      });
      return cycles;
    },
  };
}
