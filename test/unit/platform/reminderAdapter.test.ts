import type { Notification } from 'expo-notifications';

import { createReminderAdapter } from '@/platform/reminders/reminderAdapter';
import { QUICK_RESET_ACTION_ID } from '@/platform/shortcuts/quickResetIds';
import { createFakeExpoNotifications } from '@/test/fakes/fakeExpoNotifications';

const DAILY_SCHEDULE = { hour: 7, minute: 30, weekdays: null, title: 'Title', body: 'Body' };

function createFixture() {
  const { library, state } = createFakeExpoNotifications();
  return { library, state, reminders: createReminderAdapter(library) };
}

test('does not prompt to read the permission or to schedule', async () => {
  const { reminders, state } = createFixture();
  await reminders.replaceSchedule(DAILY_SCHEDULE);
  expect(await reminders.hasPermission()).toBe(false);
  expect(state.status).toBe('undetermined');
});

test.each([
  ['granted', true],
  ['denied', false],
] as const)('reports a %s prompt', async (promptAnswer, expected) => {
  const { reminders, state } = createFixture();
  state.promptAnswer = promptAnswer;
  expect(await reminders.requestPermission()).toBe(expected);
  expect(await reminders.hasPermission()).toBe(expected);
});

test('schedules a daily reminder with a channel and a Quick Reset action', async () => {
  const { reminders, state } = createFixture();
  await reminders.replaceSchedule(DAILY_SCHEDULE);
  const [channelId] = state.channels.keys();
  const [[categoryIdentifier, actions]] = state.categories;
  expect(state.scheduled).toMatchObject([
    {
      content: { title: 'Title', body: 'Body', categoryIdentifier },
      trigger: { type: 'daily', hour: 7, minute: 30, channelId },
    },
  ]);
  expect(actions).toEqual([
    {
      identifier: QUICK_RESET_ACTION_ID,
      buttonTitle: 'Quick Reset',
      options: { opensAppToForeground: true },
    },
  ]);
});

test('converts ISO weekdays to numbers that start at Sunday', async () => {
  const { reminders, state } = createFixture();
  await reminders.replaceSchedule({ ...DAILY_SCHEDULE, weekdays: [1, 6, 7] });
  expect(state.scheduled).toMatchObject(
    [2, 7, 1].map((weekday) => ({ trigger: { type: 'weekly', weekday } }))
  );
});

test('applies overlapping replacements in call order', async () => {
  const { reminders, state } = createFixture();
  await Promise.all([
    reminders.replaceSchedule({ ...DAILY_SCHEDULE, weekdays: [1, 3, 5] }),
    reminders.replaceSchedule(null),
    reminders.replaceSchedule({ ...DAILY_SCHEDULE, hour: 21 }),
  ]);
  expect(state.scheduled).toMatchObject([{ trigger: { type: 'daily', hour: 21 } }]);
});

test('null removes scheduled and delivered reminders', async () => {
  const { reminders, state } = createFixture();
  await reminders.replaceSchedule(DAILY_SCHEDULE);
  state.presented = [...state.scheduled];
  await reminders.replaceSchedule(null);
  expect(state).toMatchObject({ scheduled: [], presented: [] });
});

test('a failed replacement rejects without blocking the next', async () => {
  const { library, reminders, state } = createFixture();
  jest.spyOn(library, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('refused'));
  await expect(reminders.replaceSchedule(DAILY_SCHEDULE)).rejects.toThrow('refused');
  await reminders.replaceSchedule(DAILY_SCHEDULE);
  expect(state.scheduled).toHaveLength(1);
});

test('lists a reminder silently while the app is open', async () => {
  const { state } = createFixture();
  expect(await state.handler?.handleNotification({} as Notification)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});
