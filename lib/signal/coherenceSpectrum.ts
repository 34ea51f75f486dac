import FFT from 'fft.js';

import { computeMean } from '@/lib/math';

import { computeDotProduct, computeRms } from './statistics';

export const SAMPLE_RATE_HZ = 2;
export const POINT_COUNT = 128;
/** Zero-padded length. Without padding, PEAK_HALF_WIDTH_HZ is narrower than one bin. */
const FFT_SIZE = 1024;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
const PEAK_HALF_WIDTH_HZ = 0.015;
const PEAK_BINS = listBins(0.04, 0.26);
const TOTAL_BINS = listBins(0.0033, 0.4);
/** A series is flat when its detrended RMS is below this share of its mean (rounding noise). */
const MIN_RELATIVE_RMS = 0.002;

const HANN_WINDOW = Array.from(
  { length: POINT_COUNT },
  (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / (POINT_COUNT - 1))
);
const fft = new FFT(FFT_SIZE);

function listBins(lowHz: number, highHz: number): number[] {
  const firstBin = Math.ceil(lowHz / BIN_WIDTH_HZ);
  const binCount = Math.floor(highHz / BIN_WIDTH_HZ) - firstBin + 1;
  return Array.from({ length: binCount }, (_, index) => firstBin + index);
}

function removeLinearTrend(values: readonly number[]): number[] {
  const mean = computeMean(values);
  const offsets = values.map((_, index) => index - (values.length - 1) / 2);
  const slope = computeDotProduct(offsets, values) / computeDotProduct(offsets, offsets);
  return values.map((value, index) => value - mean - slope * offsets[index]);
}

/**
 * Returns the power near the spectral peak divided by the remaining power, or null when the series
 * is flat. `values` holds POINT_COUNT positive values at SAMPLE_RATE_HZ.
 */
export function computeCoherenceRatio(values: readonly number[]): number | null {
  const detrended = removeLinearTrend(values);
  if (computeRms(detrended) < MIN_RELATIVE_RMS * computeMean(values)) return null;

  const padded = new Float64Array(FFT_SIZE);
  padded.set(detrended.map((value, index) => value * HANN_WINDOW[index]));
  const spectrum = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(spectrum, padded);
  const getPower = (bin: number): number => spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;

  const peakBin = PEAK_BINS.reduce((best, bin) => (getPower(bin) > getPower(best) ? bin : best));
  let peakPower = 0;
  let remainingPower = 0;
  for (const bin of TOTAL_BINS) {
    if (Math.abs(bin - peakBin) * BIN_WIDTH_HZ <= PEAK_HALF_WIDTH_HZ) peakPower += getPower(bin);
    else remainingPower += getPower(bin);
  }
  return peakPower / remainingPower;
}
