import type { AppServices } from './services';

/**
 * Calls `listener` on each return to the foreground. The duration is measured on the wall clock,
 * because the monotonic clock stops while the phone sleeps.
 */
export function observeBackgroundDuration(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  listener: (backgroundMs: number) => void
): void {
  let backgroundSinceMs = clock.getDate().getTime();
  lifecycle.onForegroundChange((isForeground) => {
    const nowMs = clock.getDate().getTime();
    if (isForeground) listener(nowMs - backgroundSinceMs);
    else backgroundSinceMs = nowMs;
  });
}
