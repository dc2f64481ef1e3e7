import { addDays, type CalendarDate, countDaysBetween } from './calendarDate';
import type { PositionedReading } from './positionedReadings';
import { getReadingsSinceQueueEntry, isInQueue } from './queueState';
import type { Reading } from './reading';
import { calculateWeeklyRate } from './weeklyRate';

export const MIN_HISTORY_DAYS = 7;
/** Above this `remainingDays`, the dates are too uncertain to display. */
export const MAX_ESTIMATE_DAYS = 1095;

const BASELINE_AGE_DAYS = 28;
const RATE_TOLERANCE_PERCENT = 25;
const MAX_CALENDAR_DATE: CalendarDate = '9999-12-31';

export interface Estimate {
  /** Positions gained per week; positive and not rounded. */
  weeklyRate: number;
  /** Counted from the date of the latest reading. */
  remainingDays: number;
  estimatedDate: CalendarDate;
  earliestDate: CalendarDate;
  latestDate: CalendarDate;
}

function findBaseline(
  readings: readonly PositionedReading[],
  latestDate: CalendarDate,
): PositionedReading | null {
  let baseline: PositionedReading | null = null;
  let minDistanceDays = Infinity;
  for (const reading of readings) {
    const ageDays = countDaysBetween(reading.readingDate, latestDate);
    if (ageDays < MIN_HISTORY_DAYS) {
      break;
    }
    // `<` keeps the older of two equidistant dates; within one date, the last reading is used.
    const distanceDays = Math.abs(ageDays - BASELINE_AGE_DAYS);
    if (
      distanceDays < minDistanceDays ||
      reading.readingDate === baseline?.readingDate
    ) {
      baseline = reading;
      minDistanceDays = distanceDays;
    }
  }
  return baseline;
}

function addDaysClamped(date: CalendarDate, dayCount: number): CalendarDate {
  const maxDayCount = countDaysBetween(date, MAX_CALENDAR_DATE);
  return addDays(date, Math.min(dayCount, maxDayCount));
}

function extrapolateEstimate(
  baseline: PositionedReading,
  { readingDate, queuePosition }: PositionedReading,
): Estimate {
  const advance = baseline.queuePosition - queuePosition;
  const spanDays = countDaysBetween(baseline.readingDate, readingDate);
  // A single division of integers: a fractional intermediate rate could make Math.ceil add a day.
  const countRemainingDays = (ratePercent: number): number =>
    Math.ceil((queuePosition * spanDays * 100) / (advance * ratePercent));
  const calculateDate = (ratePercent: number): CalendarDate =>
    addDaysClamped(readingDate, countRemainingDays(ratePercent));

  return {
    weeklyRate: calculateWeeklyRate(advance, spanDays),
    remainingDays: countRemainingDays(100),
    estimatedDate: calculateDate(100),
    earliestDate: calculateDate(100 + RATE_TOLERANCE_PERCENT),
    latestDate: calculateDate(100 - RATE_TOLERANCE_PERCENT),
  };
}

/** Returns null when the referral is not in the queue, is not advancing or has under `MIN_HISTORY_DAYS` of history. */
export function calculateEstimate(
  readings: readonly Reading[],
): Estimate | null {
  const queueReadings = getReadingsSinceQueueEntry(readings);
  const latest = queueReadings[queueReadings.length - 1];
  if (latest === undefined || !isInQueue(readings)) {
    return null;
  }
  const baseline = findBaseline(queueReadings, latest.readingDate);
  if (baseline === null || baseline.queuePosition <= latest.queuePosition) {
    return null;
  }
  return extrapolateEstimate(baseline, latest);
}
