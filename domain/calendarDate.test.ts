import { addDays, calendarDateSchema, countDaysBetween } from './calendarDate';

describe.each([
  ['no days', '2026-03-01', 0, '2026-03-01'],
  ['a year boundary', '2026-12-31', 1, '2027-01-01'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the spring daylight-saving change', '2026-03-28', 2, '2026-03-30'],
  ['the autumn daylight-saving change', '2026-10-24', 2, '2026-10-26'],
  ['a negative interval', '2026-03-01', -1, '2026-02-28'],
])('across %s', (_, startDate, dayCount, endDate) => {
  it('addDays returns the end date', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(calendarDateSchema.parse('2028-02-29')).toBe('2028-02-29');
  });

  it.each([
    '2026-02-29',
    '2026-04-31',
    '2026-3-1',
    '01.03.2026',
    '2026-03-01T00:00:00Z',
    '',
  ])('rejects %j', input => {
    expect(calendarDateSchema.safeParse(input).success).toBe(false);
  });
});
