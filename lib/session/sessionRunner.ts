import type { CancelTimer } from '@/lib/clock';
import { createScope, type Scope } from '@/lib/scope';
import type { AppServices } from '@/lib/services';

import type { CuePlayer } from './cuePlayer';
import type { SessionPlan } from './sessionPlan';
import {
  reduceSessionProgress,
  type SessionEventType,
  type SessionProgress,
} from './sessionProgress';

const TICK_INTERVAL_MS = 1000;
/** A cue later than this would mislead, so it is dropped. */
const MAX_CUE_DELAY_MS = 500;

export type SessionRunnerOptions = {
  services: Pick<AppServices, 'clock' | 'audio' | 'wakeLock' | 'lifecycle'>;
  plan: SessionPlan;
  initialProgress: SessionProgress;
  cuePlayer: CuePlayer;
  /** Called after every event. The call with status `ended` is the last one. */
  onProgress: (progress: SessionProgress) => void;
};

export type DispatchSessionEvent = (type: SessionEventType) => void;

/** Drives the session reducer from the clock, and holds device resources only while it runs. */
export function createSessionRunner(options: SessionRunnerOptions): DispatchSessionEvent {
  const { plan, cuePlayer } = options;
  const { clock, audio, wakeLock, lifecycle } = options.services;
  let progress = options.initialProgress;
  let lastCuePositionMs: number | null = null;
  let cancelTick: CancelTimer | undefined;
  let resources: Scope | undefined;

  function acquireResources(): void {
    resources = createScope([
      wakeLock.acquireWakeLock(),
      audio.acquireFocus(() => dispatchEvent('pause')),
      lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) dispatchEvent('pause');
      }),
    ]);
  }

  function runTick(): void {
    const delayMs = progress.planPositionMs % TICK_INTERVAL_MS;
    const cuePositionMs = progress.planPositionMs - delayMs;
    cancelTick = clock.setTimeout(() => dispatchEvent('tick'), TICK_INTERVAL_MS - delayMs);
    if (cuePositionMs === lastCuePositionMs || delayMs > MAX_CUE_DELAY_MS) return;
    lastCuePositionMs = cuePositionMs;
    cuePlayer.playCues(cuePositionMs);
  }

  function dispatchEvent(type: SessionEventType): void {
    if (progress.status === 'ended') return;
    const wasRunning = progress.status === 'running';
    const timestampMs = Math.round(clock.getMonotonicMs());
    progress = reduceSessionProgress(plan, progress, { type, timestampMs });
    const isRunning = progress.status === 'running';

    cancelTick?.();
    if (!isRunning || type === 'skip') {
      cuePlayer.cancelCues();
      lastCuePositionMs = null;
    }
    if (isRunning) {
      if (!wasRunning) acquireResources();
      runTick();
    } else {
      if (wasRunning && progress.planPositionMs >= plan.totalMs) cuePlayer.playEndCue();
      resources?.close();
    }
    options.onProgress(progress);
  }

  return dispatchEvent;
}
