import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useFormatter } from '../../hooks/useFormatter';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { fontFamilies } from '../../styles/typography';
import type { ChartGeometry } from './chartGeometry';

const MAX_DOT_COUNT = 16;
const DIGIT_HALF_HEIGHT_EM = 0.33;

interface ChartPlotProps {
  geometry: ChartGeometry;
}

/** The axes and the line. Memoised, because a drag re-renders the chart on every move. */
export const ChartPlot = memo(({ geometry }: ChartPlotProps): ReactNode => {
  const formatter = useFormatter();
  const { fontSize, plot, points, positionTicks, dateTicks } = geometry;
  const formatTickDate =
    geometry.dateUnit === 'month'
      ? formatter.formatShortMonth
      : formatter.formatDayAndMonth;
  const labelProps = {
    fontSize,
    fontFamily: fontFamilies.regular,
    fill: colors.textSecondary,
  };
  const coordinates = points.map(
    ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  const linePath = `M${coordinates.join('L')}`;

  return (
    <G>
      <Path
        d={`${linePath}V${plot.bottom}H${plot.left}z`}
        fill={colors.accent}
        fillOpacity={0.13}
      />
      {positionTicks.map(({ position, y }) => (
        <G key={position}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.tintDark}
          />
          <Text
            {...labelProps}
            x={plot.left - spacing.md}
            y={y + fontSize * DIGIT_HALF_HEIGHT_EM}
            textAnchor="end"
          >
            {String(position)}
          </Text>
        </G>
      ))}
      {dateTicks.map(({ date, x, labelX }) => (
        <G key={date}>
          <Line
            x1={x}
            x2={x}
            y1={plot.bottom}
            y2={plot.bottom + spacing.xs}
            stroke={colors.inputBorder}
          />
          <Text
            {...labelProps}
            x={labelX}
            y={plot.bottom + spacing.sm + fontSize}
            textAnchor="middle"
          >
            {formatTickDate(date)}
          </Text>
        </G>
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={4} fill={colors.primary} />
        ))}
    </G>
  );
});
