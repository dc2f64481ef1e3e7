import {
  countCharacters,
  foldText,
  hasVisibleCharacter,
  normalizeLine,
} from './text';

describe('normalizeLine', () => {
  it.each([
    ['collapses whitespace', ' Ciocia\u00a0\t\nHela ', 'Ciocia Hela'],
    ['composes diacritics', 'Jo\u0301zef', 'Józef'],
    ['removes invisible characters', '\ufeff\u202aMa\u00adma\u200b', 'Mama'],
    ['keeps a joined emoji', '👩\u200d🦳', '👩\u200d🦳'],
  ])('%s', (_, input, expected) => {
    expect(normalizeLine(input)).toBe(expected);
  });
});

describe('foldText', () => {
  it.each(['ąćęłńóśźż', 'ĄĆĘŁŃÓŚŹŻ'])('converts %s to ASCII', input => {
    expect(foldText(input)).toBe('acelnoszz');
  });

  it('converts styled capital letters to lower case', () => {
    expect(foldText('𝐍𝐅𝐙')).toBe('nfz');
  });
});

describe('hasVisibleCharacter', () => {
  it.each([
    ['a letter between spaces', ' a ', true],
    ['an emoji', '🙂', true],
    ['empty text', '', false],
    ['whitespace', ' \n\u00a0\u3000', false],
    ['zero-width and control characters', '\u200b\u200d\u0007', false],
  ])('for %s', (_, input, expected) => {
    expect(hasVisibleCharacter(input)).toBe(expected);
  });
});

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('Żo🙂')).toBe(3);
  });
});
