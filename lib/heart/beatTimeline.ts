import { computeSum } from '@/lib/math';

/**
 * Assumed age of the newest beat in the first packet: the usual 1 s between packets, plus jitter.
 * Assuming the maximum keeps every later beat in the past.
 */
const ANCHOR_LAG_MS = 1200;
/** A timeline that is this far behind the packets is anchored again. */
const MAX_LAG_MS = 4000;
/** A longer time between two packets means that some were lost or delayed. */
const GAP_SPACING_MS = 1500;
/** A shorter time between two packets means that delayed ones are still arriving. */
const BURST_SPACING_MS = 500;

export type TimedBeat = { timeMs: number; intervalMs: number };

export interface BeatTimeline {
  /** Call for every packet, including those with no interval. Returns the packet's beats. */
  pushIntervals(intervalsMs: readonly number[], arrivalMs: number): TimedBeat[];
}

/**
 * Times each beat as the running sum of the intervals. Packets have no timestamp or sequence
 * number, so arrival times anchor that sum and reveal lost packets, and have no other effect.
 */
export function createBeatTimeline(): BeatTimeline {
  let lastBeatMs = -Infinity;
  let lastIntervalMs = 0;
  let lastArrivalMs = 0;
  let lagBeforeGapMs: number | null = null;

  // Loss and delay look alike until the next regular packet. Only loss leaves extra lag by then.
  function skipLostBeats(spacingMs: number): void {
    if (lagBeforeGapMs !== null && spacingMs >= BURST_SPACING_MS) {
      const extraLagMs = lastArrivalMs - lastBeatMs - lagBeforeGapMs;
      lastBeatMs += Math.max(0, Math.round(extraLagMs / lastIntervalMs)) * lastIntervalMs;
      lagBeforeGapMs = null;
    }
    if (spacingMs > GAP_SPACING_MS) lagBeforeGapMs = lastArrivalMs - lastBeatMs;
  }

  return {
    pushIntervals(intervalsMs, arrivalMs) {
      if (lastIntervalMs > 0) skipLostBeats(arrivalMs - lastArrivalMs);
      lastArrivalMs = arrivalMs;

      const spanMs = computeSum(intervalsMs);
      if (spanMs > 0 && arrivalMs - (lastBeatMs + spanMs) > MAX_LAG_MS) {
        lastBeatMs = arrivalMs - ANCHOR_LAG_MS - spanMs;
        lagBeforeGapMs = null;
      }

      const beats: TimedBeat[] = [];
      for (const intervalMs of intervalsMs) {
        // A beat cannot follow its own packet: the interval is a repeat, or the timeline is ahead.
        if (intervalMs === 0 || lastBeatMs + intervalMs > arrivalMs) continue;
        lastBeatMs += intervalMs;
        lastIntervalMs = intervalMs;
        beats.push({ timeMs: lastBeatMs, intervalMs });
      }
      return beats;
    },
  };
}
