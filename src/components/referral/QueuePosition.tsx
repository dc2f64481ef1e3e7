import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculatePositionChange } from '../../../domain/positionChange';
import type { Reading } from '../../../domain/reading';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { describeChangePeriod } from '../../utils/queueDescription';
import { AppText } from '../common/AppText';
import { AdvanceValue } from './AdvanceValue';

interface QueuePositionProps {
  queuePosition: number;
  readings: Reading[];
}

export function QueuePosition({
  queuePosition,
  readings,
}: QueuePositionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const change = calculatePositionChange(readings);
  return (
    <View>
      <AppText variant="secondary" color="textSecondary">
        {t('referral.queuePosition')}
      </AppText>
      <View style={layout.spreadRow}>
        <AppText variant="display" style={styles.position}>
          {queuePosition}
        </AppText>
        {change !== null && (
          <View style={styles.change}>
            <AdvanceValue advance={change.advance} variant="heading" />
            <AppText variant="secondary" color="textSecondary" align="right">
              {describeChangePeriod(change, t, formatter)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Digits need none of the line's space for accents and descenders.
  position: { marginVertical: -spacing.sm },
  change: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
