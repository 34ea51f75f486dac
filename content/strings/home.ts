export const homeStrings = {
  formatWeek: (week: number, weekName: string): string => `Week ${week} · ${weekName}`,
  formatMaintenanceCaption: (target: number): string => `${target} sessions a week`,
  formatRingTotal: (total: number): string => `of ${total}`,
  weekKept: 'This week is kept',
  ringWeek: 'this week',
  formatDaysDone: (count: number, total: number): string => `${count} of ${total} days done`,
  formatSessionsThisWeek: (count: number, target: number): string =>
    `${count} of ${target} sessions this week`,
  formatPhaseMinutes: (minutes: number): string => `${minutes} min`,
  formatStart: (minutes: number): string => `Start session · ${minutes}\u00A0min`,
  practisedToday: 'You have practised today. The next session is here whenever you want it.',
  streak: 'Streak',
  sourceReady: 'Ready to check',
  simulatedSource: 'Not your heart',
  spaceLink: { title: 'Set up your room', caption: 'Light, order, sound and plants' },
  spikeTitle: 'Feeling a spike?',
  spikeCaption: 'One guided minute, any time',
  recovery: {
    title: 'Your session is still here',
    formatCaption: (sessionName: string, minutes: string): string =>
      `${sessionName} · ${minutes} practised`,
    message: 'The app closed partway through. Pick up where you were, or save what you did.',
    saveOnlyMessage: 'The app closed before it was saved. Save what you did, then start afresh.',
    completedMessage: 'You did enough for it to count. Save it now, or pick up where you were.',
    resume: 'Resume session',
    save: 'Save as it is',
  },
} as const;
