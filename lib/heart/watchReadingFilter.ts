import type { Clock } from '@/lib/clock';
import { isPlausibleBpm } from '@/lib/signal/heartRateRange';
import type { LiveSample } from '@/lib/signal/liveSample';

import type { HeartRateReading } from './healthStore';

export const MAX_READING_AGE_MS = 30_000;
/** How far the watch's clock may run ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = 2000;

/**
 * Returns a function that converts a batch, at its arrival, to samples on the monotonic clock. It
 * keeps only readings that are recent and newer than every reading accepted before.
 */
export function createWatchReadingFilter(
  clock: Clock
): (readings: readonly HeartRateReading[]) => LiveSample[] {
  let lastEpochMs = -Infinity;
  let lastSampleMs = -Infinity;

  return (readings) => {
    const nowEpochMs = clock.getDate().getTime();
    const nowMs = clock.getMonotonicMs();
    const minEpochMs = nowEpochMs - MAX_READING_AGE_MS;
    const maxEpochMs = nowEpochMs + MAX_CLOCK_SKEW_MS;
    // The wall clock was set back, so every new reading would look like a repeat.
    if (lastEpochMs > maxEpochMs) lastEpochMs = -Infinity;

    const recentReadings = readings
      .filter(
        ({ epochMs, bpm }) => epochMs >= minEpochMs && epochMs <= maxEpochMs && isPlausibleBpm(bpm)
      )
      .sort((a, b) => a.epochMs - b.epochMs);

    const samples: LiveSample[] = [];
    for (const { epochMs, bpm } of recentReadings) {
      const t = nowMs - Math.max(0, nowEpochMs - epochMs);
      if (epochMs <= lastEpochMs || t <= lastSampleMs) continue;
      lastEpochMs = epochMs;
      lastSampleMs = t;
      samples.push({ t, bpm, ibiMs: null, quality: 1 });
    }
    return samples;
  };
}
