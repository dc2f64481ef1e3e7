import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReferralStatus } from '../../../domain/referral';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { LimitedScaleView } from '../../components/common/LimitedScaleView';
import { CheckTime } from '../../components/referral/CheckTime';
import { StatusChip } from '../../components/referral/StatusChip';
import { layout } from '../../styles/layout';

interface CardHeadingProps {
  label: string;
  status: ReferralStatus;
  checkedAt: string | null;
}

export function CardHeading({
  label,
  status,
  checkedAt,
}: CardHeadingProps): ReactNode {
  return (
    <LimitedScaleView style={layout.row}>
      <Avatar name={label} />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <AppText variant="heading" style={layout.shrink}>
            {label}
          </AppText>
          <StatusChip status={status} />
        </View>
        <CheckTime checkedAt={checkedAt} />
      </View>
    </LimitedScaleView>
  );
}
