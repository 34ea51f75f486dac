import { getDayIndex, getWeekIndex, type LocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';

import { getMaintenanceWeeks } from './maintenanceWeeks';
import { getProgramPosition } from './programPosition';

export type StreakUnit = 'day' | 'week';
export type Streak = { unit: StreakUnit; current: number; best: number };

/** The last run of consecutive `keptIndices` is current if it reaches `currentIndex` - 1. */
function measureStreak(unit: StreakUnit, keptIndices: number[], currentIndex: number): Streak {
  let runLength = 0;
  let best = 0;
  let previousIndex = -Infinity;
  for (const index of [...new Set(keptIndices)].sort((a, b) => a - b)) {
    runLength = index === previousIndex + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    previousIndex = index;
  }
  return { unit, current: previousIndex >= currentIndex - 1 ? runLength : 0, best };
}

export function getDayStreak(logs: readonly SessionLog[], today: LocalDate): Streak {
  const dayIndices = logs.filter((log) => log.completed).map((log) => getDayIndex(log.localDate));
  return measureStreak('day', dayIndices, getDayIndex(today));
}

/** Returns the streak in days during the program, and in kept weeks during maintenance. */
export function getStreak(logs: readonly SessionLog[], today: LocalDate): Streak {
  if (getProgramPosition(logs).mode === 'program') return getDayStreak(logs, today);
  const weekIndices = getMaintenanceWeeks(logs, today)
    .filter((week) => week.isKept)
    .map((week) => getWeekIndex(week.startDate));
  return measureStreak('week', weekIndices, getWeekIndex(today));
}
