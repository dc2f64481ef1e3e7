import { Timestamp } from 'firebase-admin/firestore';
import { addDays } from '../../../domain/calendarDate';
import type { InsurerRecord } from '../../../domain/referral';
import type { ReferralDocument } from '../documents';
import { getWarsawDate, getWarsawInstant } from '../warsawTime';

const FIRST_RUN_HOUR = 5;
const LAST_RUN_HOUR = 22;
const MIN_ATTEMPT_INTERVAL_MS = 60 * 1000;

/** A cron expression in Warsaw time. */
export const CHECK_SCHEDULE = `*/30 ${FIRST_RUN_HOUR}-${LAST_RUN_HOUR} * * *`;

/** Returns the start of the next daily schedule. `now` + 24 hours would drift later each day. */
export function getNextScheduleStart(now: Date): Timestamp {
  const today = getWarsawDate(now);
  const hasScheduleStarted = now >= getWarsawInstant(today, FIRST_RUN_HOUR);
  const date = hasScheduleStarted ? addDays(today, 1) : today;
  return Timestamp.fromDate(getWarsawInstant(date, FIRST_RUN_HOUR));
}

export function isAttemptThrottled(
  { lastAttemptAt }: ReferralDocument,
  now: Date,
): boolean {
  if (!lastAttemptAt) {
    return false;
  }
  return now.getTime() - lastAttemptAt.toMillis() < MIN_ATTEMPT_INTERVAL_MS;
}

export function hasAssignedStayEnded(
  { status, stayEnd }: InsurerRecord,
  now: Date,
): boolean {
  return (
    status === 'assigned' && stayEnd !== null && stayEnd < getWarsawDate(now)
  );
}
