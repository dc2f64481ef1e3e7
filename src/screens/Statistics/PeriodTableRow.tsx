import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Period, PeriodRow } from '../../../domain/statistics';
import { AppText } from '../../components/common/AppText';
import { AdvanceValue } from '../../components/referral/AdvanceValue';
import { useFormatter } from '../../hooks/useFormatter';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/spacing';
import {
  describePeriod,
  describePositions,
  describeRow,
} from './periodDescription';
import { tableStyles } from './tableStyles';

interface CellsProps {
  row: PeriodRow;
  title: string;
}

function FullCells({ row, title }: CellsProps): ReactNode {
  const { t } = useTranslation();
  const color = row.hasReading ? 'text' : 'textSecondary';
  return (
    <View style={tableStyles.columns}>
      <AppText color={color} style={layout.fill}>
        {title}
      </AppText>
      <AppText color={color} style={tableStyles.startColumn}>
        {row.startPosition}
      </AppText>
      <AppText color={color} style={tableStyles.endColumn}>
        {row.endPosition}
      </AppText>
      <View style={tableStyles.advanceColumn}>
        {row.hasReading ? (
          <AdvanceValue advance={row.advance} variant="bodyStrong" />
        ) : (
          <AppText
            variant="secondary"
            color={color}
            align="right"
            style={styles.note}
          >
            {t('statistics.notChecked')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function CompactCells({ row, title }: CellsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.spreadRow}>
        <AppText style={layout.shrink}>{title}</AppText>
        {row.hasReading && (
          <View style={styles.compactAdvance}>
            <AdvanceValue advance={row.advance} variant="bodyStrong" />
          </View>
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {row.hasReading
          ? describePositions(row, t)
          : t('statistics.notChecked')}
      </AppText>
    </>
  );
}

interface PeriodTableRowProps {
  row: PeriodRow;
  period: Period;
  isCompact: boolean;
  isLastOfYear: boolean;
}

export function PeriodTableRow({
  row,
  period,
  isCompact,
  isLastOfYear,
}: PeriodTableRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const Cells = isCompact ? CompactCells : FullCells;
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeRow(row, period, t, formatter)}
      style={[tableStyles.row, styles.row, isLastOfYear && styles.lastRow]}
    >
      <Cells row={row} title={describePeriod(row, period, formatter)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  note: { paddingLeft: spacing.sm },
  compactAdvance: { marginLeft: 'auto' },
});
