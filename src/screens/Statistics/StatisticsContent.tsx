import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../../domain/reading';
import type { Referral } from '../../../domain/referral';
import {
  calculateAdvanceSummary,
  type Period,
} from '../../../domain/statistics';
import { Tabs } from '../../components/common/Tabs';
import { spacing } from '../../styles/spacing';
import { ChartCard } from './ChartCard';
import { selectChartSeries } from './chartSeries';
import { EmptyStatistics } from './EmptyStatistics';
import { PeriodTable } from './PeriodTable';
import { SummaryFigures } from './SummaryFigures';

interface StatisticsContentProps {
  referral: Referral;
  readings: Reading[];
}

export function StatisticsContent({
  referral,
  readings,
}: StatisticsContentProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  const summary = calculateAdvanceSummary(readings);
  const series = useMemo(
    () => selectChartSeries(readings, period),
    [readings, period],
  );

  if (summary === null || series === null) {
    return (
      <EmptyStatistics referral={referral} readingCount={readings.length} />
    );
  }
  return (
    <>
      <Tabs<Period>
        tabs={[
          { value: 'week', label: t('statistics.week') },
          { value: 'month', label: t('statistics.month') },
        ]}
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
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
