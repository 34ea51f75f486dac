export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export const commonStrings = {
  appName: 'Evenswell',
  tabs: {
    space: 'Space',
    scripts: 'Scripts',
    index: 'Home',
    progress: 'Progress',
    settings: 'Settings',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  retry: 'Try again',
  help: 'Help',
  quickReset: 'Quick Reset',
  openSettings: 'Open settings',
  formatSessionName: (dayNumber: number | null): string =>
    dayNumber === null ? 'Maintenance' : `Day ${dayNumber}`,
  formatMinutes: (minutes: number): string =>
    minutes < 1 ? '< 1 min' : `${Math.floor(minutes)} min`,
  formatCountOfTotal: (count: number, total: number): string => `${count} of ${total}`,
  phases: {
    breath: 'Paced breathing',
    visualize: 'Heart focus',
    reset: 'Reset drill',
    warmth: 'Warmth',
  },
  sources: { camera: 'Camera', watch: 'Watch', bluetooth: 'Bluetooth', simulated: 'Simulated' },
  startRefusals: {
    alreadyRunning: 'A session is already running',
    disclaimerPending: 'Read this page first. Quick Reset is then on Home.',
  },
  saveFailed: 'That was not saved. Free some space on your phone, then try again.',
} as const;
