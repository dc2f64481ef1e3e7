import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';

interface ProportionBarProps {
  /** From 0 to 1. */
  proportion: number;
}

/** A decorative bar: the caller states its value in text. */
export function ProportionBar({ proportion }: ProportionBarProps): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {proportion > 0 && (
        <View style={[styles.bar, { width: `${proportion * 100}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  bar: {
    flex: 1,
    minWidth: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
