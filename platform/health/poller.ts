import type { CancelTimer, Clock } from '@/lib/clock';
import { getBackoffDelayMs } from '@/lib/heart/backoff';
import { tryOperation } from '@/lib/heart/redactedLog';
import type { Scope } from '@/lib/scope';

/** Health Connect limits the request rate, so the interval is never shorter than this. */
const POLL_BACKOFF = { initialDelayMs: 5000, maxDelayMs: 60_000 };

export interface Poller {
  /** Polls at once, or straight after the poll that is running. */
  requestPoll(): void;
}

/** Calls `poll` now and then periodically, until `scope` closes. Calls never overlap. */
export function startPoller(
  clock: Clock,
  scope: Scope,
  operation: string,
  poll: () => Promise<void>
): Poller {
  let cancelTimer: CancelTimer | undefined;
  let failureCount = 0;
  let isPolling = false;
  let isPollQueued = false;

  function requestPoll(): void {
    isPollQueued = isPolling;
    if (!isPolling && scope.isOpen()) void runPoll();
  }

  async function runPoll(): Promise<void> {
    cancelTimer?.();
    isPolling = true;
    failureCount = (await tryOperation(operation, poll)) ? 0 : failureCount + 1;
    isPolling = false;
    if (!scope.isOpen()) return;
    if (isPollQueued) requestPoll();
    else cancelTimer = clock.setTimeout(requestPoll, getBackoffDelayMs(POLL_BACKOFF, failureCount));
  }

  scope.addCleanup(() => cancelTimer?.());
  requestPoll();
  return { requestPoll };
}
