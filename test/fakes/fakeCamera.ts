import { createGeneratedFeed, type FrameGenerator } from '@/dev/camera/framePump';
import { createSwitchableCamera } from '@/dev/camera/switchableCamera';
import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import type { Clock } from '@/lib/clock';

/** A `CameraDevice` that delivers 30 frames for each second of `clock`. */
export function createFakeCamera(clock: Clock) {
  const { setFeed, ...camera } = createSwitchableCamera(
    createGeneratedFeed(clock, createSyntheticFingertip().getFrame)
  );
  return {
    ...camera,
    /** Replaces the synthetic fingertip. A generator that returns null stalls the frames. */
    setFrameGenerator(generateFrame: FrameGenerator) {
      setFeed(createGeneratedFeed(clock, generateFrame));
    },
  };
}
