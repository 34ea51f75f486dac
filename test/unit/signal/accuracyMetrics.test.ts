import {
  compareBeats,
  compareRates,
  computeBeatMetrics,
  computeRateMetrics,
} from '@/scripts/accuracy/metrics';

const BEAT_TIMES_MS = Array.from({ length: 30 }, (_, index) => index * 1000);

function createSamples(timesMs: number[], ibiMs: number) {
  return timesMs.map((t) => ({ t: t + 200, bpm: 60, ibiMs, quality: 1, reportedAtMs: t + 450 }));
}

it('matches beats after a constant lag, and charges a missed beat two intervals', () => {
  const samples = createSamples(
    BEAT_TIMES_MS.filter((t) => t !== 15_000),
    1004
  );
  expect(computeBeatMetrics([compareBeats(samples, BEAT_TIMES_MS)])).toEqual({
    f1: 40 / 41,
    intervalMaeMs: 4,
    intervalCoverage: 18 / 20,
    latencyP95Ms: 250,
  });
});

it('scores a detector that reports nothing as 0', () => {
  expect(computeBeatMetrics([compareBeats([], BEAT_TIMES_MS)])).toMatchObject({
    f1: 0,
    intervalCoverage: 0,
  });
});

it('leaves a window without intervals out of the rate error and the coverage', () => {
  const reference = BEAT_TIMES_MS.map((t) => ({ t, value: 62 }));
  const samples = createSamples(BEAT_TIMES_MS.slice(0, 17), 1000);
  expect(computeRateMetrics([compareRates(samples, reference)])).toEqual({
    bpmMae: 2,
    bpmCoverage: 0.5,
  });
});
