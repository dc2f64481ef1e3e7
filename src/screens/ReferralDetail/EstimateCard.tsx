import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type CalendarDate,
  countDaysBetween,
} from '../../../domain/calendarDate';
import { type Estimate, MAX_ESTIMATE_DAYS } from '../../../domain/estimate';
import { DAYS_PER_WEEK, roundWeeklyRate } from '../../../domain/weeklyRate';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';

interface RangeBoxProps {
  label: string;
  date: CalendarDate;
}

function RangeBox({ label, date }: RangeBoxProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View accessible style={styles.rangeBox}>
      <AppText variant="secondary" color="textOnDark">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="textOnDark">
        {formatter.formatShortDate(date)}
      </AppText>
    </View>
  );
}

interface EstimateCardProps {
  estimate: Estimate;
}

export function EstimateCard({ estimate }: EstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isTooDistant = estimate.remainingDays > MAX_ESTIMATE_DAYS;
  const weeklyRate = roundWeeklyRate(estimate.weeklyRate);
  const rate = t('estimate.rate', {
    count: weeklyRate,
    value: formatter.formatNumber(weeklyRate),
  });

  function getExplanation(): string {
    if (isTooDistant) {
      return t('estimate.tooDistantExplanation', { rate });
    }
    // The estimate counts from its latest reading, which can be weeks old.
    const dayCount = countDaysBetween(today, estimate.estimatedDate);
    if (dayCount < 0) {
      return t('estimate.outdatedExplanation');
    }
    const weekCount = Math.max(1, Math.round(dayCount / DAYS_PER_WEEK));
    return t('estimate.explanation', { count: weekCount, rate });
  }

  return (
    <Card isHighlighted>
      <View accessible>
        <AppText variant="secondary" color="textOnDark">
          {isTooDistant ? t('estimate.label') : t('estimate.heading')}
        </AppText>
        <AppText variant="title" color="textOnDark">
          {isTooDistant
            ? t('estimate.tooDistant')
            : formatter.formatLongDate(estimate.estimatedDate)}
        </AppText>
      </View>
      {!isTooDistant && (
        <View style={styles.range}>
          <RangeBox
            label={t('estimate.earliest')}
            date={estimate.earliestDate}
          />
          <RangeBox label={t('estimate.latest')} date={estimate.latestDate} />
        </View>
      )}
      <AppText variant="secondary" color="textOnDark">
        {getExplanation()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rangeBox: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryDarker,
  },
});
