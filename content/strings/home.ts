export const homeStrings = {
  week: (week: number, weekName: string): string => `Week ${week} · ${weekName}`,
  maintenanceCaption: (target: number): string => `${target} sessions a week`,
  ringTotal: (total: number): string => `of ${total}`,
  ringWeek: 'this week',
  daysDone: (count: number, total: number): string => `${count} of ${total} days done`,
  sessionsThisWeek: (count: number, target: number): string =>
    `${count} of ${target} sessions this week`,
  phaseMinutes: (minutes: number): string => `${minutes} min`,
  start: (minutes: number): string => `Start session · ${minutes}\u00A0min`,
  practisedToday: 'You have practised today. The next session is here whenever you want it.',
  streak: 'Streak',
  sourceReady: 'Ready to check',
  simulatedSource: 'Not your heart',
  spikeTitle: 'Feeling a spike?',
  spikeCaption: 'One guided minute, any time',
  recovery: {
    title: 'Your session is still here',
    caption: (sessionName: string, minutes: string): string =>
      `${sessionName} · ${minutes} practised`,
    message: 'The app closed partway through. Pick up where you were, or save what you did.',
    resume: 'Resume session',
    save: 'Save as it is',
  },
} as const;
