import { clampValue } from '@/lib/math';
import { createRandom, drawGaussian } from '@/lib/random';
import type { ChannelFrame } from '@/lib/signal/channelFrame';

type Random = () => number;
/** Returns a brightness deviation of about unit size. It is called once for each frame. */
type Waveform = (seconds: number) => number;
type Color = [red: number, green: number, blue: number];

const FRAME_RATE_HZ = 30;
/** Noise is given the color of a lit finger, so that color cannot be what rejects it. */
const FINGER: Color = [200, 30, 15];
const ROOM: Color = [130, 115, 95];
const DARK: Color = [2, 2, 2];

function createWhiteNoise(random: Random): Waveform {
  return () => drawGaussian(random);
}

function createRandomWalk(random: Random): Waveform {
  let position = 0;
  return () => (position += 0.3 * drawGaussian(random));
}

/** White noise through two band-pass biquads, each with its edges at `lowHz` and `highHz`. */
function createBandLimitedNoise(random: Random, lowHz: number, highHz: number): Waveform {
  const centreHz = Math.sqrt(lowHz * highHz);
  const radians = (2 * Math.PI * centreHz) / FRAME_RATE_HZ;
  const alpha = (Math.sin(radians) * (highHz - lowHz)) / (2 * centreHz);
  const feedback = 2 * Math.cos(radians);
  const stages = Array.from({ length: 2 }, () => ({ first: 0, second: 0 }));
  return () =>
    stages.reduce(
      (input, delays) => {
        const state = (input + feedback * delays.first - (1 - alpha) * delays.second) / (1 + alpha);
        const output = alpha * (state - delays.second);
        delays.second = delays.first;
        delays.first = state;
        return output;
      },
      3 * drawGaussian(random)
    );
}

function createSine(random: Random, minHz: number, maxHz: number): Waveform {
  const frequencyHz = minHz + (maxHz - minHz) * random();
  const phase = random();
  return (seconds) => Math.sin(2 * Math.PI * (frequencyHz * seconds + phase));
}

function createSquareWave(random: Random): Waveform {
  const getSine = createSine(random, 0.7, 3.5);
  return (seconds) => Math.sign(getSine(seconds));
}

/** A slow drift in whole steps, as automatic exposure produces. */
function createStaircase(random: Random): Waveform {
  const getSine = createSine(random, 0.005, 0.03);
  return (seconds) => Math.round(15 * getSine(seconds));
}

function createRandomSteps(random: Random): Waveform {
  let level = 0;
  return () => (random() < 2 / FRAME_RATE_HZ ? (level = drawGaussian(random)) : level);
}

const SCENES = {
  whiteNoise: [FINGER, createWhiteNoise],
  randomWalk: [FINGER, createRandomWalk],
  bandLimitedNoise: [FINGER, (random) => createBandLimitedNoise(random, 0.7, 3.5)],
  handMovement: [FINGER, (random) => createBandLimitedNoise(random, 0.5, 1.5)],
  constant: [FINGER, () => () => 0],
  slowSway: [FINGER, (random) => createSine(random, 0.05, 0.55)],
  exposureStaircase: [FINGER, createStaircase],
  randomSteps: [FINGER, createRandomSteps],
  darkFrames: [DARK, createWhiteNoise],
  sineFlicker: [ROOM, (random) => createSine(random, 0.7, 5)],
  squareFlicker: [ROOM, createSquareWave],
} satisfies Record<string, [Color, (random: Random) => Waveform]>;

type PulselessScene = keyof typeof SCENES;
export const PULSELESS_SCENES = Object.keys(SCENES) as PulselessScene[];

/** `seed` selects the amplitude (0.1 to 5 levels). Odd seeds add sensor noise. */
export function createPulselessFrames(
  scene: PulselessScene,
  seed: number,
  durationMs: number
): ChannelFrame[] {
  const random = createRandom(seed);
  const [[red, green, blue], createWaveform] = SCENES[scene];
  const amplitude = 0.1 * 50 ** random();
  const noiseRange = (seed % 2) * 0.6 * random();
  const getDeviation: Waveform = createWaveform(random);
  return Array.from({ length: (durationMs * FRAME_RATE_HZ) / 1000 }, (_, index) => {
    const seconds = index / FRAME_RATE_HZ;
    const deviation = amplitude * (getDeviation(seconds) + noiseRange * (random() - 0.5));
    const gain = clampValue(red + deviation, 0, 255) / red;
    return { timestampMs: 1000 * seconds, red: red * gain, green: green * gain, blue: blue * gain };
  });
}
