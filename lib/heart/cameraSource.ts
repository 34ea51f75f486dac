import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { createFingertipMonitor } from '@/lib/signal/fingertipMonitor';
import type { FingertipStatus } from '@/lib/signal/fingertipStatus';

import { createBaseSource, type SourceRun } from './baseSource';
import type { CameraDevice } from './cameraDevice';
import { createExposurePolicy } from './exposurePolicy';
import type { CameraHeartSource } from './heartSource';
import { startSignalTimeout } from './signalTimeout';

const MAX_STATUS_RATE_HZ = 15;
/** The first frame also waits for the camera to open. */
const FRAME_TIMEOUTS = { initialTimeoutMs: 8000, timeoutMs: 3000 };

export function createCameraSource(device: CameraDevice, clock: Clock): CameraHeartSource {
  const statuses = createEmitter<FingertipStatus>();

  function beginRun(run: SourceRun): void {
    const monitor = createFingertipMonitor();
    const signalTimeout = startSignalTimeout(run, clock, FRAME_TIMEOUTS);
    const exposurePolicy = createExposurePolicy((isLocked) => capture.setExposureLocked(isLocked));
    let lastSlotIndex: number | null = null;

    // One status per fixed time slot. A minimum spacing would drop to 10 Hz under frame jitter.
    function publishStatus(): void {
      const nowMs = clock.getMonotonicMs();
      const slotIndex = Math.floor((nowMs * MAX_STATUS_RATE_HZ) / 1000);
      if (slotIndex === lastSlotIndex) return;
      lastSlotIndex = slotIndex;
      const status = monitor.getStatus();
      exposurePolicy.pushStatus(status, nowMs);
      statuses.emit(status);
    }

    function handleFrame(frame: ChannelFrame): void {
      signalTimeout.reset();
      monitor.pushFrame(frame).forEach(run.emitSample);
      if (run.isOpen()) publishStatus();
    }

    const capture = device.startCapture({ onFrame: handleFrame, onError: run.emitError });
    run.addCleanup(() => capture.stop());
  }

  return { ...createBaseSource('cameraSource', device, beginRun), onStatus: statuses.subscribe };
}
