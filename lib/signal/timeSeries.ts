/** A value at time `t`, in milliseconds. A series is an array of these in increasing `t`. */
export type TimedValue = { t: number; value: number };

/** Removes the entries before `startMs` from the front of `series`, in place. */
export function removeBefore(series: { t: number }[], startMs: number): void {
  while (series.length > 0 && series[0].t < startMs) series.shift();
}

/** Appends `item` and removes the oldest entry once `items` is longer than `maxLength`. */
export function pushBounded<Item>(items: Item[], item: Item, maxLength: number): void {
  items.push(item);
  if (items.length > maxLength) items.shift();
}

/** Returns the value at time `t` on the line through `start` and `end`. */
export function interpolateValue(start: TimedValue, end: TimedValue, t: number): number {
  return start.value + ((end.value - start.value) * (t - start.t)) / (end.t - start.t);
}

/** Advances the `state` of a first-order low-pass filter by `elapsedMs`. */
export function applyLowPass(
  state: number,
  input: number,
  elapsedMs: number,
  timeConstantMs: number
): number {
  return input + (state - input) * Math.exp(-elapsedMs / timeConstantMs);
}

const MAX_FRAME_INTERVAL_MS = 35;

/** Scales a `change` over `elapsedMs` to one frame at 30 fps, so a dropped frame is not a step. */
export function scaleToFrameInterval(change: number, elapsedMs: number): number {
  return change * Math.min(1, MAX_FRAME_INTERVAL_MS / elapsedMs);
}
