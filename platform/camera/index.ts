import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { scheduleOnRN } from 'react-native-worklets';

import type { Clock } from '@/lib/clock';
import { createCameraSource } from '@/lib/heart/cameraSource';
import type { CameraHeartSource } from '@/lib/heart/heartSource';

import { createCameraAdapter } from './cameraAdapter';
import type { CameraLibrary } from './cameraLibrary';

export function createDeviceCameraSource(clock: Clock): CameraHeartSource {
  const library: CameraLibrary = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    camera: VisionCamera,
    runtimeProvider: provider,
    scheduleOnRN,
  };
  return createCameraSource(createCameraAdapter(library, clock), clock);
}
