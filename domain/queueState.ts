import { hasPosition, type PositionedReading } from './positionedReadings';
import type { Reading } from './reading';
import { isWaiting } from './waiting';

/** True when the latest of `readings` shows the referral waiting in the queue. */
export function isInQueue(readings: readonly Reading[]): boolean {
  const latest = readings[readings.length - 1];
  if (latest === undefined || !isWaiting(latest)) {
    return false;
  }
  return latest.status === 'queued' || hasPosition(latest);
}

/** Returns the positioned readings after the last assignment, return or rejection. */
export function getReadingsSinceQueueEntry(
  readings: readonly Reading[],
): PositionedReading[] {
  let queueReadings: PositionedReading[] = [];
  for (const reading of readings) {
    if (!isWaiting(reading)) {
      queueReadings = [];
    } else if (hasPosition(reading)) {
      queueReadings.push(reading);
    }
  }
  return queueReadings;
}
