import { MAX_ABRUPTNESS } from './abruptness';
import type { PulseCycle } from './pulseCycle';
import { summariseCycles, type CycleSummary } from './pulseEvidence';
import { computeLogDistance } from './statistics';
import { TYPICAL_WIDTH_MS } from './upstrokeFinder';

/** A clear pulse is established by a short run of cycles, and a noisy one by a long run. */
const RUN_LENGTHS = [4, 5, 6, 8, 11, 16, 23, 32];
/** The evidence of noise is below NOISE_EVIDENCE + NOISE_SPREAD / √(duration in seconds). */
const NOISE_EVIDENCE = 2.25;
const NOISE_SPREAD = 8;
/** Noise seldom has a period given in advance, so a run that has it needs less evidence. */
const EXPECTED_PERIOD_NOISE_SPREAD = 6;
const MAX_EXPECTED_PERIOD_DISTANCE = 0.15;
/** A cycle adds at most this to that duration, since it has only one height and one interval. */
const MAX_CYCLE_CREDIT_MS = 1150;
/** The latest cycles of a long run must have this much evidence by themselves. */
const MIN_RECENT_EVIDENCE = 3.5;
/** Movement and flicker are symmetric, so such a wave needs more evidence and finger color. */
const MAX_SYMMETRIC_SKEWNESS = 0.35;
const SYMMETRY_PENALTY = 0.3;
/** It must also keep its height, since narrow-band noise is a sine wave of varying amplitude. */
const MIN_STEADY_MS = 6500;
const MAX_STEADY_HEIGHT_SPREAD = 0.35;
/** Movement can be asymmetric by chance, but it rises slowly. This weights the log excess width. */
const WIDTH_PENALTY = 2;
/** Noise makes exposure steps look less abrupt, so abruptness above a pulse's is penalised. */
const MAX_PULSE_ABRUPTNESS = 0.6;
const ABRUPTNESS_PENALTY = 6;
/** 39 bpm. A slower wave is sway or breathing. */
const MAX_PERIOD_MS = 1540;
/** A pulse returns to its baseline. A staircase of exposure steps has a ratio above 1. */
const MAX_DRIFT_RATIO = 0.85;
/** With an equal upstroke inside each cycle, the true rate is a multiple of the tracked one. */
const MAX_SECONDARY_HEIGHT = 0.85;

function isSteady({ totalDurationMs, heightSpread }: CycleSummary): boolean {
  return totalDurationMs >= MIN_STEADY_MS && heightSpread <= MAX_STEADY_HEIGHT_SPREAD;
}

function computeNoiseThreshold(summary: CycleSummary, expectedPeriodMs: number | null): number {
  const creditedMs = Math.min(
    summary.totalDurationMs,
    summary.intervalsMs.length * MAX_CYCLE_CREDIT_MS
  );
  const hasExpectedPeriod =
    expectedPeriodMs !== null &&
    computeLogDistance(summary.periodMs, expectedPeriodMs) < MAX_EXPECTED_PERIOD_DISTANCE;
  const spread = hasExpectedPeriod ? EXPECTED_PERIOD_NOISE_SPREAD : NOISE_SPREAD;
  return NOISE_EVIDENCE + spread / Math.sqrt(creditedMs / 1000);
}

function isPulse(summary: CycleSummary, hasFingerColor: boolean, threshold: number): boolean {
  const isSymmetric = summary.skewness <= MAX_SYMMETRIC_SKEWNESS;
  const movementPenalty = isSymmetric
    ? SYMMETRY_PENALTY
    : WIDTH_PENALTY * Math.max(0, Math.log(summary.widthMs / TYPICAL_WIDTH_MS));
  const stepPenalty = ABRUPTNESS_PENALTY * Math.max(0, summary.abruptness - MAX_PULSE_ABRUPTNESS);
  return (
    (!isSymmetric || (hasFingerColor && isSteady(summary))) &&
    summary.periodMs <= MAX_PERIOD_MS &&
    summary.abruptness <= MAX_ABRUPTNESS &&
    summary.driftRatio <= MAX_DRIFT_RATIO &&
    summary.secondaryHeight <= MAX_SECONDARY_HEIGHT &&
    summary.evidence > threshold + movementPenalty + stepPenalty
  );
}

/**
 * Returns the shortest run at the end of `cycles` that noise does not explain, or null.
 * `expectedPeriodMs` is the period of a pulse that has just been lost, if there is one.
 */
export function findPulseRun(
  cycles: readonly PulseCycle[],
  hasFingerColor: boolean,
  expectedPeriodMs: number | null
): CycleSummary | null {
  for (const cycleCount of RUN_LENGTHS) {
    if (cycleCount > cycles.length) break;
    const summary = summariseCycles(cycles.slice(-cycleCount));
    const threshold = computeNoiseThreshold(summary, expectedPeriodMs);
    if (isPulse(summary, hasFingerColor, threshold)) return summary;
    // A longer run would pass on its older cycles alone.
    if (summary.evidence < MIN_RECENT_EVIDENCE) break;
  }
  return null;
}
