import { formatCount } from './common';

export const problemStrings = {
  crash: {
    title: 'Something went wrong',
    message: 'Your practice and your scripts are still on this phone.',
  },
  storage: {
    newerVersion: {
      title: 'Update Evenswell',
      message:
        'A newer version of the app saved your data. Nothing has been changed. Update the app to open it.',
    },
    unreadable: {
      title: 'Your data did not open',
      message:
        'Nothing has been changed. Restart your phone and try again. If you have a backup, you can erase the data here and then import it in Settings.',
    },
  },
  skippedTitle: 'Some data did not open',
  formatSkippedMessage: (count: number): string =>
    `${formatCount(count, 'saved item')} could not be read. Everything else is here.`,
} as const;
