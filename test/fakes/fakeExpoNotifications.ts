import type * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

import type { ReminderLibrary } from '@/platform/reminders/reminderAdapter';

/** The permission prompt needs a channel, as on Android 13 and later. */
export function createFakeExpoNotifications() {
  const state = {
    status: 'undetermined' as `${Notifications.PermissionStatus}`,
    promptAnswer: 'granted' as 'granted' | 'denied',
    channels: new Map<string, Notifications.NotificationChannelInput>(),
    categories: new Map<string, Notifications.NotificationAction[]>(),
    scheduled: [] as Notifications.NotificationRequestInput[],
    presented: [] as Notifications.NotificationRequestInput[],
    handler: null as Notifications.NotificationHandler | null,
  };

  const library: ReminderLibrary = {
    AndroidImportance,
    SchedulableTriggerInputTypes,
    getPermissionsAsync: async () => ({
      status: state.status as Notifications.PermissionStatus,
      granted: state.status === 'granted',
      canAskAgain: state.status !== 'denied',
      expires: 'never',
    }),
    requestPermissionsAsync() {
      if (state.status === 'undetermined' && state.channels.size > 0) {
        state.status = state.promptAnswer;
      }
      return library.getPermissionsAsync();
    },
    async setNotificationChannelAsync(channelId, channel) {
      state.channels.set(channelId, channel);
      return null;
    },
    async setNotificationCategoryAsync(identifier, actions) {
      state.categories.set(identifier, actions);
      return { identifier, actions };
    },
    scheduleNotificationAsync: async (request) => String(state.scheduled.push(request)),
    cancelAllScheduledNotificationsAsync: async () => void (state.scheduled = []),
    dismissAllNotificationsAsync: async () => void (state.presented = []),
    setNotificationHandler: (handler) => void (state.handler = handler),
  };

  return { library, state };
}
