import type { Clock } from '@/lib/clock';

import { createBaseSource, type SourceRun } from './baseSource';
import type { HealthStore } from './healthStore';
import type { WatchHeartSource } from './heartSource';
import { startSignalTimeout } from './signalTimeout';
import { createWatchReadingFilter, MAX_READING_AGE_MS } from './watchReadingFilter';

const SIGNAL_TIMEOUT_MS = 15_000;

export function createWatchSource(healthStore: HealthStore, clock: Clock): WatchHeartSource {
  // Shared by all runs, because a restart reads the latest readings again.
  const filterReadings = createWatchReadingFilter(clock);

  function beginRun(run: SourceRun): void {
    const signalTimeout = startSignalTimeout(run, clock, { timeoutMs: SIGNAL_TIMEOUT_MS });
    run.addCleanup(
      healthStore.subscribeToHeartRate(clock.getDate().getTime() - MAX_READING_AGE_MS, {
        onReadings(readings) {
          const samples = filterReadings(readings);
          if (samples.length > 0) signalTimeout.reset();
          samples.forEach(run.emitSample);
        },
        onError: run.emitError,
      })
    );
  }

  return {
    ...createBaseSource('watchSource', healthStore, beginRun),
    isDenialHidden: healthStore.isDenialHidden,
    openAccessSettings: () => healthStore.openAccessSettings(),
  };
}
