import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type { HealthStore, HeartRateListener, HeartRateReading } from '@/lib/heart/healthStore';
import type { SourceAvailability, SourceBlocker } from '@/lib/heart/heartSource';
import { BREATH_PATTERNS, getCycleMs } from '@/lib/session/breathPattern';

export type FakeWatchMode =
  'absent' | 'everySecond' | 'everyFiveSeconds' | 'lateBatches' | 'silent' | 'refused';

export type HeartScriptOptions = { meanBpm?: number };

export interface FakeWatch extends HealthStore {
  /** Takes effect at once, also during a subscription. The default is `absent`. */
  setMode(mode: FakeWatchMode): void;
}

type DeliverySchedule = {
  spacingMs: number;
  batchIntervalMs: number;
  /** Age of the newest reading of a batch. */
  delayMs: number;
  /** How far a batch reaches back into the previous one. */
  overlapMs: number;
};

const DEFAULT_MEAN_BPM = 68;
const SWING_AMPLITUDE_BPM = 7;

const SCHEDULES: Partial<Record<FakeWatchMode, DeliverySchedule>> = {
  everySecond: { spacingMs: 1000, batchIntervalMs: 1000, delayMs: 0, overlapMs: 0 },
  everyFiveSeconds: { spacingMs: 5000, batchIntervalMs: 5000, delayMs: 0, overlapMs: 0 },
  lateBatches: { spacingMs: 5000, batchIntervalMs: 10_000, delayMs: 120_000, overlapMs: 10_000 },
};

const BLOCKERS: Partial<Record<FakeWatchMode, SourceBlocker>> = {
  absent: 'unsupported',
  refused: 'notPermitted',
};

/** The script of the fake wearables: a heart rate that swings once in each 14 s breath. */
export function getScriptedBpm(
  timeMs: number,
  { meanBpm = DEFAULT_MEAN_BPM }: HeartScriptOptions
): number {
  const phase = (2 * Math.PI * timeMs) / getCycleMs(BREATH_PATTERNS.standard);
  return meanBpm + SWING_AMPLITUDE_BPM * Math.sin(phase);
}

export function createFakeWatch(clock: Clock, options: HeartScriptOptions = {}): FakeWatch {
  const modeChanges = createEmitter();
  let mode: FakeWatchMode = 'absent';

  async function getAvailability(): Promise<SourceAvailability> {
    return BLOCKERS[mode] ?? 'available';
  }

  /** Delivers each batch newest first. Returns null in a mode that delivers nothing. */
  function startReplay(listener: HeartRateListener): (() => void) | null {
    const schedule = SCHEDULES[mode];
    if (!schedule) return null;
    const { spacingMs, batchIntervalMs, delayMs, overlapMs } = schedule;
    let readingMs = clock.getMonotonicMs() - delayMs;

    return clock.setInterval(() => {
      const nowMs = clock.getMonotonicMs();
      const epochOffsetMs = clock.getDate().getTime() - nowMs;
      const readings: HeartRateReading[] = [];
      for (readingMs -= overlapMs; readingMs <= nowMs - delayMs; readingMs += spacingMs) {
        readings.push({
          epochMs: Math.round(epochOffsetMs + readingMs),
          bpm: Math.round(getScriptedBpm(readingMs, options)),
        });
      }
      listener.onReadings(readings.reverse());
    }, batchIntervalMs);
  }

  return {
    isDenialHidden: false,
    getAvailability,
    requestAccess: getAvailability,
    async openAccessSettings() {
      console.info('fakeWatch.openAccessSettings: a phone opens its health settings here');
    },
    subscribeToHeartRate(_sinceEpochMs, listener) {
      let stopReplay = startReplay(listener);
      const unsubscribe = modeChanges.subscribe(() => {
        stopReplay?.();
        stopReplay = startReplay(listener);
        const blocker = BLOCKERS[mode];
        if (blocker) listener.onError(blocker);
      });
      return () => {
        unsubscribe();
        stopReplay?.();
      };
    },
    setMode(nextMode) {
      if (nextMode === mode) return;
      mode = nextMode;
      modeChanges.emit();
    },
  };
}
