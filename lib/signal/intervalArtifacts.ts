import { clampValue, computeMedian } from '@/lib/math';

import { computeDifferences } from './statistics';
import type { TimedValue } from './timeSeries';

/** A median of five follows any monotonic run and rejects the two intervals of one bad beat. */
const MEDIAN_LENGTH = 5;
/** The tolerance, as a multiple of the median beat-to-beat change, so that deep swings stay. */
const TOLERANCE_FACTOR = 2.5;
/** Limits of the tolerance, as log ratios. A missed beat deviates by log 2 = 0.69. */
const MIN_TOLERANCE = 0.15;
const MAX_TOLERANCE = 0.3;

/** Returns `intervals` without those of isolated missed, extra and premature beats. */
export function removeIntervalArtifacts(intervals: readonly TimedValue[]): TimedValue[] {
  const logValues = intervals.map(({ value }) => Math.log(value));
  const medianChange = computeMedian(computeDifferences(logValues).map(Math.abs));
  const tolerance = clampValue(TOLERANCE_FACTOR * medianChange, MIN_TOLERANCE, MAX_TOLERANCE);
  const lastStartIndex = Math.max(0, intervals.length - MEDIAN_LENGTH);
  return intervals.filter((_, index) => {
    const startIndex = clampValue(index - (MEDIAN_LENGTH - 1) / 2, 0, lastStartIndex);
    const localMedian = computeMedian(logValues.slice(startIndex, startIndex + MEDIAN_LENGTH));
    return Math.abs(logValues[index] - localMedian) <= tolerance;
  });
}
