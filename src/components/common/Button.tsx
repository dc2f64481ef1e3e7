import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorPair, colors, tones } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { CONTROL_HEIGHT, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'secondaryDanger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, ColorPair> = {
  primary: { foreground: 'textOnDark', background: 'primary' },
  secondary: tones.brand,
  danger: { foreground: 'textOnDark', background: 'danger' },
  secondaryDanger: tones.danger,
  plain: { foreground: 'primaryDark', background: 'transparent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <LimitedScaleView style={layout.shrink}>
        <AppText variant="button" color={foreground} align="center">
          {label}
        </AppText>
      </LimitedScaleView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
