import { computeDifferences, computeGaussianWeight } from './statistics';

/** Exact frame intervals are whole multiples of the shortest, to within this share of each. */
const MULTIPLE_TOLERANCE = 0.12;
/** A shorter interval is two frames delivered together, not a frame rate. */
const MIN_FRAME_INTERVAL_MS = 14;
const SMOOTHING_SIGMA_FRAMES = 2.5;
const RADIUS = Math.ceil(2 * SMOOTHING_SIGMA_FRAMES);
const WEIGHTS = Array.from({ length: RADIUS + 1 }, (_, distance) =>
  computeGaussianWeight(distance, SMOOTHING_SIGMA_FRAMES)
);

/** Returns the value at `index` of the weighted least-squares line through nearby `timesMs`. */
function fitLocalLine(timesMs: readonly number[], index: number): number {
  let weightSum = 0;
  let offsetSum = 0;
  let squaredOffsetSum = 0;
  let timeSum = 0;
  let productSum = 0;
  const lastOffset = Math.min(RADIUS, timesMs.length - 1 - index);
  for (let offset = -Math.min(RADIUS, index); offset <= lastOffset; offset += 1) {
    const weight = WEIGHTS[Math.abs(offset)];
    const relativeMs = timesMs[index + offset] - timesMs[index];
    weightSum += weight;
    offsetSum += weight * offset;
    squaredOffsetSum += weight * offset * offset;
    timeSum += weight * relativeMs;
    productSum += weight * offset * relativeMs;
  }
  const determinant = weightSum * squaredOffsetSum - offsetSum * offsetSum;
  return timesMs[index] + (timeSum * squaredOffsetSum - productSum * offsetSum) / determinant;
}

function hasExactTimestamps(timesMs: readonly number[]): boolean {
  const intervalsMs = computeDifferences(timesMs);
  const shortestMs = Math.max(MIN_FRAME_INTERVAL_MS, Math.min(...intervalsMs));
  return intervalsMs
    .map((intervalMs) => intervalMs / shortestMs)
    .every(
      (multiple) => Math.abs(multiple - Math.round(multiple)) <= MULTIPLE_TOLERANCE * multiple
    );
}

/** Estimates capture times from timestamps taken on delivery. Exact timestamps are unchanged. */
export function removeTimestampJitter(timesMs: readonly number[]): readonly number[] {
  return hasExactTimestamps(timesMs)
    ? timesMs
    : timesMs.map((_, index) => fitLocalLine(timesMs, index));
}
