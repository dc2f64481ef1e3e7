import { isFinalStatus } from './checkPolicy';
import { hasPosition, type PositionedReading } from './positionedReadings';
import type { Reading } from './reading';

function hasLeftQueue({ status }: Reading): boolean {
  return status === 'assigned' || isFinalStatus(status);
}

/** True when the latest of `readings` shows the referral waiting in the queue. */
export function isInQueue(readings: readonly Reading[]): boolean {
  const latest = readings[readings.length - 1];
  if (latest === undefined || hasLeftQueue(latest)) {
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
    if (hasLeftQueue(reading)) {
      queueReadings = [];
    } else if (hasPosition(reading)) {
      queueReadings.push(reading);
    }
  }
  return queueReadings;
}
