import { createI18n } from '../translations/i18n';
import { createFormatter } from './formatter';
import { describeCountdown, describeStayDates } from './stayDescription';

const { t } = createI18n('en');
const STAY = {
  status: 'assigned',
  stayStart: '2027-03-29',
  stayEnd: '2027-04-19',
};

it.each([
  ['2027-03-27', 'Stay starts in 2 days'],
  ['2027-03-28', 'Stay starts tomorrow'],
  ['2027-03-29', 'Stay starts today'],
  ['2027-04-19', 'Stay in progress'],
  ['2027-04-20', 'Stay has ended'],
])('describes the countdown on %s as "%s"', (today, expectedText) => {
  expect(describeCountdown(STAY, today, t)).toBe(expectedText);
});

it('describes a stay without an end date', () => {
  expect(
    describeStayDates({ ...STAY, stayEnd: null }, t, createFormatter('en')),
  ).toBe('From 29 Mar 2027');
});
