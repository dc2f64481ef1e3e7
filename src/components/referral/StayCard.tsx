import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countDaysBetween } from '../../../domain/calendarDate';
import type { Referral } from '../../../domain/referral';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import {
  describeCountdown,
  describeStayDates,
} from '../../utils/stayDescription';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface StayCardProps {
  referral: Referral;
}

export function StayCard({ referral }: StayCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { stayStart, stayEnd } = referral;
  // Polish needs the genitive here, which moment's locale does not have.
  const weekdayNames = t('stay.weekdays', { returnObjects: true });

  return (
    <Card isHighlighted>
      <View>
        <AppText color="textOnDark">
          {describeCountdown(referral, today, t)}
        </AppText>
        <AppText variant="title" color="textOnDark">
          {describeStayDates(referral, t, formatter) ?? t('stay.noDates')}
        </AppText>
        {stayStart !== null && stayEnd !== null && (
          <AppText variant="secondary" color="textOnDark">
            {t('stay.duration', {
              startWeekday: weekdayNames[moment(stayStart).day()],
              endWeekday: weekdayNames[moment(stayEnd).day()],
              count: countDaysBetween(stayStart, stayEnd),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
}
