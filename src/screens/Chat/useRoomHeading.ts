import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import { useFormatter } from '../../hooks/useFormatter';

interface RoomHeading {
  title: string;
  subtitle: string;
}

export function useRoomHeading(
  { facilityName, stayStart }: Referral,
  memberCount?: number,
): RoomHeading {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const details: string[] = [];
  if (stayStart !== null) {
    details.push(t('stay.fromDate', { date: formatShortDate(stayStart) }));
  }
  if (memberCount !== undefined) {
    details.push(t('chat.participantCount', { count: memberCount }));
  }
  return {
    title: facilityName ?? t('chat.title'),
    subtitle: details.join(' · '),
  };
}
