import { getLastCheckDate } from './seedTime';

it.each([
  ['2026-01-15T00:30:00+01:00', '2026-01-14'],
  ['2026-01-15T06:09:59+01:00', '2026-01-14'],
  ['2026-01-15T06:10:00+01:00', '2026-01-15'],
  ['2026-07-15T06:10:00+02:00', '2026-07-15'],
])('getLastCheckDate at %s is %s', (now, expectedDate) => {
  expect(getLastCheckDate(new Date(now))).toBe(expectedDate);
});
