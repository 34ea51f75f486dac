import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBluetoothSource } from '@/lib/heart/bluetoothSource';
import { createBluetoothAdapter } from '@/platform/bluetooth/bluetoothAdapter';
import { createFakeBleManager, PERIPHERAL } from '@/test/fakes/fakeBleManager';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { computeScore, recordEvents } from './sourceEvents';
import { createStrapPackets } from './strapPackets';

/** Window end in seconds, and the score of an independent SciPy implementation. */
const REFERENCE_SCORES = {
  90: 92,
  150: 85,
  210: 100,
  270: 78,
  330: 100,
  390: 78,
  450: 87,
  510: 29,
  570: 39,
};

const recordingsDirectory = process.env.RECORDINGS_DIRECTORY ?? '';
const testWithRecordings = recordingsDirectory ? test : test.skip;

testWithRecordings('a Polar H10 recording sent as packets gives the reference scores', async () => {
  const text = readFileSync(join(recordingsDirectory, 'strap', 'breathing.rr.csv'), 'utf8');
  const intervalsMs = text.trim().split('\n').slice(1).map(Number);
  const clock = createFakeClock();
  const { library, sendPacket } = createFakeBleManager(clock, 'android');
  const source = createBluetoothSource(createBluetoothAdapter(library, clock), clock);
  const { samples, errorCodes } = recordEvents(source);
  source.setSensorId(PERIPHERAL.id);
  await source.start();

  for (const { arrivalMs, bytes } of createStrapPackets(intervalsMs)) {
    await clock.advanceTimeAsync(arrivalMs - clock.getMonotonicMs());
    sendPacket(bytes);
  }

  expect(errorCodes).toEqual([]);
  expect(samples).toHaveLength(intervalsMs.length);
  const recordingStartMs = samples[0].t - intervalsMs[0];
  for (const [endSeconds, expected] of Object.entries(REFERENCE_SCORES)) {
    const score = computeScore(samples, recordingStartMs + Number(endSeconds) * 1000);
    expect(Math.abs(score - expected)).toBeLessThanOrEqual(3);
  }
});
