export const MS_PER_MINUTE = 60_000;

const MIN_BPM = 25;
const MAX_BPM = 250;

/** False for NaN, and for the 0 that a sensor sends while it has no reading. */
export function isPlausibleBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}
