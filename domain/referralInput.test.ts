import { getFieldErrors } from './fieldErrors';
import { createReferralInputSchema, findAddRefusal } from './referralInput';

const VALID_INPUT = {
  label: 'Mama',
  referralNumber: '12-26-04817-3',
  birthDate: '1954-03-14',
};

describe('createReferralInputSchema', () => {
  const schema = createReferralInputSchema('2026-03-10');

  function validateInput(overrides: object) {
    const { error } = schema.safeParse({ ...VALID_INPUT, ...overrides });
    return error ? getFieldErrors(error) : {};
  }

  it('normalises the fields and drops unknown ones', () => {
    const input = {
      label: ' Mama\n',
      referralNumber: ' 12–26–04817–3 ',
      birthDate: '1954-03-14',
      ownerId: 'other-user',
    };

    expect(schema.parse(input)).toEqual(VALID_INPUT);
  });

  it.each([
    { label: 'M' },
    { label: '👵'.repeat(30) },
    { birthDate: '1901-01-01' },
    { birthDate: '2026-03-09' },
  ])('accepts %j', overrides => {
    expect(validateInput(overrides)).toEqual({});
  });

  it.each([
    ['label', ' \u200b ', 'labelRequired'],
    ['label', '\u200d', 'labelRequired'],
    ['label', 'a'.repeat(31), 'labelTooLong'],
    ['birthDate', '', 'birthDateRequired'],
    ['birthDate', '1954-02-30', 'birthDateRequired'],
    ['birthDate', '1900-12-31', 'birthDateTooEarly'],
    ['birthDate', '2026-03-10', 'birthDateNotPast'],
  ])('rejects %s=%j with %s', (fieldName, value, expectedCode) => {
    expect(validateInput({ [fieldName]: value })).toEqual({
      [fieldName]: expectedCode,
    });
  });

  it('reports every missing field', () => {
    const fieldErrors = validateInput({
      label: null,
      referralNumber: null,
      birthDate: null,
    });

    expect(fieldErrors).toEqual({
      label: 'labelRequired',
      referralNumber: 'referralNumberRequired',
      birthDate: 'birthDateRequired',
    });
  });
});

describe('findAddRefusal', () => {
  function createNumbers(count: number) {
    return Array.from({ length: count }, (_, index) => `12-26-0000${index}-1`);
  }

  it('allows a tenth referral', () => {
    expect(findAddRefusal(createNumbers(9), '12-26-04817-3')).toBeNull();
  });

  it('refuses an eleventh referral', () => {
    expect(findAddRefusal(createNumbers(10), '12-26-04817-3')).toBe(
      'referralLimitReached',
    );
  });

  it('refuses a number that differs only in separators', () => {
    expect(findAddRefusal(['12-26-04817-3'], '12/26/048173')).toBe(
      'duplicateReferral',
    );
  });

  it('reports a duplicate in preference to the limit', () => {
    expect(findAddRefusal(createNumbers(10), '12-26-00000-1')).toBe(
      'duplicateReferral',
    );
  });
});
