import { nicknameSchema, normalizeNickname } from './nickname';

describe('normalizeNickname', () => {
  it.each(['Michał 54', 'MICHAŁ54', 'michal_54', 'Mi-chal.54!'])(
    'gives %s the same key',
    nickname => {
      expect(normalizeNickname(nickname)).toBe('michal54');
    },
  );

  it('keeps letters of other scripts', () => {
    expect(normalizeNickname('Оля')).toBe('оля');
  });
});

describe('nicknameSchema', () => {
  it('normalises whitespace', () => {
    expect(nicknameSchema.parse(' Basia  z Łodzi ')).toBe('Basia z Łodzi');
  });

  it.each(['Ela', 'ż'.repeat(20), 'Badmintonista', 'Trzeci turnus'])(
    'accepts %s',
    nickname => {
      expect(nicknameSchema.parse(nickname)).toBe(nickname);
    },
  );

  it.each([
    [undefined, 'nicknameLength'],
    [' Al ', 'nicknameLength'],
    ['a'.repeat(21), 'nicknameLength'],
    ['?!?', 'nicknameCharacters'],
    ['🙂🙂🙂', 'nicknameCharacters'],
    ['Infolinia N.F.Z.', 'nicknameReserved'],
    ['𝐍𝐅𝐙', 'nicknameReserved'],
    ['Narodowy Fundusz', 'nicknameReserved'],
    ['Moderatorka', 'nicknameReserved'],
    ['Admin 1', 'nicknameReserved'],
    ['Turnus', 'nicknameReserved'],
    ['Former participant', 'nicknameReserved'],
    ['Były uczestnik', 'nicknameReserved'],
    ['była uczestniczka', 'nicknameReserved'],
  ])('rejects %j with %s', (input, expectedCode) => {
    const { error } = nicknameSchema.safeParse(input);

    expect(error?.issues[0]?.message).toBe(expectedCode);
  });
});
