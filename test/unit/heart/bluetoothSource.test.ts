import { createFakeBluetooth, FAKE_SENSOR, type FakeBluetoothMode } from '@/dev/fakeBluetooth';
import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { computeMean } from '@/lib/math';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { computeScore, recordEvents } from './sourceEvents';

function createContext(mode: FakeBluetoothMode, sensorId: string | null = FAKE_SENSOR.id) {
  const clock = createFakeClock();
  const transport = createFakeBluetooth(clock, { meanBpm: 83 });
  transport.setMode(mode);
  const source = createBluetoothSource(transport, clock);
  source.setSensorId(sensorId);
  return { clock, transport, source, ...recordEvents(source) };
}

test.each([
  ['absent', 'unsupported'],
  ['refused', 'notPermitted'],
  ['poweredOff', 'poweredOff'],
  ['strap', 'notPaired'],
] as const)('with no paired sensor, mode %s reads %s', async (mode, expected) => {
  const { source, errorCodes } = createContext(mode, null);
  expect(await source.getAvailability()).toBe(expected);
  expect(await source.requestAccess()).toBe(expected);
  await source.start();
  expect(errorCodes).toEqual([expected]);
});

test.each(['strap', 'rateOnly'] as const)('mode %s delivers the scripted swing', async (mode) => {
  const { clock, source, samples } = createContext(mode);
  await source.start();
  clock.advanceTime(84_000);
  expect(Math.abs(computeMean(samples.map(({ bpm }) => bpm)) - 83)).toBeLessThan(1);
  expect(samples.every(({ ibiMs }) => (ibiMs === null) === (mode === 'rateOnly'))).toBe(true);
  expect(computeScore(samples, 84_000)).toBeGreaterThan(66);
});

test('a sensor out of range reports signalLost after 5 s and recovers by itself', async () => {
  const { clock, transport, source, samples, errorCodes } = createContext('strap');
  await source.start();
  clock.advanceTime(3000);
  transport.setMode('outOfRange');
  clock.advanceTime(5000);
  expect(errorCodes).toEqual(['signalLost']);
  clock.advanceTime(112_000);
  transport.setMode('strap');
  clock.advanceTime(15_000);
  expect(samples[samples.length - 1].t).toBeGreaterThan(130_000);
  expect(errorCodes).toEqual(['signalLost']);
});

test('choosing another sensor moves the connection, and forgetting it ends the run', async () => {
  const { clock, source, samples, errorCodes } = createContext('strap', 'other-sensor');
  await source.start();
  clock.advanceTime(5000);
  expect(samples).toEqual([]);
  source.setSensorId(FAKE_SENSOR.id);
  clock.advanceTime(5000);
  expect(samples.length).toBeGreaterThan(0);
  source.setSensorId(null);
  expect(errorCodes).toEqual(['notPaired']);
  expect(clock.getTimerCount()).toBe(0);
});

test('a scan reports an unchanged sensor once, and ends when the radio goes off', async () => {
  const { clock, transport, source } = createContext('strap', null);
  const [onSensors, onError] = [jest.fn(), jest.fn()];
  source.scanSensors(onSensors, onError);
  await clock.advanceTimeAsync(5000);
  transport.setMode('poweredOff');
  expect(onSensors.mock.calls).toEqual([[[FAKE_SENSOR]]]);
  expect(onError.mock.calls).toEqual([[{ code: 'poweredOff' }]]);
  expect(clock.getTimerCount()).toBe(0);
});

test.each(['strap', 'refused'] as const)(
  'a scan cancelled at once reports nothing in mode %s',
  async (mode) => {
    const { clock, source } = createContext(mode, null);
    const listener = jest.fn();
    source.scanSensors(listener, listener)();
    await clock.advanceTimeAsync(5000);
    expect(listener).not.toHaveBeenCalled();
  }
);
