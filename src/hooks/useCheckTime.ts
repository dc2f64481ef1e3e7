import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendarDate';
import { toLocalDate } from '../utils/localDate';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** Returns "today, 06:10", "yesterday, 06:10" or the date of `checkedAt`. */
export function useCheckTime(checkedAt: string | null): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (checkedAt === null) {
    return null;
  }

  const checkDate = toLocalDate(checkedAt);
  const time = formatter.formatTime(checkedAt);
  switch (countDaysBetween(checkDate, today)) {
    case 0:
      return t('referral.todayAt', { time });
    case 1:
      return t('referral.yesterdayAt', { time });
    default:
      return formatter.formatShortDate(checkDate);
  }
}
