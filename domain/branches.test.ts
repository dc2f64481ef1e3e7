import { BRANCHES, findBranch } from './branches';

it('has one branch for each of the 16 codes', () => {
  expect(BRANCHES.map(({ code }) => code).join(' ')).toBe(
    '01 02 03 04 05 06 07 08 09 10 11 12 13 14 15 16',
  );
});

it('finds a branch by its code', () => {
  expect(findBranch('12')).toEqual({
    code: '12',
    name: 'Śląski',
    typicalWaitMonths: 11,
  });
});

it.each([null, '17'])('finds no branch for code=%s', code => {
  expect(findBranch(code)).toBeNull();
});
