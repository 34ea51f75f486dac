/** One heart reading. It exists in memory only: never persist, export or log it. */
export type LiveSample = {
  /** Time of the beat or reading, in milliseconds on the app's monotonic clock. */
  t: number;
  bpm: number;
  /** Interval since the previous beat, or null when it is unknown. */
  ibiMs: number | null;
  /** From 0 to 1. */
  quality: number;
};
