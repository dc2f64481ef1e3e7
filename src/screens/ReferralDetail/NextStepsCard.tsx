import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InsurerStatus, Referral } from '../../../domain/referral';
import { canWriteReview } from '../../../domain/review';
import { getNextReferralDate } from '../../../domain/stay';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconRow } from '../../components/common/IconRow';
import { NavigationRow } from '../../components/common/NavigationRow';
import { HelplineRow } from '../../components/referral/HelplineRow';
import { useFormatter } from '../../hooks/useFormatter';

const HELPLINE_STATUSES: InsurerStatus[] = [
  'queued',
  'assigned',
  'rejected',
  'returned',
];

interface NextStepsCardProps {
  referral: Referral;
}

export function NextStepsCard({ referral }: NextStepsCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { status, stayEnd } = referral;
  const isCompleted = status === 'completed';
  const isOutpatient = referral.referralType === 'outpatient';

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('nextSteps.title')}
        </AppText>
        <AppText>
          {status === 'assigned' && isOutpatient
            ? t('nextSteps.assignedOutpatient')
            : t(`nextSteps.${status}`)}
        </AppText>
      </View>
      {HELPLINE_STATUSES.includes(status) && <HelplineRow />}
      {isCompleted && stayEnd !== null && (
        <IconRow
          icon={CalendarPlus}
          title={formatter.formatLongDate(getNextReferralDate(stayEnd))}
          subtitle={t('nextSteps.nextReferral')}
        />
      )}
      {isCompleted && canWriteReview(referral) && (
        <NavigationRow
          icon={Star}
          title={t('nextSteps.reviewTitle')}
          subtitle={t('nextSteps.reviewSubtitle')}
          onPress={() =>
            navigation.navigate('Reviews', { referralId: referral.id })
          }
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('nextSteps.source')}
      </AppText>
    </Card>
  );
}
