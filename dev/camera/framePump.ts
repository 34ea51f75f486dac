import type { Clock } from '@/lib/clock';
import { UNRESTRICTED_ACCESS } from '@/lib/heart/sourceAccess';
import { createScope } from '@/lib/scope';
import type { ChannelFrame } from '@/lib/signal/channelFrame';
import type { ChannelMeans } from '@/lib/signal/channelMeans';

import type { FrameFeed } from './frameFeed';

const FRAME_INTERVAL_MS = 1000 / 30;

/** Returns the frame captured at `timestampMs`, or null to drop it. */
export type FrameGenerator = (timestampMs: number) => ChannelMeans | null;

type FrameSequence = {
  getOffsetMs(frameIndex: number): number;
  getMeans(timestampMs: number, frameIndex: number): ChannelMeans | null;
};

/** Each tick delivers every frame that is due, so coarse timers lose none and shift none. */
function createFramePump(clock: Clock, sequence: FrameSequence): FrameFeed {
  return {
    ...UNRESTRICTED_ACCESS,
    startFrames(listener) {
      const scope = createScope();
      const startMs = clock.getMonotonicMs();
      let frameIndex = 0;

      function deliverDueFrames(): void {
        const nowMs = clock.getMonotonicMs();
        while (scope.isOpen()) {
          const timestampMs = startMs + sequence.getOffsetMs(frameIndex);
          if (timestampMs > nowMs) return;
          const means = sequence.getMeans(timestampMs, frameIndex++);
          if (means) listener.onFrame({ ...means, timestampMs });
        }
      }

      scope.addCleanup(clock.setInterval(deliverDueFrames, FRAME_INTERVAL_MS));
      return scope.close;
    },
  };
}

/** Calls `generateFrame` 30 times for each second of `clock`. */
export function createGeneratedFeed(clock: Clock, generateFrame: FrameGenerator): FrameFeed {
  return createFramePump(clock, {
    getOffsetMs: (frameIndex) => frameIndex * FRAME_INTERVAL_MS,
    getMeans: (timestampMs) => generateFrame(timestampMs),
  });
}

/** Replays `frames` in a loop, at their recorded spacing. */
export function createRecordedFeed(clock: Clock, frames: readonly ChannelFrame[]): FrameFeed {
  if (frames.length === 0) throw new RangeError('frames must contain at least one frame');
  const firstMs = frames[0].timestampMs;
  const loopMs = frames[frames.length - 1].timestampMs - firstMs + FRAME_INTERVAL_MS;
  return createFramePump(clock, {
    getOffsetMs(frameIndex) {
      const loopIndex = Math.floor(frameIndex / frames.length);
      return loopIndex * loopMs + frames[frameIndex % frames.length].timestampMs - firstMs;
    },
    getMeans: (_timestampMs, frameIndex) => frames[frameIndex % frames.length],
  });
}
