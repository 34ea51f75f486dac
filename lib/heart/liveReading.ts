import { createCoherenceTracker, type CoherenceReading } from '@/lib/signal/coherenceTracker';
import type { LiveSample } from '@/lib/signal/liveSample';
import { WEAK_QUALITY } from '@/lib/signal/qualityGate';
import type { SourceKind } from '@/lib/sourceKind';

/** How long a rate stays on screen after its sample arrived. */
export const STALE_TIMEOUT_MS: Record<SourceKind, number> = {
  camera: 3000,
  simulated: 3000,
  bluetooth: 5000,
  watch: 15_000,
};

export const WAVE_WINDOW_MS = 60_000;

export type WavePoint = { ageMs: number; bpm: number };

export type LiveReading = {
  /** Null when the latest sample is stale. */
  bpm: number | null;
  coherence: CoherenceReading;
  /** The last minute's rates, oldest first. A gap in the signal starts a new segment. */
  waveSegments: WavePoint[][];
};

export interface LiveReadingTracker {
  pushSample(sample: LiveSample, nowMs: number): void;
  restartWarmUp(nowMs: number): void;
  /** Marks the latest rate as stale, because the source stopped. */
  expireRate(): void;
  getReading(nowMs: number): LiveReading;
}

export function createLiveReadingTracker(source: SourceKind): LiveReadingTracker {
  const coherenceTracker = createCoherenceTracker();
  const staleTimeoutMs = STALE_TIMEOUT_MS[source];
  let samples: LiveSample[] = [];
  let latestRate: { bpm: number; expiryMs: number } | null = null;

  function getWaveSegments(nowMs: number): WavePoint[][] {
    const segments: WavePoint[][] = [];
    samples.forEach(({ t, bpm }, index) => {
      if (index === 0 || t - samples[index - 1].t > staleTimeoutMs) segments.push([]);
      segments[segments.length - 1].push({ ageMs: nowMs - t, bpm });
    });
    return segments;
  }

  return {
    pushSample(sample, nowMs) {
      coherenceTracker.pushSample(sample);
      if (sample.quality < WEAK_QUALITY) return;
      samples.push(sample);
      latestRate = { bpm: Math.round(sample.bpm), expiryMs: nowMs + staleTimeoutMs };
    },
    restartWarmUp(nowMs) {
      samples = [];
      coherenceTracker.restartWarmUp(nowMs);
    },
    expireRate() {
      latestRate = null;
    },
    getReading(nowMs) {
      samples = samples.filter(({ t }) => nowMs - t <= WAVE_WINDOW_MS);
      return {
        bpm: latestRate && nowMs < latestRate.expiryMs ? latestRate.bpm : null,
        coherence: coherenceTracker.getReading(nowMs),
        waveSegments: getWaveSegments(nowMs),
      };
    },
  };
}
