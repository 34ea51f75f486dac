import { addCalendarDays, DAYS_PER_WEEK, type LocalDate } from '@/lib/localDate';
import { computeMean, computeSum } from '@/lib/math';
import type { SessionLog } from '@/lib/persistence/schemas';

const TREND_DAY_COUNT = 28;
const RECENT_RATING_COUNT = 7;

export const CALM_RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_CALM_RATING = Math.max(...CALM_RATINGS);

export type TrendPoint = { date: LocalDate; minutes: number; calm: number | null };
export type CalmComparison = { baseline: number | null; recent: number | null };

export function getMeanCalm(records: readonly { calm: number | null }[]): number | null {
  const ratings = records.flatMap((record) => record.calm ?? []);
  return ratings.length > 0 ? computeMean(ratings) : null;
}

/** Returns the 28 dates that end at `today`. Incomplete sessions count too. */
export function getTrendPoints(logs: readonly SessionLog[], today: LocalDate): TrendPoint[] {
  const startDate = addCalendarDays(today, 1 - TREND_DAY_COUNT);
  const recentLogs = logs.filter((log) => log.localDate >= startDate);
  return Array.from({ length: TREND_DAY_COUNT }, (_, offset) => {
    const date = addCalendarDays(startDate, offset);
    const dateLogs = recentLogs.filter((log) => log.localDate === date);
    return {
      date,
      minutes: computeSum(dateLogs.map((log) => log.minutes)),
      calm: getMeanCalm(dateLogs),
    };
  });
}

function isBaselineLog(log: SessionLog): boolean {
  return log.dayNumber !== null && log.dayNumber <= DAYS_PER_WEEK;
}

/** Compares week 1's mean rating with the mean of the latest seven ratings after week 1. */
export function getCalmComparison(logs: readonly SessionLog[]): CalmComparison {
  const laterLogs = logs.filter((log) => log.calm !== null && !isBaselineLog(log));
  return {
    baseline: getMeanCalm(logs.filter(isBaselineLog)),
    recent: getMeanCalm(laterLogs.slice(-RECENT_RATING_COUNT)),
  };
}
