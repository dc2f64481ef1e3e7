import moment from 'moment';
import { CALENDAR_DATE_FORMAT, type CalendarDate } from './calendarDate';
import type { Referral } from './referral';

const MONTHS_BETWEEN_REFERRALS = 12;

/** True when the insurer has confirmed a stay, whether it is upcoming or over. */
export function hasStay(referral: Pick<Referral, 'status'>): boolean {
  return referral.status === 'assigned' || referral.status === 'completed';
}

/** Returns the earliest date on which a doctor can issue the next sanatorium referral. */
export function getNextReferralDate(stayEnd: CalendarDate): CalendarDate {
  return moment
    .utc(stayEnd)
    .add(MONTHS_BETWEEN_REFERRALS, 'months')
    .format(CALENDAR_DATE_FORMAT);
}
