import type { CancelTimer } from '@/lib/clock';
import { createScope } from '@/lib/scope';
import type { AppServices, ShortcutService } from '@/lib/services';

const FOREGROUND_DEBOUNCE_MS = 400;

/**
 * Holds each request until the app has stayed in the foreground. Android pauses and resumes the
 * activity just after a notification action, which would pause a Quick Reset that had started.
 */
export function deferRequestsUntilForeground(
  shortcuts: ShortcutService,
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>
): ShortcutService {
  return {
    onQuickResetRequest(listener) {
      let isPending = false;
      let cancelDelivery: CancelTimer | undefined;

      function scheduleDelivery(): void {
        cancelDelivery?.();
        if (!isPending || !lifecycle.isForeground()) return;
        cancelDelivery = clock.setTimeout(() => {
          isPending = false;
          listener();
        }, FOREGROUND_DEBOUNCE_MS);
      }

      const scope = createScope([
        lifecycle.onForegroundChange(scheduleDelivery),
        shortcuts.onQuickResetRequest(() => {
          isPending = true;
          scheduleDelivery();
        }),
      ]);
      scope.addCleanup(() => cancelDelivery?.());
      return scope.close;
    },
  };
}
