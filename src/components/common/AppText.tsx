import { type ReactNode, useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors } from '../../styles/colors';
import {
  MAX_LARGE_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../styles/typography';
import { MaxFontScaleContext } from './LimitedScaleView';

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
  const maxFontScale = useContext(MaxFontScaleContext);
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : maxFontScale}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
