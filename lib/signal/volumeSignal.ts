import type { ChannelFrame } from './channelFrame';
import { MIN_USABLE_LEVEL } from './frameColor';
import { scaleToFrameInterval } from './timeSeries';

/** Green replaces red above the first level, and red returns below the second. */
const CLIPPED_LEVEL = 252;
const UNCLIPPED_LEVEL = 242;
/** A change above this multiple of the recent peak change is an exposure step, not blood. */
const STEP_FACTOR = 4;
const ENVELOPE_DECAY_MS = 3000;
/** Growth of the envelope on each rejected change, so that a lasting increase is soon accepted. */
const ENVELOPE_GROWTH = 1.3;
/** Peak changes in absorbance per frame: of a typical pulse, and of a very weak one. */
const INITIAL_ENVELOPE = 0.004;
const MIN_ENVELOPE = 0.0005;

type Channel = { logLevel: number; envelope: number };

function computeLogLevel(level: number): number {
  return Math.log(Math.max(1, level));
}

function createChannel(level: number): Channel {
  return { logLevel: computeLogLevel(level), envelope: INITIAL_ENVELOPE };
}

/** Returns the change in absorbance since the previous frame, or 0 for an exposure step. */
function advanceChannel(channel: Channel, level: number, elapsedMs: number): number {
  const logLevel = computeLogLevel(level);
  const change = channel.logLevel - logLevel;
  const magnitude = scaleToFrameInterval(Math.abs(change), elapsedMs);
  const decay = Math.exp(-elapsedMs / ENVELOPE_DECAY_MS);
  const isStep = magnitude > STEP_FACTOR * channel.envelope;
  channel.logLevel = logLevel;
  channel.envelope = isStep
    ? channel.envelope * ENVELOPE_GROWTH
    : Math.max(MIN_ENVELOPE, channel.envelope * decay, magnitude);
  return isStep ? 0 : change;
}

type VolumeSignal = {
  /** Returns the blood volume at `frame`, as absorbance relative to the first frame. */
  pushFrame(frame: ChannelFrame, elapsedMs: number): number;
};

/** Integrates frame-to-frame changes, so exposure steps and channel switches leave no jump. */
export function createVolumeSignal(firstFrame: ChannelFrame): VolumeSignal {
  const red = createChannel(firstFrame.red);
  const green = createChannel(firstFrame.green);
  /** Scales green to the amplitude that red had. It is null while red is in use. */
  let greenGain: number | null = null;
  let volume = 0;

  function pushFrame(frame: ChannelFrame, elapsedMs: number): number {
    const redChange = advanceChannel(red, frame.red, elapsedMs);
    const greenChange = advanceChannel(green, frame.green, elapsedMs);
    if (frame.red < UNCLIPPED_LEVEL || frame.green < MIN_USABLE_LEVEL / 2) greenGain = null;
    else if (frame.red > CLIPPED_LEVEL && frame.green >= MIN_USABLE_LEVEL) {
      greenGain ??= red.envelope / green.envelope;
    }
    volume += greenGain === null ? redChange : greenGain * greenChange;
    return volume;
  }

  return { pushFrame };
}
