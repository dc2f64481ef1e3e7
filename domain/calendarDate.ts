import * as z from 'zod';

/** A date without a time or a time zone, as `YYYY-MM-DD`. Sorts as a string. */
export type CalendarDate = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 24 * 60 * 60 * 1000;

export const calendarDateSchema = z.iso.date();

// Date.parse reads `YYYY-MM-DD` as midnight UTC, so daylight saving does not affect this arithmetic.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, CALENDAR_DATE_FORMAT.length);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
