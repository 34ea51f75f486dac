import type { CameraController, MeteringMode } from 'react-native-vision-camera';

import type { CameraLibrary } from './cameraLibrary';

/** Freezes whatever automatic adjustment the camera can. `controller.resetFocus` releases it all. */
export async function lockExposure(
  controller: CameraController,
  camera: CameraLibrary['camera']
): Promise<void> {
  const { device } = controller;

  // The manual locks keep the current values, so they cause no step. They do not check support.
  if (device.supportsExposureLocking) {
    const locks = [controller.lockCurrentExposure()];
    if (device.supportsWhiteBalanceLocking) locks.push(controller.lockCurrentWhiteBalance());
    if (device.supportsFocusLocking) locks.push(controller.lockCurrentFocus());
    await Promise.all(locks);
    return;
  }

  const modes: MeteringMode[] = [];
  if (device.supportsExposureMetering) modes.push('AE');
  if (device.supportsWhiteBalanceMetering) modes.push('AWB');
  if (modes.length === 0) return;
  await controller.focusTo(camera.createNormalizedMeteringPoint(0.5, 0.5), {
    modes,
    adaptiveness: 'locked',
    // The default ends the lock after 5 s.
    autoResetAfter: null,
  });
}
