import { measureBeatTime, TIMING_HISTORY_MS } from './beatTiming';
import { createBeatTracker } from './beatTracker';
import type { ChannelFrame } from './channelFrame';
import { hasFingerColor } from './frameColor';
import { createFrameGaps } from './frameGaps';
import { createIntervalTracker } from './intervalTracker';
import type { LiveSample } from './liveSample';
import { createCycleExtractor } from './pulseCycle';
import { createPulseFilter, type FilteredPoint } from './pulseFilter';
import { createPulseValidator } from './pulseValidator';
import { removeBefore, type TimedValue } from './timeSeries';
import { createUpstrokeFinder } from './upstrokeFinder';
import { createVolumeSignal } from './volumeSignal';

export type PulsePipeline = {
  pushFrame(frame: ChannelFrame): LiveSample[];
  getQuality(nowMs: number): number;
  getVolume(): number;
};

/** Connects the detector's stages for one unbroken series of valid frames from `firstFrame` on. */
export function createPulsePipeline(firstFrame: ChannelFrame): PulsePipeline {
  let latest: TimedValue = { t: firstFrame.timestampMs, value: 0 };
  const volumes = [latest];
  const gaps = createFrameGaps();
  const volumeSignal = createVolumeSignal(firstFrame);
  const filter = createPulseFilter(latest);
  const upstrokeFinder = createUpstrokeFinder();
  const beatTracker = createBeatTracker();
  const cycleExtractor = createCycleExtractor(gaps);
  const validator = createPulseValidator();
  const intervalTracker = createIntervalTracker();

  function processPoint(point: FilteredPoint, frame: ChannelFrame): LiveSample | null {
    cycleExtractor.pushPoint(point);
    const upstroke = upstrokeFinder.pushPoint(point, volumes);
    if (upstroke) beatTracker.pushUpstroke(upstroke);
    const beats = beatTracker.confirmBeat(point.t);
    if (!beats) return null;
    const cycles = cycleExtractor.extractCycles(beats);
    const validBeat = validator.validateBeat(cycles, hasFingerColor(frame));
    if (!validBeat) return null;
    const beat = measureBeatTime(volumes, validBeat.cycle.end.t, validBeat.widthMs);
    return intervalTracker.pushBeat(beat, validBeat);
  }

  function pushFrame(frame: ChannelFrame): LiveSample[] {
    const t = frame.timestampMs;
    gaps.pushFrameInterval(latest.t, t);
    latest = { t, value: volumeSignal.pushFrame(frame, t - latest.t) };
    volumes.push(latest);
    const samples: LiveSample[] = [];
    for (const point of filter.pushVolume(latest)) {
      const sample = processPoint(point, frame);
      if (sample) samples.push(sample);
    }
    removeBefore(volumes, t - TIMING_HISTORY_MS);
    return samples;
  }

  return { pushFrame, getQuality: intervalTracker.getQuality, getVolume: () => latest.value };
}
