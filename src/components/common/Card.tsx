import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** A teal card, for the most important fact on a screen. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  isHighlighted = false,
  style,
}: CardProps): ReactNode {
  const cardStyle = [
    styles.card,
    isHighlighted && styles.highlightedCard,
    style,
  ];
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  highlightedCard: { gap: spacing.sm, backgroundColor: colors.primaryDark },
});
