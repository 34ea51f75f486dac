import { createSimulatedSource } from '@/lib/heart/simulatedSource';
import { computeMean } from '@/lib/math';
import { BREATH_PATTERN_IDS, BREATH_PATTERNS, getLungVolume } from '@/lib/session/breathPattern';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { computeDifferences, computeScore, recordEvents } from './sourceEvents';

async function startSource(getVolumeAt: (nowMs: number) => number) {
  const clock = createFakeClock();
  const source = createSimulatedSource({
    clock,
    getLungVolume: () => getVolumeAt(clock.getMonotonicMs()),
  });
  await source.start();
  return { clock, ...recordEvents(source) };
}

test.each([
  [0, 56],
  [0.5, 62],
  [1, 68],
])('lung volume %d gives %d bpm with noise', async (volume, expected) => {
  const { clock, samples } = await startSource(() => volume);
  clock.advanceTime(120_000);
  const rates = samples.map(({ bpm }) => bpm);
  expect(computeMean(rates)).toBeCloseTo(expected, 0);
  expect(new Set(rates).size).toBeGreaterThan(10);
});

test.each(BREATH_PATTERN_IDS)('following the %s pattern scores High', async (patternId) => {
  const { clock, samples } = await startSource((nowMs) =>
    getLungVolume(BREATH_PATTERNS[patternId], nowMs)
  );
  clock.advanceTime(90_000);
  expect(computeScore(samples, 90_000)).toBeGreaterThan(66);
});

test('a late timer delivers every beat at its own time', async () => {
  const { clock, samples } = await startSource(() => 0.5);
  clock.stallTimers(5300);
  clock.advanceTime(0);
  expect(samples).toHaveLength(5);
  expect(computeDifferences([0, ...samples.map(({ t }) => t)])).toEqual(
    samples.map(({ ibiMs }) => ibiMs)
  );
});

test('a long stall causes no burst of beats', async () => {
  const { clock, samples } = await startSource(() => 0.5);
  clock.stallTimers(600_000);
  clock.advanceTime(0);
  expect(samples.map(({ t }) => t)).toEqual([600_000]);
});
