import type { FingerPlacement } from './fingertipStatus';
import { GATE_QUALITY } from './qualityGate';
import { applyLowPass } from './timeSeries';

/** Levels of the mean absolute band-passed absorbance. That of a typical pulse is 0.001 to 0.01. */
const MOVEMENT_AMPLITUDE = 0.015;
/** Cold fingers give a faint pulse, and pressure that closes the vessels gives none. */
const FAINT_AMPLITUDE = 0.0007;
const FLAT_AMPLITUDE = 0.0002;
const AMPLITUDE_TIME_MS = 1500;
/** A finger gets this long to show a pulse before its absence counts as a fault. */
const ACQUISITION_TIMEOUT_MS = 8000;
/** How long a placement must be wrong before it changes. Advice stays long enough to read. */
const CHANGE_DELAYS_MS: Record<FingerPlacement, number> = {
  acquiring: 500,
  good: 500,
  coverLens: 500,
  holdStill: 2000,
  pressLighter: 2000,
  warmHands: 2000,
};

type PlacementObservation = {
  isCovered: boolean;
  quality: number;
  /** The band-passed absorbance. */
  waveValue: number;
};

type PlacementAdvisor = {
  pushObservation(observation: PlacementObservation, elapsedMs: number): void;
  getPlacement(): FingerPlacement;
};

function diagnoseMissingPulse(amplitude: number, pulselessMs: number): FingerPlacement {
  if (amplitude > MOVEMENT_AMPLITUDE) return 'holdStill';
  if (pulselessMs < ACQUISITION_TIMEOUT_MS) return 'acquiring';
  if (amplitude < FLAT_AMPLITUDE) return 'pressLighter';
  return amplitude < FAINT_AMPLITUDE ? 'warmHands' : 'holdStill';
}

export function createPlacementAdvisor(): PlacementAdvisor {
  let placement: FingerPlacement = 'acquiring';
  let amplitude = 0;
  let pulselessMs = 0;
  let mismatchMs = 0;

  function pushObservation(
    { isCovered, quality, waveValue }: PlacementObservation,
    elapsedMs: number
  ): void {
    const isGood = quality >= GATE_QUALITY;
    amplitude = applyLowPass(amplitude, Math.abs(waveValue), elapsedMs, AMPLITUDE_TIME_MS);
    pulselessMs = isCovered && !isGood ? pulselessMs + elapsedMs : 0;
    const advice = isCovered ? diagnoseMissingPulse(amplitude, pulselessMs) : 'coverLens';
    mismatchMs = advice === placement ? 0 : mismatchMs + elapsedMs;
    if (isGood || mismatchMs >= CHANGE_DELAYS_MS[placement]) {
      placement = isGood ? 'good' : advice;
      mismatchMs = 0;
    }
  }

  return { pushObservation, getPlacement: () => placement };
}
