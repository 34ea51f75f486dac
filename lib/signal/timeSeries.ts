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

/** Returns the difference between each value and the one before it. */
export function computeDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}
