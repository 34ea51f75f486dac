import { computeSum } from '@/lib/math';

import { MAX_ABRUPTNESS } from './abruptness';
import { MAX_INTERVAL_MS } from './beatTracker';
import type { PulseCycle } from './pulseCycle';
import { scoreCycle, type CycleSummary } from './pulseEvidence';
import { findPulseRun } from './pulseRun';

/**
 * A cycle raises the confidence if its evidence is above a neutral level, which lies
 * NEUTRAL_FRACTION of the way from that of noise to that of the established pulse.
 */
const MEAN_NOISE_EVIDENCE = 3.5;
const NEUTRAL_FRACTION = 0.4;
const MAX_CONFIDENCE = 4;
/** Beats are withheld from when the confidence falls below 0 until it is back at this. */
const RESUME_CONFIDENCE = 1;
/** The pulse is lost below this confidence. */
const MIN_CONFIDENCE = -8;
/** The pulse is also lost when no run has passed the strict test for this long. */
const MAX_UNCONFIRMED_MS = 15_000;
/** A lost pulse is expected to return with the same period for this long. */
const PERIOD_RETENTION_MS = 20_000;
/** An upstroke below this share of the established height is residual noise. */
const MIN_HEIGHT_RATIO = 0.15;
/** After a gap, the rhythm cannot tell a beat from a dicrotic wave, so its height must. */
const MIN_HEIGHT_RATIO_AFTER_GAP = 0.6;
/** A fall steeper than this multiple of the height is a movement, and so is its rebound. */
const MAX_FALL_RATIO = 2.5;
/** Cycles with a gap may take this share of the duration of the last GAP_CYCLE_COUNT cycles. */
const MAX_GAP_SHARE = 0.5;
const GAP_CYCLE_COUNT = 8;

export type ValidBeat = {
  /** The cycle that ends with this beat. */
  cycle: PulseCycle;
  /** The median width of the pulse's upstrokes. */
  widthMs: number;
  /** The intervals that established the pulse, if this is its first beat. Otherwise empty. */
  initialIntervalsMs: readonly number[];
};

type PulseValidator = {
  /** Returns null unless the last of `cycles` ends with a beat of an established pulse. */
  validateBeat(cycles: readonly PulseCycle[], hasFingerColor: boolean): ValidBeat | null;
};

function computeConfidenceChange(pulse: CycleSummary, cycle: PulseCycle): number {
  const isImpossible = cycle.durationMs > MAX_INTERVAL_MS || cycle.end.abruptness > MAX_ABRUPTNESS;
  const evidence = isImpossible
    ? MEAN_NOISE_EVIDENCE
    : scoreCycle(cycle, pulse.template, pulse.periodMs);
  return evidence - MEAN_NOISE_EVIDENCE - NEUTRAL_FRACTION * (pulse.evidence - MEAN_NOISE_EVIDENCE);
}

function hasPulseAmplitude({ height }: CycleSummary, cycle: PulseCycle): boolean {
  const minHeightRatio = cycle.hasGap ? MIN_HEIGHT_RATIO_AFTER_GAP : MIN_HEIGHT_RATIO;
  return (
    cycle.end.height >= minHeightRatio * height && cycle.steepestFall <= MAX_FALL_RATIO * height
  );
}

/** Only short cycles fit between frequent gaps, so a rate from them would be too high or stale. */
function hasFrequentGaps(cycles: readonly PulseCycle[]): boolean {
  const recentCycles = cycles.slice(-GAP_CYCLE_COUNT);
  const totalMs = computeSum(recentCycles.map(({ durationMs }) => durationMs));
  const gapMs = computeSum(recentCycles.map(({ durationMs, hasGap }) => (hasGap ? durationMs : 0)));
  return gapMs > MAX_GAP_SHARE * totalMs;
}

/** Separates a pulse from noise: a strict test establishes it, and a cumulative sum follows it. */
export function createPulseValidator(): PulseValidator {
  let pulse: CycleSummary | null = null;
  let confidence = 0;
  let isSuspended = false;
  let confirmedAtMs = -Infinity;
  /** The cycles before this time belong to a lost pulse, and cannot establish the next one. */
  let historyStartMs = -Infinity;
  let lostPeriodMs: number | null = null;

  function validateBeat(cycles: readonly PulseCycle[], hasFingerColor: boolean): ValidBeat | null {
    if (cycles.length === 0 || hasFrequentGaps(cycles)) return null;
    const cycle = cycles[cycles.length - 1];
    if (confidence < MIN_CONFIDENCE || cycle.end.t - confirmedAtMs > MAX_UNCONFIRMED_MS) {
      lostPeriodMs = pulse?.periodMs ?? lostPeriodMs;
      pulse = null;
      historyStartMs = confirmedAtMs;
    }
    const eligibleCycles = cycles.filter(
      ({ start, hasGap }) => start.t >= historyStartMs && !hasGap
    );
    const isRecentlyLost = !pulse && cycle.end.t - confirmedAtMs < PERIOD_RETENTION_MS;
    const expectedPeriodMs = isRecentlyLost ? lostPeriodMs : null;
    const run = cycle.hasGap
      ? null
      : findPulseRun(eligibleCycles, hasFingerColor, expectedPeriodMs);
    if (!pulse) {
      if (!run) return null;
      pulse = run;
      confirmedAtMs = cycle.end.t;
      confidence = MAX_CONFIDENCE;
      isSuspended = false;
      return { cycle, widthMs: run.widthMs, initialIntervalsMs: run.intervalsMs };
    }

    const change = computeConfidenceChange(pulse, cycle);
    confidence = Math.min(MAX_CONFIDENCE, confidence + change);
    // A run that ends in a doubtful cycle would adapt the pulse to the noise that replaces it.
    if (run && change > 0) {
      pulse = run;
      confirmedAtMs = cycle.end.t;
    }
    isSuspended = confidence < (isSuspended ? RESUME_CONFIDENCE : 0);
    if (isSuspended || !hasPulseAmplitude(pulse, cycle)) return null;
    return { cycle, widthMs: pulse.widthMs, initialIntervalsMs: [] };
  }

  return { validateBeat };
}
