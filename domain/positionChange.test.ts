import { createReadings } from '../__tests__/support/readingFixtures';
import { calculatePositionChange } from './positionChange';

it('compares with the last reading of the date one week earlier', () => {
  const readings = createReadings(
    ['2026-03-01', 990],
    ['2026-03-03', 960],
    ['2026-03-03', 950],
    ['2026-03-04', 940],
    ['2026-03-10', 900],
  );

  expect(calculatePositionChange(readings)).toEqual({
    advance: 50,
    sinceDate: '2026-03-03',
    isSinceLastWeek: true,
  });
});

it('compares with the newest older reading after a gap', () => {
  const readings = createReadings(
    ['2026-02-01', 1100],
    ['2026-02-20', 1000],
    ['2026-03-09', 905],
    ['2026-03-10', 900],
  );

  expect(calculatePositionChange(readings)).toEqual({
    advance: 100,
    sinceDate: '2026-02-20',
    isSinceLastWeek: false,
  });
});

it('compares with the first reading when the history is under a week', () => {
  const readings = createReadings(
    ['2026-03-07', 920],
    ['2026-03-09', 905],
    ['2026-03-10', 900],
  );

  expect(calculatePositionChange(readings)).toEqual({
    advance: 20,
    sinceDate: '2026-03-07',
    isSinceLastWeek: false,
  });
});

it.each([
  [900, 0],
  [1010, -110],
])(
  'gives a move from 900 to %i the advance %i',
  (position, expectedAdvance) => {
    const readings = createReadings(
      ['2026-03-03', 900],
      ['2026-03-10', position],
    );

    expect(calculatePositionChange(readings)?.advance).toBe(expectedAdvance);
  },
);

it('returns null with fewer than 2 positioned readings', () => {
  const readings = createReadings(['2026-03-03', null], ['2026-03-10', 900]);

  expect(calculatePositionChange(readings)).toBeNull();
});

it('returns null once the referral has left the queue', () => {
  const readings = createReadings(
    ['2026-03-03', 60],
    ['2026-03-10', 10],
    ['2026-03-11', null, 'assigned'],
  );

  expect(calculatePositionChange(readings)).toBeNull();
});
