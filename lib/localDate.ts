import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`. These strings sort chronologically. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;
const MS_PER_UTC_DAY = 86_400_000;
/** 1970-01-01, day index 0, is three days after a Monday. */
const EPOCH_WEEKDAY_OFFSET = 3;

/** Returns the calendar date of `date` in the device's current time zone. */
export function getLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the days since 1970-01-01. The arithmetic is in UTC, so no time zone affects it. */
export function getDayIndex(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_UTC_DAY;
}

export function addCalendarDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayIndex(localDate) + dayCount) * MS_PER_UTC_DAY).toISOString().slice(0, 10);
}

/** Returns the index of the Monday-to-Sunday week that contains `localDate`. */
export function getWeekIndex(localDate: LocalDate): number {
  return Math.floor((getDayIndex(localDate) + EPOCH_WEEKDAY_OFFSET) / DAYS_PER_WEEK);
}

export function getWeekStartDate(weekIndex: number): LocalDate {
  return addCalendarDays('1970-01-01', weekIndex * DAYS_PER_WEEK - EPOCH_WEEKDAY_OFFSET);
}
