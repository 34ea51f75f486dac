/** Text that the operating system shows outside the app. */
export const systemStrings = {
  reminderChannelName: 'Practice reminders',
  quickResetActionTitle: 'Quick Reset',
  quickResetShortcutTitle: 'Quick Reset',
  quickResetShortcutSubtitle: 'One guided minute',
} as const;
