import moment from 'moment';
import {
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
} from '../../domain/calendarDate';

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | string): CalendarDate {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Noon stays on `date` even where JavaScript and the OS disagree about a historical UTC offset. */
export function toLocalNoon(date: CalendarDate): Date {
  return moment(date).hour(12).toDate();
}
