export const helpStrings = {
  disclaimer: {
    title: 'Wellness, not medicine',
    body: 'Evenswell is a contemplative wellness practice on a speculative framework. It is not science, medicine or professional care, and it cannot diagnose or treat anything.',
  },
  crisis: {
    title: 'If you are in crisis',
    body: 'If you are in danger, have chest pain or think you might harm yourself, get help from a person now.',
    withoutNumbers: 'Call your local emergency number.',
    emergency: 'Emergency services',
    formatCall: (number: string): string => `Call ${number}`,
    formatText: (number: string): string => `Text ${number}`,
    formatCannotOpen: (number: string): string =>
      `This device cannot do that. Use ${number} from a phone.`,
    formatRegion: (name: string): string => `Region: ${name}`,
    changeRegion: 'Change region',
    regionTitle: 'Where are you?',
    deviceRegion: 'Same as my phone',
  },
  safety: {
    title: 'Practise safely',
    items: [
      'Breathe gently. A small breath is enough.',
      'The hold is optional. Settings has a pace without it.',
      'Stop if you feel dizzy or more anxious, and breathe as you normally do.',
      'Never practise while driving or in water.',
      'Ask a clinician first if you are pregnant, or live with a heart, lung, seizure or panic condition.',
      'Lift your finger if the flash feels hot.',
    ],
  },
  coherence: {
    title: 'What coherence means',
    items: [
      'Your heart rate rises and falls a little as you breathe. Coherence scores how regular that wave was over the last 64 seconds.',
      'Under 34 is Low, 34 to 66 is Medium, and over 66 is High.',
      'It does not measure health, calm or how well you are doing. It never decides whether a day counts.',
      '“Estimate” means that your device sends a heart rate without single beats, so the score is rougher.',
      'A simulated signal is made by the app. It says nothing about your heart.',
    ],
  },
} as const;
