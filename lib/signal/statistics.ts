import { computeMean } from '@/lib/math';

export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}

export function computeRms(values: readonly number[]): number {
  return Math.sqrt(computeDotProduct(values, values) / values.length);
}

/** Returns the difference between each value and the one before it. */
export function computeDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

export function removeMean(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

/** Returns 0 when `values` is constant. */
export function computeSkewness(values: readonly number[]): number {
  const centered = removeMean(values);
  const cubedRms = computeRms(centered) ** 3;
  return cubedRms > 0 ? computeMean(centered.map((value) => value * value * value)) / cubedRms : 0;
}

/** Returns the relative difference of two positive values, as the magnitude of their log ratio. */
export function computeLogDistance(first: number, second: number): number {
  return Math.abs(Math.log(first / second));
}

/** Returns the position of the vertex of the parabola through three values, from -0.5 to 0.5. */
export function interpolatePeakOffset(before: number, peak: number, after: number): number {
  return (0.5 * (before - after)) / (before - 2 * peak + after);
}

export function computeGaussianWeight(distance: number, sigma: number): number {
  return Math.exp((-0.5 * distance * distance) / (sigma * sigma));
}
