import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { createFingertipMonitor } from '@/lib/signal/fingertipMonitor';
import type { LiveSample } from '@/lib/signal/liveSample';

export type ReportedSample = LiveSample & { reportedAtMs: number };

type Replay = {
  samples: ReportedSample[];
  /** Timestamp of the frame that first opened the start gate, or Infinity if none did. */
  gateOpenMs: number;
};

/** Feeds `frames` to a new monitor, one at a time as the camera does. */
export function replayFrames(frames: readonly ChannelFrame[]): Replay {
  const monitor = createFingertipMonitor();
  const samples: ReportedSample[] = [];
  let gateOpenMs = Infinity;
  for (const frame of frames) {
    for (const sample of monitor.pushFrame(frame)) {
      samples.push({ ...sample, reportedAtMs: frame.timestampMs });
    }
    // Quality is 0 before the first sample, so the gate is shut until then.
    const canOpen = samples.length > 0 && gateOpenMs === Infinity;
    if (canOpen && monitor.getStatus().gateRemainingMs === 0) gateOpenMs = frame.timestampMs;
  }
  return { samples, gateOpenMs };
}
