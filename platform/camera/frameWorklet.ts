import type { Frame } from 'react-native-vision-camera';

import { computeChannelMeans, type ChannelMeans } from '@/lib/signal/channelMeans';

import type { CameraLibrary } from './cameraLibrary';

/** All that leaves the camera thread. `captureTimeMs` is on the camera's own clock. */
export type FrameReading = ChannelMeans & { captureTimeMs: number };

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = { ios: 1e3, android: 1e-6 };

function readChannelMeans(frame: Frame): ChannelMeans | null {
  'worklet';
  const { pixelFormat, width, height } = frame;
  if (!pixelFormat.startsWith('rgb-')) return null;

  // Android exposes one plane, whose buffer needs no hardware-buffer lock. iOS exposes none.
  const planes = frame.getPlanes();
  const storage = planes.length === 1 ? planes[0] : frame;
  const { bytesPerRow } = storage;
  // 'rgb-rgb-8-bit' names both RGB_888 and RGBX_8888.
  const isPacked = pixelFormat === 'rgb-rgb-8-bit' && bytesPerRow < width * 4;
  return computeChannelMeans(new Uint8Array(storage.getPixelBuffer()), {
    width,
    height,
    bytesPerRow,
    bytesPerPixel: isPacked ? 3 : 4,
    channelOrder: pixelFormat === 'rgb-bgra-8-bit' ? 'bgr' : 'rgb',
  });
}

/** Returns the frame callback. `onReading` receives null for a frame that cannot be read. */
export function createFrameWorklet(
  { platform, scheduleOnRN }: CameraLibrary,
  onReading: (reading: FrameReading | null) => void
): (frame: Frame) => void {
  const msPerTimestampUnit = MS_PER_TIMESTAMP_UNIT[platform];
  return (frame) => {
    'worklet';
    try {
      const means = readChannelMeans(frame);
      const captureTimeMs = frame.timestamp * msPerTimestampUnit;
      scheduleOnRN(
        onReading,
        means && Number.isFinite(captureTimeMs) ? { ...means, captureTimeMs } : null
      );
    } catch {
      // An error that escaped would be logged with its message, on every frame.
      scheduleOnRN(onReading, null);
    } finally {
      frame.dispose();
    }
  };
}
