import { createFakeWatch } from '@/dev/fakeWatch';
import { createWatchSource } from '@/lib/heart/watchSource';
import { computeMean } from '@/lib/math';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { computeDifferences, computeScore, recordEvents } from '@/test/unit/heart/sourceEvents';

function createContext() {
  const clock = createFakeClock();
  const watch = createFakeWatch(clock, { meanBpm: 91 });
  const source = createWatchSource(watch, clock);
  return { clock, watch, source, ...recordEvents(source) };
}

test('is unsupported by default', async () => {
  expect(await createContext().source.getAvailability()).toBe('unsupported');
});

test.each([
  ['everySecond', 1000],
  ['everyFiveSeconds', 5000],
] as const)('mode %s keeps its spacing when timers are late', async (mode, spacingMs) => {
  const { clock, watch, source, samples } = createContext();
  watch.setMode(mode);
  await source.start();
  for (let tickIndex = 0; tickIndex < 10; tickIndex++) {
    clock.stallTimers(7000);
    clock.advanceTime(0);
  }
  expect(new Set(computeDifferences(samples.map(({ t }) => t)))).toEqual(new Set([spacingMs]));
  expect(computeMean(samples.map(({ bpm }) => bpm))).toBeCloseTo(91, 0);
  expect(computeScore(samples, 70_000)).toBeGreaterThan(0);
});

test.each(['lateBatches', 'silent'] as const)(
  'mode %s loses the signal until the mode changes',
  async (mode) => {
    const { clock, watch, source, samples, errorCodes } = createContext();
    watch.setMode(mode);
    await source.start();
    clock.advanceTime(180_000);
    expect(samples).toEqual([]);
    expect(errorCodes).toEqual(['signalLost']);
    watch.setMode('everySecond');
    clock.advanceTime(1000);
    expect(samples.length).toBeGreaterThan(0);
  }
);

test('late batches are unordered and overlap', () => {
  const { clock, watch } = createContext();
  const epochsMs: number[] = [];
  watch.setMode('lateBatches');
  watch.subscribeToHeartRate(0, {
    onReadings: (readings) => epochsMs.push(...readings.map(({ epochMs }) => epochMs)),
    onError: jest.fn(),
  });
  clock.advanceTime(20_000);
  expect(epochsMs[0]).toBeGreaterThan(epochsMs[1]);
  expect(new Set(epochsMs).size).toBeLessThan(epochsMs.length);
});

test('a refusal ends the run', async () => {
  const { clock, watch, source, errorCodes } = createContext();
  watch.setMode('everySecond');
  await source.start();
  watch.setMode('refused');
  expect(errorCodes).toEqual(['notPermitted']);
  expect(await source.requestAccess()).toBe('notPermitted');
  expect(clock.getTimerCount()).toBe(0);
});
