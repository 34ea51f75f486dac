import type { CameraFactory, RuntimeThreadProvider } from 'react-native-vision-camera';

export type CameraLibrary = {
  platform: 'ios' | 'android';
  camera: Pick<
    CameraFactory,
    | 'cameraPermissionStatus'
    | 'requestCameraPermission'
    | 'createDeviceFactory'
    | 'createCameraSession'
    | 'createFrameOutput'
    | 'createNormalizedMeteringPoint'
  >;
  runtimeProvider: Pick<RuntimeThreadProvider, 'createRuntimeForThread'>;
  /** Calls `callback` on the React Native thread, from a worklet. */
  scheduleOnRN: <Value>(callback: (value: Value) => void, value: Value) => void;
};
