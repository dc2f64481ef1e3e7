import {
  addDays,
  type CalendarDate,
  countDaysBetween,
} from '../../../domain/calendarDate';
import { calculatePeriodRows, type Period } from '../../../domain/statistics';
import type { ChartSeries } from './chartSeries';

const MAX_DAY_TICKS_SPAN_DAYS = 20;
const MAX_WEEK_TICKS_SPAN_DAYS = 92;

export interface DateTicks {
  unit: Period | 'day';
  /** Oldest first. */
  dates: CalendarDate[];
}

/** Returns each day, Monday or first of a month within `series`. The weekly ticks of d3-scale fall on Sundays. */
export function listDateTicks({
  readings,
  first,
  latest,
}: ChartSeries): DateTicks {
  const spanDays = countDaysBetween(first.readingDate, latest.readingDate);
  if (spanDays <= MAX_DAY_TICKS_SPAN_DAYS) {
    const dates = Array.from({ length: spanDays + 1 }, (_, dayIndex) =>
      addDays(first.readingDate, dayIndex),
    );
    return { unit: 'day', dates };
  }
  const unit = spanDays <= MAX_WEEK_TICKS_SPAN_DAYS ? 'week' : 'month';
  const dates = calculatePeriodRows(readings, unit)
    .map(row => row.periodStart)
    .filter(date => date >= first.readingDate);
  return { unit, dates };
}
