import { createExposurePolicy } from '@/lib/heart/exposurePolicy';
import type { FingerPlacement } from '@/lib/signal/fingertipStatus';

type Segment = [placement: FingerPlacement, durationMs: number, isWeak?: boolean];

function getLockChanges(...segments: Segment[]) {
  const changes: [timeMs: number, isLocked: boolean][] = [];
  let nowMs = 0;
  const policy = createExposurePolicy((isLocked) => changes.push([nowMs, isLocked]));
  for (const [placement, durationMs, isWeak = false] of segments) {
    for (const endMs = nowMs + durationMs; nowMs < endMs; nowMs += 100) {
      policy.pushStatus({ placement, isWeak }, nowMs);
    }
  }
  return changes;
}

test('locks 1.5 s after the finger is on and releases 1 s after it lifts', () => {
  expect(getLockChanges(['coverLens', 5000], ['good', 60_000], ['coverLens', 5000])).toEqual([
    [6500, true],
    [66_000, false],
  ]);
});

test('a brief touch does not lock', () => {
  expect(getLockChanges(['acquiring', 1000], ['coverLens', 200], ['acquiring', 1000])).toEqual([]);
});

test('a brief lift and other advice keep the lock', () => {
  expect(
    getLockChanges(['acquiring', 2000], ['coverLens', 800], ['holdStill', 5000], ['good', 5000])
  ).toEqual([[1500, true]]);
});

test('a lock with a weak signal is metered again after 30 s', () => {
  expect(getLockChanges(['pressLighter', 60_000, true])).toEqual([
    [1500, true],
    [31_500, false],
    [33_000, true],
  ]);
});
