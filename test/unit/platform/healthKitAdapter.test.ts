import { createWatchSource } from '@/lib/heart/watchSource';
import { createHealthKitAdapter } from '@/platform/health/healthKitAdapter';
import { createFakeClock, flushMicrotasks } from '@/test/fakes/fakeClock';
import { createFakeHealthKit } from '@/test/fakes/fakeHealthKit';
import { captureWarnings, recordEvents } from '@/test/unit/heart/sourceEvents';

const warnings = captureWarnings();

function createContext() {
  const clock = createFakeClock();
  const fake = createFakeHealthKit();
  const adapter = createHealthKitAdapter(fake.library, clock);
  const source = createWatchSource(adapter, clock);
  const writeReading = (bpm: number, ageMs = 0) =>
    fake.writeReadings([{ epochMs: clock.getDate().getTime() - ageMs, bpm }]);
  return { ...fake, ...recordEvents(source), clock, adapter, source, writeReading };
}

test('asks to read heart rate only, and never queries before the prompt is answered', async () => {
  const { library, state, source, errorCodes } = createContext();
  const requestAuthorization = jest.spyOn(library.healthKit, 'requestAuthorization');
  const query = jest.spyOn(library.healthKit, 'queryQuantitySamplesWithAnchor');
  state.isPromptAnswered = false;
  expect(await source.getAvailability()).toBe('needsPermission');
  await source.start();
  expect(errorCodes).toEqual(['notPermitted']);
  expect(query).not.toHaveBeenCalled();
  expect(await source.requestAccess()).toBe('available');
  expect(requestAuthorization.mock.calls).toEqual([
    [{ toRead: ['HKQuantityTypeIdentifierHeartRate'] }],
  ]);
});

test('a device without HealthKit is unsupported', async () => {
  const { state, source } = createContext();
  state.isSupported = false;
  expect(await source.requestAccess()).toBe('unsupported');
});

test('a refused read appears only as signalLost', async () => {
  const { clock, state, source, writeReading, samples, errorCodes } = createContext();
  state.isReadAllowed = false;
  await source.start();
  writeReading(70);
  await clock.advanceTimeAsync(15_000);
  expect(source.isDenialHidden).toBe(true);
  expect(samples).toEqual([]);
  expect(errorCodes).toEqual(['signalLost']);
});

test('overlapping changes fetch each recent reading once, without waiting for a poll', async () => {
  const { clock, adapter, writeReading } = createContext();
  const rates: number[] = [];
  writeReading(50, 60_000);
  writeReading(60, 10_000);
  adapter.subscribeToHeartRate(clock.getDate().getTime() - 30_000, {
    onReadings: (readings) => rates.push(...readings.map(({ bpm }) => bpm)),
    onError: jest.fn(),
  });
  [61, 62, 63].forEach((bpm) => writeReading(bpm));
  await flushMicrotasks();
  expect(rates).toEqual([60, 61, 62, 63]);
});

test('a failed query is retried, and no library message is logged', async () => {
  const { clock, state, source, writeReading, emitObserverError, samples } = createContext();
  state.queryError = new Error('cannot convert 173 count/min');
  writeReading(173);
  await source.start();
  await flushMicrotasks();
  emitObserverError('invalid sample 173 count/min');
  state.queryError = null;
  await clock.advanceTimeAsync(10_000);
  expect(samples).toHaveLength(1);
  expect(warnings).toEqual([
    'healthKit.query failed: Error',
    'healthKit.observer failed: rejected',
  ]);
});

test('opens the Health app, or the settings when that fails', async () => {
  const { library, state, source } = createContext();
  await source.openAccessSettings();
  jest.spyOn(library.linking, 'openURL').mockRejectedValue(new Error('no handler'));
  await source.openAccessSettings();
  expect(state.openedPages).toEqual(['x-apple-health://', 'settings']);
});
