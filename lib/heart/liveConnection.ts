import type { Clock } from '@/lib/clock';
import { runDetached } from '@/lib/logger';
import { createScope, type Scope } from '@/lib/scope';
import type { FingertipStatus } from '@/lib/signal/fingertipStatus';
import type { SourceKind } from '@/lib/sourceKind';

import {
  isRecoverableError,
  type CameraHeartSource,
  type HeartSource,
  type HeartSourceError,
  type SourceBlocker,
} from './heartSource';
import { createBeatScheduler } from './liveBeats';
import { createLiveReadingTracker, type LiveReading } from './liveReading';

const SNAPSHOT_INTERVAL_MS = 1000;

/** A `lost` signal recovers by itself. A `failed` one needs the source to be started again. */
export type SignalState = 'off' | 'acquiring' | 'live' | 'weak' | 'lost' | 'failed';

export type LiveSnapshot = LiveReading & { signal: SignalState };

export type LiveConnectionListeners = {
  /** Called once a second while the source runs, and at once when the signal state changes. */
  onSnapshot: (snapshot: LiveSnapshot) => void;
  onBeat: () => void;
  onFingertip: (status: FingertipStatus | null) => void;
  onBlocker: (blocker: SourceBlocker) => void;
};

export interface LiveConnection {
  setRunning(shouldRun: boolean): void;
  restartWarmUp(): void;
}

/** Turns one source's events into what the screen shows. */
export function createLiveConnection(
  clock: Clock,
  kind: SourceKind,
  source: HeartSource | CameraHeartSource,
  listeners: LiveConnectionListeners
): LiveConnection {
  const tracker = createLiveReadingTracker(kind);
  const beatScheduler = createBeatScheduler(clock, kind, listeners.onBeat);
  let subscriptions: Scope | undefined;
  let isRunning = false;
  let isWeak = false;
  let errorState: 'lost' | 'failed' | null = null;
  let publishedSignal: SignalState = 'off';

  function getSignalState(reading: LiveReading): SignalState {
    if (!isRunning) return 'off';
    if (errorState) return errorState;
    if (isWeak) return 'weak';
    return reading.bpm === null ? 'acquiring' : 'live';
  }

  function publishSnapshot(): void {
    const reading = tracker.getReading(clock.getMonotonicMs());
    publishedSignal = getSignalState(reading);
    listeners.onSnapshot({ ...reading, signal: publishedSignal });
  }

  function discardCurrentRate(): void {
    isWeak = false;
    tracker.expireRate();
    beatScheduler.cancelBeats();
    listeners.onFingertip(null);
  }

  function handleError({ code }: HeartSourceError): void {
    const isRecoverable = isRecoverableError(code);
    errorState = isRecoverable ? 'lost' : 'failed';
    if (!isRecoverable && code !== 'failed') listeners.onBlocker(code);
    discardCurrentRate();
    publishSnapshot();
  }

  function handleFingertipStatus(status: FingertipStatus): void {
    errorState = null;
    isWeak = status.isWeak;
    listeners.onFingertip(status);
  }

  function startSource(): void {
    errorState = null;
    subscriptions = createScope([
      source.onSample((sample) => {
        errorState = null;
        tracker.pushSample(sample, clock.getMonotonicMs());
        if (publishedSignal !== 'live') publishSnapshot();
        if (publishedSignal === 'live') beatScheduler.pushSample(sample);
      }),
      source.onError(handleError),
      clock.setInterval(publishSnapshot, SNAPSHOT_INTERVAL_MS),
    ]);
    if ('onStatus' in source) subscriptions.addCleanup(source.onStatus(handleFingertipStatus));
    runDetached(`${kind} source start`, source.start());
  }

  function stopSource(): void {
    runDetached(`${kind} source stop`, source.stop());
    subscriptions?.close();
    discardCurrentRate();
  }

  return {
    setRunning(shouldRun) {
      if (shouldRun === isRunning) return;
      isRunning = shouldRun;
      if (shouldRun) startSource();
      else stopSource();
      publishSnapshot();
    },
    restartWarmUp() {
      tracker.restartWarmUp(clock.getMonotonicMs());
      publishSnapshot();
    },
  };
}
