import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reminderStrings } from '@/content/strings/reminder';
import { logFailure, runDetached } from '@/lib/logger';
import type { AppServices, ReminderSchedule } from '@/lib/services';

import type { DataStores } from './dataStores';

/** Monday, Wednesday and Friday. */
const MAINTENANCE_WEEKDAYS = [1, 3, 5];

export type ReminderState = {
  /** Why the reminder that the user asked for will not arrive. */
  problem: 'notPermitted' | 'failed' | null;
  setReminderEnabled: (enabled: boolean) => Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

/** Keeps the system's scheduled reminders equal to the settings and the program mode. */
export function createReminderStore(
  { reminders, lifecycle }: Pick<AppServices, 'reminders' | 'lifecycle'>,
  { settings, practice }: Pick<DataStores, 'settings' | 'practice'>
): ReminderStore {
  const store = createStore<ReminderState>((set) => ({
    problem: null,
    async setReminderEnabled(enabled) {
      const isRefused = enabled && !(await reminders.requestPermission());
      set({ problem: isRefused ? 'notPermitted' : null });
      const { settings: current, updateSettings } = settings.getState();
      if (!isRefused) updateSettings({ reminder: { ...current.reminder, enabled } });
    },
  }));

  function getSchedule(): ReminderSchedule | null {
    const { enabled, hour, minute } = settings.getState().settings.reminder;
    const { profile } = practice.getState();
    if (!enabled || !profile) return null;
    const weekdays = profile.mode === 'maintenance' ? MAINTENANCE_WEEKDAYS : null;
    return { hour, minute, weekdays, ...reminderStrings.notification };
  }

  let requestedSchedule: ReminderSchedule | null = null;

  async function applySchedule(): Promise<void> {
    const schedule = getSchedule();
    requestedSchedule = schedule;
    try {
      await reminders.replaceSchedule(schedule);
      if (!schedule && !store.getState().problem) return;
      store.setState({ problem: (await reminders.hasPermission()) ? null : 'notPermitted' });
    } catch (error) {
      logFailure('replaceSchedule', error);
      store.setState({ problem: 'failed' });
    }
  }

  const syncSchedule = (): void => runDetached('applySchedule', applySchedule());
  const syncChangedSchedule = (): void => {
    if (!shallow(getSchedule(), requestedSchedule)) syncSchedule();
  };

  syncSchedule();
  settings.subscribe(syncChangedSchedule);
  practice.subscribe(syncChangedSchedule);
  // The permission or the time zone may have changed while the app was in the background.
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground && (requestedSchedule ?? store.getState().problem)) syncSchedule();
  });
  return store;
}
