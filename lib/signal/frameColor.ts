import { clampValue } from '@/lib/math';

import type { ChannelFrame } from './channelFrame';

/** A channel below this level is mostly sensor noise and compression. */
export const MIN_USABLE_LEVEL = 8;
/** Lit tissue transmits several times more red than green or blue. A room does not. */
const MIN_RED_DOMINANCE = 1.6;
/** White balance can raise a finger's green or blue to about half this multiple of its red. */
const MAX_RED_DEFICIT = 5;

/** True if the frame is too dark, green or blue to be a lit finger, whatever its waveform. */
export function lacksRedLight({ red, green, blue }: ChannelFrame): boolean {
  return red < MIN_USABLE_LEVEL || Math.max(green, blue) > MAX_RED_DEFICIT * red;
}

/** False does not rule out a finger: some white balance settings render one grey. */
export function hasFingerColor(frame: ChannelFrame): boolean {
  return (
    !lacksRedLight(frame) && frame.red >= MIN_RED_DOMINANCE * Math.max(frame.green, frame.blue)
  );
}

/** Returns red's share of the total. It changes with what covers the lens, not with exposure. */
export function computeRedShare({ red, green, blue }: ChannelFrame): number {
  return clampValue(red / Math.max(1, red + green + blue), 0, 1);
}
