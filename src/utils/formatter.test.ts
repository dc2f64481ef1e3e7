import { createFormatter } from './formatter';

const polishFormatter = createFormatter('pl');

it('puts a Polish month after a day in the genitive', () => {
  expect(polishFormatter.formatLongDate('2027-09-18')).toBe('18 września 2027');
});

it('puts a Polish month on its own in the nominative', () => {
  expect(polishFormatter.formatMonth('2027-09')).toBe('wrzesień 2027');
});

it('uses a decimal comma and no thousands separator in Polish', () => {
  expect(polishFormatter.formatNumber(12345.5)).toBe('12345,5');
});

it('names both years of a range that crosses New Year', () => {
  expect(
    createFormatter('en').formatDateRange('2026-12-20', '2027-01-10'),
  ).toBe('20 Dec 2026 – 10 Jan 2027');
});

it('puts the months of a Polish stay in the genitive', () => {
  expect(polishFormatter.formatStayRange('2027-02-09', '2027-03-02')).toBe(
    '9 lutego – 2 marca 2027',
  );
});
