import { formatCount } from './common';

export const progressStrings = {
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  bestWeekStreak: 'Best weekly streak',
  grid: {
    title: 'Your 28 days',
    maintenanceTitle: 'Your last four weeks',
    formatDoneCount: (count: number): string => `${count} done`,
    states: { done: 'Done', missed: 'Missed', today: 'Today', future: 'Future' },
    restDay: 'Rest day',
    empty: 'Your first session starts the grid',
    start: 'Go to day 1',
  },
  sessions: {
    none: 'No session on this date.',
    completed: 'Completed',
    incomplete: 'Ended early',
    formatCalm: (rating: number): string => `Calm ${rating} of 5`,
  },
  trend: {
    title: 'Last 28 days',
    caption: 'Minutes as bars, calm as a line',
    minutesAxis: 'Minutes',
    calmAxis: 'Calm',
    today: 'Today',
    empty: 'Your next session shows here, whenever you are ready.',
    formatMinutesSummary: (minutes: number, dayCount: number): string =>
      `${formatCount(minutes, 'minute')} over ${formatCount(dayCount, 'day')}.`,
    formatCalmSummary: (calm: number): string => `Average calm ${calm.toFixed(1)} of 5.`,
  },
  calm: {
    title: 'Calm and your baseline',
    caption: 'Your own ratings, from 1 to 5',
    baseline: 'Week 1 baseline',
    recent: 'Lately, after week 1',
    unrated: 'No ratings',
  },
  weeks: {
    title: 'Your weeks',
    formatCaption: (target: number): string => `A week is kept at ${target} sessions`,
    formatTally: (count: number, target: number): string =>
      count >= target ? `Kept · ${count}/${target}` : `${count}/${target}`,
    thisWeek: 'This week',
    formatWeekOf: (date: string): string => `Week of ${date}`,
  },
} as const;
