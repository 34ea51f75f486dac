import { hasFiniteChannels, type ChannelFrame } from './channelFrame';
import { createFrameClock, MAX_FRAME_GAP_MS } from './frameClock';
import { computeRedShare, lacksRedLight } from './frameColor';
import type { LiveSample } from './liveSample';
import { createPulsePipeline, type PulsePipeline } from './pulsePipeline';
import { applyLowPass } from './timeSeries';

export type PulseDetector = {
  /** Returns one sample for each beat that `frame` confirms. */
  pushFrame(frame: ChannelFrame): LiveSample[];
  /** From 0 to 1, as of the latest frame. It is 0 while no pulse is established. */
  getQuality(): number;
  /** Returns the latest blood volume, or null where the signal is absent or has just restarted. */
  getVolume(): number | null;
};

/** Red's share departs this far from its recent mean when a finger lifts or lands. */
const MAX_RED_SHARE_CHANGE = 0.25;
const RED_SHARE_TIME_MS = 1000;

/** Detects heartbeats in fingertip frames. docs/signal-processing.md describes the method. */
export function createPulseDetector(): PulseDetector {
  const clock = createFrameClock();
  let pipeline: PulsePipeline | null = null;
  let volume: number | null = null;
  let nowMs = 0;
  /** Time since the last usable frame. */
  let gapMs = 0;
  let meanRedShare = 0;

  function getQuality(): number {
    return pipeline?.getQuality(nowMs) ?? 0;
  }

  function pushFrame(frame: ChannelFrame): LiveSample[] {
    const elapsedMs = clock.advanceTo(frame.timestampMs);
    if (elapsedMs === 0) return [];
    nowMs = frame.timestampMs;
    gapMs += elapsedMs;
    // An established pulse bridges an unusable frame. Noise around that limit must not accumulate.
    if (gapMs >= MAX_FRAME_GAP_MS || (lacksRedLight(frame) && getQuality() === 0)) {
      pipeline = null;
      volume = null;
    }
    if (!hasFiniteChannels(frame) || lacksRedLight(frame)) return [];
    gapMs = 0;

    const redShare = computeRedShare(frame);
    if (!pipeline || Math.abs(redShare - meanRedShare) > MAX_RED_SHARE_CHANGE) {
      pipeline = createPulsePipeline(frame);
      volume = null;
      meanRedShare = redShare;
      return [];
    }
    meanRedShare = applyLowPass(meanRedShare, redShare, elapsedMs, RED_SHARE_TIME_MS);
    const samples = pipeline.pushFrame(frame);
    volume = pipeline.getVolume();
    return samples;
  }

  return { pushFrame, getQuality, getVolume: () => volume };
}
