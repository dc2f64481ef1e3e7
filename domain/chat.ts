import * as z from 'zod';
import { addDays, type CalendarDate } from './calendarDate';
import type { Referral } from './referral';
import { hasStay } from './stay';
import { hasVisibleCharacter } from './text';

// firestore.rules enforces these three limits.
export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_MESSAGE_INTERVAL_MS = 2 * 1000;
export const MESSAGE_DELETE_WINDOW_MS = 5 * 60 * 1000;

const WRITABLE_DAYS_AFTER_STAY = 30;
const FALLBACK_STAY_DAYS = 28;

export const messageBodySchema = z
  .string('messageRequired')
  .trim()
  .refine(hasVisibleCharacter, 'messageRequired')
  .max(MAX_MESSAGE_LENGTH, 'messageTooLong');

/** Returns the id of the room that `referral` gives access to, or null when there is none. */
export function getRoomId(
  referral: Pick<Referral, 'status' | 'facilityId' | 'stayStart'>,
): string | null {
  const { facilityId, stayStart } = referral;
  if (!hasStay(referral) || facilityId === null || stayStart === null) {
    return null;
  }
  return `${facilityId}_${stayStart}`;
}

/** Returns the last date, inclusive, on which a member can join and post. */
export function getLastWritableDate(
  stayStart: CalendarDate,
  stayEnd: CalendarDate | null,
): CalendarDate {
  const endDate = stayEnd ?? addDays(stayStart, FALLBACK_STAY_DAYS);
  return addDays(endDate, WRITABLE_DAYS_AFTER_STAY);
}
