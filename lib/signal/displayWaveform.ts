import { clampValue } from '@/lib/math';

import { applyLowPass, pushBounded } from './timeSeries';

const POINT_COUNT = 90;
const POINT_SPACING_MS = 50;
/** Time constants of the first-order low-pass (3.5 Hz) and baseline (0.4 Hz) filters. */
const SMOOTHING_TIME_MS = 45;
const BASELINE_TIME_MS = 400;
/** Change in relative brightness that fills the trace while no pulse is established. */
const FIXED_FULL_SCALE = 0.03;

const FLAT_WAVEFORM: readonly number[] = new Array<number>(POINT_COUNT).fill(0);

type DisplayWaveform = {
  /** Returns the band-passed `volume`. Null means no finger, and clears the trace. */
  pushVolume(volume: number | null, elapsedMs: number): number;
  /** Scales to the trace's own peak only if `hasPulse`, so that noise is never amplified. */
  getPoints(hasPulse: boolean): readonly number[];
};

/** Keeps the last 4.5 s of the band-passed signal for the screen. */
export function createDisplayWaveform(): DisplayWaveform {
  const points = [...FLAT_WAVEFORM];
  let filter: { smoothed: number; baseline: number } | null = null;
  let previousValue = 0;
  let pendingMs = 0;

  function pushVolume(volume: number | null, elapsedMs: number): number {
    if (volume === null) {
      if (filter) points.fill(0);
      filter = null;
      previousValue = 0;
      return 0;
    }
    filter ??= { smoothed: volume, baseline: volume };
    filter.smoothed = applyLowPass(filter.smoothed, volume, elapsedMs, SMOOTHING_TIME_MS);
    filter.baseline = applyLowPass(filter.baseline, filter.smoothed, elapsedMs, BASELINE_TIME_MS);
    const value = filter.smoothed - filter.baseline;
    pendingMs += elapsedMs;
    while (pendingMs >= POINT_SPACING_MS) {
      pendingMs -= POINT_SPACING_MS;
      pushBounded(points, value + ((previousValue - value) * pendingMs) / elapsedMs, POINT_COUNT);
    }
    previousValue = value;
    return value;
  }

  function getPoints(hasPulse: boolean): readonly number[] {
    // The newer half sets the scale, so that a past disturbance does not flatten the pulse.
    const peak = Math.max(...points.slice(POINT_COUNT / 2).map(Math.abs));
    if (peak === 0) return FLAT_WAVEFORM;
    const fullScale = hasPulse ? peak : FIXED_FULL_SCALE;
    return points.map((point) => clampValue(point / fullScale, -1, 1));
  }

  return { pushVolume, getPoints };
}
