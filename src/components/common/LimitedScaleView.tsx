import { createContext, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { getLimitedFontScale, MAX_FONT_SCALE } from '../../styles/typography';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** A fixed bar or a narrow column, whose text grows only as far as the screen's width allows. */
export function LimitedScaleView(props: ViewProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <MaxFontScaleContext value={getLimitedFontScale(width)}>
      <View testID="limited-scale" {...props} />
    </MaxFontScaleContext>
  );
}
