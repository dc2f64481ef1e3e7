import { Timestamp } from 'firebase-admin/firestore';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import {
  getWarsawDate,
  getWarsawInstant,
} from '../../functions/src/warsawTime';

const MINUTE_MS = 60 * 1000;
const CHECK_HOUR = 6;
const CHECK_MINUTE = 10;

export function getWarsawTimestamp(
  date: CalendarDate,
  hour: number,
  minute: number,
): Timestamp {
  const hourStartMs = getWarsawInstant(date, hour).getTime();
  return Timestamp.fromMillis(hourStartMs + minute * MINUTE_MS);
}

export function getCheckTimestamp(date: CalendarDate): Timestamp {
  return getWarsawTimestamp(date, CHECK_HOUR, CHECK_MINUTE);
}

export function getLastCheckDate(now: Date): CalendarDate {
  const today = getWarsawDate(now);
  return getCheckTimestamp(today).toDate() <= now ? today : addDays(today, -1);
}
