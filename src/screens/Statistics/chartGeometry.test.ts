import fc from 'fast-check';
import {
  createReadings,
  PROPERTY_OPTIONS,
  readingsArbitrary,
} from '../../../__tests__/support/readingFixtures';
import { createQueueHistory } from '../../../dev/seed/queueHistory';
import { calculateAdvanceSummary } from '../../../domain/statistics';
import { calculateChartGeometry } from './chartGeometry';
import { selectChartSeries } from './chartSeries';

function calculateGeometry(readings) {
  return calculateChartGeometry(selectChartSeries(readings, 'month'), 350, 13);
}

function getTickPositions({ positionTicks }) {
  return positionTicks.map(tick => tick.position);
}

function getTickDates({ dateTicks }) {
  return dateTicks.map(tick => tick.date);
}

it('spaces the points by time, not by index', () => {
  const { points } = calculateGeometry(
    createReadings(
      ['2025-03-01', 2000],
      ['2025-03-02', 1990],
      ['2025-03-11', 1800],
    ),
  );

  expect(points.map(point => Math.round(point.x))).toEqual([42, 72, 342]);
});

it('draws two readings of one date across the plot', () => {
  const geometry = calculateGeometry(
    createReadings(['2025-03-01', 1846], ['2025-03-01', 1843]),
  );

  expect(geometry.points.map(point => point.x)).toEqual([42, 342]);
  expect(getTickDates(geometry)).toEqual(['2025-03-01']);
});

it.each([
  [1987, 1812, [1800, 1850, 1900, 1950, 2000]],
  [1843, 1843, [1835, 1840, 1845, 1850]],
  [2, 1, [0, 2, 4, 6, 8]],
])('has round ticks for a move from %i to %i', (start, end, expectedTicks) => {
  const geometry = calculateGeometry(
    createReadings(['2025-03-01', start], ['2025-03-02', end]),
  );

  expect(getTickPositions(geometry)).toEqual(expectedTicks);
});

it('puts the date ticks of a 4-week history on Mondays', () => {
  const geometry = calculateGeometry(
    createReadings(['2025-03-01', 2000], ['2025-03-29', 1800]),
  );

  expect(getTickDates(geometry)).toEqual([
    '2025-03-03',
    '2025-03-10',
    '2025-03-17',
    '2025-03-24',
  ]);
});

it('puts the date ticks of 1000 readings on a few month starts', () => {
  const geometry = calculateGeometry(
    createQueueHistory(28888, { endDate: '2025-03-29', dayCount: 1000 }),
  );

  expect(geometry.points).toHaveLength(1000);
  expect(getTickDates(geometry)).toEqual([
    '2022-09-01',
    '2023-07-01',
    '2024-05-01',
    '2025-03-01',
  ]);
});

it('keeps the ticks whole and the points ordered inside the plot for any history', () => {
  const property = fc.property(readingsArbitrary, readings => {
    fc.pre(calculateAdvanceSummary(readings) !== null);

    const geometry = calculateGeometry(readings);

    const { plot, points } = geometry;
    expect(getTickPositions(geometry).every(Number.isInteger)).toBe(true);
    expect(geometry.dateTicks).not.toEqual([]);
    points.forEach(({ x, y }, index) => {
      expect(x).toBeGreaterThan(points[index - 1]?.x ?? plot.left - 1);
      expect(x).toBeLessThanOrEqual(plot.right);
      expect(y).toBeGreaterThanOrEqual(plot.top);
      expect(y).toBeLessThanOrEqual(plot.bottom);
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
