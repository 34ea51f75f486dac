import { formatCount } from './common';

export const playerStrings = {
  leadIn: 'Settle in',
  formatTimeLeft: (time: string): string => `${time} left`,
  sessionProgress: 'Session progress',
  controls: {
    haptics: 'Haptics',
    voice: 'Voice',
    pause: 'Pause',
    resume: 'Resume',
    skip: 'Skip',
    end: 'End',
  },
  paused: 'Paused',
  pausedMessage: 'Take your time. You pick up with a fresh breath in.',
  continueSession: 'Resume session',
  resetSteps: { notice: 'Notice', dontFeed: 'Don’t feed it', letPass: 'Let it pass' },
  quickResetDone: 'Quick Reset done',
  eyesClosed: 'Eyes closed',
  holdToWake: 'Press and hold to wake the screen',
  holdToRestLight: 'Press and hold to rest the light',
  keepGoing: 'Keep going',
  endDialog: {
    title: 'End this session?',
    completed: 'You have practised enough for this session to count.',
    formatIncomplete: (minutes: number): string =>
      `If you end now, your minutes are saved but the session does not count as complete. Another ${formatCount(minutes, 'minute')} and it does.`,
    unreachable: 'Your minutes are saved. The session does not count as complete.',
    confirm: 'End session',
  },
  skipDialog: {
    title: 'Skip this phase?',
    message:
      'A session counts as complete at 80% of its time. If you skip now, this one cannot reach that. Your minutes are still saved.',
    confirm: 'Skip phase',
  },
} as const;
