import { type ScaleLinear, scaleLinear, scaleUtc } from 'd3-scale';
import { type CalendarDate, DAY_MS } from '../../../domain/calendarDate';
import type { PositionedReading } from '../../../domain/positionedReadings';
import { spacing } from '../../styles/spacing';
import type { ChartSeries } from './chartSeries';
import { type DateTicks, listDateTicks } from './dateTicks';

export const CHART_HEIGHT = 190;

const POSITION_TICK_COUNT = 4;
// Keeps the ticks whole, and stops a move of one position from filling the chart.
const MIN_POSITION_SPAN = 13;
const DIGIT_WIDTH_EM = 0.56;
const DATE_LABEL_WIDTH_EM = { day: 3.4, week: 3.4, month: 4.4 };
// Leaves room for a label at the edge, which shifts inwards by up to half its width.
const DATE_LABEL_SPACING_RATIO = 1.45;

interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  fontSize: number;
  plot: { left: number; right: number; top: number; bottom: number };
  /** One per reading, in the same order. */
  points: ChartPoint[];
  positionTicks: { position: number; y: number }[];
  dateTicks: { date: CalendarDate; x: number; labelX: number }[];
  dateUnit: DateTicks['unit'];
}

/** A reading has no time of day, so those of one date are spread evenly over it. */
function getReadingTimeMs(
  reading: PositionedReading,
  readings: readonly PositionedReading[],
  readingIndex: number,
): number {
  let startIndex = readingIndex;
  let endIndex = readingIndex + 1;
  while (readings[startIndex - 1]?.readingDate === reading.readingDate) {
    startIndex--;
  }
  while (readings[endIndex]?.readingDate === reading.readingDate) {
    endIndex++;
  }
  const dayFraction = (readingIndex - startIndex) / (endIndex - startIndex);
  return Date.parse(reading.readingDate) + dayFraction * DAY_MS;
}

function createPositionScale(
  readings: readonly PositionedReading[],
): ScaleLinear<number, number> {
  const positions = readings.map(reading => reading.queuePosition);
  const minPosition = Math.min(...positions);
  const maxPosition = Math.max(...positions);
  const padding =
    Math.max(0, MIN_POSITION_SPAN - (maxPosition - minPosition)) / 2;
  return scaleLinear()
    .domain([Math.max(0, minPosition - padding), maxPosition + padding])
    .nice(POSITION_TICK_COUNT);
}

/** Keeps every nth tick, counted from the last, so that neighbours are at least `minDistance` apart. */
function sampleTicks<Tick extends { x: number }>(
  ticks: Tick[],
  minDistance: number,
): Tick[] {
  const [first, second] = ticks;
  if (first === undefined || second === undefined) {
    return ticks;
  }
  const stride = Math.ceil(minDistance / (second.x - first.x));
  return ticks.filter((_, index) => (ticks.length - 1 - index) % stride === 0);
}

export function calculateChartGeometry(
  series: ChartSeries,
  width: number,
  fontSize: number,
): ChartGeometry {
  const { readings } = series;
  const yScale = createPositionScale(readings);
  const tickPositions = yScale.ticks(POSITION_TICK_COUNT);
  const digitCount = String(Math.max(...tickPositions)).length;
  const plot = {
    left: Math.ceil(digitCount * DIGIT_WIDTH_EM * fontSize) + spacing.md,
    right: width - spacing.sm,
    top: spacing.md,
    bottom: CHART_HEIGHT - fontSize - spacing.lg,
  };
  yScale.range([plot.bottom, plot.top]);

  const samples = readings.map((reading, index) => ({
    timeMs: getReadingTimeMs(reading, readings, index),
    position: reading.queuePosition,
  }));
  const timesMs = samples.map(sample => sample.timeMs);
  const xScale = scaleUtc(
    [Math.min(...timesMs), Math.max(...timesMs)],
    [plot.left, plot.right],
  );

  const { unit, dates } = listDateTicks(series);
  const labelWidth = DATE_LABEL_WIDTH_EM[unit] * fontSize;
  const dateTicks = dates.map(date => {
    const x = xScale(Date.parse(date));
    const labelX = Math.min(
      Math.max(x, labelWidth / 2),
      width - labelWidth / 2,
    );
    return { date, x, labelX };
  });

  return {
    fontSize,
    plot,
    points: samples.map(({ timeMs, position }) => ({
      x: xScale(timeMs),
      y: yScale(position),
    })),
    positionTicks: tickPositions.map(position => ({
      position,
      y: yScale(position),
    })),
    dateTicks: sampleTicks(dateTicks, labelWidth * DATE_LABEL_SPACING_RATIO),
    dateUnit: unit,
  };
}

export function findNearestIndex(
  points: readonly ChartPoint[],
  x: number,
): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
