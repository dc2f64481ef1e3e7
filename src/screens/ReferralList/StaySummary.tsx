import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Referral } from '../../../domain/referral';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../styles/layout';
import {
  describeCountdown,
  describeFacility,
  describeStayDates,
} from '../../utils/stayDescription';

interface StaySummaryProps {
  referral: Referral;
}

export function StaySummary({ referral }: StaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const facility = describeFacility(referral);
  return (
    <>
      <View>
        <AppText variant="secondary" color="textSecondary">
          {describeCountdown(referral, today, t)}
        </AppText>
        <AppText variant={referral.status === 'assigned' ? 'title' : 'heading'}>
          {describeStayDates(referral, t, formatter) ?? t('stay.noDates')}
        </AppText>
      </View>
      {facility !== null && (
        <>
          <Divider />
          <View style={layout.compactRow}>
            <Icon icon={MapPin} color="accent" />
            <AppText numberOfLines={3} style={layout.fill}>
              {facility}
            </AppText>
          </View>
        </>
      )}
    </>
  );
}
