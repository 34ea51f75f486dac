import { replayFrames } from '@/scripts/accuracy/replay';
import { changeFrames, createPulseSeries, dropFrames } from '@/test/fakes/frameSeries';
import { createPulselessFrames, PULSELESS_SCENES } from '@/test/fakes/pulselessScenes';

const SEEDS = Array.from({ length: 30 }, (_, index) => index);

describe.each(PULSELESS_SCENES)('%s', (scene) => {
  it('gives no sample and never opens the gate', () => {
    for (const seed of SEEDS) {
      const replay = replayFrames(createPulselessFrames(scene, seed, 20_000));
      expect({ seed, ...replay }).toEqual({ seed, samples: [], gateOpenMs: Infinity });
    }
  });

  it('gives no sample when gaps between frames add a rhythm', () => {
    for (const seed of SEEDS.slice(0, 12)) {
      const periodMs = [400, 500, 700, 1000][seed % 4];
      const gapMs = periodMs * [0.2, 0.6, 0.8][seed % 3];
      const frames = dropFrames(createPulselessFrames(scene, seed, 20_000), { gapMs, periodMs });
      expect({ seed, samples: replayFrames(frames).samples }).toEqual({ seed, samples: [] });
    }
  });

  it('ends an established pulse within 5 s of replacing it', () => {
    const { frames } = createPulseSeries({ durationMs: 8000 });
    for (const seed of SEEDS.slice(0, 3)) {
      const replacement = createPulselessFrames(scene, seed, 24_000).slice(frames.length);
      const { samples } = replayFrames([...frames, ...replacement]);
      expect(samples[samples.length - 1].t).toBeLessThan(13_000);
    }
  });
});

describe.each([
  ["Chromium's green test pattern", { red: 2, green: 138, blue: 0 }],
  ['a green scene with red at the dark limit', { red: 8.2, green: 138, blue: 0 }],
  ['a green scene with usable red', { red: 20, green: 138, blue: 5 }],
  ['a blue screen', { red: 30, green: 60, blue: 200 }],
  ['a dim red light', { red: 6, green: 1, blue: 1 }],
])('%s', (_, color) => {
  const waveforms: [string, (phase: number) => number][] = [
    ['sine', (phase) => Math.sin(2 * Math.PI * phase)],
    ['square', (phase) => Math.round(phase)],
    ['sawtooth', (phase) => Math.min(phase / 0.2, (1 - phase) / 0.8)],
  ];
  const expectedReplay = { samples: [], gateOpenMs: Infinity };

  it.each([60, 100, 150])('gives no sample with the exact shape of a pulse at %i bpm', (bpm) => {
    const { frames } = createPulseSeries({ ...color, bpm, noiseLevel: 0 });
    expect(replayFrames(frames)).toEqual(expectedReplay);
  });

  it.each(waveforms)('gives no sample with a %s wave at 100 bpm', (_name, getValue) => {
    const frames = changeFrames(createPulseSeries().frames, [0, Infinity], ({ timestampMs }) => ({
      ...color,
      red: color.red * (1 - 0.05 * getValue((timestampMs / 600) % 1)),
    }));
    expect(replayFrames(frames)).toEqual(expectedReplay);
  });
});
