import { clampValue, computeMean, computeMedian } from '@/lib/math';

import { isMeasurableInterval, type TimedBeat } from './beatTiming';
import { MIN_INTERVAL_MS } from './beatTracker';
import { MS_PER_MINUTE } from './heartRateRange';
import type { LiveSample } from './liveSample';
import type { ValidBeat } from './pulseValidator';
import { computeLogDistance } from './statistics';
import { pushBounded, removeBefore, type TimedValue } from './timeSeries';

/** Quality is the share of this many unrepaired intervals within the tolerance of their median. */
const QUALITY_INTERVAL_COUNT = 11;
const QUALITY_TOLERANCE = 0.25;
const BPM_INTERVAL_COUNT = 4;
const MIN_BPM_INTERVAL_COUNT = 2;
/** An older interval does not show the present rate. */
const MAX_BPM_INTERVAL_AGE_MS = 6000;
/** Log distance at which an interval is nearer to double or half the reference than to it. */
const MAX_INTERVAL_DISTANCE = Math.LN2 / 2;
/** The pulse has stopped when no beat follows within two median intervals plus this. */
const TIMEOUT_MARGIN_MS = 700;
/**
 * The pulse's transit time from heart to fingertip swings with the heart rate, by about this share
 * of the preceding interval. The correction removes that swing from the measured interval.
 */
const TRANSIT_TIME_GAIN = 0.05;
const MAX_TRANSIT_CORRECTION_MS = 12;

type IntervalTracker = {
  /** Returns null when `beat` is too close to the previous one, or the rate is unknown. */
  pushBeat(beat: TimedBeat, validBeat: ValidBeat): LiveSample | null;
  getQuality(nowMs: number): number;
};

function isSameBeatCount(intervalMs: number, referenceMs: number): boolean {
  return computeLogDistance(intervalMs, referenceMs) < MAX_INTERVAL_DISTANCE;
}

function correctTransitTime(intervalMs: number, consecutiveMs: readonly number[]): number {
  if (consecutiveMs.length < 2) return intervalMs;
  const correctionMs = TRANSIT_TIME_GAIN * (consecutiveMs[1] - consecutiveMs[0]);
  return (
    intervalMs - clampValue(correctionMs, -MAX_TRANSIT_CORRECTION_MS, MAX_TRANSIT_CORRECTION_MS)
  );
}

/** Turns beats into samples: the interval, a steady rate and the quality. */
export function createIntervalTracker(): IntervalTracker {
  let previous: TimedBeat = { t: -Infinity, scaleOffsetMs: 0 };
  let unrepairedMs: number[] = [];
  /** The latest intervals that span exactly one beat. */
  let plausibleIntervals: TimedValue[] = [];
  /** The last two measured intervals, if no unknown interval came since. */
  let consecutiveMs: number[] = [];
  let quality = 0;
  let deadlineMs = -Infinity;

  function hasRate(): boolean {
    return plausibleIntervals.length >= MIN_BPM_INTERVAL_COUNT;
  }

  /** Returns true if `intervalMs` is plausible. It exceeds `cycleMs` after a withheld beat. */
  function recordInterval(intervalMs: number, cycleMs: number, t: number): boolean {
    const latestMs = plausibleIntervals.slice(-1).map(({ value }) => value);
    const isPlausible =
      isSameBeatCount(intervalMs, cycleMs) &&
      [computeMedian(unrepairedMs), ...latestMs].some((referenceMs) =>
        isSameBeatCount(intervalMs, referenceMs)
      );
    pushBounded(unrepairedMs, intervalMs, QUALITY_INTERVAL_COUNT);
    if (isPlausible) pushBounded(plausibleIntervals, { t, value: intervalMs }, BPM_INTERVAL_COUNT);
    return isPlausible;
  }

  function pushBeat(beat: TimedBeat, { cycle, initialIntervalsMs }: ValidBeat): LiveSample | null {
    const intervalMs = beat.t - previous.t;
    if (intervalMs < MIN_INTERVAL_MS) return null;
    const isPreviousReported = hasRate();
    let ibiMs: number | null = null;
    if (initialIntervalsMs.length > 0) {
      unrepairedMs = initialIntervalsMs.slice(-QUALITY_INTERVAL_COUNT);
      const initialMedianMs = computeMedian(unrepairedMs);
      plausibleIntervals = unrepairedMs
        .filter((value) => isSameBeatCount(value, initialMedianMs))
        .slice(-BPM_INTERVAL_COUNT)
        .map((value) => ({ t: beat.t, value }));
    } else if (
      !cycle.hasGap &&
      recordInterval(intervalMs, cycle.durationMs, beat.t) &&
      isPreviousReported &&
      isMeasurableInterval(previous, beat)
    ) {
      ibiMs = correctTransitTime(intervalMs, consecutiveMs);
    }
    consecutiveMs = ibiMs === null ? [] : [...consecutiveMs.slice(-1), intervalMs];
    previous = beat;
    removeBefore(plausibleIntervals, beat.t - MAX_BPM_INTERVAL_AGE_MS);
    if (!hasRate()) return null;

    const medianMs = computeMedian(unrepairedMs);
    const regularMs = unrepairedMs.filter(
      (valueMs) => Math.abs(valueMs / medianMs - 1) <= QUALITY_TOLERANCE
    );
    quality = regularMs.length / unrepairedMs.length;
    deadlineMs = beat.t + 2 * medianMs + TIMEOUT_MARGIN_MS;
    const bpm = MS_PER_MINUTE / computeMean(plausibleIntervals.map(({ value }) => value));
    return { t: beat.t, bpm, ibiMs, quality };
  }

  return { pushBeat, getQuality: (nowMs) => (nowMs <= deadlineMs ? quality : 0) };
}
