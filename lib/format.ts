import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './localDate';

/** Returns `m:ss`, rounded up so that 0:00 means that no time remains. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatShortDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMM');
}

export function formatWeekdayDate(date: LocalDate): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

export function formatFullDate(isoTimestamp: string): string {
  return format(parseISO(isoTimestamp), 'd MMMM yyyy');
}

/** Follows the device locale's 12- or 24-hour convention. */
export function formatTimeOfDay(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
