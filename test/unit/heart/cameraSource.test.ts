import { createNoFingerScene } from '@/dev/camera/noFingerScene';
import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import { createCameraSource } from '@/lib/heart/cameraSource';
import type { FingertipStatus } from '@/lib/signal/fingertipStatus';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { recordEvents } from './sourceEvents';

function createContext() {
  const clock = createFakeClock();
  const camera = createFakeCamera(clock);
  const source = createCameraSource(camera, clock);
  const statuses: FingertipStatus[] = [];
  source.onStatus((status) => statuses.push(status));
  return { clock, camera, source, statuses, ...recordEvents(source) };
}

test('a fingertip opens the gate, and a restart closes it', async () => {
  const { clock, source, statuses } = createContext();
  await source.start();
  clock.advanceTime(20_000);
  expect(statuses.at(-1)).toMatchObject({ placement: 'good', gateRemainingMs: 0 });
  await source.stop();
  await source.start();
  clock.advanceTime(200);
  expect(statuses.at(-1)).toMatchObject({ quality: 0, gateRemainingMs: 5000 });
});

test('without a finger there is no sample and the gate stays closed', async () => {
  const { clock, camera, source, statuses, samples } = createContext();
  camera.setFrameGenerator(createNoFingerScene());
  await source.start();
  clock.advanceTime(60_000);
  expect(samples).toEqual([]);
  expect(statuses.every(({ gateRemainingMs }) => gateRemainingMs > 0)).toBe(true);
  expect(statuses.at(-1)).toMatchObject({ placement: 'coverLens', isWeak: true });
});

test('status is published 15 times a second, and not after stop', async () => {
  const { clock, source, statuses } = createContext();
  await source.start();
  clock.advanceTime(9990);
  await source.stop();
  clock.advanceTime(10_000);
  expect(statuses).toHaveLength(150);
});

test('each stop turns the torch off synchronously, and each start turns it on', async () => {
  const { camera, source } = createContext();
  for (let runIndex = 0; runIndex < 3; runIndex++) {
    await source.start();
    expect(camera.isTorchOn()).toBe(true);
    void source.stop();
    expect(camera.isTorchOn()).toBe(false);
  }
});

test('exposure is locked while the finger is on', async () => {
  const { clock, camera, source } = createContext();
  await source.start();
  clock.advanceTime(4000);
  expect(camera.isExposureLocked()).toBe(true);
  camera.setFrameGenerator(createNoFingerScene());
  clock.advanceTime(8000);
  expect(camera.isExposureLocked()).toBe(false);
});

test('stalled frames report signalLost once, and the pulse returns with them', async () => {
  const { clock, camera, source, samples, errorCodes } = createContext();
  await source.start();
  clock.advanceTime(1000);
  camera.setFrameGenerator(() => null);
  clock.advanceTime(2900);
  expect(errorCodes).toEqual([]);
  clock.advanceTime(20_000);
  expect(errorCodes).toEqual(['signalLost']);
  camera.setFrameGenerator(createSyntheticFingertip().getFrame);
  clock.advanceTime(15_000);
  expect(samples.length).toBeGreaterThan(0);
});

test('a refusal ends a capture and prevents the next one', async () => {
  const { camera, source, errorCodes } = createContext();
  await source.start();
  camera.setPermissionRefused(true);
  expect(await source.requestAccess()).toBe('notPermitted');
  await source.start();
  expect(errorCodes).toEqual(['notPermitted', 'notPermitted']);
  expect(camera.isTorchOn()).toBe(false);
});
