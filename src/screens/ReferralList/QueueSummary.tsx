import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateEstimate } from '../../../domain/estimate';
import type { Reading } from '../../../domain/reading';
import type { Referral } from '../../../domain/referral';
import { getActivePosition } from '../../../domain/waiting';
import { AppText } from '../../components/common/AppText';
import { DetailRow } from '../../components/common/DetailRow';
import { Divider } from '../../components/common/Divider';
import { QueuePosition } from '../../components/referral/QueuePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { describeEstimatedDate } from '../../utils/queueDescription';

interface QueueSummaryProps {
  referral: Referral;
  readings: Reading[];
}

export function QueueSummary({
  referral,
  readings,
}: QueueSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queuePosition = getActivePosition(referral);
  if (queuePosition === null) {
    return (
      <AppText color="textSecondary">
        {t(`statusSummary.${referral.status}`)}
      </AppText>
    );
  }
  return (
    <>
      <QueuePosition queuePosition={queuePosition} readings={readings} />
      <Divider />
      <DetailRow
        icon={Calendar}
        label={t('estimate.label')}
        value={describeEstimatedDate(calculateEstimate(readings), t, formatter)}
      />
    </>
  );
}
