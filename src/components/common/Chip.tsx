import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type Tone, tones } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { iconSize, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';

interface ChipProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function Chip({ icon, label, tone }: ChipProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <LimitedScaleView
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={iconSize.small} />
      <AppText
        variant="secondaryStrong"
        color={foreground}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </LimitedScaleView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
});
