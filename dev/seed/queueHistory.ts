import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { Reading } from '../../domain/reading';
import type { InsurerStatus } from '../../domain/referral';

// Newest week first. The first four average 50; later ones include plateaus and a move back.
const WEEKLY_ADVANCES = [
  47, 58, 39, 56, 44, 0, 31, 72, -64, 27, 41, 35, 52, 33, 0, 0, 66, 24, 38, 29,
  43, 18,
];
const DAILY_SHARES = [0.15, 0.25, 0, 0, 0.1, 0.3];

function splitIntoDays(weeklyAdvance: number): number[] {
  const advances = DAILY_SHARES.map(share => Math.round(weeklyAdvance * share));
  const subtotal = advances.reduce((sum, advance) => sum + advance, 0);
  return [...advances, weeklyAdvance - subtotal];
}

const DAILY_ADVANCES = WEEKLY_ADVANCES.flatMap(splitIntoDays);

interface HistoryRange {
  endDate: CalendarDate;
  dayCount: number;
}

/** Returns one queued reading per day, oldest first, of which the last has `endPosition`. */
export function createQueueHistory(
  endPosition: number,
  { endDate, dayCount }: HistoryRange,
): Reading[] {
  const readings: Reading[] = [];
  let queuePosition = endPosition;
  while (readings.length < dayCount) {
    for (const advance of DAILY_ADVANCES.slice(0, dayCount - readings.length)) {
      const readingDate = addDays(endDate, -readings.length);
      readings.push({ readingDate, status: 'queued', queuePosition });
      queuePosition += advance;
    }
  }
  return readings.reverse();
}

/** Returns one reading without a position per day, oldest first. */
export function createStatusHistory(
  status: InsurerStatus,
  { endDate, dayCount }: HistoryRange,
): Reading[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    readingDate: addDays(endDate, dayIndex + 1 - dayCount),
    status,
    queuePosition: null,
  }));
}
