import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { CameraDevice } from '@/lib/heart/cameraDevice';
import { createScope } from '@/lib/scope';

import type { FrameFeed } from './frameFeed';

export interface SwitchableCamera extends CameraDevice {
  /** Takes effect at once, also during a capture. */
  setFeed(feed: FrameFeed): void;
  /** A refusal during a capture ends it with `notPermitted`. */
  setPermissionRefused(isRefused: boolean): void;
  isTorchOn(): boolean;
  onTorchChange(listener: (isOn: boolean) => void): Unsubscribe;
  isExposureLocked(): boolean;
}

/** A stand-in camera. Its torch and exposure lock only record what the app asked for. */
export function createSwitchableCamera(initialFeed: FrameFeed): SwitchableCamera {
  const feedChanges = createEmitter();
  const refusals = createEmitter();
  const torchChanges = createEmitter<boolean>();
  let feed = initialFeed;
  let isPermissionRefused = false;
  let isTorchOn = false;
  let isExposureLocked = false;

  function setTorch(isOn: boolean): void {
    isTorchOn = isOn;
    torchChanges.emit(isOn);
  }

  return {
    getAvailability: async () => (isPermissionRefused ? 'notPermitted' : feed.getAvailability()),
    requestAccess: async () => (isPermissionRefused ? 'notPermitted' : feed.requestAccess()),
    startCapture(listener) {
      const scope = createScope();
      let stopFrames = feed.startFrames(listener);
      setTorch(true);
      scope.addCleanup(() => {
        stopFrames();
        isExposureLocked = false;
        setTorch(false);
      });
      scope.addCleanup(refusals.subscribe(() => listener.onError('notPermitted')));
      scope.addCleanup(
        feedChanges.subscribe(() => {
          stopFrames();
          stopFrames = feed.startFrames(listener);
        })
      );
      return {
        setExposureLocked(isLocked) {
          isExposureLocked = isLocked;
        },
        stop: scope.close,
      };
    },
    setFeed(nextFeed) {
      if (nextFeed === feed) return;
      feed = nextFeed;
      feedChanges.emit();
    },
    setPermissionRefused(isRefused) {
      isPermissionRefused = isRefused;
      if (isRefused) refusals.emit();
    },
    isTorchOn: () => isTorchOn,
    onTorchChange: torchChanges.subscribe,
    isExposureLocked: () => isExposureLocked,
  };
}
