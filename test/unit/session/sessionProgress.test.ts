import fc from 'fast-check';

import { computeSum } from '@/lib/math';
import { getProgramDay } from '@/lib/program/sessionContent';
import { getShortfallMs, wouldSkipPreventCompletion } from '@/lib/session/completion';
import { createSessionPlan } from '@/lib/session/sessionPlan';
import {
  createSessionProgress,
  reduceSessionProgress,
  type SessionEventType,
} from '@/lib/session/sessionProgress';

/** Phases of 360, 300, 240 and 300 s, with a 10 s lead-in. */
const plan = createSessionPlan(getProgramDay(22).phases, 'standard');

function reduceEvents(...events: [SessionEventType, number][]) {
  return events.reduce(
    (progress, [type, timestampMs]) => reduceSessionProgress(plan, progress, { type, timestampMs }),
    createSessionProgress(plan)
  );
}

test('resuming rewinds to the cycle start and credits that time once', () => {
  const events: [SessionEventType, number][] = [
    ['resume', 0],
    ['pause', 33_000],
    ['resume', 500_000],
  ];
  expect(reduceEvents(...events)).toMatchObject({
    planPositionMs: 24_000,
    practisedMsByPhase: [33_000, 0, 0, 0],
  });
  expect(reduceEvents(...events, ['tick', 510_000]).practisedMsByPhase).toEqual([34_000, 0, 0, 0]);
});

test('a skip moves to the first cycle start of the next phase, without credit', () => {
  expect(reduceEvents(['resume', 0], ['skip', 100_000])).toMatchObject({
    planPositionMs: 360_000,
    practisedMsByPhase: [100_000, 0, 0, 0],
  });
  expect(reduceEvents(['resume', 0], ['skip', 400_000]).planPositionMs).toBe(668_000);
  expect(reduceEvents(['resume', 0], ['skip', 950_000]).status).toBe('ended');
});

test.each([
  [959_999, 1],
  [960_000, 0],
])('after %d ms, completion needs %d ms more', (elapsedMs, expected) => {
  expect(getShortfallMs(plan, reduceEvents(['resume', 0], ['end', elapsedMs]))).toBe(expected);
});

test('only the skip that makes completion impossible needs a warning', () => {
  expect(wouldSkipPreventCompletion(plan, reduceEvents(['resume', 0], ['tick', 119_000]))).toBe(
    true
  );
  expect(wouldSkipPreventCompletion(plan, reduceEvents(['resume', 0], ['tick', 120_000]))).toBe(
    false
  );
  expect(wouldSkipPreventCompletion(plan, reduceEvents(['resume', 0], ['skip', 1000]))).toBe(false);
});

test('no event sequence credits more than the running time or leaves the plan', () => {
  const eventArbitrary = fc.tuple(
    fc.constantFrom<SessionEventType>('tick', 'pause', 'resume', 'resume', 'skip'),
    fc.integer({ min: 0, max: 200_000 })
  );
  const property = fc.property(
    fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
    (events) => {
      let progress = createSessionProgress(plan);
      let runningMs = 0;
      for (const [type, delayMs] of events) {
        if (progress.status === 'running') runningMs += delayMs;
        progress = reduceSessionProgress(plan, progress, {
          type,
          timestampMs: progress.timestampMs + delayMs,
        });
      }
      expect(computeSum(progress.practisedMsByPhase)).toBeLessThanOrEqual(
        Math.min(runningMs, progress.reachedPositionMs)
      );
      expect(progress.planPositionMs).toBeGreaterThanOrEqual(0);
      expect(progress.reachedPositionMs).toBeLessThanOrEqual(plan.totalMs);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
