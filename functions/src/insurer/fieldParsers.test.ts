import { BRANCHES } from '../../../domain/branches';
import {
  parseBranchCode,
  parseDate,
  parseDateRange,
  parseQueuePosition,
  parseStatus,
} from './fieldParsers';

it.each([
  ['POTWIERDZONE.', 'assigned'],
  ['Niepotwierdzone z powodu braku miejsc (lista oczekujących)', 'queued'],
  ['Uzupełnienie dokumentacji', 'medicalReview'],
  ['Niepotwierdzone', null],
  ['Nie zostało potwierdzone', null],
  ['Zostanie potwierdzone', null],
  ['Niezrealizowane', null],
  ['Potwierdzone, zwrot', null],
  ['Potwierdzone – anulowane', null],
  ['Zwrot do lekarza', null],
])('parses status "%s" as %s', (text, expected) => {
  expect(parseStatus(text)).toBe(expected);
});

it.each([
  ['0', 0],
  ['1843.', 1843],
  ['12 843', 12843],
  ['1.843', 1843],
  ['1843 z 20 000', 1843],
  ['1843 (stan na 09.01.2027)', 1843],
  ['-5', null],
  ['18,43', null],
  ['18 43', null],
  ['1800-1900', null],
  ['ponad 1000', null],
  ['99999999999999999999', null],
])('parses position "%s" as %s', (text, expected) => {
  expect(parseQueuePosition(text)).toBe(expected);
});

it.each([
  ['2027-02-09', '2027-02-09'],
  ['9.02.2027r.', '2027-02-09'],
  ['09-02-2027', '2027-02-09'],
  ['5 października 2027 roku', '2027-10-05'],
  ['30.02.2027', null],
  ['09.02.27', null],
  ['luty 2027', null],
  ['po 09.02.2027', null],
])('parses date "%s" as %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

it.each([
  '2027-02-09 - 2027-03-02',
  '09.02.2027–02.03.2027',
  'od 9 lutego 2027 r. do 2 marca 2027 r.',
])('parses range "%s"', text => {
  expect(parseDateRange(text)).toEqual({
    start: '2027-02-09',
    end: '2027-03-02',
  });
});

it.each(BRANCHES)('parses branch $name', ({ name, code }) => {
  expect(parseBranchCode(`${name} Oddział Wojewódzki NFZ`)).toBe(code);
});

it.each([
  ['07', '07'],
  ['Centrala', null],
  ['Śląski, Opolski', null],
])('parses branch "%s" as %s', (text, expected) => {
  expect(parseBranchCode(text)).toBe(expected);
});
