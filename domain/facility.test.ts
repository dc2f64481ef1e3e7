import fc from 'fast-check';
import { createFacilityId } from './facility';

describe('createFacilityId', () => {
  it.each([
    ['Sanatorium „Łączka”', 'Busko-Zdrój'],
    ['SANATORIUM "ŁĄCZKA"', 'BUSKO ZDRÓJ'],
    [' sanatorium  laczka ', 'Busko – Zdroj'],
    ['Sanatorium Łączka Sp. z o.o.', 'Busko-Zdrój'],
    ['" Sanatorium Łączka "SP. Z O. O.', 'Busko-Zdrój'],
    ['Sanatorium Łączka sp. z oo', 'Busko-Zdrój'],
    [
      'Sanatorium Łączka spółka z ograniczoną odpowiedzialnością',
      'Busko-Zdrój',
    ],
    ['Sanatorium Łączka spółka z ograniczoną odpowiedzia', 'Busko-Zdrój'],
    ['Sanatorium Łączka S.A.', 'Busko-Zdrój'],
    ['Sanatorium Łączka SA', 'Busko-Zdrój'],
    ['Sanatorium Łączka Spółka Akcyjna', 'Busko-Zdrój'],
    ['SP ZOZ Sanatorium Łączka', 'Busko-Zdrój'],
    ['NZOZ Sanatorium Łączka', 'Busko-Zdrój'],
    [
      'Samodzielny Publiczny Zakład Opieki Zdrowotnej Sanatorium Łączka',
      'Busko-Zdrój',
    ],
  ])('normalises name=%s town=%s', (name, town) => {
    expect(createFacilityId(name, town)).toBe('sanatorium-laczka--busko-zdroj');
  });

  it('ignores the dots of an abbreviation', () => {
    expect(createFacilityId('Dom Z.N.P.', 'Ustka')).toBe('dom-znp--ustka');
  });

  it('keeps a word that only starts like a legal form', () => {
    expect(createFacilityId('Spa San', 'Ustka')).toBe('spa-san--ustka');
  });

  it('distinguishes one name in two towns', () => {
    expect(createFacilityId('Mewa', 'Ustka')).toBe('mewa--ustka');
    expect(createFacilityId('Mewa', 'Sopot')).toBe('mewa--sopot');
  });

  it('omits a null town', () => {
    expect(createFacilityId('Mewa Sopot', null)).toBe('mewa-sopot');
  });

  it('distinguishes long inputs that differ only after the truncation point', () => {
    const name = 'Sanatorium '.repeat(40);

    const firstId = createFacilityId(name, 'Ustka');
    const secondId = createFacilityId(name, 'Sopot');

    expect(firstId).toHaveLength(300);
    expect(firstId).not.toBe(secondId);
  });

  it('returns a valid document id for any text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 600, size: 'max' }),
    );

    fc.assert(
      fc.property(text, fc.option(text), (name, town) => {
        expect(createFacilityId(name, town)).toMatch(
          /^[a-z0-9][a-z0-9-]{0,299}$/,
        );
      }),
      { seed: 1 },
    );
  });
});
