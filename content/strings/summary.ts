export const summaryStrings = {
  formatCompletedTitle: (dayNumber: number | null): string =>
    dayNumber === null ? 'Session done' : `Day ${dayNumber} done`,
  sessionEnded: 'Session ended',
  completedMessage: 'Take a moment before you stand up.',
  incompleteMessage:
    'These minutes go on your chart. The full session is here whenever you want it.',
  practised: 'Practised',
  phases: 'Phases',
  calmTitle: 'How calm do you feel?',
  calmCaption: 'Optional',
  calmLowest: 'Not at all',
  calmHighest: 'Very calm',
  formatCalmOption: (rating: number): string => `Calm ${rating} of 5`,
  completion: {
    title: '28 days done',
    message: 'You know the whole practice now, and it is yours to keep.',
    bestStreak: 'Best streak',
    nextTitle: 'What comes next',
    nextItems: [
      'Three sessions a week, on any days you like.',
      'Each one is the full flow in 18 minutes.',
      'Quick Reset, Space and Scripts stay as they are.',
    ],
    continue: 'Continue',
  },
} as const;
