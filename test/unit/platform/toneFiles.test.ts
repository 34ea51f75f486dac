import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FOCUS_RELEASE_DELAY_MS } from '@/platform/audio/audioAdapter';

const BREATH_TONES = ['inhale', 'hold', 'exhale'];
const BAND_TONES = ['bandUp', 'bandDown'];

const getPeak = (values: number[]) =>
  values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

function readTone(name: string) {
  const wav = readFileSync(path.join(__dirname, '../../../assets/tones', `${name}.wav`));
  const sampleRateHz = wav.readUInt32LE(24);
  const samples = Array.from(
    { length: wav.readUInt32LE(40) / 2 },
    (_, index) => wav.readInt16LE(44 + index * 2) / 0x8000
  );

  /** Estimates the pitch from the rising zero crossings in 80 ms. */
  function estimatePitchHz(startFraction: number) {
    const startIndex = Math.round(samples.length * startFraction);
    const window = samples.slice(startIndex, startIndex + sampleRateHz * 0.08);
    const crossings = [...window.keys()].filter((i) => window[i - 1] < 0 && window[i] >= 0);
    return (sampleRateHz * (crossings.length - 1)) / (crossings.at(-1)! - crossings[0]);
  }

  return {
    samples,
    peak: getPeak(samples),
    durationMs: (samples.length / sampleRateHz) * 1000,
    startPitchHz: estimatePitchHz(0),
    endPitchHz: estimatePitchHz(0.65),
  };
}

test.each([
  ['inhale', 7],
  ['hold', 0],
  ['exhale', -7],
  ['bandUp', 3],
  ['bandDown', -3],
])('%s moves by %d semitones', (name, expectedSemitones) => {
  const { startPitchHz, endPitchHz } = readTone(name);
  expect(12 * Math.log2(endPitchHz / startPitchHz)).toBeCloseTo(expectedSemitones, 0);
});

test.each([...BREATH_TONES, ...BAND_TONES, 'end'])('%s fades in and out unclipped', (name) => {
  const { samples, peak } = readTone(name);
  expect(getPeak([...samples.slice(0, 8), ...samples.slice(-8)])).toBeLessThan(0.001);
  expect(peak).toBeGreaterThan(0.05);
  expect(peak).toBeLessThan(0.7);
});

test.each(BAND_TONES)('%s is quieter and higher than every breath tone', (name) => {
  const chime = readTone(name);
  for (const tone of BREATH_TONES.map(readTone)) {
    expect(chime.peak).toBeLessThan(tone.peak / 2);
    expect(chime.startPitchHz).toBeGreaterThan(tone.startPitchHz * 1.5);
  }
});

test('the end tone is the longest, and finishes before the audio focus is released', () => {
  const { durationMs } = readTone('end');
  expect(durationMs).toBeGreaterThan(readTone('exhale').durationMs * 1.5);
  expect(durationMs).toBeLessThan(FOCUS_RELEASE_DELAY_MS);
});

test('the looped clip is silent', () => {
  expect(readTone('silence')).toMatchObject({ peak: 0, durationMs: 2000 });
});
