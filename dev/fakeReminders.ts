import type { ReminderSchedule, ReminderService } from '@/lib/services';

export interface FakeReminders extends ReminderService {
  setPermissionRefused(isRefused: boolean): void;
  getSchedule(): ReminderSchedule | null;
}

/** Keeps the schedule and shows no notification. */
export function createFakeReminders(): FakeReminders {
  let isPermitted = true;
  let schedule: ReminderSchedule | null = null;
  return {
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    async replaceSchedule(nextSchedule) {
      schedule = nextSchedule;
    },
    setPermissionRefused(isRefused) {
      isPermitted = !isRefused;
    },
    getSchedule: () => schedule,
  };
}
