import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { LimitedScaleView } from './LimitedScaleView';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  background?: ColorName;
}

export function Screen({
  children,
  header,
  footer,
  background = 'background',
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the home bar, so the space reserved for that bar goes behind it.
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor: colors[background] }]}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <View style={layout.fill}>{children}</View>
      {footer ? (
        <LimitedScaleView
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </LimitedScaleView>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
