import { createWatchSource } from '@/lib/heart/watchSource';
import { createHealthConnectAdapter } from '@/platform/health/healthConnectAdapter';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createCodedError, createFakeHealthConnect } from '@/test/fakes/fakeHealthConnect';
import { captureWarnings, computeDifferences, recordEvents } from '@/test/unit/heart/sourceEvents';

const warnings = captureWarnings();

function createContext(apiLevel?: number) {
  const clock = createFakeClock();
  const fake = createFakeHealthConnect(apiLevel);
  const source = createWatchSource(createHealthConnectAdapter(fake.library, clock), clock);
  const writeRecord = (...agesMs: number[]) =>
    fake.writeReadings(
      agesMs.map((ageMs) => ({ epochMs: clock.getDate().getTime() - ageMs, bpm: 70 }))
    );
  return { ...fake, ...recordEvents(source), clock, source, writeRecord };
}

test.each([
  [1, 27, 'unsupported'],
  [1, 34, 'unsupported'],
  [2, 33, 'notInstalled'],
  [2, 34, 'updateRequired'],
  [3, 28, 'available'],
])('SDK status %d on API level %d reads %s', async (sdkStatus, apiLevel, expected) => {
  const { state, source } = createContext(apiLevel);
  state.sdkStatus = sdkStatus;
  expect(await source.getAvailability()).toBe(expected);
  expect(await source.requestAccess()).toBe(expected);
  expect(warnings).toEqual([]);
});

test.each([
  [true, 'available'],
  [false, 'notPermitted'],
])(
  'asks to read heart rate only, and the answer %s reads %s',
  async (isPromptAccepted, expected) => {
    const { library, state, source } = createContext();
    const requestPermission = jest.spyOn(library.healthConnect, 'requestPermission');
    Object.assign(state, { isGranted: false, isPromptAccepted });
    expect(await source.getAvailability()).toBe('needsPermission');
    expect(await source.requestAccess()).toBe(expected);
    expect(await source.getAvailability()).toBe(expected);
    expect(requestPermission.mock.calls).toEqual([
      [[{ accessType: 'read', recordType: 'HeartRate' }]],
    ]);
  }
);

test.each([
  [2, 'market://details?id=com.google.android.apps.healthdata'],
  [3, 'healthConnectSettings'],
])('with SDK status %d the settings link opens %s', async (sdkStatus, expected) => {
  const { state, source } = createContext();
  state.sdkStatus = sdkStatus;
  await source.openAccessSettings();
  expect(state.openedPages).toEqual([expected]);
});

test('a poll flattens up to five pages of records, and the next poll continues', async () => {
  const { clock, source, writeRecord, samples } = createContext();
  await source.start();
  for (let ageMs = 2000; ageMs > 0; ageMs -= 100) writeRecord(ageMs - 50, ageMs);
  await clock.advanceTimeAsync(5000);
  expect(samples).toHaveLength(30);
  await clock.advanceTimeAsync(5000);
  expect(samples).toHaveLength(40);
});

test('an expired token is replaced', async () => {
  const { clock, state, source, writeRecord, samples } = createContext();
  await source.start();
  state.isTokenExpired = true;
  await clock.advanceTimeAsync(5000);
  writeRecord(0);
  await clock.advanceTimeAsync(5000);
  expect(samples).toHaveLength(1);
});

test('failed polls back off to a minute, and their messages are not logged', async () => {
  const { clock, library, state, source } = createContext();
  const pollTimesMs: number[] = [];
  const { getChanges } = library.healthConnect;
  jest.spyOn(library.healthConnect, 'getChanges').mockImplementation((request) => {
    pollTimesMs.push(clock.getMonotonicMs());
    return getChanges(request);
  });
  state.queryError = createCodedError('UNDERLYING_ERROR', 'beatsPerMinute=173');
  await source.start();
  await clock.advanceTimeAsync(130_000);
  state.queryError = null;
  await clock.advanceTimeAsync(65_000);
  expect(computeDifferences(pollTimesMs)).toEqual([10_000, 20_000, 40_000, 60_000, 60_000, 5000]);
  expect(new Set(warnings)).toEqual(new Set(['healthConnect.getChanges failed: UNDERLYING_ERROR']));
});

test('revoked access ends the run', async () => {
  const { clock, state, source, errorCodes } = createContext();
  await source.start();
  state.isGranted = false;
  await clock.advanceTimeAsync(60_000);
  expect(errorCodes).toEqual(['notPermitted']);
  expect(clock.getTimerCount()).toBe(0);
});
