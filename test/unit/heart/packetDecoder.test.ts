import fc from 'fast-check';

import { encodeHeartRatePacket } from '@/dev/fakeBluetooth';
import { createPacketDecoder } from '@/lib/heart/packetDecoder';
import { isPlausibleBpm } from '@/lib/signal/heartRateRange';

import { computeDifferences } from './sourceEvents';
import { createStrapPackets } from './strapPackets';

function decodePackets(packets: { arrivalMs: number; bytes: number[] }[]) {
  const decodePacket = createPacketDecoder();
  return packets.flatMap(({ bytes, arrivalMs }) => decodePacket(bytes, arrivalMs));
}

function decodeEverySecond(packets: number[][]) {
  return decodePackets(packets.map((bytes, index) => ({ bytes, arrivalMs: index * 1000 })));
}

test.each([375, 750, 1250, 1750])(
  'beats are spaced by their %d ms interval, not by arrival',
  (intervalMs) => {
    const samples = decodePackets(createStrapPackets(Array(60).fill(intervalMs))).slice(1);
    expect(samples.length).toBeGreaterThanOrEqual(59);
    expect(new Set(samples.map(({ ibiMs }) => ibiMs))).toEqual(new Set([intervalMs]));
    expect(new Set(computeDifferences(samples.map(({ t }) => t)))).toEqual(new Set([intervalMs]));
  }
);

test.each([1, 2, 10])('the timeline leaves a gap for %d lost packets', (lostCount) => {
  const packets = createStrapPackets(Array(40).fill(1000));
  const expectedEndMs = decodePackets(packets)[39].t;
  packets.splice(10, lostCount);
  const samples = decodePackets(packets);
  expect(samples).toHaveLength(40 - lostCount);
  expect(Math.abs(samples[samples.length - 1].t - expectedEndMs)).toBeLessThan(150);
  expect(samples.every(({ ibiMs }) => ibiMs === 1000)).toBe(true);
});

test('packets that arrive late in a burst keep their beat times', () => {
  const packets = createStrapPackets(Array(40).fill(1000));
  const expected = decodePackets(packets);
  packets[10].arrivalMs = packets[11].arrivalMs = packets[12].arrivalMs;
  expect(decodePackets(packets)).toEqual(expected);
});

test('a sensor that repeats its last interval yields no extra beats', () => {
  const packet = encodeHeartRatePacket({ bpm: 48, hasContact: true, intervalsMs: [1250] });
  expect(decodeEverySecond(Array(101).fill(packet))).toHaveLength(81);
});

test('a rate-only sensor yields one sample for each packet', () => {
  expect(
    decodeEverySecond([
      [0, 70],
      [0, 71],
    ])
  ).toEqual([
    { t: 0, bpm: 70, ibiMs: null, quality: 1 },
    { t: 1000, bpm: 71, ibiMs: null, quality: 1 },
  ]);
});

test('packets without contact, without a rate or with a malformed body yield nothing', () => {
  const packets = [
    encodeHeartRatePacket({ bpm: 70, hasContact: false, intervalsMs: [875] }),
    encodeHeartRatePacket({ bpm: 0, hasContact: null, intervalsMs: [] }),
    [0x10, 70, 0],
  ];
  expect(decodeEverySecond(packets)).toEqual([]);
});

test('any packet stream yields ordered, plausible samples that are not in the future', () => {
  const measurements = fc.record({
    bpm: fc.integer({ min: 0, max: 300 }),
    hasContact: fc.constantFrom(true, true, null, false),
    intervalsMs: fc.array(fc.integer({ min: 0, max: 3000 }), { maxLength: 3 }),
  });
  const packets = fc.oneof(
    measurements.map((measurement) => encodeHeartRatePacket(measurement)),
    fc.array(fc.integer({ min: 0, max: 0xff }))
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(packets, fc.nat(3000)), { minLength: 20, maxLength: 40 }),
      (stream) => {
        const decodePacket = createPacketDecoder();
        let nowMs = 0;
        let previousMs = -Infinity;
        for (const [packet, spacingMs] of stream) {
          nowMs += spacingMs;
          for (const { t, bpm, ibiMs } of decodePacket(packet, nowMs)) {
            expect(t > previousMs && t <= nowMs).toBe(true);
            expect(isPlausibleBpm(bpm) && (ibiMs === null || isPlausibleBpm(60_000 / ibiMs))).toBe(
              true
            );
            previousMs = t;
          }
        }
      }
    ),
    { seed: 1, numRuns: 200 }
  );
});
