import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { createCameraSource } from '@/lib/heart/cameraSource';
import { createWatchSource } from '@/lib/heart/watchSource';
import type { AppServices } from '@/lib/services';
import { createDeviceHaptics } from '@/platform/haptics';
import { createLifecycle } from '@/platform/lifecycle';
import { systemClock } from '@/platform/systemClock';
import { createDeviceWakeLock } from '@/platform/wakeLock';

import { createBrowserAudio } from './browserAudio';
import { createBrowserFiles } from './browserFiles';
import { createBrowserSpeech } from './browserSpeech';
import { createBrowserStorage } from './browserStorage';
import { createBrowserSystem } from './browserSystem';
import { createBrowserCamera } from './camera/browserCamera';
import { devOptionsStore, type DevOptions } from './devOptions';
import { createFakeBluetooth } from './fakeBluetooth';
import { createFakeReminders } from './fakeReminders';
import { createFakeShortcuts } from './fakeShortcuts';
import { createFakeWatch } from './fakeWatch';
import { createScaledClock } from './scaledClock';

const clock = createScaledClock(systemClock);
const watch = createFakeWatch(clock);
const bluetooth = createFakeBluetooth(clock);
const reminders = createFakeReminders();

export const browserCamera = createBrowserCamera(clock);

export const browserServices = {
  clock,
  createId: randomUUID,
  storage: createBrowserStorage(),
  heartSources: {
    camera: createCameraSource(browserCamera, clock),
    watch: createWatchSource(watch, clock),
    bluetooth: createBluetoothSource(bluetooth, clock),
  },
  speech: createBrowserSpeech(),
  audio: createBrowserAudio(),
  haptics: createDeviceHaptics(),
  wakeLock: createDeviceWakeLock(),
  reminders,
  shortcuts: createFakeShortcuts(location.pathname === '/quick-reset'),
  files: createBrowserFiles(),
  lifecycle: createLifecycle(AppState),
  system: createBrowserSystem(),
} satisfies AppServices;

function applyOptions(options: DevOptions, previous?: DevOptions): void {
  if (options.cameraInput !== previous?.cameraInput) browserCamera.setInput(options.cameraInput);
  browserCamera.setPermissionRefused(options.isCameraRefused);
  watch.setMode(options.watchMode);
  bluetooth.setMode(options.bluetoothMode);
  reminders.setPermissionRefused(options.areNotificationsRefused);
  clock.setSpeed(options.clockSpeed);
}

applyOptions(devOptionsStore.getState());
devOptionsStore.subscribe(applyOptions);
