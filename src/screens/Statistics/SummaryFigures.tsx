import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdvanceSummary } from '../../../domain/statistics';
import { roundWeeklyRate } from '../../../domain/weeklyRate';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ADVANCE_APPEARANCE } from '../../components/referral/AdvanceValue';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/spacing';

interface FigureValueProps {
  /** Null while the history is too short. */
  advance: number | null;
}

function FigureValue({ advance }: FigureValueProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (advance === null) {
    return (
      <AppText variant="heading" color="textSecondary">
        {t('statistics.weeklyAveragePending')}
      </AppText>
    );
  }
  const value = formatter.formatNumber(Math.abs(advance));
  if (advance < 0) {
    return (
      <AppText variant="title" color={ADVANCE_APPEARANCE.back.color}>
        {t('statistics.moveBack', { value })}
      </AppText>
    );
  }
  return <AppText variant="title">{value}</AppText>;
}

interface FigureProps extends FigureValueProps {
  label: string;
}

function Figure({ label, advance }: FigureProps): ReactNode {
  return (
    <Card style={styles.figure}>
      <View accessible role="group">
        <FigureValue advance={advance} />
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

interface SummaryFiguresProps {
  summary: AdvanceSummary;
}

export function SummaryFigures({ summary }: SummaryFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { averageWeeklyAdvance, totalAdvance } = summary;
  return (
    <View style={styles.row}>
      <Figure
        label={t('statistics.weeklyAverage')}
        advance={
          averageWeeklyAdvance === null
            ? null
            : roundWeeklyRate(averageWeeklyAdvance)
        }
      />
      <Figure label={t('statistics.totalAdvance')} advance={totalAdvance} />
      <AppText
        variant="secondary"
        color="textSecondary"
        align="center"
        style={styles.caption}
      >
        {t('statistics.summaryCaption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  caption: { width: '100%', marginTop: -spacing.sm },
  figure: {
    flexGrow: 1,
    minWidth: '40%',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
