import {
  createSyntheticFingertip,
  type SyntheticFingertipOptions,
} from '@/dev/camera/syntheticFingertip';
import type { ChannelFrame } from '@/lib/signal/channelFrame';

type SeriesOptions = SyntheticFingertipOptions & { durationMs?: number; frameRateHz?: number };

/** Returns frames of a synthetic fingertip, and the true time of each of its beats. */
export function createPulseSeries({
  durationMs = 30_000,
  frameRateHz = 30,
  ...options
}: SeriesOptions = {}) {
  const fingertip = createSyntheticFingertip(options);
  const stepMs = 1000 / frameRateHz;
  const frames = Array.from({ length: Math.round(durationMs / stepMs) }, (_, index) =>
    fingertip.getFrame(index * stepMs)
  );
  const beatTimesMs = frames.flatMap(({ timestampMs }) => {
    const [start, end] = [timestampMs, timestampMs + stepMs].map(fingertip.getBeatPhase);
    // The offset keeps a beat that falls exactly on a frame from being counted twice or not at all.
    const beatPhase = Math.ceil(start - 1e-6) + 1e-6;
    return beatPhase < end ? [timestampMs + (stepMs * (beatPhase - start)) / (end - start)] : [];
  });
  return { frames, beatTimesMs };
}

/** Returns `frames` with the result of `getChanges` applied to those from `startMs` to `endMs`. */
export function changeFrames(
  frames: readonly ChannelFrame[],
  [startMs, endMs]: [number, number],
  getChanges: (frame: ChannelFrame, index: number) => Partial<ChannelFrame>
): ChannelFrame[] {
  return frames.map((frame, index) =>
    frame.timestampMs >= startMs && frame.timestampMs < endMs
      ? { ...frame, ...getChanges(frame, index) }
      : frame
  );
}

/** Drops the frames in the first `gapMs` of every `periodMs`, from `startMs` on. */
export function dropFrames(
  frames: readonly ChannelFrame[],
  { gapMs, periodMs, startMs = 0 }: { gapMs: number; periodMs: number; startMs?: number }
): ChannelFrame[] {
  return frames.filter(
    ({ timestampMs }) => timestampMs < startMs || (timestampMs - startMs) % periodMs >= gapMs
  );
}

export const UNCOVERED_LENS = { red: 120, green: 112, blue: 100 };
