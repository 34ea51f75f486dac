import type { NotificationResponse } from 'expo-notifications';
import type { Action } from 'expo-quick-actions';

import { createEmitter } from '@/lib/emitter';
import type { ShortcutLibraries } from '@/platform/shortcuts/shortcutAdapter';

/** Each library stores its latest value and emits it. An event without a listener is dropped. */
export function createFakeShortcutLibraries(initialAction?: Action) {
  const urls = createEmitter<{ url: string }>();
  const responses = createEmitter<NotificationResponse>();
  const actions = createEmitter<Action>();
  const state = {
    url: null as string | null,
    response: null as NotificationResponse | null,
    launcherItems: [] as Action[],
    dismissedIds: [] as string[],
  };

  const libraries: ShortcutLibraries = {
    linking: {
      addEventListener: (_type, listener) => ({ remove: urls.subscribe(listener) }),
      getLinkingURL: () => state.url,
      clearInitialURL: () => void (state.url = null),
    },
    notifications: {
      addNotificationResponseReceivedListener: (listener) => ({
        remove: responses.subscribe(listener),
      }),
      getLastNotificationResponse: () => state.response,
      clearLastNotificationResponse: () => void (state.response = null),
      dismissNotificationAsync: async (identifier) => void state.dismissedIds.push(identifier),
    },
    quickActions: {
      initial: initialAction,
      addListener: (listener) => ({
        remove: actions.subscribe(listener as (action: Action) => void),
      }),
      setItems: async (items = []) => void (state.launcherItems = items),
    },
  };

  return {
    libraries,
    state,
    pressLauncherItem: actions.emit,
    openUrl(url: string) {
      state.url = url;
      urls.emit({ url });
    },
    /** Every delivery of a repeating notification has the same request identifier. */
    pressNotification(actionIdentifier: string, date: number) {
      const notification = { date, request: { identifier: 'daily' } };
      state.response = { actionIdentifier, notification } as NotificationResponse;
      responses.emit(state.response);
    },
  };
}
