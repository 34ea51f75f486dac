import type { CameraDevice, CameraSession, FrameOutputOptions } from 'react-native-vision-camera';

import type { Clock } from '@/lib/clock';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { logRedactedFailure, tryOperation } from '@/lib/heart/redactedLog';

import type { CameraLibrary } from './cameraLibrary';
import { lockExposure } from './exposureLock';
import { createFrameWorklet, type FrameReading } from './frameWorklet';
import { createTorchControl, type TorchControl } from './torchControl';

const FRAME_RATE = 30;

const FRAME_OUTPUT_OPTIONS: FrameOutputOptions = {
  targetResolution: { width: 480, height: 640 },
  // The default, 'native', is a GPU-only format on Android.
  pixelFormat: 'rgb',
  dropFramesWhileBusy: true,
  allowDeferredStart: false,
  enableCameraMatrixDelivery: false,
  enablePhysicalBufferRotation: false,
  enablePreviewSizedOutputBuffers: false,
};

/** `running` follows every start and the end of every interruption. */
export type SessionEvent = 'running' | 'interrupted' | 'failed';

export interface CameraPipeline {
  session: Pick<CameraSession, 'start' | 'stop'>;
  /** Referenced so that garbage collection does not release their native objects. */
  retainedObjects: readonly object[];
  torch: TorchControl;
  /** Never throws. The pulse detector also works with automatic exposure. */
  setExposureLocked(isLocked: boolean): void;
  onSessionEvent(listener: (event: SessionEvent) => void): Unsubscribe;
  /** Emits null for a frame that cannot be read. */
  onReading(listener: (reading: FrameReading | null) => void): Unsubscribe;
}

/**
 * Configures a session with one frame output and no preview. It requires the camera permission.
 * It owns a native thread and a worklet runtime, so all captures share one.
 */
export async function createCameraPipeline(
  library: CameraLibrary,
  device: CameraDevice,
  clock: Clock
): Promise<CameraPipeline> {
  const sessionEvents = createEmitter<SessionEvent>();
  const readings = createEmitter<FrameReading | null>();

  const session = await library.camera.createCameraSession(false);
  const output = library.camera.createFrameOutput(FRAME_OUTPUT_OPTIONS);
  const [controller] = await session.configure(
    [
      {
        input: device,
        outputs: [{ output, mirrorMode: 'off' }],
        constraints: [{ fps: FRAME_RATE }, { resolutionBias: output }],
      },
    ],
    { allowHapticsAndSystemSoundsPlayback: true }
  );
  const runtime = library.runtimeProvider.createRuntimeForThread(output.thread);
  runtime.setOnFrameCallback(output, createFrameWorklet(library, readings.emit));

  session.addOnStartedListener(() => sessionEvents.emit('running'));
  session.addOnInterruptionEndedListener(() => sessionEvents.emit('running'));
  session.addOnInterruptionStartedListener(() => sessionEvents.emit('interrupted'));
  session.addOnErrorListener((error) => {
    logRedactedFailure('camera.session', error);
    sessionEvents.emit('failed');
  });

  return {
    session,
    retainedObjects: [output, runtime],
    torch: createTorchControl(controller, library.platform, clock),
    setExposureLocked(isLocked) {
      void tryOperation('camera.setExposureLocked', () =>
        isLocked ? lockExposure(controller, library.camera) : controller.resetFocus()
      );
    },
    onSessionEvent: sessionEvents.subscribe,
    onReading: readings.subscribe,
  };
}
