export const welcomeStrings = {
  tagline: '28 days of slow breathing, with your heartbeat on screen. It all stays on this phone.',
  accept: 'I understand',
} as const;
