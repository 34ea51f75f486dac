export const reminderStrings = {
  title: 'Reminder',
  enable: 'Remind me to practise',
  hints: { program: 'Once a day', maintenance: 'Monday, Wednesday and Friday' },
  formatHintWithTime: (days: string, time: string): string => `${days}, at ${time}`,
  hour: { label: 'Hour', decreaseLabel: 'One hour earlier', increaseLabel: 'One hour later' },
  minute: {
    label: 'Minute',
    decreaseLabel: 'Five minutes earlier',
    increaseLabel: 'Five minutes later',
  },
  problems: {
    notPermitted: 'Not permitted. Allow notifications for Evenswell in your phone’s settings.',
    failed: 'The reminder was not set. Turn it off and on to try again.',
  },
  notification: { title: 'Time to breathe', body: 'Your session is ready when you are.' },
} as const;
