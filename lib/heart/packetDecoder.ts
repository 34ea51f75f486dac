import { isPlausibleBpm, MS_PER_MINUTE } from '@/lib/signal/heartRateRange';
import type { LiveSample } from '@/lib/signal/liveSample';

import { createBeatTimeline } from './beatTimeline';
import { parseHeartRatePacket, type HeartRateMeasurement } from './heartRatePacket';

/** Below 60 bpm some packets hold no beat. Only this long without one marks a rate-only sensor. */
const RATE_ONLY_DELAY_MS = 3000;

/**
 * Returns a function that converts the packets of one sensor to samples in time order: one for
 * each beat, or one for each packet when the sensor sends no intervals.
 */
export function createPacketDecoder(): (
  packet: readonly number[],
  arrivalMs: number
) => LiveSample[] {
  let timeline = createBeatTimeline();
  let lastBeatArrivalMs = -Infinity;
  let lastSampleMs = -Infinity;

  function createSamples(
    { bpm, intervalsMs }: HeartRateMeasurement,
    arrivalMs: number
  ): LiveSample[] {
    const beats = timeline
      .pushIntervals(intervalsMs, arrivalMs)
      .filter(({ intervalMs }) => isPlausibleBpm(MS_PER_MINUTE / intervalMs));
    if (beats.length > 0) lastBeatArrivalMs = arrivalMs;
    return arrivalMs - lastBeatArrivalMs > RATE_ONLY_DELAY_MS
      ? [{ t: arrivalMs, bpm, ibiMs: null, quality: 1 }]
      : beats.map(({ timeMs, intervalMs }) => ({ t: timeMs, bpm, ibiMs: intervalMs, quality: 1 }));
  }

  return (packet, arrivalMs) => {
    const measurement = parseHeartRatePacket(packet);
    if (!measurement) return [];
    if (measurement.hasContact === false || !isPlausibleBpm(measurement.bpm)) {
      timeline = createBeatTimeline();
      return [];
    }
    const samples = createSamples(measurement, arrivalMs).filter(({ t }) => t > lastSampleMs);
    if (samples.length > 0) lastSampleMs = samples[samples.length - 1].t;
    return samples;
  };
}
