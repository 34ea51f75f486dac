import { addCalendarDays, DAYS_PER_WEEK, getDayIndex, type LocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';

import { getProgramPosition } from './programPosition';
import { PROGRAM_DAY_COUNT } from './programTypes';

export const GRID_ROW_COUNT = PROGRAM_DAY_COUNT / DAYS_PER_WEEK;
export const GRID_CELL_STATES = ['done', 'missed', 'today', 'future'] as const;

export type GridCellState = (typeof GRID_CELL_STATES)[number];

export type GridCell = {
  date: LocalDate;
  state: GridCellState;
  isToday: boolean;
  /** The latest program day completed on `date`, or the day that is due in state `today`. */
  dayNumber: number | null;
};

function getCellState(date: LocalDate, today: LocalDate, isDone: boolean): GridCellState {
  if (isDone) return 'done';
  if (date === today) return 'today';
  return date < today ? 'missed' : 'future';
}

/** Returns 28 dates from the first completed session, advanced by whole rows to include `today`. */
export function getGridCells(logs: readonly SessionLog[], today: LocalDate): GridCell[] {
  const completedLogs = logs.filter((log) => log.completed);
  const firstDate = completedLogs.reduce(
    (earliest, log) => (log.localDate < earliest ? log.localDate : earliest),
    today
  );
  const todayRowIndex = Math.floor((getDayIndex(today) - getDayIndex(firstDate)) / DAYS_PER_WEEK);
  const hiddenRowCount = Math.max(0, todayRowIndex - (GRID_ROW_COUNT - 1));
  const startDate = addCalendarDays(firstDate, hiddenRowCount * DAYS_PER_WEEK);
  const visibleLogs = completedLogs.filter((log) => log.localDate >= startDate);

  return Array.from({ length: PROGRAM_DAY_COUNT }, (_, offset) => {
    const date = addCalendarDays(startDate, offset);
    const dateLogs = visibleLogs.filter((log) => log.localDate === date);
    const dayNumbers = dateLogs.flatMap((log) => log.dayNumber ?? []);
    const state = getCellState(date, today, dateLogs.length > 0);
    const dueDayNumber = state === 'today' ? getProgramPosition(logs).currentDay : null;
    return {
      date,
      state,
      isToday: date === today,
      dayNumber: dayNumbers.length > 0 ? Math.max(...dayNumbers) : dueDayNumber,
    };
  });
}
