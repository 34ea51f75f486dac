/** The mean of each color channel of one camera frame, from 0 to 255. More blood is darker. */
export type ChannelFrame = {
  /** Capture time, in milliseconds on the app's monotonic clock. */
  timestampMs: number;
  red: number;
  green: number;
  blue: number;
};

export function hasFiniteChannels({ red, green, blue }: ChannelFrame): boolean {
  return Number.isFinite(red + green + blue);
}
