import type { CoherenceBand } from '@/lib/signal/coherenceTracker';

/** A band must hold this long to replace the stable one, which debounces a score on a boundary. */
const BAND_DWELL_MS = 10_000;
const BAND_RANKS: Record<CoherenceBand, number> = { low: 0, medium: 1, high: 2 };

export type BandChange = 'bandUp' | 'bandDown';

export interface BandFilter {
  /** Returns the direction when one stable band replaces another. A null `band` resets it. */
  pushBand(band: CoherenceBand | null, nowMs: number): BandChange | null;
  /** Returns null unless the latest band is the stable one. */
  getStableBand(): CoherenceBand | null;
}

export function createBandFilter(): BandFilter {
  let stableBand: CoherenceBand | null = null;
  let latestBand: CoherenceBand | null = null;
  let latestSinceMs = 0;

  return {
    pushBand(band, nowMs) {
      if (band !== latestBand) latestSinceMs = nowMs;
      latestBand = band;
      if (band !== null && nowMs - latestSinceMs < BAND_DWELL_MS) return null;
      const previousBand = stableBand;
      stableBand = band;
      if (band === null || previousBand === null || band === previousBand) return null;
      return BAND_RANKS[band] > BAND_RANKS[previousBand] ? 'bandUp' : 'bandDown';
    },
    getStableBand: () => (latestBand === stableBand ? stableBand : null),
  };
}
