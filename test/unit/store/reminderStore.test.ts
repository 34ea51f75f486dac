import { createFakeApp } from '@/test/fakes/fakeApp';
import { flushMicrotasks } from '@/test/fakes/fakeClock';

test('the reminder is opt-in, daily, three days a week in maintenance, and erased with the data', async () => {
  const app = createFakeApp({ completedCount: 27 });
  expect(app.reminders.getSchedule()).toBeNull();
  await app.stores.reminder.getState().setReminderEnabled(true);
  expect(app.reminders.getSchedule()).toMatchObject({ hour: 8, minute: 0, weekdays: null });

  app.getSession().startSession('simulated');
  app.clock.stallTimers(1_200_000);
  await app.runSeconds(1);
  app.getSummary().saveSummary();
  expect(app.reminders.getSchedule()).toMatchObject({ weekdays: [1, 3, 5] });

  app.stores.storage.getState().eraseAllData();
  expect(app.reminders.getSchedule()).toBeNull();
});

test('a refused permission leaves the reminder off and reports why, until it is granted', async () => {
  const app = createFakeApp();
  app.reminders.setPermissionRefused(true);
  await app.stores.reminder.getState().setReminderEnabled(true);
  expect(app.stores.settings.getState().settings.reminder.enabled).toBe(false);
  expect(app.stores.reminder.getState().problem).toBe('notPermitted');

  app.reminders.setPermissionRefused(false);
  app.lifecycle.setForeground(true);
  await flushMicrotasks();
  expect(app.stores.reminder.getState().problem).toBeNull();
});

test('a permission revoked in the background is reported on return', async () => {
  const app = createFakeApp({ settings: { reminder: { enabled: true, hour: 7, minute: 5 } } });
  app.lifecycle.setForeground(false);
  await flushMicrotasks();
  app.reminders.setPermissionRefused(true);
  app.lifecycle.setForeground(true);
  await flushMicrotasks();
  expect(app.stores.reminder.getState().problem).toBe('notPermitted');
});
