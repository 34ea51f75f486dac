import path from 'node:path';

import { loadRecordings, readNumericRows } from '@/scripts/accuracy/recordings';
import { replayFrames } from '@/scripts/accuracy/replay';
import { createAccuracyReport } from '@/scripts/accuracy/report';
import { createIntervalSamples, readCoherenceScore } from '@/test/fakes/beatSeries';
import { dropFrames } from '@/test/fakes/frameSeries';

const directory = process.env.RECORDINGS_DIRECTORY ?? '';
const describeWithRecordings = directory ? describe : describe.skip;

describeWithRecordings('recordings in RECORDINGS_DIRECTORY', () => {
  it('meet every required accuracy value, and each opens the gate', () => {
    const { pooled, beatRows, rateRows } = createAccuracyReport(loadRecordings(directory));
    expect(pooled.f1).toBeGreaterThanOrEqual(0.95);
    expect(pooled.intervalMaeMs).toBeLessThanOrEqual(10.5);
    expect(pooled.intervalCoverage).toBeGreaterThanOrEqual(0.9);
    expect(pooled.bpmMae).toBeLessThanOrEqual(1.15);
    expect(pooled.bpmCoverage).toBeGreaterThanOrEqual(0.98);
    expect(pooled.latencyP95Ms).toBeLessThanOrEqual(550);
    expect(pooled.medianGateOpenSeconds).toBeLessThanOrEqual(12);
    expect([...beatRows, ...rateRows].filter((row) => row.gateOpenSeconds > 30)).toEqual([]);
  });

  it('give no wrong rate when gaps between frames hide beats', () => {
    const errorRatios = loadRecordings(directory).withRates.flatMap(({ frames, reference }) =>
      [2000, 3000, 7000]
        .flatMap((periodMs) => replayFrames(dropFrames(frames, { gapMs: 600, periodMs })).samples)
        .flatMap(({ t, bpm }) => {
          const expected = reference.find((rate) => rate.t >= t);
          return expected ? Math.abs(bpm / expected.value - 1) : [];
        })
    );
    expect(errorRatios.length).toBeGreaterThan(1000);
    expect(Math.max(...errorRatios)).toBeLessThan(0.3);
  });

  // The expected scores come from an independent SciPy implementation.
  it.each([
    [90, 92],
    [150, 85],
    [210, 100],
    [270, 78],
    [330, 100],
    [390, 78],
    [450, 87],
    [510, 29],
    [570, 39],
  ])('give a coherence at %i s within 3 points of %i', (seconds, expectedScore) => {
    let t = 0;
    const rows = readNumericRows(path.join(directory, 'strap/breathing.rr.csv'));
    const samples = createIntervalSamples([0, ...rows.map(([ibiMs]) => (t += ibiMs))]);
    expect(
      Math.abs(readCoherenceScore(samples, 1000 * seconds) - expectedScore)
    ).toBeLessThanOrEqual(3);
  });
});
