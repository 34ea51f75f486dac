import fc from 'fast-check';

import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { createFingertipMonitor } from '@/lib/signal/fingertipMonitor';
import { changeFrames, createPulseSeries, UNCOVERED_LENS } from '@/test/fakes/frameSeries';
import { createPulselessFrames } from '@/test/fakes/pulselessScenes';

const { frames } = createPulseSeries();

function recordStatuses(input: ChannelFrame[]) {
  const monitor = createFingertipMonitor();
  return input.map((frame) => ({
    t: frame.timestampMs,
    samples: monitor.pushFrame(frame),
    ...monitor.getStatus(),
  }));
}

type Status = ReturnType<typeof recordStatuses>[number];

function findTime(statuses: Status[], isMatch: (status: Status) => boolean) {
  return statuses.find(isMatch)?.t ?? NaN;
}

function listPlacements(statuses: Status[]) {
  return statuses
    .map(({ placement }) => placement)
    .filter((placement, index, all) => placement !== all[index - 1]);
}

function findWaveformPeak(statuses: Status[]) {
  return Math.max(...statuses.map(({ waveform }) => Math.max(...waveform.map(Math.abs))));
}

const lifted = recordStatuses(changeFrames(frames, [15_000, Infinity], () => UNCOVERED_LENS));

describe('start gate and weak signal', () => {
  it('starts shut, with no quality and no warning', () => {
    expect(createFingertipMonitor().getStatus()).toMatchObject({
      quality: 0,
      placement: 'acquiring',
      gateRemainingMs: 5000,
      isWeak: false,
    });
  });

  it('opens 5 s after the quality reaches 0.6', () => {
    const goodMs = findTime(lifted, ({ quality }) => quality >= 0.6);
    const openMs = findTime(lifted, ({ gateRemainingMs }) => gateRemainingMs === 0);
    expect(goodMs).toBeLessThan(6000);
    expect(openMs - goodMs).toBeCloseTo(5000, -2);
  });

  it('shuts as the finger lifts, and warns 10 s later', () => {
    expect(lifted.find(({ t }) => t >= 15_000)).toMatchObject({
      quality: 0,
      gateRemainingMs: 5000,
    });
    expect(findTime(lifted, ({ isWeak }) => isWeak)).toBeCloseTo(25_000, -2);
  });

  it.each([214, NaN])('has no quality within 3 s of red freezing at %d', (red) => {
    const statuses = recordStatuses(changeFrames(frames, [15_000, Infinity], () => ({ red })));
    expect(findTime(statuses, ({ t, quality }) => t > 10_000 && quality === 0)).toBeGreaterThan(
      15_000
    );
    expect(statuses.filter(({ t, quality }) => t > 18_000 && quality > 0)).toEqual([]);
  });

  it('clears the warning and the advice when a finger arrives', () => {
    const statuses = recordStatuses(changeFrames(frames, [0, 12_000], () => UNCOVERED_LENS));
    expect(findTime(statuses, ({ isWeak }) => isWeak)).toBeCloseTo(10_000, -2);
    expect(statuses.at(-1)).toMatchObject({ isWeak: false, gateRemainingMs: 0 });
    expect(listPlacements(statuses)).toEqual(['acquiring', 'coverLens', 'acquiring', 'good']);
  });
});

describe('placement', () => {
  const swayFrames = changeFrames(frames, [0, Infinity], ({ timestampMs }) => ({
    red: 180 + 25 * Math.sin(timestampMs / 400) + 10 * Math.sin(timestampMs / 170),
  }));
  it.each([
    ['good', 'a clean pulse', frames],
    ['coverLens', 'a flickering room', createPulselessFrames('sineFlicker', 1, 20_000)],
    ['coverLens', 'darkness', createPulselessFrames('darkFrames', 1, 20_000)],
    ['holdStill', 'movement', swayFrames],
    ['pressLighter', 'a finger without a pulse', createPulseSeries({ pulseDepth: 0 }).frames],
    [
      'warmHands',
      'a pulse fainter than the noise',
      createPulseSeries({ pulseDepth: 0.0005, noiseLevel: 0.2 }).frames,
    ],
  ])('settles on %s for %s, without flicker', (placement, _, input) => {
    expect(listPlacements(recordStatuses(input))).toEqual(['acquiring', placement]);
  });

  it('is good for a finger that white balance renders grey', () => {
    const statuses = recordStatuses(createPulseSeries({ red: 55, green: 60, blue: 45 }).frames);
    expect(statuses.at(-1)).toMatchObject({ placement: 'good', gateRemainingMs: 0 });
  });
});

describe('waveform', () => {
  it('has a fixed length and fills its range with a pulse, systole upward', () => {
    expect(new Set(lifted.map(({ waveform }) => waveform.length))).toEqual(new Set([90]));
    expect(findWaveformPeak(lifted)).toBe(1);
    // A beat is reported shortly after its systolic peak.
    const systolicPoints = lifted
      .filter(({ samples }) => samples.length > 0)
      .map(({ waveform }) => waveform[87]);
    expect(systolicPoints.length).toBeGreaterThan(8);
    expect(Math.min(...systolicPoints)).toBeGreaterThan(0.5);
  });

  it('is flat without a finger', () => {
    expect(findWaveformPeak(lifted.filter(({ t }) => t >= 15_000))).toBe(0);
    expect(findWaveformPeak(recordStatuses(createPulselessFrames('sineFlicker', 2, 8000)))).toBe(0);
  });

  it('does not amplify sensor noise', () => {
    const noise = createPulseSeries({ pulseDepth: 0, noiseLevel: 0.2, durationMs: 8000 }).frames;
    expect(findWaveformPeak(recordStatuses(noise))).toBeLessThan(0.1);
  });
});

it('publishes only finite values, and recovers, whatever numbers a frame holds', () => {
  const value = fc.oneof(fc.constantFrom(NaN, Infinity, -Infinity), fc.double());
  const change = fc.record(
    { timestampMs: value, red: value, green: value, blue: value },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(fc.array(change, { minLength: 6, maxLength: 6 }), (changes) => {
      const input = frames
        .slice(0, 480)
        .map((frame, index) => ({ ...frame, ...changes[(index - 180) / 8] }));
      const statuses = recordStatuses(input);
      const values = statuses.flatMap(({ samples, waveform, quality, gateRemainingMs }) =>
        waveform.concat(
          quality,
          gateRemainingMs,
          samples.flatMap(({ t, bpm, ibiMs }) => [t, bpm, ibiMs ?? 0])
        )
      );
      expect(values.every(Number.isFinite)).toBe(true);
      expect(statuses.at(-1)?.placement).toBe('good');
    }),
    { seed: 4, numRuns: 20 }
  );
});
