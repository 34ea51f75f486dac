export type CancelTimer = () => void;

/** The app's only source of time and timers. */
export interface Clock {
  /** Milliseconds from an arbitrary origin. Never decreases, and ignores wall-clock changes. */
  getMonotonicMs(): number;
  /** Wall-clock time, for stored timestamps and calendar dates. Never used for durations. */
  getDate(): Date;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
