import { addDays, type CalendarDate } from './calendarDate';
import { getPositionedReadings } from './positionedReadings';
import { isInQueue } from './queueState';
import type { Reading } from './reading';
import { DAYS_PER_WEEK } from './weeklyRate';

export interface PositionChange {
  /** Positive when the referral is closer to the front. */
  advance: number;
  sinceDate: CalendarDate;
  /** True when `sinceDate` is exactly 7 days before the latest reading. */
  isSinceLastWeek: boolean;
}

/** Returns null when the referral is not in the queue or has fewer than 2 positioned readings. */
export function calculatePositionChange(
  readings: readonly Reading[],
): PositionChange | null {
  const earlierReadings = getPositionedReadings(readings);
  const latest = earlierReadings.pop();
  const [first] = earlierReadings;
  if (first === undefined || latest === undefined || !isInQueue(readings)) {
    return null;
  }

  const weekAgoDate = addDays(latest.readingDate, -DAYS_PER_WEEK);
  const weekOldReadings = earlierReadings.filter(
    reading => reading.readingDate <= weekAgoDate,
  );
  const baseline = weekOldReadings.pop() ?? first;
  return {
    advance: baseline.queuePosition - latest.queuePosition,
    sinceDate: baseline.readingDate,
    isSinceLastWeek: baseline.readingDate === weekAgoDate,
  };
}
