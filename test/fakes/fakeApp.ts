import { createDemoBackup } from '@/dev/demoHistory';
import { createFakeBluetooth, FAKE_SENSOR } from '@/dev/fakeBluetooth';
import { createFakeReminders } from '@/dev/fakeReminders';
import { createFakeShortcuts } from '@/dev/fakeShortcuts';
import { createFakeWatch } from '@/dev/fakeWatch';
import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { createCameraSource } from '@/lib/heart/cameraSource';
import { createWatchSource } from '@/lib/heart/watchSource';
import type { Settings } from '@/lib/persistence/schemas';
import { createAppRuntime } from '@/store/appRuntime';

import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeLifecycle } from './fakeLifecycle';
import {
  createFakeAudio,
  createFakeHaptics,
  createFakeSpeech,
  createFakeWakeLock,
} from './fakeOutputs';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';

export type FakeAppOptions = {
  /** The storage of an earlier app, to relaunch on its data. */
  storage?: FakeStorage;
  startDate?: Date;
  isFirstLaunch?: boolean;
  isLaunchedByShortcut?: boolean;
  completedCount?: number;
  settings?: Partial<Settings>;
  /** Turns on the fake watch and a paired sensor, both at this mean rate. */
  wearableBpm?: number;
};

let nextId = 0;

/** Creates the app's stores on fake services. */
export function createFakeApp(options: FakeAppOptions = {}) {
  const clock = createFakeClock(options.startDate);
  const camera = createFakeCamera(clock);
  const watch = createFakeWatch(clock, { meanBpm: options.wearableBpm });
  const bluetooth = createFakeBluetooth(clock, { meanBpm: options.wearableBpm });
  const services = {
    clock,
    createId: () => `id-${(nextId++).toString(36)}-x`,
    storage: options.storage ?? createFakeStorage(),
    heartSources: {
      camera: createCameraSource(camera, clock),
      watch: createWatchSource(watch, clock),
      bluetooth: createBluetoothSource(bluetooth, clock),
    },
    speech: createFakeSpeech(clock),
    audio: createFakeAudio(clock),
    haptics: createFakeHaptics(clock),
    wakeLock: createFakeWakeLock(),
    reminders: createFakeReminders(),
    shortcuts: createFakeShortcuts(options.isLaunchedByShortcut),
    files: createFakeFiles(),
    lifecycle: createFakeLifecycle(),
    system: createFakeSystem(),
  };
  const runtime = createAppRuntime(services);
  const { stores } = runtime;
  const { updateSettings } = stores.settings.getState();

  if (options.completedCount) {
    const history = { completedSessionCount: options.completedCount, scriptCount: 1 };
    stores.storage
      .getState()
      .importBackup(createDemoBackup({ ...history, today: clock.getDate() }));
  }
  if (!options.isFirstLaunch) stores.practice.getState().acceptDisclaimer();
  if (options.settings) updateSettings(options.settings);
  if (options.wearableBpm) {
    watch.setMode('everySecond');
    bluetooth.setMode('strap');
    updateSettings({ pairedSensorId: FAKE_SENSOR.id });
  }

  return {
    ...services,
    runtime,
    stores,
    camera,
    watch,
    bluetooth,
    getSession: stores.session.getState,
    getHeart: stores.heart.getState,
    getPractice: stores.practice.getState,
    getSummary: stores.summary.getState,
    runSeconds: (seconds: number) => clock.advanceTimeAsync(seconds * 1000),
    getSpokenText: () => services.speech.sentences.map((sentence) => sentence.text).join(' '),
    /** Returns the names of the resources that are in use. */
    listActiveResources: () =>
      Object.entries({
        torch: camera.isTorchOn(),
        speech: services.speech.isSpeaking(),
        wakeLock: services.wakeLock.isHeld(),
        audioFocus: services.audio.hasFocus(),
        sessionLock: stores.session.getState().active !== null,
        heartSource: stores.heart.getState().signal !== 'off',
      }).flatMap(([name, isActive]) => (isActive ? [name] : [])),
  };
}

export type FakeApp = ReturnType<typeof createFakeApp>;
