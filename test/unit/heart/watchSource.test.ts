import { createFakeWatch } from '@/dev/fakeWatch';
import { createEmitter } from '@/lib/emitter';
import type { HeartRateReading } from '@/lib/heart/healthStore';
import { createWatchSource } from '@/lib/heart/watchSource';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { recordEvents } from './sourceEvents';

async function startSource() {
  const clock = createFakeClock();
  const batches = createEmitter<readonly HeartRateReading[]>();
  const watch = createFakeWatch(clock);
  watch.setMode('silent');
  const source = createWatchSource(
    {
      ...watch,
      subscribeToHeartRate: (_sinceEpochMs, listener) => batches.subscribe(listener.onReadings),
    },
    clock
  );
  await source.start();
  const { samples, errorCodes } = recordEvents(source);
  return {
    clock,
    source,
    samples,
    errorCodes,
    getTimesMs: () => samples.map(({ t }) => t),
    sendBatch: (agesMs: number[], bpm = 70) =>
      batches.emit(agesMs.map((ageMs) => ({ epochMs: clock.getDate().getTime() - ageMs, bpm }))),
  };
}

test('a batch is ordered, de-duplicated and converted to the monotonic clock', async () => {
  const { clock, sendBatch, samples } = await startSource();
  clock.advanceTime(10_000);
  sendBatch([1000, 9000, 5000, 9000]);
  expect(samples).toEqual([1000, 5000, 9000].map((t) => ({ t, bpm: 70, ibiMs: null, quality: 1 })));
});

test('readings over 30 s old or over 2 s ahead are discarded, and a small skew is clamped', async () => {
  const { sendBatch, getTimesMs } = await startSource();
  sendBatch([30_001, 30_000, -2001, NaN]);
  expect(getTimesMs()).toEqual([-30_000]);
  sendBatch([-1500]);
  expect(getTimesMs()).toEqual([-30_000, 0]);
});

test.each([0, -60, 400, NaN, Infinity])('a reading of %d bpm is discarded', async (bpm) => {
  const { sendBatch, samples } = await startSource();
  sendBatch([0], bpm);
  expect(samples).toEqual([]);
});

test('signalLost follows 15 s after the start, and 15 s after each last accepted arrival', async () => {
  const { clock, sendBatch, errorCodes } = await startSource();
  for (let lossCount = 0; lossCount < 2; lossCount++) {
    clock.advanceTime(14_999);
    expect(errorCodes).toHaveLength(lossCount);
    clock.advanceTime(1);
    expect(errorCodes).toHaveLength(lossCount + 1);
    clock.advanceTime(60_000);
    sendBatch([25_000]);
  }
  expect(errorCodes).toEqual(['signalLost', 'signalLost']);
});

test('late, repeated and unordered batches never count as live', async () => {
  const { clock, sendBatch, getTimesMs, errorCodes } = await startSource();
  sendBatch([0]);
  for (const elapsedMs of [4000, 8000, 12_000]) {
    clock.advanceTime(4000);
    sendBatch([elapsedMs + 2000, 120_000, elapsedMs, 45_000]);
  }
  clock.advanceTime(3000);
  expect(getTimesMs()).toEqual([0]);
  expect(errorCodes).toEqual(['signalLost']);
});

test('a restart does not repeat a reading', async () => {
  const { clock, source, sendBatch, getTimesMs } = await startSource();
  sendBatch([0]);
  await source.stop();
  clock.advanceTime(2000);
  await source.start();
  sendBatch([2000, 0]);
  expect(getTimesMs()).toEqual([0, 2000]);
});

test.each([-3_600_000, 3_600_000])(
  'samples continue after the wall clock moves by %d ms',
  async (shiftMs) => {
    const { clock, sendBatch, getTimesMs } = await startSource();
    sendBatch([0]);
    clock.setDate(new Date(clock.getDate().getTime() + shiftMs));
    clock.advanceTime(1000);
    sendBatch([0]);
    expect(getTimesMs()).toEqual([0, 1000]);
  }
);
