import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStay } from '../../../domain/stay';
import { Header } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StayCard } from '../../components/referral/StayCard';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { CostCard } from './CostCard';
import { PackingCard } from './PackingCard';

export function StayPreparationScreen({
  referral,
}: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  // A sync can cancel the stay while this screen is open.
  const isConfirmed = hasStay(referral);
  const hasCost = isConfirmed && referral.referralType !== 'outpatient';
  return (
    <Screen
      header={
        <Header title={t('stayPreparation.title')} subtitle={referral.label} />
      }
    >
      <ScrollContent>
        {isConfirmed ? (
          <StayCard referral={referral} />
        ) : (
          <Notice
            tone="warning"
            icon={CalendarX}
            message={t('errors.notAssigned')}
          />
        )}
        {hasCost && <CostCard referral={referral} />}
        <PackingCard referralId={referral.id} />
      </ScrollContent>
    </Screen>
  );
}
