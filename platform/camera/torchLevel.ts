import type { ChannelFrame } from '@/lib/signal/channelFrame';

/** Shares of the maximum strength. A lower level heats the finger less. */
const TORCH_LEVELS = [0.1, 0.25, 0.6];
/** A fingertip that auto-exposure leaves in this range of red is lit, but too dimly. */
const DIM_RED_RANGE = { minimum: 2, maximum: 30 };
const DIM_TIMEOUT_MS = 2000;

export interface TorchLevel {
  getLevel(): number;
  pushFrame(frame: ChannelFrame): void;
}

/** A dark room is not red, so it never raises the level. */
function isDimFingertip({ red, green, blue }: ChannelFrame): boolean {
  return (
    red >= DIM_RED_RANGE.minimum && red < DIM_RED_RANGE.maximum && red > 2 * Math.max(green, blue)
  );
}

/** Starts at the lowest level, and raises it only while too little light passes the finger. */
export function createTorchLevel(onRaise: () => void): TorchLevel {
  let levelIndex = 0;
  let dimSinceMs: number | null = null;

  return {
    getLevel: () => TORCH_LEVELS[levelIndex],
    pushFrame(frame) {
      if (levelIndex === TORCH_LEVELS.length - 1) return;
      dimSinceMs = isDimFingertip(frame) ? (dimSinceMs ?? frame.timestampMs) : null;
      if (dimSinceMs === null || frame.timestampMs - dimSinceMs < DIM_TIMEOUT_MS) return;
      dimSinceMs = null;
      levelIndex += 1;
      onRaise();
    },
  };
}
