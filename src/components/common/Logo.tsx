import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { type ColorName, colors } from '../../styles/colors';

export const LOGO_VIEW_BOX_SIZE = 96;

interface LogoShapeProps {
  dropColor: ColorName;
  waveColor: ColorName;
}

/** The logo's paths, for use inside another drawing. */
export function LogoShape({ dropColor, waveColor }: LogoShapeProps): ReactNode {
  return (
    <G>
      <Path
        d="M48 4C36 21 15 39 15 59a33 33 0 0 0 66 0C81 39 60 21 48 4z"
        fill={colors[dropColor]}
      />
      <Path
        d="M30 55q9-8 18 0t18 0M30 69q9-8 18 0t18 0"
        fill="none"
        stroke={colors[waveColor]}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      <LogoShape dropColor="primary" waveColor="surface" />
    </Svg>
  );
}
