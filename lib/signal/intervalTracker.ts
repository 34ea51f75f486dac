import { clampValue, computeMean, computeMedian } from '@/lib/math';

import { isMeasurableInterval, type TimedBeat } from './beatTiming';
import { MIN_INTERVAL_MS } from './beatTracker';
import type { LiveSample } from './liveSample';
import { computeLogDistance } from './statistics';
import { pushBounded } from './timeSeries';

/** Quality is the share of this many unrepaired intervals within the tolerance of their median. */
const QUALITY_INTERVAL_COUNT = 11;
const QUALITY_TOLERANCE = 0.25;
const BPM_INTERVAL_COUNT = 4;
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

export type IntervalTracker = {
  /**
   * For the first beat of a pulse, `initialIntervalsMs` holds the intervals that established it;
   * for a later beat it is empty. Returns null when `beat` is too close to the previous one.
   */
  pushBeat(beat: TimedBeat, initialIntervalsMs: readonly number[]): LiveSample | null;
  getQuality(nowMs: number): number;
};

function correctTransitTime(intervalMs: number, consecutiveMs: readonly number[]): number {
  if (consecutiveMs.length < 2) return intervalMs;
  const correctionMs = TRANSIT_TIME_GAIN * (consecutiveMs[1] - consecutiveMs[0]);
  return (
    intervalMs - clampValue(correctionMs, -MAX_TRANSIT_CORRECTION_MS, MAX_TRANSIT_CORRECTION_MS)
  );
}

/** Turns beats into samples: the interval, a steady rate and the quality. */
export function createIntervalTracker(): IntervalTracker {
  let previous: TimedBeat = { t: -Infinity, scaleOffsetMs: null };
  let unrepairedMs: number[] = [];
  /** The latest intervals that span exactly one beat. */
  let plausibleMs: number[] = [];
  /** The last two measured intervals, if no unknown interval came since. */
  let consecutiveMs: number[] = [];
  let quality = 0;
  let deadlineMs = -Infinity;

  /** Returns true if `intervalMs` is plausible. */
  function recordInterval(intervalMs: number): boolean {
    const isPlausible = [computeMedian(unrepairedMs), plausibleMs[plausibleMs.length - 1]].some(
      (referenceMs) => computeLogDistance(intervalMs, referenceMs) < MAX_INTERVAL_DISTANCE
    );
    pushBounded(unrepairedMs, intervalMs, QUALITY_INTERVAL_COUNT);
    if (isPlausible) pushBounded(plausibleMs, intervalMs, BPM_INTERVAL_COUNT);
    return isPlausible;
  }

  function pushBeat(beat: TimedBeat, initialIntervalsMs: readonly number[]): LiveSample | null {
    const intervalMs = beat.t - previous.t;
    if (intervalMs < MIN_INTERVAL_MS) return null;
    let ibiMs: number | null = null;
    if (initialIntervalsMs.length > 0) {
      unrepairedMs = initialIntervalsMs.slice(-QUALITY_INTERVAL_COUNT);
      plausibleMs = [computeMedian(unrepairedMs)];
    } else if (recordInterval(intervalMs) && isMeasurableInterval(previous, beat)) {
      ibiMs = correctTransitTime(intervalMs, consecutiveMs);
    }
    consecutiveMs = ibiMs === null ? [] : [...consecutiveMs.slice(-1), intervalMs];
    previous = beat;

    const medianMs = computeMedian(unrepairedMs);
    const regularMs = unrepairedMs.filter(
      (valueMs) => Math.abs(valueMs / medianMs - 1) <= QUALITY_TOLERANCE
    );
    quality = regularMs.length / unrepairedMs.length;
    deadlineMs = beat.t + 2 * medianMs + TIMEOUT_MARGIN_MS;
    return { t: beat.t, bpm: 60_000 / computeMean(plausibleMs), ibiMs, quality };
  }

  return { pushBeat, getQuality: (nowMs) => (nowMs <= deadlineMs ? quality : 0) };
}
