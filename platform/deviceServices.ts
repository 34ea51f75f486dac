import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { AppServices } from '@/lib/services';

import { createDeviceAudio } from './audio';
import { createDeviceBluetoothSource } from './bluetooth';
import { createDeviceCameraSource } from './camera';
import { deviceSystem } from './deviceSystem';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceWatchSource } from './health';
import { createLifecycle } from './lifecycle';
import { createDeviceReminders } from './reminders';
import { createDeviceShortcuts } from './shortcuts';
import { deferRequestsUntilForeground } from './shortcuts/foregroundDelivery';
import { createDeviceSpeech } from './speech';
import { createDeviceStorage } from './storage';
import { systemClock as clock } from './systemClock';
import { createDeviceWakeLock } from './wakeLock';

export function createDeviceServices(): AppServices {
  const lifecycle = createLifecycle(AppState);
  return {
    clock,
    createId: randomUUID,
    storage: createDeviceStorage(),
    heartSources: {
      camera: createDeviceCameraSource(clock),
      watch: createDeviceWatchSource(clock),
      bluetooth: createDeviceBluetoothSource(clock),
    },
    speech: createDeviceSpeech(clock),
    audio: createDeviceAudio(clock),
    haptics: createDeviceHaptics(),
    wakeLock: createDeviceWakeLock(),
    reminders: createDeviceReminders(),
    shortcuts: deferRequestsUntilForeground(createDeviceShortcuts(), { clock, lifecycle }),
    files: createDeviceFiles(),
    lifecycle,
    system: deviceSystem,
  };
}
