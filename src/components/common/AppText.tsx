import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors } from '../../styles/colors';
import {
  MAX_FONT_SCALE,
  MAX_LARGE_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
