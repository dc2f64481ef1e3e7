import type { Reading } from './reading';

export interface PositionedReading extends Reading {
  queuePosition: number;
}

export function hasPosition(reading: Reading): reading is PositionedReading {
  return reading.queuePosition !== null && reading.queuePosition > 0;
}

export function getPositionedReadings(
  readings: readonly Reading[],
): PositionedReading[] {
  return readings.filter(hasPosition);
}
