import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/common/Header';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/routes';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { StatisticsContent } from './StatisticsContent';
import { UnloadedStatistics } from './UnloadedStatistics';

export function StatisticsScreen({
  referral,
  readings,
}: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Statistics'>['navigation']>();
  // The server stores the first reading together with the referral.
  const isLoaded = readings.length > 0;

  // From iOS 26 a rightward drag anywhere goes back by default, including a drag on the chart.
  useEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  return (
    <Screen
      header={
        <Header title={t('statistics.title')} subtitle={referral.label} />
      }
    >
      {isLoaded ? (
        <>
          <OfflineBanner lastCheckedAt={referral.lastCheckedAt} />
          <StatisticsContent referral={referral} readings={readings} />
        </>
      ) : (
        <UnloadedStatistics />
      )}
    </Screen>
  );
}
