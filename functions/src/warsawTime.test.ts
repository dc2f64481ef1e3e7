import { getWarsawDate, getWarsawInstant } from './warsawTime';

it.each([
  ['2026-01-15T22:59:59.999Z', '2026-01-15'],
  ['2026-01-15T23:00:00.000Z', '2026-01-16'],
  ['2026-07-15T21:59:59.999Z', '2026-07-15'],
  ['2026-07-15T22:00:00.000Z', '2026-07-16'],
])('getWarsawDate converts %s to %s', (instant, expectedDate) => {
  expect(getWarsawDate(new Date(instant))).toBe(expectedDate);
});

it.each([
  ['2026-03-29', 0, '2026-03-28T23:00:00.000Z'],
  ['2026-03-29', 1, '2026-03-29T00:00:00.000Z'],
  ['2026-03-29', 5, '2026-03-29T03:00:00.000Z'],
  ['2026-10-25', 0, '2026-10-24T22:00:00.000Z'],
  ['2026-10-25', 5, '2026-10-25T04:00:00.000Z'],
])(
  'getWarsawInstant converts the daylight-saving date %s at hour %d',
  (date, hour, expectedInstant) => {
    expect(getWarsawInstant(date, hour).toISOString()).toBe(expectedInstant);
  },
);
