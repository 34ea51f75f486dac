import type {
  CameraController,
  CameraDevice,
  CameraDeviceFactory,
  CameraFrameOutput,
  CameraSession,
  Frame,
  FramePlane,
  InterruptionReason,
  MeteringPoint,
  PermissionStatus,
  PixelFormat,
  RuntimeThread,
} from 'react-native-vision-camera';

import type { FrameGenerator } from '@/dev/camera/framePump';
import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import { createScope, type Scope } from '@/lib/scope';
import type { ChannelMeans } from '@/lib/signal/channelMeans';
import type { CameraLibrary } from '@/platform/camera/cameraLibrary';

import { createPartial, createSubscriber } from './nativeObjects';

export const CAMERA_OPEN_DELAY_MS = 200;

const FRAME_WIDTH = 8;
const FRAME_HEIGHT = 6;
const CAMERA_CLOCK_OFFSET_MS = 86_400_000;

export type FrameLayout = {
  pixelFormat: PixelFormat;
  bytesPerPixel: number;
  paddingLength: number;
};

/** Dithers `means` over the pixels. Alpha and padding bytes are 255. */
function renderPixels(means: ChannelMeans, layout: FrameLayout) {
  const bytesPerRow = FRAME_WIDTH * layout.bytesPerPixel + layout.paddingLength;
  const pixels = new Uint8ClampedArray(bytesPerRow * FRAME_HEIGHT).fill(255);
  const channels = [means.red, means.green, means.blue];
  if (layout.pixelFormat === 'rgb-bgra-8-bit') channels.reverse();
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  for (let index = 0; index < pixelCount; index++) {
    const offset =
      Math.floor(index / FRAME_WIDTH) * bytesPerRow + (index % FRAME_WIDTH) * layout.bytesPerPixel;
    pixels.set(
      channels.map((mean) => (mean + (index + 0.5) / pixelCount) | 0),
      offset
    );
  }
  return { bytesPerRow, getPixelBuffer: () => pixels.buffer };
}

/** Models react-native-vision-camera as its Swift and Kotlin sources read. */
export function createFakeVisionCamera(clock: Clock, platform: CameraLibrary['platform']) {
  const isIos = platform === 'ios';
  const starts = createEmitter();
  const errors = createEmitter<Error>();
  const interruptionStarts = createEmitter<InterruptionReason>();
  const interruptionEnds = createEmitter();
  let onFrame: ((frame: Frame) => void) | undefined;
  let activation: Scope | null = null;

  const device = {
    hasTorch: true,
    supportsTorchStrength: true,
    minTorchStrength: isIos ? 0.001 : 1,
    maxTorchStrength: isIos ? 1 : 15,
    supportsExposureMetering: true,
    supportsWhiteBalanceMetering: true,
    supportsExposureLocking: isIos,
    supportsWhiteBalanceLocking: isIos,
    supportsFocusLocking: isIos,
  };
  const state = {
    hasBackCamera: true,
    permissionStatus: 'authorized' as PermissionStatus,
    isPromptAccepted: true,
    promptCount: 0,
    runtimeCount: 0,
    isRunning: false,
    /** 0 while the torch is off. */
    torchStrength: 0,
    /** Number of further torch-on calls to reject. */
    torchRejectionCount: 0,
    isExposureLocked: false,
    undisposedFrameCount: 0,
    isBufferReadable: true,
    generateFrame: createSyntheticFingertip().getFrame as FrameGenerator,
    layout: {
      pixelFormat: isIos ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
      bytesPerPixel: 4,
      paddingLength: 0,
    } as FrameLayout,
    /** Every value that left the worklet. */
    scheduledValues: [] as unknown[],
  };

  function deliverFrame() {
    const nowMs = clock.getMonotonicMs();
    const means = state.generateFrame(nowMs);
    if (!state.isRunning || !means || !onFrame || state.undisposedFrameCount > 0) return;
    const storage = renderPixels(means, state.layout);
    state.undisposedFrameCount++;
    onFrame(
      createPartial<Frame>({
        width: FRAME_WIDTH,
        height: FRAME_HEIGHT,
        bytesPerRow: storage.bytesPerRow,
        pixelFormat: state.layout.pixelFormat,
        timestamp: (nowMs + CAMERA_CLOCK_OFFSET_MS) * (isIos ? 1e-3 : 1e6),
        getPlanes() {
          if (!state.isBufferReadable)
            throw new Error('This Frame does not contain a Pixel Buffer!');
          return isIos ? [] : [createPartial<FramePlane>(storage)];
        },
        getPixelBuffer() {
          if (!isIos) throw new Error('Failed to lock HardwareBuffer');
          return storage.getPixelBuffer();
        },
        dispose: () => void state.undisposedFrameCount--,
      })
    );
  }

  function closeCamera() {
    state.isRunning = false;
    state.torchStrength = 0;
    if (!isIos) state.isExposureLocked = false;
  }

  function enableTorch(strength: number) {
    if (!state.isRunning || state.torchRejectionCount-- > 0)
      throw new Error('Camera is not active');
    state.torchStrength = strength;
  }

  function lockManually() {
    if (!isIos) throw new Error('Manual locking is not supported on Android');
    state.isExposureLocked = true;
    return Promise.resolve();
  }

  const controller = createPartial<CameraController>({
    device: createPartial<CameraDevice>(device),
    async setTorchMode(mode) {
      if (mode === 'on') enableTorch(device.maxTorchStrength);
      else state.torchStrength = 0;
    },
    async enableTorchWithStrength(requestedStrength) {
      const strength = isIos ? requestedStrength : Math.trunc(requestedStrength);
      const isInRange = strength >= device.minTorchStrength && strength <= device.maxTorchStrength;
      if (!device.supportsTorchStrength || !isInRange) throw new Error('Invalid `strength`');
      if (!isIos) await Promise.resolve();
      enableTorch(strength);
    },
    lockCurrentExposure: lockManually,
    lockCurrentWhiteBalance: lockManually,
    lockCurrentFocus: lockManually,
    async focusTo(_point, { modes, adaptiveness, autoResetAfter = 5 }) {
      state.isExposureLocked = adaptiveness === 'locked' && (modes?.includes('AE') ?? true);
      if (autoResetAfter !== null)
        clock.setTimeout(() => void controller.resetFocus(), autoResetAfter * 1000);
    },
    async resetFocus() {
      state.isExposureLocked = false;
    },
  });

  const session = createPartial<CameraSession>({
    async configure() {
      if (state.permissionStatus !== 'authorized')
        throw new Error('Camera Permission not yet granted!');
      return [controller];
    },
    async start() {
      if (activation?.isOpen()) return;
      activation = createScope();
      activation.addCleanup(closeCamera);
      activation.addCleanup(clock.setInterval(deliverFrame, 1000 / 30));
      activation.addCleanup(
        clock.setTimeout(() => {
          state.isRunning = true;
          starts.emit();
        }, CAMERA_OPEN_DELAY_MS)
      );
    },
    stop: async () => activation?.close(),
    addOnStartedListener: createSubscriber(starts),
    addOnErrorListener: createSubscriber(errors),
    addOnInterruptionStartedListener: createSubscriber(interruptionStarts),
    addOnInterruptionEndedListener: createSubscriber(interruptionEnds),
  });

  const library: CameraLibrary = {
    platform,
    camera: {
      get cameraPermissionStatus() {
        return state.permissionStatus;
      },
      async requestCameraPermission() {
        state.promptCount++;
        if (state.isPromptAccepted) state.permissionStatus = 'authorized';
        else if (isIos) state.permissionStatus = 'denied';
        return state.isPromptAccepted;
      },
      createDeviceFactory: async () =>
        createPartial<CameraDeviceFactory>({
          getDefaultCamera: (position) =>
            position === 'back' && state.hasBackCamera ? controller.device : undefined,
        }),
      createCameraSession: async () => session,
      createFrameOutput({ pixelFormat }) {
        if (pixelFormat !== 'rgb') state.layout.pixelFormat = 'yuv-420-8-bit-full';
        return createPartial<CameraFrameOutput>({});
      },
      createNormalizedMeteringPoint: () => createPartial<MeteringPoint>({}),
    },
    runtimeProvider: {
      createRuntimeForThread() {
        state.runtimeCount++;
        return createPartial<RuntimeThread>({
          setOnFrameCallback(_output, callback) {
            onFrame = callback;
          },
        });
      },
    },
    scheduleOnRN(callback, value) {
      state.scheduledValues.push(value);
      void Promise.resolve().then(() => callback(value));
    },
  };

  return {
    library,
    state,
    device,
    session,
    controller,
    emitError: errors.emit,
    startInterruption() {
      closeCamera();
      interruptionStarts.emit(isIos ? 'video-device-in-use-by-another-client' : 'unknown');
    },
    endInterruption() {
      state.isRunning = true;
      if (!isIos) starts.emit();
      interruptionEnds.emit();
    },
  };
}
