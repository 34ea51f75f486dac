import * as Notifications from 'expo-notifications';

import type { ReminderService } from '@/lib/services';

import { createReminderAdapter } from './reminderAdapter';

export function createDeviceReminders(): ReminderService {
  return createReminderAdapter(Notifications);
}
