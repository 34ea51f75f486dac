export const welcomeStrings = {
  tagline:
    '28 days of slow breathing, with your own heartbeat on screen. Everything stays on this phone.',
  accept: 'I understand',
} as const;
