import { canWriteReview, reviewContentSchema } from './review';

describe('reviewContentSchema', () => {
  it.each([
    ['minimum', { rating: 1, body: 'a'.repeat(20) }],
    ['maximum', { rating: 5, body: '🙂'.repeat(2000) }],
  ])('accepts the %s rating and length', (_, content) => {
    expect(reviewContentSchema.parse(content)).toEqual(content);
  });

  it.each([0, 6, 4.5, '5', undefined])('rejects the rating %j', rating => {
    const { error } = reviewContentSchema.safeParse({
      rating,
      body: 'a'.repeat(20),
    });

    expect(error?.issues[0]?.message).toBe('ratingRequired');
  });

  it.each([
    ['19 characters between spaces', ` ${'a'.repeat(19)} `, 'reviewTooShort'],
    ['10 emoji', '🙂'.repeat(10), 'reviewTooShort'],
    ['zero-width characters', '\u200b'.repeat(20), 'reviewTooShort'],
    ['2001 characters', 'a'.repeat(2001), 'reviewTooLong'],
  ])('rejects a body of %s', (_, body, expectedCode) => {
    const { error } = reviewContentSchema.safeParse({ rating: 4, body });

    expect(error?.issues[0]?.message).toBe(expectedCode);
  });
});

describe('canWriteReview', () => {
  it.each([
    ['assigned', 'jodla', true],
    ['completed', 'jodla', true],
    ['assigned', null, false],
    ['queued', 'jodla', false],
    ['returned', 'jodla', false],
  ] as const)(
    'with status=%s and facilityId=%s is %s',
    (status, facilityId, expected) => {
      expect(canWriteReview({ status, facilityId })).toBe(expected);
    },
  );
});
