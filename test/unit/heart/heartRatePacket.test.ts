import fc from 'fast-check';

import { encodeHeartRatePacket } from '@/dev/fakeBluetooth';
import { INTERVAL_UNIT_MS, parseHeartRatePacket } from '@/lib/heart/heartRatePacket';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

test.each([
  [[0x00, 72], 72, null, []],
  [[0x01, 0x2c, 0x01], 300, null, []],
  [[0x02, 72], 72, null, []],
  [[0x04, 72], 72, false, []],
  [[0x06, 72], 72, true, []],
  [[0x10, 72], 72, null, []],
  [[0x10, 60, 0x00, 0x04, 0x00, 0x03], 60, null, [1000, 750]],
  [[0x1f, 60, 0x00, 0xff, 0xff, 0x00, 0x02], 60, true, [500]],
  [[0xe0, 72, 0x00, 0x04], 72, null, []],
])('parses %j', (packet, bpm, hasContact, intervalsMs) => {
  expect(parseHeartRatePacket(packet)).toEqual({ bpm, hasContact, intervalsMs });
});

test.each([
  [[]],
  [[0x00]],
  [[0x01, 72]],
  [[0x08, 72, 0]],
  [[0x10, 72, 0]],
  [[0, 256]],
  [[0, -1]],
  [[0, 7.5]],
  [[NaN, 72]],
])('rejects the malformed packet %j', (packet) => {
  expect(parseHeartRatePacket(packet)).toBeNull();
});

test('every encoded measurement round-trips, and is malformed without its last byte', () => {
  const uint16 = fc.integer({ min: 0, max: 0xffff });
  const measurements = fc.record({
    bpm: fc.integer({ min: 0, max: 0xff }),
    hasContact: fc.option(fc.boolean()),
    intervalsMs: fc.array(
      uint16.map((units) => units * INTERVAL_UNIT_MS),
      { maxLength: 9 }
    ),
  });
  const formats = fc.record({
    isRate16Bit: fc.boolean(),
    energyKj: fc.option(uint16, { nil: undefined }),
  });
  fc.assert(
    fc.property(measurements, formats, (measurement, format) => {
      const packet = encodeHeartRatePacket(measurement, format);
      expect(parseHeartRatePacket(packet)).toEqual(measurement);
      expect(parseHeartRatePacket(packet.slice(0, -1))).toBeNull();
    }),
    PROPERTY_OPTIONS
  );
});

test('arbitrary bytes give null or finite values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 0xff }), { maxLength: 24 }), (packet) => {
      const measurement = parseHeartRatePacket(packet);
      const values = measurement ? [measurement.bpm, ...measurement.intervalsMs] : [];
      expect(values.every(Number.isFinite)).toBe(true);
    }),
    PROPERTY_OPTIONS
  );
});
