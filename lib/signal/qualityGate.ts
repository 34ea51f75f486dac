import type { FingertipStatus } from './fingertipStatus';

export const GATE_QUALITY = 0.6;
const GATE_DURATION_MS = 5000;
export const WEAK_QUALITY = 0.4;
const WEAK_DURATION_MS = 10_000;

type QualityGate = {
  /** Records that the quality became `quality` at the end of the last `elapsedMs`. */
  pushQuality(quality: number, elapsedMs: number): void;
  getState(): Pick<FingertipStatus, 'gateRemainingMs' | 'isWeak'>;
};

/** Times the start gate and the weak-signal rule. */
export function createQualityGate(): QualityGate {
  let previousQuality = 0;
  let goodMs = 0;
  let weakMs = 0;
  return {
    pushQuality(quality, elapsedMs) {
      goodMs = Math.min(quality, previousQuality) >= GATE_QUALITY ? goodMs + elapsedMs : 0;
      weakMs = Math.max(quality, previousQuality) < WEAK_QUALITY ? weakMs + elapsedMs : 0;
      previousQuality = quality;
    },
    getState: () => ({
      gateRemainingMs: Math.max(0, GATE_DURATION_MS - goodMs),
      isWeak: weakMs >= WEAK_DURATION_MS,
    }),
  };
}
