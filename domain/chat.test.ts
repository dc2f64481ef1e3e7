import { getLastWritableDate, getRoomId, messageBodySchema } from './chat';

describe('messageBodySchema', () => {
  it('trims the text and keeps inner line breaks', () => {
    expect(messageBodySchema.parse(' Dzień\ndobry \n')).toBe('Dzień\ndobry');
  });

  it('accepts 1000 code points', () => {
    expect(messageBodySchema.safeParse('🙂'.repeat(1000)).success).toBe(true);
  });

  it.each([
    ['a missing body', undefined, 'messageRequired'],
    ['whitespace', ' \n\u00a0\u3000', 'messageRequired'],
    ['zero-width characters', '\u200b \u200d', 'messageRequired'],
    ['1001 characters', 'a'.repeat(1001), 'messageTooLong'],
  ])('rejects %s', (_, input, expectedCode) => {
    const { error } = messageBodySchema.safeParse(input);

    expect(error?.issues[0]?.message).toBe(expectedCode);
  });
});

describe('getRoomId', () => {
  const referral = {
    status: 'assigned',
    facilityId: 'jodla',
    stayStart: '2026-04-20',
  } as const;

  it.each(['assigned', 'completed'] as const)(
    'joins facilityId and stayStart for status %s',
    status => {
      expect(getRoomId({ ...referral, status })).toBe('jodla_2026-04-20');
    },
  );

  it.each([
    { status: 'queued' },
    { status: 'returned' },
    { status: 'rejected' },
    { facilityId: null },
    { stayStart: null },
  ] as const)('returns null for %j', overrides => {
    expect(getRoomId({ ...referral, ...overrides })).toBeNull();
  });
});

describe('getLastWritableDate', () => {
  it('is 30 days after stayEnd', () => {
    expect(getLastWritableDate('2026-04-20', '2026-05-11')).toBe('2026-06-10');
  });

  it('assumes a stay of 28 days without stayEnd', () => {
    expect(getLastWritableDate('2026-04-20', null)).toBe('2026-06-17');
  });
});
