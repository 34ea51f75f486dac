import { computeMean, computeSum } from '@/lib/math';
import type { TimedValue } from '@/lib/signal/timeSeries';

import type { ReportedSample } from './replay';

const UNSCORED_START_MS = 8000;
const TOLERANCE_MS = 150;
const LAG_RANGE_MS = 400;
const LAG_STEP_MS = 5;
const RATE_WINDOW_MS = 10_000;

type BeatComparison = {
  referenceCount: number;
  matchCount: number;
  intervalErrorsMs: number[];
  /** One entry for each detected beat. */
  latenciesMs: number[];
};
type RateComparison = { windowCount: number; errorsBpm: number[] };

export type BeatMetrics = Record<
  'f1' | 'intervalMaeMs' | 'intervalCoverage' | 'latencyP95Ms',
  number
>;
export type RateMetrics = Record<'bpmMae' | 'bpmCoverage', number>;

type Match = { sampleIndex: number; distanceMs: number } | null;

/** Pairs each reference beat with its nearest sample, in one pass over both sorted lists. */
function matchBeats(samples: ReportedSample[], referenceMs: number[], lagMs: number): Match[] {
  let sampleIndex = 0;
  return referenceMs.map((beatMs) => {
    const getDistanceMs = (index: number): number =>
      index < samples.length ? Math.abs(samples[index].t - beatMs - lagMs) : Infinity;
    while (getDistanceMs(sampleIndex + 1) < getDistanceMs(sampleIndex)) sampleIndex += 1;
    const distanceMs = getDistanceMs(sampleIndex);
    return distanceMs <= TOLERANCE_MS ? { sampleIndex, distanceMs } : null;
  });
}

/** Finds the constant delay between the electrical beat and its arrival at the fingertip. */
function findLagMs(samples: ReportedSample[], referenceMs: number[]): number {
  const costs = Array.from({ length: (2 * LAG_RANGE_MS) / LAG_STEP_MS + 1 }, (_, index) => {
    const matches = matchBeats(samples, referenceMs, index * LAG_STEP_MS - LAG_RANGE_MS);
    return computeSum(matches.map((match) => match?.distanceMs ?? TOLERANCE_MS));
  });
  return costs.indexOf(Math.min(...costs)) * LAG_STEP_MS - LAG_RANGE_MS;
}

export function compareBeats(samples: ReportedSample[], beatTimesMs: number[]): BeatComparison {
  // The last reference beat can fall after the last frame.
  const referenceMs = beatTimesMs.slice(0, -1).filter((beatMs) => beatMs >= UNSCORED_START_MS);
  const lagMs = findLagMs(samples, referenceMs);
  const startMs = Math.min(...referenceMs) + lagMs - TOLERANCE_MS;
  const endMs = Math.max(...referenceMs) + lagMs + TOLERANCE_MS;
  const scored = samples.filter(({ t }) => t >= startMs && t <= endMs);

  const matchedIndices = new Set<number>();
  const intervalErrorsMs: number[] = [];
  matchBeats(scored, referenceMs, lagMs).forEach((match, index, matches) => {
    if (!match) return;
    matchedIndices.add(match.sampleIndex);
    const { ibiMs } = scored[match.sampleIndex];
    if (ibiMs !== null && matches[index - 1]?.sampleIndex === match.sampleIndex - 1) {
      intervalErrorsMs.push(Math.abs(referenceMs[index] - referenceMs[index - 1] - ibiMs));
    }
  });
  return {
    referenceCount: referenceMs.length,
    matchCount: matchedIndices.size,
    intervalErrorsMs,
    latenciesMs: scored.map(({ t, reportedAtMs }) => reportedAtMs - t),
  };
}

export function compareRates(samples: ReportedSample[], reference: TimedValue[]): RateComparison {
  const getWindowIndex = ({ t }: { t: number }): number =>
    Math.floor((t - UNSCORED_START_MS) / RATE_WINDOW_MS);
  const windowCount = getWindowIndex(reference[reference.length - 1]);
  const errorsBpm: number[] = [];
  for (let index = 0; index < windowCount; index += 1) {
    const intervalsMs = samples
      .filter((sample) => getWindowIndex(sample) === index)
      .flatMap(({ ibiMs }) => ibiMs ?? []);
    if (intervalsMs.length < 2) continue;
    const rates = reference.filter((rate) => getWindowIndex(rate) === index);
    const referenceBpm = computeMean(rates.map(({ value }) => value));
    errorsBpm.push(Math.abs(referenceBpm - 60_000 / computeMean(intervalsMs)));
  }
  return { windowCount, errorsBpm };
}

export function computeBeatMetrics(comparisons: BeatComparison[]): BeatMetrics {
  const referenceCount = computeSum(comparisons.map((entry) => entry.referenceCount));
  const matchCount = computeSum(comparisons.map((entry) => entry.matchCount));
  const errorsMs = comparisons.flatMap((entry) => entry.intervalErrorsMs);
  const latenciesMs = comparisons.flatMap((entry) => entry.latenciesMs).sort((a, b) => a - b);
  return {
    f1: (2 * matchCount) / (referenceCount + latenciesMs.length),
    intervalMaeMs: computeMean(errorsMs),
    intervalCoverage: errorsMs.length / (referenceCount - comparisons.length),
    latencyP95Ms: latenciesMs[Math.floor(0.95 * (latenciesMs.length - 1))] ?? NaN,
  };
}

export function computeRateMetrics(comparisons: RateComparison[]): RateMetrics {
  const errorsBpm = comparisons.flatMap((entry) => entry.errorsBpm);
  return {
    bpmMae: computeMean(errorsBpm),
    bpmCoverage: errorsBpm.length / computeSum(comparisons.map((entry) => entry.windowCount)),
  };
}
