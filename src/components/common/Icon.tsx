import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, colors } from '../../styles/colors';
import { iconSize } from '../../styles/spacing';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  color = 'primaryDark',
  size = iconSize.medium,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
