import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { hasStay } from '../../../domain/stay';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ChangeNotice } from '../../components/referral/ChangeNotice';
import { CheckErrorNotice } from '../../components/referral/CheckErrorNotice';
import type { ReferralEntry } from '../../redux/slices/deviceCopySlice';
import { CardHeading } from './CardHeading';
import { QueueSummary } from './QueueSummary';
import { StaySummary } from './StaySummary';

interface ReferralCardProps {
  entry: ReferralEntry;
}

export function ReferralCard({ entry }: ReferralCardProps): ReactNode {
  const navigation = useNavigation();
  const { referral, readings, change } = entry;
  return (
    <Card
      onPress={() =>
        navigation.navigate('ReferralDetail', { referralId: referral.id })
      }
    >
      <CardHeading
        label={referral.label}
        status={referral.status}
        checkedAt={referral.lastCheckedAt}
      />
      {change === null ? (
        <Divider />
      ) : (
        <ChangeNotice change={change} referral={referral} />
      )}
      {hasStay(referral) ? (
        <StaySummary referral={referral} />
      ) : (
        <QueueSummary referral={referral} readings={readings} />
      )}
      {referral.lastError !== null && (
        <CheckErrorNotice lastError={referral.lastError} />
      )}
    </Card>
  );
}
