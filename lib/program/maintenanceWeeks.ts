import { getWeekIndex, getWeekStartDate, type LocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';

export const WEEKLY_SESSION_TARGET = 3;

export type MaintenanceWeek = { startDate: LocalDate; sessionCount: number; isKept: boolean };

/**
 * Returns every week from the first completed maintenance session to the week of `today`, oldest
 * first. The last element is always the current week.
 */
export function getMaintenanceWeeks(
  logs: readonly SessionLog[],
  today: LocalDate
): MaintenanceWeek[] {
  const sessionCounts = new Map<number, number>();
  for (const log of logs) {
    if (!log.completed || log.mode !== 'maintenance') continue;
    const weekIndex = getWeekIndex(log.localDate);
    sessionCounts.set(weekIndex, (sessionCounts.get(weekIndex) ?? 0) + 1);
  }
  const currentWeekIndex = getWeekIndex(today);
  const firstWeekIndex = Math.min(currentWeekIndex, ...sessionCounts.keys());
  return Array.from({ length: currentWeekIndex - firstWeekIndex + 1 }, (_, offset) => {
    const sessionCount = sessionCounts.get(firstWeekIndex + offset) ?? 0;
    return {
      startDate: getWeekStartDate(firstWeekIndex + offset),
      sessionCount,
      isKept: sessionCount >= WEEKLY_SESSION_TARGET,
    };
  });
}
