import type { CancelTimer, Clock } from '@/lib/clock';

export interface Watchdog {
  /** Moves the deadline to `timeoutMs` from now, also after an expiry. */
  reset(): void;
  /** Final: a later `reset` does nothing. */
  cancel(): void;
}

export type WatchdogTimeouts = {
  timeoutMs: number;
  /** Applies until the first reset. Defaults to `timeoutMs`. */
  initialTimeoutMs?: number;
};

/** Calls `onTimeout` once for each deadline that passes. Frequent resets create no timers. */
export function startWatchdog(
  clock: Clock,
  { timeoutMs, initialTimeoutMs = timeoutMs }: WatchdogTimeouts,
  onTimeout: () => void
): Watchdog {
  let deadlineMs = clock.getMonotonicMs() + initialTimeoutMs;
  let timer: { dueMs: number; cancel: CancelTimer } | null = null;
  let isCancelled = false;

  function scheduleCheck(): void {
    timer?.cancel();
    const cancel = clock.setTimeout(checkDeadline, Math.ceil(deadlineMs - clock.getMonotonicMs()));
    timer = { dueMs: deadlineMs, cancel };
  }

  function checkDeadline(): void {
    timer = null;
    if (clock.getMonotonicMs() < deadlineMs) scheduleCheck();
    else onTimeout();
  }

  scheduleCheck();
  return {
    reset() {
      if (isCancelled) return;
      deadlineMs = clock.getMonotonicMs() + timeoutMs;
      if (!timer || deadlineMs < timer.dueMs) scheduleCheck();
    },
    cancel() {
      isCancelled = true;
      timer?.cancel();
    },
  };
}
