import { computeMedian, computeSum } from '@/lib/math';

import { POINT_COUNT, SAMPLE_RATE_HZ } from './coherenceSpectrum';
import { computeDifferences } from './statistics';
import { interpolateValue, type TimedValue } from './timeSeries';

type Interpolation = 'linear' | 'hold';

const STEP_MS = 1000 / SAMPLE_RATE_HZ;
export const COHERENCE_WINDOW_MS = POINT_COUNT * STEP_MS;
/** A wider median spacing cannot resolve a 14 s breath. */
const MAX_SPACING_MS = 6000;
/** A spacing above this multiple of the median spacing contains missing time. */
const GAP_FACTOR = 1.75;
const MAX_MISSING_MS = 0.3 * COHERENCE_WINDOW_MS;

function hasEnoughData(series: readonly TimedValue[], startMs: number): boolean {
  const times = series.map(({ t }) => t).filter((t) => t > startMs);
  const medianSpacingMs = computeMedian(computeDifferences(times));
  const missingMs = computeSum(
    computeDifferences([startMs, ...times])
      .filter((spacingMs) => spacingMs > GAP_FACTOR * medianSpacingMs)
      .map((spacingMs) => spacingMs - medianSpacingMs)
  );
  return medianSpacingMs <= MAX_SPACING_MS && missingMs <= MAX_MISSING_MS;
}

/**
 * Resamples the COHERENCE_WINDOW_MS that end at `nowMs`, or earlier if the source delivers late.
 * Returns null when the series is too sparse or too much of the window is missing.
 */
export function resampleWindow(
  series: readonly TimedValue[],
  interpolation: Interpolation,
  nowMs: number
): number[] | null {
  if (series.length === 0) return null;
  const endMs = Math.min(nowMs, series[series.length - 1].t + MAX_SPACING_MS);
  const startMs = endMs - COHERENCE_WINDOW_MS;
  if (!hasEnoughData(series, startMs)) return null;

  let index = 0;
  return Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const t = startMs + (pointIndex + 1) * STEP_MS;
    while (index + 1 < series.length && series[index + 1].t <= t) index += 1;
    const previous = series[index];
    if (interpolation === 'hold' || t <= previous.t || index + 1 === series.length) {
      return previous.value;
    }
    return interpolateValue(previous, series[index + 1], t);
  });
}
