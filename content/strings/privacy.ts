export const privacyStrings = {
  title: 'Privacy',
  heart: {
    title: 'Your heart is not recorded',
    items: [
      'Heart rate and coherence are worked out on this phone, shown to you, and dropped.',
      'They are never saved, never put in a backup and never sent anywhere.',
      'The camera takes no photo or video. Only the average colour of each frame is used.',
    ],
  },
  stored: {
    title: 'What this phone keeps',
    items: [
      'When you practised, for how long, with which source, and your calm rating.',
      'Your Quick Resets, Space checks, scripts and settings.',
      'There is no account, cloud sync or analytics. Your data leaves the phone only in a backup file that you export.',
      '“Erase all data” in Settings removes all of it.',
    ],
  },
  permissions: {
    title: 'Permissions are optional',
    items: [
      'Camera: to read the pulse in your fingertip.',
      'Health: to read heart rate from your watch. Nothing is written there.',
      'Bluetooth: to connect to a heart-rate sensor. Android 11 and older call this location; your location is never read.',
      'Notifications: for the reminder that you set.',
    ],
  },
} as const;
