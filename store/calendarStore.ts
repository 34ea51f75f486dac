import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate, type LocalDate } from '@/lib/localDate';
import type { AppServices } from '@/lib/services';

/** Polling also catches a change of clock or time zone, which a timer set for midnight misses. */
const DATE_POLL_INTERVAL_MS = 10_000;

export type CalendarState = { today: LocalDate };
export type CalendarStore = StoreApi<CalendarState>;

export function createCalendarStore({
  clock,
  lifecycle,
}: Pick<AppServices, 'clock' | 'lifecycle'>): CalendarStore {
  const readState = (): CalendarState => ({ today: getLocalDate(clock.getDate()) });
  const store = createStore<CalendarState>(readState);
  const refreshDate = (): void => store.setState(readState());
  clock.setInterval(refreshDate, DATE_POLL_INTERVAL_MS);
  lifecycle.onForegroundChange(refreshDate);
  return store;
}
