import type { CameraController } from 'react-native-vision-camera';

import type { Clock } from '@/lib/clock';
import { getBackoffDelayMs } from '@/lib/heart/backoff';
import { tryOperation } from '@/lib/heart/redactedLog';
import { createScope, type Scope } from '@/lib/scope';

import type { CameraLibrary } from './cameraLibrary';

const MAX_RETRY_COUNT = 5;
const RETRY_BACKOFF = { initialDelayMs: 100, maxDelayMs: 1000 };

/** Each call supersedes the previous one, including its retries. */
export interface TorchControl {
  /** `level` is a share of the maximum strength. `onFailure` is called when retries run out. */
  enableTorch(level: number, onFailure: () => void): void;
  /** Sends the request before it returns. */
  disableTorch(): void;
}

export function createTorchControl(
  controller: CameraController,
  platform: CameraLibrary['platform'],
  clock: Clock
): TorchControl {
  let currentRequest: Scope | null = null;

  function sendEnableRequest(level: number, isLastAttempt: boolean): Promise<void> {
    const { supportsTorchStrength, minTorchStrength, maxTorchStrength } = controller.device;
    if (!supportsTorchStrength || isLastAttempt) return controller.setTorchMode('on');
    const strength = Math.max(minTorchStrength, level * maxTorchStrength);
    // Android truncates the strength to a whole number.
    return controller.enableTorchWithStrength(
      platform === 'android' ? Math.ceil(strength) : strength
    );
  }

  function sendDisableRequest(): void {
    void tryOperation('camera.disableTorch', () => controller.setTorchMode('off'));
  }

  return {
    enableTorch(level, onFailure) {
      currentRequest?.close();
      const request = createScope();
      currentRequest = request;

      // Android rejects the call until the camera is active, which can be after it reports a start.
      async function runAttempt(retryCount: number): Promise<void> {
        const isLastAttempt = retryCount === MAX_RETRY_COUNT;
        const isOn = await tryOperation('camera.enableTorch', () =>
          sendEnableRequest(level, isLastAttempt)
        );
        // Android enables in two asynchronous steps, so the torch can come on after a later "off".
        if (isOn && currentRequest === null) sendDisableRequest();
        if (isOn || !request.isOpen()) return;
        if (isLastAttempt) {
          onFailure();
          return;
        }
        const delayMs = getBackoffDelayMs(RETRY_BACKOFF, retryCount);
        request.addCleanup(clock.setTimeout(() => void runAttempt(retryCount + 1), delayMs));
      }

      void runAttempt(0);
    },
    disableTorch() {
      if (currentRequest === null) return;
      currentRequest.close();
      currentRequest = null;
      sendDisableRequest();
    },
  };
}
