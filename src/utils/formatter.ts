import moment from 'moment';
import 'moment/locale/pl';
import type { CalendarDate } from '../../domain/calendarDate';

export interface Formatter {
  /** 18 September 2027 */
  formatLongDate(date: CalendarDate): string;
  /** 18 Sep 2027 */
  formatShortDate(date: CalendarDate): string;
  /** 18 Sep */
  formatDayAndMonth(date: CalendarDate): string;
  /** September 2027. Also accepts `YYYY-MM`. */
  formatMonth(date: CalendarDate): string;
  /** Sep 2027 */
  formatShortMonth(date: CalendarDate): string;
  /** 9 Feb – 2 Mar 2027 */
  formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string;
  /** Like `formatDateRange`, but with full month names in Polish: 9 lutego – 2 marca 2027 */
  formatStayRange(startDate: CalendarDate, endDate: CalendarDate): string;
  /** 06:10, in the device's time zone. */
  formatTime(instant: Date | string): string;
  /** Uses the language's decimal separator and no thousands separator. */
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
}

export function createFormatter(language: string): Formatter {
  function formatDate(date: Date | string, pattern: string): string {
    return moment(date).locale(language).format(pattern);
  }

  function formatRange(
    startDate: CalendarDate,
    endDate: CalendarDate,
    dayPattern: string,
  ): string {
    const fullPattern = `${dayPattern} YYYY`;
    const isSameYear = moment(startDate).isSame(endDate, 'year');
    const startText = formatDate(
      startDate,
      isSameYear ? dayPattern : fullPattern,
    );
    return `${startText} – ${formatDate(endDate, fullPattern)}`;
  }

  return {
    formatLongDate: date => formatDate(date, 'D MMMM YYYY'),
    formatShortDate: date => formatDate(date, 'D MMM YYYY'),
    formatDayAndMonth: date => formatDate(date, 'D MMM'),
    formatMonth: date => formatDate(date, 'MMMM YYYY'),
    formatShortMonth: date => formatDate(date, 'MMM YYYY'),
    formatDateRange: (startDate, endDate) =>
      formatRange(startDate, endDate, 'D MMM'),
    formatStayRange: (startDate, endDate) =>
      formatRange(startDate, endDate, language === 'pl' ? 'D MMMM' : 'D MMM'),
    formatTime: instant => formatDate(instant, 'HH:mm'),
    formatNumber: (value, options) =>
      value.toLocaleString(language, { useGrouping: false, ...options }),
  };
}
