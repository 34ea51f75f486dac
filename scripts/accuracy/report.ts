import { computeMedian } from '@/lib/math';

import {
  compareBeats,
  compareRates,
  computeBeatMetrics,
  computeRateMetrics,
  type BeatMetrics,
  type RateMetrics,
} from './metrics';
import type { Recording, Recordings } from './recordings';
import { replayFrames, type ReportedSample } from './replay';

export type ReportRow<Metrics> = { name: string; gateOpenSeconds: number; metrics: Metrics };

type AccuracyReport = {
  beatRows: ReportRow<BeatMetrics>[];
  rateRows: ReportRow<RateMetrics>[];
  pooled: BeatMetrics & RateMetrics & { medianGateOpenSeconds: number };
};

function scoreDataset<Reference, Comparison, Metrics>(
  recordings: Recording<Reference>[],
  compareSamples: (samples: ReportedSample[], reference: Reference[]) => Comparison,
  computeMetrics: (comparisons: Comparison[]) => Metrics
): { rows: ReportRow<Metrics>[]; pooled: Metrics } {
  const results = recordings.map(({ name, frames, reference }) => {
    const { samples, gateOpenMs } = replayFrames(frames);
    return {
      name,
      gateOpenSeconds: gateOpenMs / 1000,
      comparison: compareSamples(samples, reference),
    };
  });
  return {
    rows: results.map(({ comparison, ...row }) => ({
      ...row,
      metrics: computeMetrics([comparison]),
    })),
    pooled: computeMetrics(results.map(({ comparison }) => comparison)),
  };
}

export function createAccuracyReport({ withBeats, withRates }: Recordings): AccuracyReport {
  const beats = scoreDataset(withBeats, compareBeats, computeBeatMetrics);
  const rates = scoreDataset(withRates, compareRates, computeRateMetrics);
  const gateOpenTimes = [...beats.rows, ...rates.rows].map((row) => row.gateOpenSeconds);
  return {
    beatRows: beats.rows,
    rateRows: rates.rows,
    pooled: {
      ...beats.pooled,
      ...rates.pooled,
      medianGateOpenSeconds: computeMedian(gateOpenTimes),
    },
  };
}
