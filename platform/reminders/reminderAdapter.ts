import type * as Notifications from 'expo-notifications';

import { systemStrings } from '@/content/strings/system';
import { DAYS_PER_WEEK } from '@/lib/localDate';
import type { ReminderSchedule, ReminderService } from '@/lib/services';
import { QUICK_RESET_ACTION_ID } from '@/platform/shortcuts/quickResetIds';

const CHANNEL_ID = 'reminders';
/** The library does not support `:` or `-` in a category identifier. */
const CATEGORY_ID = 'reminder';

export type ReminderLibrary = Pick<
  typeof Notifications,
  | 'AndroidImportance'
  | 'SchedulableTriggerInputTypes'
  | 'cancelAllScheduledNotificationsAsync'
  | 'dismissAllNotificationsAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationCategoryAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

export function createReminderAdapter(library: ReminderLibrary): ReminderService {
  let latestReplacement = Promise.resolve();

  /** Does nothing on iOS. */
  async function createChannel(): Promise<void> {
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name: systemStrings.reminderChannelName,
      importance: library.AndroidImportance.DEFAULT,
      showBadge: false,
    });
  }

  function createTriggers(schedule: ReminderSchedule): Notifications.NotificationTriggerInput[] {
    const { DAILY, WEEKLY } = library.SchedulableTriggerInputTypes;
    const sharedFields = { channelId: CHANNEL_ID, hour: schedule.hour, minute: schedule.minute };
    if (schedule.weekdays === null) return [{ ...sharedFields, type: DAILY }];
    return schedule.weekdays.map((isoWeekday) => ({
      ...sharedFields,
      type: WEEKLY,
      // The library numbers weekdays from Sunday = 1.
      weekday: (isoWeekday % DAYS_PER_WEEK) + 1,
    }));
  }

  async function applySchedule(schedule: ReminderSchedule | null): Promise<void> {
    await library.cancelAllScheduledNotificationsAsync();
    if (schedule === null) return library.dismissAllNotificationsAsync();

    await createChannel();
    await library.setNotificationCategoryAsync(CATEGORY_ID, [
      {
        identifier: QUICK_RESET_ACTION_ID,
        buttonTitle: systemStrings.quickResetActionTitle,
        options: { opensAppToForeground: true },
      },
    ]);
    const { title, body } = schedule;
    for (const trigger of createTriggers(schedule)) {
      await library.scheduleNotificationAsync({
        content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID },
        trigger,
      });
    }
  }

  // A reminder that is due while the app is open is listed silently, so it cannot disturb a session.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await library.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createChannel();
      const { granted } = await library.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted;
    },
    replaceSchedule(schedule) {
      // A rejection belongs to the caller of the earlier replacement, and does not block this one.
      const applyNext = (): Promise<void> => applySchedule(schedule);
      latestReplacement = latestReplacement.then(applyNext, applyNext);
      return latestReplacement;
    },
  };
}
