import type { Clock } from '@/lib/clock';
import type { ChannelFrame } from '@/lib/signal/channelFrame';

import type { FrameFeed } from './frameFeed';
import { createGeneratedFeed, createRecordedFeed } from './framePump';
import { createNoFingerScene } from './noFingerScene';
import { createSwitchableCamera, type SwitchableCamera } from './switchableCamera';
import { createSyntheticFingertip } from './syntheticFingertip';
import { createWebcamFeed } from './webcamFeed';

export type CameraInput =
  | { kind: 'webcam' }
  | { kind: 'synthetic' }
  | { kind: 'noFinger' }
  | { kind: 'recording'; frames: readonly ChannelFrame[] };

export interface BrowserCamera extends Omit<SwitchableCamera, 'setFeed'> {
  /** Takes effect at once, also during a capture. The default is the webcam. */
  setInput(input: CameraInput): void;
}

export function createBrowserCamera(clock: Clock): BrowserCamera {
  const webcamFeed = createWebcamFeed(clock);
  const { setFeed, ...camera } = createSwitchableCamera(webcamFeed);

  function getFeed(input: CameraInput): FrameFeed {
    switch (input.kind) {
      case 'webcam':
        return webcamFeed;
      case 'synthetic':
        return createGeneratedFeed(clock, createSyntheticFingertip().getFrame);
      case 'noFinger':
        return createGeneratedFeed(clock, createNoFingerScene());
      case 'recording':
        return createRecordedFeed(clock, input.frames);
    }
  }

  return { ...camera, setInput: (input) => setFeed(getFeed(input)) };
}
