import { clampValue, computeMean, computeMedian, computeSum } from '@/lib/math';

import { SHAPE_LENGTH, type PulseCycle } from './pulseCycle';
import { computeDotProduct, computeLogDistance, computeRms } from './statistics';

/** The variation of a healthy pulse. Less variation than this adds little evidence. */
const SHAPE_VARIATION_FLOOR = 0.01;
const HEIGHT_VARIATION_FLOOR = 0.15;
const INTERVAL_VARIATION_FLOOR = 0.08;
/** A step in brightness has more skewness than any pulse, and must not dominate a run. */
const MIN_SKEWNESS = -0.3;
const MAX_SKEWNESS = 1.3;
const SHAPE_SKEWNESS_SHARE = 0.4;
const SKEWNESS_WEIGHT = 2;
/** Smooth noise also repeats its shape, so shape counts least. */
const SHAPE_WEIGHT = 0.5;

/** A run of cycles. A field that an upstroke or a cycle also has is its average over the run. */
export type CycleSummary = {
  /** About 3.5 for noise, 5 for a noisy pulse and 8 for a clean one. */
  evidence: number;
  totalDurationMs: number;
  intervalsMs: number[];
  periodMs: number;
  height: number;
  /** Log ratio of the highest upstroke to the lowest. */
  heightSpread: number;
  /** The mean shape. */
  template: number[];
  skewness: number;
  abruptness: number;
  widthMs: number;
  /** The net change in volume per cycle, relative to the range of `template`. */
  driftRatio: number;
  secondaryHeight: number;
};

function computeCycleSkewness({ slopeSkewness, shapeSkewness }: PulseCycle): number {
  const skewness = slopeSkewness + SHAPE_SKEWNESS_SHARE * (shapeSkewness - slopeSkewness);
  return clampValue(skewness, MIN_SKEWNESS, MAX_SKEWNESS);
}

/** Scores three signs of a pulse: a fast rise, a repeated height and a repeated interval. */
function scoreFeatures(cycle: PulseCycle, expectedDurationMs: number): number {
  return (
    SKEWNESS_WEIGHT * computeCycleSkewness(cycle) -
    Math.log(HEIGHT_VARIATION_FLOOR + computeLogDistance(cycle.start.height, cycle.end.height)) -
    Math.log(INTERVAL_VARIATION_FLOOR + computeLogDistance(cycle.durationMs, expectedDurationMs))
  );
}

/** Scores the fourth sign, a repeated shape. */
function scoreCorrelation(correlation: number): number {
  return -SHAPE_WEIGHT * Math.log(SHAPE_VARIATION_FLOOR + 1 - correlation);
}

/** Returns the evidence that `cycle` continues a pulse with `template` and `periodMs`. */
export function scoreCycle(
  cycle: PulseCycle,
  template: readonly number[],
  periodMs: number
): number {
  const correlation =
    computeDotProduct(cycle.shape, template) / (SHAPE_LENGTH * computeRms(template));
  return scoreFeatures(cycle, periodMs) + scoreCorrelation(correlation);
}

/** `cycles` holds at least two consecutive cycles. */
export function summariseCycles(cycles: readonly PulseCycle[]): CycleSummary {
  const template = new Array<number>(SHAPE_LENGTH).fill(0);
  for (const { shape } of cycles) {
    for (let index = 0; index < SHAPE_LENGTH; index += 1)
      template[index] += shape[index] / cycles.length;
  }
  // The mean correlation over all pairs of shapes follows from the power of their mean.
  const correlation = (cycles.length * computeRms(template) ** 2 - 1) / (cycles.length - 1);
  const durationsMs = cycles.map(({ durationMs }) => durationMs);
  // Each cycle is compared with the previous one, and the first with the second.
  const scores = cycles.map((cycle, index) =>
    scoreFeatures(cycle, durationsMs[Math.abs(index - 1)])
  );
  const periodMs = computeMedian(durationsMs);
  const heights = cycles.map(({ end }) => end.height);
  const range = Math.max(...template) - Math.min(...template);
  return {
    evidence: computeMean(scores) + scoreCorrelation(correlation),
    totalDurationMs: computeSum(durationsMs),
    intervalsMs: durationsMs,
    periodMs,
    height: computeMedian(heights),
    heightSpread: computeLogDistance(Math.max(...heights), Math.min(...heights)),
    template,
    skewness: computeMedian(cycles.map(computeCycleSkewness)),
    abruptness: computeMean(cycles.map(({ end }) => end.abruptness)),
    // An upstroke wider than that of a sine wave has merged with its dicrotic wave.
    widthMs: Math.min(
      computeMedian(cycles.map(({ end }) => end.widthMs)),
      periodMs / (2 * Math.PI)
    ),
    driftRatio: computeMedian(cycles.map(({ drift }) => Math.abs(drift))) / range,
    secondaryHeight: computeMedian(cycles.map(({ secondaryHeight }) => secondaryHeight)),
  };
}
