import { computeMean, computeMedian } from '@/lib/math';

import type { ChannelFrame } from './channelFrame';
import type { LiveSample } from './liveSample';
import { pushBounded, removeBefore, type TimedValue } from './timeSeries';

export type PulseDetector = {
  /** Returns one sample for each beat that `frame` confirms. */
  pushFrame(frame: ChannelFrame): LiveSample[];
  /** From 0 to 1, as of the latest frame. It is 0 while no pulse is established. */
  getQuality(): number;
};

const SLOPE_SPAN_MS = 110;
const HISTORY_MS = 4000;
const REFRACTORY_MS = 300;
const BEAT_TIMEOUT_MS = 2500;
const MIN_SKEWNESS = 0.9;

/** Reports the steepest point of each fall in red, while falls are steeper than rises. */
export function createPulseDetector(): PulseDetector {
  const levels: TimedValue[] = [];
  const slopes: TimedValue[] = [];
  const intervals: number[] = [];
  let lastBeatMs = -Infinity;
  let quality = 0;

  function pushFrame({ timestampMs: t, red }: ChannelFrame): LiveSample[] {
    if (!Number.isFinite(t + red)) return [];
    if (t - lastBeatMs > BEAT_TIMEOUT_MS) quality = intervals.length = 0;
    levels.push({ t, value: red });
    removeBefore(levels, t - SLOPE_SPAN_MS);
    slopes.push({ t, value: levels[0].value - red });
    removeBefore(slopes, t - HISTORY_MS);
    if (slopes.length < 3) return [];
    const [before, peak, after] = slopes.slice(-3);
    if (peak.value <= before.value || peak.value < after.value) return [];
    const values = slopes.map(({ value }) => value);
    if (peak.value < 0.6 * Math.max(...values) || t - lastBeatMs < REFRACTORY_MS) return [];
    const skewness =
      computeMean(values.map((value) => value ** 3)) /
      computeMean(values.map((value) => value ** 2)) ** 1.5;
    if (!(skewness > MIN_SKEWNESS)) return [];

    const curvature = before.value - 2 * peak.value + after.value;
    const beatMs = peak.t + ((t - peak.t) * (before.value - after.value)) / (2 * curvature);
    const ibiMs = beatMs - lastBeatMs;
    lastBeatMs = beatMs;
    if (ibiMs > BEAT_TIMEOUT_MS) return [];
    pushBounded(intervals, ibiMs, 8);
    if (intervals.length < 4) return [];
    const medianMs = computeMedian(intervals);
    quality = computeMean(intervals.map((ms) => Number(Math.abs(ms / medianMs - 1) <= 0.25)));
    return [{ t: beatMs, bpm: 60_000 / computeMedian(intervals.slice(-3)), ibiMs, quality }];
  }

  return { pushFrame, getQuality: () => quality };
}
