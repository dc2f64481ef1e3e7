import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateSummary, type Period } from '../../../domain/statistics';
import { Header } from '../../components/common/Header';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import type { ScreenProps } from '../../routes/routes';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { spacing } from '../../styles/spacing';
import { ChartCard } from './ChartCard';
import { selectChartSeries } from './chartSeries';
import { EmptyStatistics } from './EmptyStatistics';
import { PeriodTable } from './PeriodTable';
import { SummaryFigures } from './SummaryFigures';

const PERIODS: Period[] = ['week', 'month'];

export function StatisticsScreen({
  referral,
  readings,
}: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Statistics'>['navigation']>();
  const [period, setPeriod] = useState<Period>('week');
  const summary = calculateSummary(readings);
  const series = useMemo(
    () => selectChartSeries(readings, period),
    [readings, period],
  );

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
      <OfflineBanner lastCheckedAt={referral.lastCheckedAt} />
      {summary === null || series === null ? (
        <EmptyStatistics referral={referral} readingCount={readings.length} />
      ) : (
        <>
          <Tabs<Period>
            tabs={PERIODS.map(value => ({
              value,
              label: t(`statistics.${value}`),
            }))}
            selectedValue={period}
            onSelect={setPeriod}
          />
          {/* The key resets the scroll offset and the chart's selection. */}
          <PeriodTable
            key={period}
            readings={readings}
            period={period}
            header={
              <View style={styles.overview}>
                <SummaryFigures summary={summary} />
                <ChartCard series={series} />
              </View>
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
