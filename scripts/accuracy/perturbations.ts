import { createRandom, drawGaussian } from '@/lib/random';
import type { ChannelFrame } from '@/lib/signal/channelFrame';

import type { Recording, Recordings } from './recordings';

type Perturbation = (recordings: Recordings) => Recordings;
/** Returns the changed frame, or null to drop it. */
type FrameTransform = (
  frame: ChannelFrame,
  index: number,
  random: () => number
) => ChannelFrame | null;

function transformFrames(transformFrame: FrameTransform): Perturbation {
  function transformRecording<Reference>(
    recording: Recording<Reference>,
    seed: number
  ): Recording<Reference> {
    const random = createRandom(seed);
    const frames = recording.frames.flatMap(
      (frame, index) => transformFrame(frame, index, random) ?? []
    );
    return { ...recording, frames };
  }
  return ({ withBeats, withRates }) => ({
    withBeats: withBeats.map(transformRecording),
    withRates: withRates.map(transformRecording),
  });
}

function skipStart(offsetMs: number): Perturbation {
  const shiftFrames = transformFrames((frame) =>
    frame.timestampMs < offsetMs ? null : { ...frame, timestampMs: frame.timestampMs - offsetMs }
  );
  return (recordings) => {
    const { withBeats, withRates } = shiftFrames(recordings);
    return {
      withBeats: withBeats.map((recording) => ({
        ...recording,
        reference: recording.reference.map((t) => t - offsetMs),
      })),
      withRates: withRates.map((recording) => ({
        ...recording,
        reference: recording.reference.map(({ t, value }) => ({ t: t - offsetMs, value })),
      })),
    };
  };
}

/** Altered copies of the recordings, which show how far the figures depend on these exact files. */
export const PERTURBATIONS: Record<string, Perturbation> = {
  'start 5 s later': skipStart(5000),
  'start 13 s later': skipStart(13_000),
  'start 30 s later': skipStart(30_000),
  'every 5th frame dropped': transformFrames((frame, index) => (index % 5 === 4 ? null : frame)),
  'every 2nd frame dropped': transformFrames((frame, index) => (index % 2 === 1 ? null : frame)),
  '10% of frames dropped': transformFrames((frame, _, random) => (random() < 0.1 ? null : frame)),
  'noise of 0.1 levels on red': transformFrames((frame, _, random) => ({
    ...frame,
    red: frame.red + 0.1 * drawGaussian(random),
  })),
  'red clipped after 30 s, if green is lit': transformFrames((frame) =>
    frame.timestampMs > 30_000 && frame.green > 15 ? { ...frame, red: 255 } : frame
  ),
  'green zero, unless red is clipped': transformFrames((frame) =>
    frame.red < 254 ? { ...frame, green: 0 } : frame
  ),
};
