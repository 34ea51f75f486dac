import { formatCount } from './common';

export const scriptStrings = {
  mine: 'My scripts',
  builtIn: 'Built-in reframes',
  create: 'New',
  empty: 'Write your first reframe',
  detailTitle: 'Script',
  formatBuiltInCaption: (minutes: number): string => `Built in · about ${minutes} min`,
  formatOwnCaption: (minutes: number): string => `Yours · about ${minutes} min`,
  missing: 'This script is no longer here',
  play: 'Play aloud',
  stop: 'Stop',
  noVoice:
    'No voice is available. Install an English text-to-speech voice in your phone’s settings.',
  edit: 'Edit',
  delete: 'Delete',
  deleteDialog: {
    title: 'Delete this script?',
    message: 'It is removed from this phone. This cannot be undone.',
    confirm: 'Delete script',
  },
  editor: {
    createTitle: 'New script',
    editTitle: 'Edit script',
    fields: {
      title: {
        label: 'Title',
        placeholder: 'When is this one for?',
        empty: 'Give your script a title',
      },
      body: {
        label: 'Body',
        placeholder: 'What would a kind friend say to you then?',
        empty: 'Write a few words first',
      },
    },
    formatCounter: (count: number, limit: number): string => `${count} / ${limit}`,
    formatTooLong: (excessCount: number): string =>
      `Shorten this by ${formatCount(excessCount, 'character')}`,
    discardDialog: {
      title: 'Discard your changes?',
      message: 'What you wrote here has not been saved.',
      confirm: 'Discard',
      dismiss: 'Keep writing',
    },
  },
} as const;
