import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import type { TextVariant } from '../../styles/typography';
import {
  describeAdvance,
  getAdvanceDirection,
} from '../../utils/queueDescription';
import { AppText } from '../common/AppText';

export const ARROW_SIZE = 12;

// Cairo has no ▲ or ▼ glyph, so the arrows are drawn.
export const ADVANCE_APPEARANCE = {
  forward: { color: 'success', arrowPath: 'M6 1L12 11H0z' },
  back: { color: 'warning', arrowPath: 'M6 11L12 1H0z' },
} as const;

interface AdvanceValueProps {
  /** Positive when the referral moved closer to the front. */
  advance: number;
  variant: TextVariant;
}

export function AdvanceValue({
  advance,
  variant,
}: AdvanceValueProps): ReactNode {
  const { t } = useTranslation();
  const direction = getAdvanceDirection(advance);
  const label = describeAdvance(advance, t);
  if (direction === null) {
    return (
      <AppText aria-label={label} variant={variant} color="textSecondary">
        {t('advance.unchanged')}
      </AppText>
    );
  }

  const { color, arrowPath } = ADVANCE_APPEARANCE[direction];
  const count = Math.abs(advance);
  return (
    <View style={styles.row}>
      <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
        <Path d={arrowPath} fill={colors[color]} />
      </Svg>
      <AppText aria-label={label} variant={variant} color={color}>
        {t(`advance.${direction}`, { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
