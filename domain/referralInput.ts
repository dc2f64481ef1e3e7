import * as z from 'zod';
import type { CalendarDate } from './calendarDate';
import { getReferralNumberKey, referralNumberSchema } from './referralNumber';
import { hasVisibleCharacter, normalizeLine } from './text';

export const MAX_REFERRAL_COUNT = 10;
export const MAX_LABEL_LENGTH = 30;
export const MIN_BIRTH_DATE: CalendarDate = '1901-01-01';

export interface ReferralInput {
  label: string;
  referralNumber: string;
  birthDate: CalendarDate;
}

export const labelSchema = z
  .string('labelRequired')
  .overwrite(normalizeLine)
  .refine(hasVisibleCharacter, 'labelRequired')
  .max(MAX_LABEL_LENGTH, 'labelTooLong');

export function createReferralInputSchema(
  today: CalendarDate,
): z.ZodType<ReferralInput> {
  return z.object({
    label: labelSchema,
    referralNumber: referralNumberSchema,
    birthDate: z.iso
      .date('birthDateRequired')
      .refine(date => date >= MIN_BIRTH_DATE, 'birthDateTooEarly')
      .refine(date => date < today, 'birthDateNotPast'),
  });
}

/** Returns why `referralNumber` cannot join `existingNumbers`, or null when it can. */
export function findAddRefusal(
  existingNumbers: readonly string[],
  referralNumber: string,
): 'duplicateReferral' | 'referralLimitReached' | null {
  const existingKeys = existingNumbers.map(getReferralNumberKey);
  if (existingKeys.includes(getReferralNumberKey(referralNumber))) {
    return 'duplicateReferral';
  }
  if (existingNumbers.length >= MAX_REFERRAL_COUNT) {
    return 'referralLimitReached';
  }
  return null;
}
