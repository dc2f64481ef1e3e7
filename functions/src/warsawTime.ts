import {
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
} from '../../domain/calendarDate';

export const WARSAW_TIME_ZONE = 'Europe/Warsaw';
export const HOUR_MS = 60 * 60 * 1000;

const HOUR_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: WARSAW_TIME_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

function getOffsetMs(epochMs: number): number {
  const hourDifference =
    Number(HOUR_FORMAT.format(epochMs)) - new Date(epochMs).getUTCHours();
  return ((hourDifference + 24) % 24) * HOUR_MS;
}

export function getWarsawDate(instant: Date): CalendarDate {
  const epochMs = instant.getTime();
  return new Date(epochMs + getOffsetMs(epochMs))
    .toISOString()
    .slice(0, CALENDAR_DATE_FORMAT.length);
}

/** Returns the instant at which the local time in Warsaw is `hour`:00 on `date`. */
export function getWarsawInstant(date: CalendarDate, hour: number): Date {
  const localMs = Date.parse(date) + hour * HOUR_MS;
  // A daylight-saving change can lie between localMs and the result, so the offset is read twice.
  const approximateMs = localMs - getOffsetMs(localMs);
  return new Date(localMs - getOffsetMs(approximateMs));
}
