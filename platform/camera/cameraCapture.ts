import type { Clock } from '@/lib/clock';
import type { CameraCapture, CaptureListener } from '@/lib/heart/cameraDevice';
import { logRedactedFailure, tryOperation } from '@/lib/heart/redactedLog';
import { createTimestampMapper } from '@/lib/heart/timestampMapper';
import { logFailure } from '@/lib/logger';
import { createScope } from '@/lib/scope';

import type { CameraPipeline, SessionEvent } from './cameraPipeline';
import type { FrameReading } from './frameWorklet';
import { createTorchLevel } from './torchLevel';

const MAX_UNREADABLE_FRAME_COUNT = 30;

/** Runs the pipeline, once `pendingPipeline` resolves, until the capture is stopped. */
export function startCameraCapture(
  pendingPipeline: Promise<CameraPipeline>,
  clock: Clock,
  listener: CaptureListener
): CameraCapture {
  const scope = createScope();
  const mapTimestamp = createTimestampMapper(clock);
  const torchLevel = createTorchLevel(turnTorchOn);
  let pipeline: CameraPipeline | null = null;
  let isExposureLocked = false;
  let isTorchRequested = false;
  let unreadableFrameCount = 0;

  function turnTorchOn(): void {
    isTorchRequested = true;
    pipeline?.torch.enableTorch(torchLevel.getLevel(), () => listener.onError('failed'));
  }

  function setExposureLocked(isLocked: boolean): void {
    if (isLocked === isExposureLocked) return;
    isExposureLocked = isLocked;
    pipeline?.setExposureLocked(isLocked);
  }

  function handleSessionEvent(event: SessionEvent): void {
    if (event === 'running') {
      // Closing the camera resets the torch, and on Android the exposure lock too.
      turnTorchOn();
      if (isExposureLocked) pipeline?.setExposureLocked(true);
    } else {
      pipeline?.torch.disableTorch();
      listener.onError(event);
    }
  }

  function handleReading(reading: FrameReading | null): void {
    unreadableFrameCount = reading ? 0 : unreadableFrameCount + 1;
    if (unreadableFrameCount === MAX_UNREADABLE_FRAME_COUNT) {
      logFailure('camera.readFrame', 'consecutive frames had no readable RGB buffer');
      listener.onError('failed');
    }
    if (!reading) return;
    // After a quick restart the camera may never have closed, and then it reports no start.
    if (!isTorchRequested) turnTorchOn();
    const { captureTimeMs, ...means } = reading;
    const frame = { ...means, timestampMs: mapTimestamp(captureTimeMs) };
    torchLevel.pushFrame(frame);
    listener.onFrame(frame);
  }

  async function startSession(): Promise<void> {
    const readyPipeline = await pendingPipeline;
    if (!scope.isOpen()) return;
    pipeline = readyPipeline;
    scope.addCleanup(pipeline.onSessionEvent(handleSessionEvent));
    scope.addCleanup(pipeline.onReading(handleReading));
    scope.addCleanup(() => {
      readyPipeline.torch.disableTorch();
      // On iOS the lock belongs to the device and would outlast the session.
      setExposureLocked(false);
      pipeline = null;
      void tryOperation('camera.stop', () => readyPipeline.session.stop());
    });
    await pipeline.session.start();
  }

  startSession().catch((error: unknown) => {
    logRedactedFailure('camera.start', error);
    if (scope.isOpen()) listener.onError('failed');
  });
  return { setExposureLocked, stop: scope.close };
}
