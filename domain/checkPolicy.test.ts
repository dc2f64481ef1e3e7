import { isCheckRateLimited, isFinalStatus } from './checkPolicy';
import { insurerStatusSchema } from './referral';

describe('isFinalStatus', () => {
  it('is true only for rejected, returned and completed', () => {
    const finalStatuses = insurerStatusSchema.options.filter(isFinalStatus);

    expect(finalStatuses).toEqual(['rejected', 'returned', 'completed']);
  });
});

describe('isCheckRateLimited', () => {
  it('is false for a referral that was never checked', () => {
    expect(isCheckRateLimited({ lastCheckedAt: null }, new Date(0))).toBe(
      false,
    );
  });

  it.each([
    [true, 'just under 15 minutes after', '2026-03-10T12:14:59.999Z'],
    [false, '15 minutes after', '2026-03-10T12:15:00.000Z'],
    [true, 'a few seconds before', '2026-03-10T11:59:55.000Z'],
    [false, 'a day before', '2026-03-09T12:00:00.000Z'],
  ])('is %s when the clock reads %s the last check', (expected, _, now) => {
    const referral = { lastCheckedAt: '2026-03-10T12:00:00.000Z' };

    expect(isCheckRateLimited(referral, new Date(now))).toBe(expected);
  });
});
