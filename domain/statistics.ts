import moment from 'moment';
import {
  addDays,
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
  countDaysBetween,
} from './calendarDate';
import { MIN_HISTORY_DAYS } from './estimate';
import { getPositionedReadings } from './positionedReadings';
import type { Reading } from './reading';
import { calculateWeeklyRate } from './weeklyRate';

export type Period = 'week' | 'month';

export interface PeriodRow {
  periodStart: CalendarDate;
  /** The last day of the period, inclusive. */
  periodEnd: CalendarDate;
  startPosition: number;
  endPosition: number;
  /** Negative for a move back. */
  advance: number;
  /** False when the period has no reading and carries the previous position forward. */
  hasReading: boolean;
}

export interface AdvanceSummary {
  totalAdvance: number;
  /** Null with under `MIN_HISTORY_DAYS` of history. */
  averageWeeklyAdvance: number | null;
}

const MOMENT_UNITS = { week: 'isoWeek', month: 'month' } as const;

function createEmptyRow(
  date: CalendarDate,
  period: Period,
  queuePosition: number,
): PeriodRow {
  const unit = MOMENT_UNITS[period];
  // A timestamp argument skips moment's string parser, which costs more than the rest of the row.
  const start = moment.utc(Date.parse(date)).startOf(unit);
  return {
    periodStart: start.format(CALENDAR_DATE_FORMAT),
    periodEnd: start.clone().endOf(unit).format(CALENDAR_DATE_FORMAT),
    startPosition: queuePosition,
    endPosition: queuePosition,
    advance: 0,
    hasReading: false,
  };
}

/** Returns one row per ISO week or calendar month between the first and the last position, oldest first. */
export function calculatePeriodRows(
  readings: readonly Reading[],
  period: Period,
): PeriodRow[] {
  const positionedReadings = getPositionedReadings(readings);
  const [first] = positionedReadings;
  if (first === undefined) {
    return [];
  }

  let row = createEmptyRow(first.readingDate, period, first.queuePosition);
  const rows = [row];
  for (const { readingDate, queuePosition } of positionedReadings) {
    while (readingDate > row.periodEnd) {
      const nextPeriodStart = addDays(row.periodEnd, 1);
      row = createEmptyRow(nextPeriodStart, period, row.endPosition);
      rows.push(row);
    }
    row.endPosition = queuePosition;
    row.advance = row.startPosition - queuePosition;
    row.hasReading = true;
  }
  return rows;
}

/** Returns null with fewer than 2 positioned readings. */
export function calculateAdvanceSummary(
  readings: readonly Reading[],
): AdvanceSummary | null {
  const [first, ...laterReadings] = getPositionedReadings(readings);
  const latest = laterReadings.pop();
  if (first === undefined || latest === undefined) {
    return null;
  }
  const totalAdvance = first.queuePosition - latest.queuePosition;
  const spanDays = countDaysBetween(first.readingDate, latest.readingDate);
  return {
    totalAdvance,
    averageWeeklyAdvance:
      spanDays >= MIN_HISTORY_DAYS
        ? calculateWeeklyRate(totalAdvance, spanDays)
        : null,
  };
}
