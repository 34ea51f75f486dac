import type * as Linking from 'expo-linking';
import type * as Notifications from 'expo-notifications';
import type * as QuickActions from 'expo-quick-actions';

import { systemStrings } from '@/content/strings/system';
import { runDetached } from '@/lib/logger';
import type { ShortcutService } from '@/lib/services';

import { isQuickResetUrl, QUICK_RESET_ACTION_ID } from './quickResetIds';

/** An SF Symbol on iOS. On Android, the resource that app.json gives to expo-quick-actions. */
const LAUNCHER_ICONS = { ios: 'symbol:leaf', android: 'shortcut_quick_reset' };

export type ShortcutLibraries = {
  linking: Pick<typeof Linking, 'clearInitialURL' | 'getLinkingURL'> & {
    addEventListener(...parameters: Parameters<typeof Linking.addEventListener>): unknown;
  };
  notifications: Pick<
    typeof Notifications,
    | 'addNotificationResponseReceivedListener'
    | 'clearLastNotificationResponse'
    | 'dismissNotificationAsync'
    | 'getLastNotificationResponse'
  >;
  quickActions: Pick<typeof QuickActions, 'addListener' | 'initial' | 'setItems'>;
};

/** The adapter's library subscriptions last as long as the JavaScript runtime. */
export function createShortcutAdapter(
  { linking, notifications, quickActions }: ShortcutLibraries,
  platform: 'ios' | 'android'
): ShortcutService {
  const listeners = new Set<() => void>();
  /** A flag and not a count, since iOS reports a launch both as the initial value and as an event. */
  let hasPendingRequest = false;
  let lastDeliveryKey: string | null = null;

  function emitRequest(): void {
    hasPendingRequest = listeners.size === 0;
    [...listeners].forEach((listener) => listener());
  }

  /** Returns whether `url` is a request, and clears it so that it is not read again. */
  function consumeUrl(url: string | null): boolean {
    if (url === null || !isQuickResetUrl(url)) return false;
    linking.clearInitialURL();
    return true;
  }

  /** Returns whether `response` is a new request, and clears it so that it is not read again. */
  function consumeResponse(response: Notifications.NotificationResponse | null): boolean {
    if (response?.actionIdentifier !== QUICK_RESET_ACTION_ID) return false;
    notifications.clearLastNotificationResponse();

    // A repeating reminder keeps its identifier, so the date distinguishes its deliveries.
    const { date, request } = response.notification;
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return false;
    lastDeliveryKey = deliveryKey;
    // Android keeps a notification on screen after one of its actions is used.
    runDetached('shortcuts.dismiss', notifications.dismissNotificationAsync(request.identifier));
    return true;
  }

  function registerLauncherShortcut(): Promise<void> {
    return quickActions.setItems([
      {
        id: QUICK_RESET_ACTION_ID,
        title: systemStrings.quickResetShortcutTitle,
        subtitle: systemStrings.quickResetShortcutSubtitle,
        icon: LAUNCHER_ICONS[platform],
      },
    ]);
  }

  function handleLauncherAction(action: QuickActions.Action | undefined): void {
    if (action?.id === QUICK_RESET_ACTION_ID) emitRequest();
  }

  handleLauncherAction(quickActions.initial);
  quickActions.addListener(handleLauncherAction);
  linking.addEventListener('url', ({ url }) => {
    if (consumeUrl(url)) emitRequest();
  });
  notifications.addNotificationResponseReceivedListener((response) => {
    if (consumeResponse(response)) emitRequest();
  });

  return {
    onQuickResetRequest(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        // Android's setItems needs an activity, which exists once the UI subscribes. A recreated
        // activity subscribes again, and gets no `url` event for the link that launched it.
        runDetached('shortcuts.register', registerLauncherShortcut());
        const hasLaunchUrl = consumeUrl(linking.getLinkingURL());
        const hasLaunchResponse = consumeResponse(notifications.getLastNotificationResponse());
        if (hasPendingRequest || hasLaunchUrl || hasLaunchResponse) emitRequest();
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
