import type { Clock } from '@/lib/clock';
import type { CameraDevice } from '@/lib/heart/cameraDevice';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import { memoizeAsync } from '@/lib/heart/memoizeAsync';

import { startCameraCapture } from './cameraCapture';
import type { CameraLibrary } from './cameraLibrary';
import { createCameraPipeline } from './cameraPipeline';

export function createCameraAdapter(library: CameraLibrary, clock: Clock): CameraDevice {
  const { camera } = library;
  // On Android a refusal that can be asked again still reads 'not-determined'.
  let wasRefused = false;

  const getDeviceFactory = memoizeAsync(() => camera.createDeviceFactory());

  const getPipeline = memoizeAsync(async () => {
    const device = (await getDeviceFactory()).getDefaultCamera('back');
    if (!device) throw new Error('getDefaultCamera("back") returned no device');
    return createCameraPipeline(library, device, clock);
  });

  async function getAvailability(): Promise<SourceAvailability> {
    if (!(await getDeviceFactory()).getDefaultCamera('back')?.hasTorch) return 'unsupported';
    const status = camera.cameraPermissionStatus;
    if (status === 'authorized') return 'available';
    return status === 'not-determined' && !wasRefused ? 'needsPermission' : 'notPermitted';
  }

  return {
    getAvailability,
    async requestAccess() {
      const isSupported = (await getAvailability()) !== 'unsupported';
      if (isSupported && camera.cameraPermissionStatus === 'not-determined') {
        wasRefused = !(await camera.requestCameraPermission());
      }
      return getAvailability();
    },
    startCapture: (listener) => startCameraCapture(getPipeline(), clock, listener),
  };
}
