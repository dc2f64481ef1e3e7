import fc from 'fast-check';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { Reading } from '../../domain/reading';
import { type InsurerStatus, insurerStatusSchema } from '../../domain/referral';

export const PROPERTY_OPTIONS = { seed: 1843, numRuns: 300 };

type ReadingEntry = [
  readingDate: CalendarDate,
  queuePosition: number | null,
  status?: InsurerStatus,
];

export function createReadings(...entries: ReadingEntry[]): Reading[] {
  return entries.map(([readingDate, queuePosition, status = 'queued']) => ({
    readingDate,
    queuePosition,
    status,
  }));
}

const readingArbitrary = fc.record<Reading>({
  readingDate: fc.nat(800).map(dayCount => addDays('2025-11-01', dayCount)),
  queuePosition: fc.option(fc.nat(99_999)),
  status: fc.oneof(
    { weight: 15, arbitrary: fc.constant('queued') },
    { weight: 1, arbitrary: fc.constantFrom(...insurerStatusSchema.options) },
  ),
});

/** Histories with gaps, repeated dates, moves back, missing positions and status changes. */
export const readingsArbitrary = fc
  .array(readingArbitrary, { maxLength: 60, size: 'max' })
  .map(readings =>
    readings.sort((left, right) =>
      left.readingDate.localeCompare(right.readingDate),
    ),
  );
