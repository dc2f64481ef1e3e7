import { getReferralNumberKey, referralNumberSchema } from './referralNumber';

describe('referralNumberSchema', () => {
  it.each([
    ['clean input', '12-26-04817-3'],
    ['outer spaces and en dashes', ' 12–26–04817–3 '],
    ['other Unicode dashes', '12\u201126\u201404817\u22123'],
    ['whitespace beside separators', '12 - 26\u00a0-04817-  3\n'],
    ['invisible characters', '\u202a12-26-\u200b04817-3\u202c'],
    ['full-width characters', '１２－２６－０４８１７－３'],
  ])('normalises %s', (_, input) => {
    expect(referralNumberSchema.parse(input)).toBe('12-26-04817-3');
  });

  it('converts letters to upper case and keeps slashes', () => {
    expect(referralNumberSchema.parse('ab / 123/26')).toBe('AB/123/26');
  });

  it.each([5, 30])('accepts %i characters', length => {
    expect(referralNumberSchema.parse('1'.repeat(length))).toHaveLength(length);
  });

  it.each([
    [undefined, 'referralNumberRequired'],
    ['  ', 'referralNumberRequired'],
    ['--/--', 'referralNumberRequired'],
    ['12.26.04817.3', 'referralNumberCharacters'],
    ['12-26-Ż4817-3', 'referralNumberCharacters'],
    ['12 26 04817 3', 'referralNumberSpaces'],
    ['1234', 'referralNumberLength'],
    ['1'.repeat(31), 'referralNumberLength'],
  ])('rejects %j with %s', (input, expectedCode) => {
    const { error } = referralNumberSchema.safeParse(input);

    expect(error?.issues[0]?.message).toBe(expectedCode);
  });
});

describe('getReferralNumberKey', () => {
  it.each(['12-26-04817-3', '12/26/04817/3', '1226048173'])(
    'removes the separators of %s',
    referralNumber => {
      expect(getReferralNumberKey(referralNumber)).toBe('1226048173');
    },
  );
});
