import { addDays } from '../../../domain/calendarDate';
import {
  getPositionedReadings,
  type PositionedReading,
} from '../../../domain/positionedReadings';
import type { Reading } from '../../../domain/reading';
import type { Period } from '../../../domain/statistics';
import { DAYS_PER_WEEK } from '../../../domain/weeklyRate';

const WEEK_CHART_SPAN_DAYS = 8 * DAYS_PER_WEEK;

export interface ChartSeries {
  /** Oldest first. */
  readings: PositionedReading[];
  first: PositionedReading;
  latest: PositionedReading;
}

/**
 * Selects the whole history for `month` and its last 8 weeks for `week`. Those weeks start at the last
 * position before them, so a line remains after a long gap. Returns null when no reading has a position.
 */
export function selectChartSeries(
  allReadings: readonly Reading[],
  period: Period,
): ChartSeries | null {
  const readings = getPositionedReadings(allReadings);
  const [oldest] = readings;
  const latest = readings[readings.length - 1];
  if (oldest === undefined || latest === undefined) {
    return null;
  }
  if (period === 'month') {
    return { readings, first: oldest, latest };
  }
  const startDate = addDays(latest.readingDate, -WEEK_CHART_SPAN_DAYS);
  const first =
    readings.filter(({ readingDate }) => readingDate <= startDate).pop() ??
    oldest;
  return { readings: readings.slice(readings.indexOf(first)), first, latest };
}
