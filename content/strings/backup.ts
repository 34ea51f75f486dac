export const backupStrings = {
  export: { title: 'Export a backup', caption: 'One file, for moving to a new phone' },
  exportFailed: 'The backup was not shared. Free some space on your phone, then try again.',
  import: { title: 'Import a backup', caption: 'You see what it holds first' },
  imported: 'Backup imported',
  preview: {
    title: 'Replace your data?',
    formatMessage: (date: string): string =>
      `This backup is from ${date}. It replaces the progress, scripts and settings on this phone.`,
    position: 'Program',
    sessionLogs: 'Sessions',
    resetLogs: 'Quick Resets',
    spaceChecks: 'Space days',
    scripts: 'Scripts',
    confirm: 'Replace my data',
  },
  refusalTitle: 'This file was not imported',
  nothingChanged: 'Nothing has changed.',
  refusals: {
    unreadable: 'It could not be opened. Save a copy on this phone and choose that.',
    empty: 'It is empty.',
    truncated: 'It is cut short or damaged. Export the backup again.',
    foreign: 'It is not an Evenswell backup.',
    newerVersion: 'It comes from a newer version of Evenswell. Update the app first.',
  },
  formatTooLarge: (limitMb: number): string => `It is over the ${limitMb} MB limit for a backup.`,
  recordNames: {
    header: 'The top of the file',
    profile: 'The profile',
    settings: 'The settings entry',
    sessionLogs: 'The session list',
    resetLogs: 'The Quick Reset list',
    spaceChecks: 'The Space list',
    scripts: 'The script list',
  },
  formatInvalidRecord: (
    recordName: string,
    position: number | null,
    field: string | null
  ): string =>
    `${recordName} has a missing or invalid ${field === null ? 'value' : `“${field}”`}${position === null ? '' : ` in entry ${position}`}.`,
} as const;
