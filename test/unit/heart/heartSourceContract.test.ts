import { createBrowserCamera } from '@/dev/camera/browserCamera';
import { createFakeBluetooth, encodeHeartRatePacket, FAKE_SENSOR } from '@/dev/fakeBluetooth';
import { createFakeWatch } from '@/dev/fakeWatch';
import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { createCameraSource } from '@/lib/heart/cameraSource';
import type { HeartSource } from '@/lib/heart/heartSource';
import { createSimulatedSource } from '@/lib/heart/simulatedSource';
import { createWatchSource } from '@/lib/heart/watchSource';
import { createBluetoothAdapter } from '@/platform/bluetooth/bluetoothAdapter';
import { createCameraAdapter } from '@/platform/camera/cameraAdapter';
import { createHealthConnectAdapter } from '@/platform/health/healthConnectAdapter';
import { createHealthKitAdapter } from '@/platform/health/healthKitAdapter';
import { createFakeBleManager, PERIPHERAL } from '@/test/fakes/fakeBleManager';
import { createFakeClock, type FakeClock } from '@/test/fakes/fakeClock';
import { createFakeHealthConnect } from '@/test/fakes/fakeHealthConnect';
import { createFakeHealthKit } from '@/test/fakes/fakeHealthKit';
import { createFakeVisionCamera } from '@/test/fakes/fakeVisionCamera';

import { captureWarnings, computeDifferences, recordEvents } from './sourceEvents';

type Fixture = {
  source: HeartSource;
  /** Called once a second, where the device does not produce readings by itself. */
  sendReading?: () => void;
  isDeviceInUse?: () => boolean;
};

const RUN_MS = 14_000;

function createPhoneCameraFixture(clock: FakeClock, platform: 'ios' | 'android'): Fixture {
  const { library, state } = createFakeVisionCamera(clock, platform);
  return {
    source: createCameraSource(createCameraAdapter(library, clock), clock),
    isDeviceInUse: () => state.isRunning || state.torchStrength > 0 || state.isExposureLocked,
  };
}

function createPhoneBluetoothFixture(clock: FakeClock, platform: 'ios' | 'android'): Fixture {
  const { library, state, sendPacket } = createFakeBleManager(clock, platform);
  const source = createBluetoothSource(createBluetoothAdapter(library, clock), clock);
  source.setSensorId(PERIPHERAL.id);
  return {
    source,
    sendReading: () =>
      sendPacket(encodeHeartRatePacket({ bpm: 60, hasContact: true, intervalsMs: [1000] })),
    isDeviceInUse: () => state.link !== 'none',
  };
}

const FIXTURES: Record<string, (clock: FakeClock) => Fixture> = {
  simulated: (clock) => ({ source: createSimulatedSource({ clock, getLungVolume: () => 0.5 }) }),
  'browser camera'(clock) {
    const camera = createBrowserCamera(clock);
    camera.setInput({ kind: 'synthetic' });
    return { source: createCameraSource(camera, clock), isDeviceInUse: camera.isTorchOn };
  },
  'iOS camera': (clock) => createPhoneCameraFixture(clock, 'ios'),
  'Android camera': (clock) => createPhoneCameraFixture(clock, 'android'),
  'fake watch'(clock) {
    const watch = createFakeWatch(clock);
    watch.setMode('everySecond');
    return { source: createWatchSource(watch, clock) };
  },
  HealthKit(clock) {
    const { library, state, writeReadings } = createFakeHealthKit();
    return {
      source: createWatchSource(createHealthKitAdapter(library, clock), clock),
      sendReading: () => writeReadings([{ epochMs: clock.getDate().getTime(), bpm: 64 }]),
      isDeviceInUse: () => state.observerCount > 0,
    };
  },
  'Health Connect'(clock) {
    const { library, writeReadings } = createFakeHealthConnect();
    return {
      source: createWatchSource(createHealthConnectAdapter(library, clock), clock),
      sendReading: () => writeReadings([{ epochMs: clock.getDate().getTime(), bpm: 64 }]),
    };
  },
  'fake Bluetooth'(clock) {
    const transport = createFakeBluetooth(clock);
    transport.setMode('strap');
    const source = createBluetoothSource(transport, clock);
    source.setSensorId(FAKE_SENSOR.id);
    return { source };
  },
  'iOS Bluetooth': (clock) => createPhoneBluetoothFixture(clock, 'ios'),
  'Android Bluetooth': (clock) => createPhoneBluetoothFixture(clock, 'android'),
};

const warnings = captureWarnings();

describe.each(Object.keys(FIXTURES))('the %s source', (name) => {
  function createContext() {
    const clock = createFakeClock();
    const { source, sendReading, isDeviceInUse } = FIXTURES[name](clock);
    if (sendReading) clock.setInterval(sendReading, 1000);
    const idleTimerCount = clock.getTimerCount();
    const { samples, errorCodes } = recordEvents(source);

    async function expectRunning() {
      const previousCount = samples.length;
      await clock.advanceTimeAsync(RUN_MS);
      expect(samples.length).toBeGreaterThan(previousCount + 1);
      expect(Math.min(...computeDifferences(samples.map(({ t }) => t)))).toBeGreaterThan(0);
      expect(errorCodes).toEqual([]);
    }

    async function expectStopped() {
      const previousCount = samples.length;
      await clock.advanceTimeAsync(60_000);
      expect(samples).toHaveLength(previousCount);
      expect(errorCodes).toEqual([]);
      expect(warnings).toEqual([]);
      expect(clock.getTimerCount()).toBe(idleTimerCount);
      expect(isDeviceInUse?.() ?? false).toBe(false);
    }

    return { clock, source, samples, expectRunning, expectStopped };
  }

  test('stays idle until it is started', async () => {
    const { source, expectStopped } = createContext();
    expect(await source.getAvailability()).toBe('available');
    expect(await source.requestAccess()).toBe('available');
    await source.stop();
    await expectStopped();
  });

  test('delivers plausible samples that are never in the future', async () => {
    const { clock, source, samples, expectRunning } = createContext();
    const agesMs: number[] = [];
    source.onSample(({ t }) => agesMs.push(clock.getMonotonicMs() - t));
    await source.start();
    await expectRunning();
    expect(Math.min(...agesMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...agesMs)).toBeLessThanOrEqual(5000);
    for (const { bpm, quality } of samples) {
      expect(Math.abs(bpm - 66)).toBeLessThan(12);
      expect(Math.abs(quality - 0.5)).toBeLessThanOrEqual(0.5);
    }
  });

  test('treats repeated starts and stops as one, and restarts', async () => {
    const { source, expectRunning, expectStopped } = createContext();
    for (let runIndex = 0; runIndex < 2; runIndex++) {
      await Promise.all([source.start(), source.start()]);
      await source.start();
      await expectRunning();
      void source.stop();
      await expectStopped();
      await source.stop();
    }
  });

  test('stops at any point during a start', async () => {
    for (let microtaskCount = 0; microtaskCount < 40; microtaskCount++) {
      const { source, samples, expectStopped } = createContext();
      const startup = source.start();
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      await Promise.all([source.stop(), startup]);
      await expectStopped();
      expect(samples).toEqual([]);
    }
  });

  test('runs once after start, stop and start in the same tick', async () => {
    const { source, expectRunning, expectStopped } = createContext();
    await Promise.all([source.start(), source.stop(), source.start()]);
    await expectRunning();
    await source.stop();
    await expectStopped();
  });

  test('stops from inside a sample listener', async () => {
    const { clock, source, samples, expectStopped } = createContext();
    source.onSample(() => void source.stop());
    await source.start();
    await clock.advanceTimeAsync(RUN_MS);
    expect(samples).toHaveLength(1);
    await expectStopped();
  });

  test('does not call a listener that has unsubscribed', async () => {
    const { source, expectRunning } = createContext();
    const listener = jest.fn();
    source.onSample(listener)();
    await source.start();
    await expectRunning();
    expect(listener).not.toHaveBeenCalled();
  });
});
