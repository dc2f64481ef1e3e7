import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import { getActivePosition, isWaiting } from '../../../domain/waiting';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';

function describeCause(referral: Referral, t: TFunction): string {
  if (!isWaiting(referral)) {
    return t('statistics.leftQueueMessage');
  }
  return getActivePosition(referral) === null
    ? t('statistics.noPositionMessage')
    : t('statistics.onePositionMessage');
}

interface EmptyStatisticsProps {
  referral: Referral;
  readingCount: number;
}

export function EmptyStatistics({
  referral,
  readingCount,
}: EmptyStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ChartLine}
      title={
        readingCount < 2
          ? t('statistics.firstCheckTitle')
          : t('statistics.noPositionsTitle')
      }
      message={describeCause(referral, t)}
      action={
        <Button
          label={t('statistics.backToReferral')}
          onPress={navigation.goBack}
        />
      }
    />
  );
}
