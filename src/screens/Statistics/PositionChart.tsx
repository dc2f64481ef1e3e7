import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors } from '../../styles/colors';
import { MAX_LARGE_FONT_SCALE, typography } from '../../styles/typography';
import {
  calculateChartGeometry,
  CHART_HEIGHT,
  findNearestIndex,
} from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import type { ChartSeries } from './chartSeries';
import { ChartTouchArea } from './ChartTouchArea';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses a series of any length in at most this many steps. */
const MAX_STEP_COUNT = 60;

interface PositionChartProps {
  series: ChartSeries;
  selectedIndex: number;
  /** The selected reading, as a screen reader speaks it. */
  valueText: string;
  onSelect(index: number): void;
}

export function PositionChart({
  series,
  selectedIndex,
  valueText,
  onSelect,
}: PositionChartProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system's text size.
  const fontSize =
    typography.caption.fontSize * Math.min(fontScale, MAX_LARGE_FONT_SCALE);
  const geometry = useMemo(
    () => (width > 0 ? calculateChartGeometry(series, width, fontSize) : null),
    [series, width, fontSize],
  );
  const selectedPoint = geometry?.points[selectedIndex];

  function moveSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const readingCount = series.readings.length;
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index =
      selectedIndex + direction * Math.ceil(readingCount / MAX_STEP_COUNT);
    onSelect(Math.min(Math.max(index, 0), readingCount - 1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('statistics.chartLabel')}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveSelection}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {geometry && selectedPoint && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartPlot geometry={geometry} />
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={geometry.plot.top}
              y2={geometry.plot.bottom}
              stroke={colors.primary}
              strokeDasharray="3 4"
            />
            <Circle
              cx={selectedPoint.x}
              cy={selectedPoint.y}
              r={7}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
          <ChartTouchArea
            onSelect={x => onSelect(findNearestIndex(geometry.points, x))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
