import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reading } from '../../../domain/reading';
import type { Referral } from '../../../domain/referral';
import { hasStay } from '../../../domain/stay';
import { getActivePosition } from '../../../domain/waiting';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { LimitedScaleView } from '../../components/common/LimitedScaleView';
import { CheckProgress } from '../../components/referral/CheckProgress';
import { CheckTime } from '../../components/referral/CheckTime';
import { QueuePosition } from '../../components/referral/QueuePosition';
import { StatusChip } from '../../components/referral/StatusChip';
import { layout } from '../../styles/layout';
import { ProgressSteps } from './ProgressSteps';

const MAX_TITLE_LENGTH = 40;

interface HeadlineProps {
  referral: Referral;
  readings: Reading[];
}

/** The fact that matters in the current phase: the position, the facility or the meaning of the status. */
function Headline({ referral, readings }: HeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { facilityName, facilityTown } = referral;
  const queuePosition = getActivePosition(referral);
  if (queuePosition !== null) {
    return <QueuePosition queuePosition={queuePosition} readings={readings} />;
  }
  if (hasStay(referral) && facilityName !== null) {
    return (
      <LimitedScaleView>
        <AppText
          selectable
          variant={
            facilityName.length > MAX_TITLE_LENGTH ? 'secondaryStrong' : 'title'
          }
        >
          {facilityName}
        </AppText>
        {facilityTown !== null && (
          <AppText color="textSecondary">{facilityTown}</AppText>
        )}
      </LimitedScaleView>
    );
  }
  return (
    <AppText variant="heading">{t(`statusSummary.${referral.status}`)}</AppText>
  );
}

interface StatusCardProps extends HeadlineProps {
  isChecking: boolean;
}

export function StatusCard({
  referral,
  readings,
  isChecking,
}: StatusCardProps): ReactNode {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <StatusChip status={referral.status} />
        {isChecking ? (
          <CheckProgress />
        ) : (
          <CheckTime checkedAt={referral.lastCheckedAt} />
        )}
      </View>
      <Headline referral={referral} readings={readings} />
      <Divider />
      <ProgressSteps status={referral.status} />
    </Card>
  );
}
