import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { clampValue, computeSum } from '@/lib/math';
import type { ToneName } from '@/lib/services';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'tones');
/** More than twice the highest partial, and an exact divisor of a phone's 48 kHz output rate. */
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const SILENCE_SECONDS = 2;

/** Notes of A major, none below 440 Hz, under which a phone speaker's output falls steeply. */
const PITCH_HZ = { A4: 440, Cs5: 554.37, E5: 659.26, A5: 880, Cs6: 1108.73, E6: 1318.51 };

type Timbre = {
  /** Amplitude of each harmonic, starting at the fundamental. */
  harmonicGains: number[];
  attackSeconds: number;
  /** Time constant of the fundamental's exponential decay. Harmonic n decays n times as fast. */
  decaySeconds: number;
};

type Note = { startSeconds: number; durationSeconds: number; pitchHz: number; gain: number };

/** `peakAmplitude` is a fraction of full scale. */
type Tone = { timbre: Timbre; peakAmplitude: number; notes: Note[] };

const SUSTAINED: Timbre = { harmonicGains: [1, 0.3, 0.08], attackSeconds: 0.06, decaySeconds: 0.6 };
const RESONANT: Timbre = { harmonicGains: [1, 0.2, 0.05], attackSeconds: 0.05, decaySeconds: 1.6 };
const PERCUSSIVE: Timbre = { harmonicGains: [1, 0, 0.1], attackSeconds: 0.012, decaySeconds: 0.14 };

/** Plays `pitchesHz` in order, `stepSeconds` apart. The last note is the loudest and longest. */
function createScale(pitchesHz: number[], stepSeconds: number, finalSeconds: number): Note[] {
  return pitchesHz.map((pitchHz, index) => {
    const isFinal = index === pitchesHz.length - 1;
    return {
      startSeconds: index * stepSeconds,
      durationSeconds: isFinal ? finalSeconds : stepSeconds * 2,
      pitchHz,
      gain: isFinal ? 1 : 0.85,
    };
  });
}

function createChord(pitchesHz: number[], durationSeconds: number): Note[] {
  return pitchesHz.map((pitchHz, index) => ({
    startSeconds: 0,
    durationSeconds,
    pitchHz,
    gain: 0.8 ** index,
  }));
}

const { A4, Cs5, E5, A5, Cs6, E6 } = PITCH_HZ;
const TONES: Record<ToneName, Tone> = {
  inhale: { timbre: SUSTAINED, peakAmplitude: 0.4, notes: createScale([A4, Cs5, E5], 0.2, 0.9) },
  hold: { timbre: SUSTAINED, peakAmplitude: 0.3, notes: createChord([E5], 0.45) },
  exhale: { timbre: SUSTAINED, peakAmplitude: 0.4, notes: createScale([E5, Cs5, A4], 0.3, 1.2) },
  end: { timbre: RESONANT, peakAmplitude: 0.55, notes: createChord([A4, Cs5, E5, A5], 3.4) },
  bandUp: { timbre: PERCUSSIVE, peakAmplitude: 0.13, notes: createScale([Cs6, E6], 0.09, 0.5) },
  bandDown: { timbre: PERCUSSIVE, peakAmplitude: 0.1, notes: createScale([E6, Cs6], 0.09, 0.5) },
};

/** A raised cosine from 0 to 1. Its slope is 0 at both ends, so it produces no click. */
function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * clampValue(progress, 0, 1))) / 2;
}

function sampleNote(note: Note, timbre: Timbre, toneSeconds: number): number {
  const seconds = toneSeconds - note.startSeconds;
  const envelope =
    getFadeGain(seconds / timbre.attackSeconds) *
    getFadeGain(2 * (1 - seconds / note.durationSeconds));
  const harmonics = timbre.harmonicGains.map((gain, index) => {
    const scaledSeconds = (index + 1) * seconds;
    const decay = Math.exp(-scaledSeconds / timbre.decaySeconds);
    return gain * decay * Math.sin(2 * Math.PI * note.pitchHz * scaledSeconds);
  });
  return note.gain * envelope * computeSum(harmonics);
}

function synthesizeTone({ timbre, peakAmplitude, notes }: Tone): number[] {
  const seconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.round(seconds * SAMPLE_RATE_HZ) }, (_, index) =>
    computeSum(notes.map((note) => sampleNote(note, timbre, index / SAMPLE_RATE_HZ)))
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peakAmplitude) / peak);
}

/** Encodes `samples`, from -1 to 1, as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

function writeWavFile(name: string, samples: number[]): void {
  const wav = encodeWav(samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
  console.log(`${name}.wav: ${samples.length / SAMPLE_RATE_HZ} s, ${wav.length} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, tone] of Object.entries(TONES)) writeWavFile(name, synthesizeTone(tone));
writeWavFile('silence', new Array<number>(SILENCE_SECONDS * SAMPLE_RATE_HZ).fill(0));
