import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import type { ChartSeries } from './chartSeries';
import { PositionChart } from './PositionChart';

interface ChartCardProps {
  series: ChartSeries;
}

export function ChartCard({ series }: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { readings, first, latest } = series;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex ?? readings.length - 1;
  const { readingDate, queuePosition } = readings[selectedIndex] ?? latest;

  const isFlat = readings.every(
    reading => reading.queuePosition === latest.queuePosition,
  );
  const summary = t(
    isFlat ? 'statistics.flatChartSummary' : 'statistics.chartSummary',
    {
      dates:
        first.readingDate === latest.readingDate
          ? formatter.formatShortDate(latest.readingDate)
          : formatter.formatDateRange(first.readingDate, latest.readingDate),
      start: first.queuePosition,
      end: latest.queuePosition,
    },
  );

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="secondary" color="textSecondary">
          {t('referral.queuePosition')}
        </AppText>
        <View style={layout.spreadRow}>
          <AppText variant="title" color="primaryDark">
            {queuePosition}
          </AppText>
          <AppText variant="bodyStrong">
            {formatter.formatShortDate(readingDate)}
          </AppText>
        </View>
      </View>
      <PositionChart
        series={series}
        selectedIndex={selectedIndex}
        valueText={t('statistics.chartValue', {
          date: formatter.formatLongDate(readingDate),
          position: queuePosition,
        })}
        onSelect={setTouchedIndex}
      />
      <AppText aria-label={summary} variant="secondary" color="textSecondary">
        {summary} {t('statistics.chartHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
