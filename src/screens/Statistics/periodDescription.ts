import type { TFunction } from 'i18next';
import moment from 'moment';
import type { Period, PeriodRow } from '../../../domain/statistics';
import type { Formatter } from '../../utils/formatter';
import { describeAdvance } from '../../utils/queueDescription';

/** A week omits its year, which the table header shows, unless it spans two. */
export function describePeriod(
  { periodStart, periodEnd }: PeriodRow,
  period: Period,
  formatter: Formatter,
): string {
  if (period === 'month') {
    return formatter.formatShortMonth(periodStart);
  }
  const start = moment(periodStart);
  if (!start.isSame(periodEnd, 'year')) {
    return formatter.formatDateRange(periodStart, periodEnd);
  }
  const startText = start.isSame(periodEnd, 'month')
    ? start.date()
    : formatter.formatDayAndMonth(periodStart);
  return `${startText}–${formatter.formatDayAndMonth(periodEnd)}`;
}

/** Returns the whole row as one screen reader label. */
export function describeRow(
  row: PeriodRow,
  period: Period,
  t: TFunction,
  formatter: Formatter,
): string {
  const dates =
    period === 'month'
      ? formatter.formatMonth(row.periodStart)
      : formatter.formatDateRange(row.periodStart, row.periodEnd);
  if (!row.hasReading) {
    return `${dates}. ${t('statistics.notChecked')}`;
  }
  return `${dates}. ${describePositions(row, t)}. ${describeAdvance(row.advance, t)}`;
}

export function describePositions(row: PeriodRow, t: TFunction): string {
  return t('statistics.positions', {
    start: row.startPosition,
    end: row.endPosition,
  });
}
