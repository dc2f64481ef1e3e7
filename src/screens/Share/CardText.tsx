import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { type ColorName, colors } from '../../styles/colors';
import { fontFamilies } from '../../styles/typography';
import { CARD_CENTER_X, CARD_CONTENT_WIDTH } from './cardSize';
import { fitText, LINE_HEIGHT_RATIO } from './textLayout';

/** The distance from the middle of a capital letter to its baseline. */
const BASELINE_OFFSET_EM = 0.34;

interface CardTextProps {
  text: string;
  centerX?: number;
  centerY: number;
  width?: number;
  /** Defaults to one line at `maxFontSize`. */
  height?: number;
  maxFontSize: number;
  weight?: keyof typeof fontFamilies;
  color: ColorName;
}

/** Centred SVG text that wraps and shrinks to stay inside its box. */
export function CardText({
  text,
  centerX = CARD_CENTER_X,
  centerY,
  maxFontSize,
  width = CARD_CONTENT_WIDTH,
  height = maxFontSize * LINE_HEIGHT_RATIO,
  weight = 'regular',
  color,
}: CardTextProps): ReactNode {
  const { lines, fontSize } = fitText(text, { width, height, maxFontSize });
  const middleIndex = (lines.length - 1) / 2;
  const baselineY = centerY + fontSize * BASELINE_OFFSET_EM;
  return lines.map((line, index) => (
    <Text
      key={index}
      x={centerX}
      y={baselineY + (index - middleIndex) * fontSize * LINE_HEIGHT_RATIO}
      textAnchor="middle"
      fontFamily={fontFamilies[weight]}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {line}
    </Text>
  ));
}
