import type { TFunction } from 'i18next';
import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import type { Referral } from '../../domain/referral';
import type { Formatter } from './formatter';

export function describeFacility({
  facilityName,
  facilityTown,
}: Pick<Referral, 'facilityName' | 'facilityTown'>): string | null {
  if (facilityName === null || facilityTown === null) {
    return facilityName ?? facilityTown;
  }
  return `${facilityName}, ${facilityTown}`;
}

export function describeStayDates(
  { stayStart, stayEnd }: Pick<Referral, 'stayStart' | 'stayEnd'>,
  t: TFunction,
  formatter: Formatter,
): string | null {
  if (stayStart !== null && stayEnd !== null) {
    return formatter.formatStayRange(stayStart, stayEnd);
  }
  if (stayStart !== null) {
    return t('stay.fromDate', { date: formatter.formatShortDate(stayStart) });
  }
  if (stayEnd !== null) {
    return t('stay.untilDate', { date: formatter.formatShortDate(stayEnd) });
  }
  return null;
}

export function describeCountdown(
  {
    status,
    stayStart,
    stayEnd,
  }: Pick<Referral, 'status' | 'stayStart' | 'stayEnd'>,
  today: CalendarDate,
  t: TFunction,
): string {
  if (status === 'completed' || (stayEnd !== null && stayEnd < today)) {
    return t('stay.ended');
  }
  if (stayStart === null) {
    return t('stay.confirmed');
  }
  const dayCount = countDaysBetween(today, stayStart);
  if (dayCount < 0) {
    return t('stay.inProgress');
  }
  if (dayCount === 0) {
    return t('stay.startsToday');
  }
  return t('stay.startsIn', { count: dayCount });
}
