import { replayFrames } from '@/scripts/accuracy/replay';
import { createPulseSeries } from '@/test/fakes/frameSeries';
import { createPulselessFrames, PULSELESS_SCENES } from '@/test/fakes/pulselessScenes';

const SEEDS = Array.from({ length: 30 }, (_, index) => index);

describe.each(PULSELESS_SCENES)('%s', (scene) => {
  it('gives no sample and never opens the gate', () => {
    for (const seed of SEEDS) {
      const replay = replayFrames(createPulselessFrames(scene, seed, 20_000));
      expect({ seed, ...replay }).toEqual({ seed, samples: [], gateOpenMs: Infinity });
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
