import { clampValue } from '@/lib/math';
import { createRandom, drawGaussian } from '@/lib/random';
import type { ChannelFrame } from '@/lib/signal/channelFrame';

export type SyntheticFingertipOptions = {
  seed?: number;
  /** Mean heart rate. */
  bpm?: number;
  /** Amplitude of the sinusoidal respiratory swing of the heart rate. */
  swingBpm?: number;
  breathPeriodMs?: number;
  /** Share of the red level that a beat absorbs. */
  pulseDepth?: number;
  /** Height of the dicrotic wave, relative to the systolic wave. */
  dicroticRatio?: number;
  /** Standard deviation of the sensor noise, in 8-bit levels. */
  noiseLevel?: number;
  /** Channel levels between beats. A level above 255 is clipped. */
  red?: number;
  green?: number;
  blue?: number;
};

export type SyntheticFingertip = {
  getFrame(timestampMs: number): ChannelFrame;
  /** Returns the fractional number of beats since time 0. A beat starts at each integer. */
  getBeatPhase(timestampMs: number): number;
};

/** Wave timings at 60 bpm. They scale with the square root of the mean interval. */
const RISE_MS = 160;
const DECAY_TIME_MS = 380;
const DICROTIC_PEAK_MS = 430;
const DICROTIC_WIDTH_MS = 65;
/** Earlier beats have decayed to a negligible volume. */
const OVERLAPPING_BEAT_COUNT = 4;
/** Haemoglobin absorbs green more strongly than red. */
const GREEN_DEPTH_FACTOR = 3;
/** Baseline movement with the breath, relative to the systolic wave. */
const BREATH_BASELINE_RATIO = 0.4;

/** Models the channel means of a lit fingertip. Only the noise depends on the order of calls. */
export function createSyntheticFingertip({
  seed = 1,
  bpm = 66,
  swingBpm = 6,
  breathPeriodMs = 14_000,
  pulseDepth = 0.015,
  dicroticRatio = 0.15,
  noiseLevel = 0.04,
  red = 215,
  green = 38,
  blue = 16,
}: SyntheticFingertipOptions = {}): SyntheticFingertip {
  const random = createRandom(seed);
  const breathRadiansPerMs = (2 * Math.PI) / breathPeriodMs;
  const waveMsPerBeat = 1000 * Math.sqrt(60 / bpm);

  function getBeatPhase(timestampMs: number): number {
    const swingIntegral = (1 - Math.cos(breathRadiansPerMs * timestampMs)) / breathRadiansPerMs;
    return (bpm * timestampMs + swingBpm * swingIntegral) / 60_000;
  }

  function computeBeatVolume(ageMs: number): number {
    const systolic =
      ageMs < RISE_MS
        ? 0.5 - 0.5 * Math.cos((Math.PI * ageMs) / RISE_MS)
        : Math.exp(-(((ageMs - RISE_MS) / DECAY_TIME_MS) ** 1.3));
    const dicrotic = Math.exp(-0.5 * ((ageMs - DICROTIC_PEAK_MS) / DICROTIC_WIDTH_MS) ** 2);
    return systolic + dicroticRatio * dicrotic;
  }

  function getFrame(timestampMs: number): ChannelFrame {
    const phase = getBeatPhase(timestampMs);
    let volume = BREATH_BASELINE_RATIO * Math.sin(breathRadiansPerMs * timestampMs);
    for (let beatIndex = 0; beatIndex < OVERLAPPING_BEAT_COUNT; beatIndex += 1) {
      volume += computeBeatVolume((phase - Math.floor(phase) + beatIndex) * waveMsPerBeat);
    }
    const sampleChannel = (level: number, depth: number): number =>
      clampValue(level * (1 - depth * volume) + noiseLevel * drawGaussian(random), 0, 255);
    return {
      timestampMs,
      red: sampleChannel(red, pulseDepth),
      green: sampleChannel(green, GREEN_DEPTH_FACTOR * pulseDepth),
      blue: sampleChannel(blue, pulseDepth),
    };
  }

  return { getFrame, getBeatPhase };
}
