import fc from 'fast-check';

import { replayFrames } from '@/scripts/accuracy/replay';
import { changeFrames, createPulseSeries, dropFrames } from '@/test/fakes/frameSeries';

type Series = ReturnType<typeof createPulseSeries>;

/** Returns the samples whose rate or interval is over 15% from the true one. */
function findWrongSamples({ frames, beatTimesMs }: Series, gaps: Parameters<typeof dropFrames>[1]) {
  return replayFrames(dropFrames(frames, gaps)).samples.filter(({ t, bpm, ibiMs }) => {
    const index = beatTimesMs.findLastIndex((beatMs) => beatMs < t + 50);
    const expectedBpm = (4 * 60_000) / (beatTimesMs[index] - beatTimesMs[index - 4]);
    const expectedMs = beatTimesMs[index] - beatTimesMs[index - 1];
    const ratios = [bpm / expectedBpm, (ibiMs ?? expectedMs) / expectedMs];
    return ratios.some((ratio) => Math.abs(ratio - 1) > 0.15);
  });
}

it.each([
  { bpm: 45, gapMs: 100, periodMs: 500 },
  { bpm: 75, gapMs: 600, periodMs: 2000 },
  { bpm: 120, gapMs: 400, periodMs: 1000 },
  { bpm: 150, gapMs: 250, periodMs: 700 },
  { bpm: 180, gapMs: 100, periodMs: 200 },
])(
  'reports nothing wrong at $bpm bpm with $gapMs of every $periodMs ms missing',
  ({ bpm, ...gaps }) => {
    const series = createPulseSeries({ bpm, swingBpm: 1, dicroticRatio: 0.5 });
    for (const startMs of [0, 12_000]) {
      expect(findWrongSamples(series, { ...gaps, startMs })).toEqual([]);
    }
  }
);

it('reports nothing wrong with gaps of any length, period and start', () => {
  const scenario = fc.record({
    bpm: fc.integer({ min: 45, max: 180 }),
    dicroticRatio: fc.constantFrom(0.15, 0.5),
    gapMs: fc.integer({ min: 30, max: 1200 }),
    spacingMs: fc.integer({ min: 40, max: 4000 }),
    startMs: fc.integer({ min: 0, max: 12_000 }),
  });
  fc.assert(
    fc.property(scenario, ({ bpm, dicroticRatio, gapMs, spacingMs, startMs }) => {
      const series = createPulseSeries({ bpm, dicroticRatio, swingBpm: 3 });
      expect(findWrongSamples(series, { gapMs, periodMs: gapMs + spacingMs, startMs })).toEqual([]);
    }),
    { seed: 5, numRuns: 100, unbiased: true }
  );
});

it('does not hold an old rate while gaps hide a change', () => {
  const series = createPulseSeries({
    bpm: 90,
    swingBpm: 30,
    breathPeriodMs: 60_000,
    durationMs: 50_000,
  });
  expect(findWrongSamples(series, { gapMs: 200, periodMs: 700, startMs: 20_000 })).toEqual([]);
});

describe('one hidden beat', () => {
  const { frames } = createPulseSeries({ bpm: 60, swingBpm: 0 });
  it.each([
    ['dropped', dropFrames(frames, { startMs: 14_800, gapMs: 600, periodMs: Infinity })],
    ['black', changeFrames(frames, [14_800, 15_400], () => ({ red: 0 }))],
    ['non-finite', changeFrames(frames, [14_800, 15_400], () => ({ red: NaN }))],
  ])('costs only the interval across the %s frames', (_, input) => {
    const [first, ...later] = replayFrames(input).samples.filter(({ t }) => t > 15_500);
    expect(first.ibiMs).toBeNull();
    expect(first.bpm).toBeCloseTo(60, 0);
    expect(later).toHaveLength(13);
    later.forEach(({ ibiMs }) => expect(ibiMs).toBeCloseTo(1000, -1));
  });
});
