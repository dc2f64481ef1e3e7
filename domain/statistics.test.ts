import fc from 'fast-check';
import {
  createReadings,
  PROPERTY_OPTIONS,
  readingsArbitrary,
} from '../__tests__/support/readingFixtures';
import { addDays } from './calendarDate';
import { calculatePeriodRows, calculateAdvanceSummary } from './statistics';

describe('calculatePeriodRows', () => {
  it('returns no rows without a position', () => {
    const readings = createReadings(['2026-03-02', null, 'registered']);

    expect(calculatePeriodRows(readings, 'week')).toEqual([]);
  });

  it('spans the first week from its first position to its last', () => {
    const readings = createReadings(
      ['2026-03-03', null, 'medicalReview'],
      ['2026-03-04', 900],
      ['2026-03-06', 890],
      ['2026-03-06', 870],
    );

    expect(calculatePeriodRows(readings, 'week')).toEqual([
      {
        periodStart: '2026-03-02',
        periodEnd: '2026-03-08',
        startPosition: 900,
        endPosition: 870,
        advance: 30,
        hasReading: true,
      },
    ]);
  });

  it('counts a move between Sunday and Monday in the later week', () => {
    const readings = createReadings(['2026-03-08', 900], ['2026-03-09', 860]);

    expect(calculatePeriodRows(readings, 'week')).toMatchObject([
      { periodStart: '2026-03-02', advance: 0 },
      { periodStart: '2026-03-09', startPosition: 900, advance: 40 },
    ]);
  });

  it('keeps ISO week 53 in one row across the new year', () => {
    const readings = createReadings(
      ['2026-12-28', 900],
      ['2027-01-03', 880],
      ['2027-01-04', 875],
    );

    expect(calculatePeriodRows(readings, 'week')).toMatchObject([
      { periodStart: '2026-12-28', periodEnd: '2027-01-03', advance: 20 },
      { periodStart: '2027-01-04', periodEnd: '2027-01-10', advance: 5 },
    ]);
  });

  it('carries the position through a gap of several weeks', () => {
    const readings = createReadings(['2026-02-02', 900], ['2026-02-25', 750]);

    expect(calculatePeriodRows(readings, 'week')).toMatchObject([
      { periodStart: '2026-02-02', endPosition: 900, hasReading: true },
      { periodStart: '2026-02-09', endPosition: 900, hasReading: false },
      { periodStart: '2026-02-16', endPosition: 900, hasReading: false },
      { periodStart: '2026-02-23', advance: 150, hasReading: true },
    ]);
  });

  it.each([
    ['spring', '2026-03-29', '2026-03-30'],
    ['autumn', '2026-10-25', '2026-10-26'],
  ])(
    'ends the week on the Sunday of the %s daylight-saving change',
    (_, sunday, monday) => {
      const readings = createReadings([sunday, 900], [monday, 890]);

      expect(calculatePeriodRows(readings, 'week')).toMatchObject([
        { periodEnd: sunday },
        { periodStart: monday },
      ]);
    },
  );

  it('gives a move back a negative advance', () => {
    const readings = createReadings(['2026-03-02', 900], ['2026-03-03', 1020]);

    expect(calculatePeriodRows(readings, 'week')).toMatchObject([
      { advance: -120 },
    ]);
  });

  it('groups by calendar month, with a leap February', () => {
    const readings = createReadings(
      ['2027-12-31', 900],
      ['2028-01-01', 890],
      ['2028-01-31', 700],
      ['2028-03-01', 500],
    );

    expect(calculatePeriodRows(readings, 'month')).toMatchObject([
      { periodStart: '2027-12-01', periodEnd: '2027-12-31', advance: 0 },
      { periodStart: '2028-01-01', periodEnd: '2028-01-31', advance: 200 },
      { periodStart: '2028-02-01', periodEnd: '2028-02-29', hasReading: false },
      { periodStart: '2028-03-01', periodEnd: '2028-03-31', advance: 200 },
    ]);
  });

  describe.each(['week', 'month'] as const)(
    'for any history, %s rows',
    period => {
      it('sum to the total advance', () => {
        fc.assert(
          fc.property(readingsArbitrary, readings => {
            const rows = calculatePeriodRows(readings, period);

            const advanceSum = rows.reduce((sum, row) => sum + row.advance, 0);
            expect(advanceSum).toBe(
              calculateAdvanceSummary(readings)?.totalAdvance ?? 0,
            );
          }),
          PROPERTY_OPTIONS,
        );
      });

      it('are contiguous in date and position', () => {
        fc.assert(
          fc.property(readingsArbitrary, readings => {
            const rows = calculatePeriodRows(readings, period);

            const starts = rows.map(row => [
              row.periodStart,
              row.startPosition,
            ]);
            const ends = rows.map(row => [
              addDays(row.periodEnd, 1),
              row.endPosition,
            ]);
            expect(starts.slice(1)).toEqual(ends.slice(0, -1));
          }),
          PROPERTY_OPTIONS,
        );
      });
    },
  );
});

describe('calculateAdvanceSummary', () => {
  it('averages the total advance over the days covered', () => {
    const readings = createReadings(
      ['2026-02-01', 2000],
      ['2026-02-10', 2100],
      ['2026-03-01', 1800],
      ['2026-04-01', null, 'assigned'],
    );

    expect(calculateAdvanceSummary(readings)).toEqual({
      totalAdvance: 200,
      averageWeeklyAdvance: 50,
    });
  });

  it.each([
    ['2026-03-01', null],
    ['2026-03-07', null],
    ['2026-03-08', -20],
  ])(
    'from 2026-03-01 to %s has the average %s',
    (lastDate, averageWeeklyAdvance) => {
      const readings = createReadings(['2026-03-01', 900], [lastDate, 920]);

      expect(calculateAdvanceSummary(readings)).toEqual({
        totalAdvance: -20,
        averageWeeklyAdvance,
      });
    },
  );

  it('returns null with fewer than 2 positioned readings', () => {
    const readings = createReadings(['2026-03-01', null], ['2026-03-09', 900]);

    expect(calculateAdvanceSummary(readings)).toBeNull();
  });
});
