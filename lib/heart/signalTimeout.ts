import type { Clock } from '@/lib/clock';

import type { SourceRun } from './baseSource';
import { startWatchdog, type Watchdog, type WatchdogTimeouts } from './watchdog';

/** Emits `signalLost` on `run` whenever the returned watchdog expires, until `run` closes. */
export function startSignalTimeout(
  run: SourceRun,
  clock: Clock,
  timeouts: WatchdogTimeouts
): Watchdog {
  const watchdog = startWatchdog(clock, timeouts, () => run.emitError('signalLost'));
  run.addCleanup(watchdog.cancel);
  return watchdog;
}
