import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { CameraInput } from './camera/browserCamera';
import type { FakeBluetoothMode } from './fakeBluetooth';
import type { FakeWatchMode } from './fakeWatch';

export type DevOptions = {
  cameraInput: CameraInput;
  watchMode: FakeWatchMode;
  bluetoothMode: FakeBluetoothMode;
  isCameraRefused: boolean;
  areNotificationsRefused: boolean;
  clockSpeed: number;
};

const DEFAULT_OPTIONS: DevOptions = {
  cameraInput: { kind: 'webcam' },
  watchMode: 'absent',
  bluetoothMode: 'absent',
  isCameraRefused: false,
  areNotificationsRefused: false,
  clockSpeed: 1,
};

/** The options survive a reload, except for a recording. A new tab starts with no fake active. */
export const devOptionsStore = createStore<DevOptions>()(
  persist(() => DEFAULT_OPTIONS, {
    name: 'evenswell.devOptions',
    storage: createJSONStorage(() => sessionStorage),
    partialize: (options) =>
      options.cameraInput.kind === 'recording'
        ? { ...options, cameraInput: DEFAULT_OPTIONS.cameraInput }
        : options,
  })
);
