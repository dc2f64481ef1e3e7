import * as z from 'zod';
import type { Referral } from './referral';
import { hasStay } from './stay';
import { hasVisibleCharacter } from './text';

export const MAX_RATING = 5;
export const MIN_REVIEW_LENGTH = 20;
export const MAX_REVIEW_LENGTH = 2000;

export const reviewContentSchema = z.object({
  rating: z
    .int('ratingRequired')
    .min(1, 'ratingRequired')
    .max(MAX_RATING, 'ratingRequired'),
  body: z
    .string('reviewTooShort')
    .trim()
    .refine(hasVisibleCharacter, 'reviewTooShort')
    .min(MIN_REVIEW_LENGTH, 'reviewTooShort')
    .max(MAX_REVIEW_LENGTH, 'reviewTooLong'),
});

export const reviewSchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  facilityName: z.string(),
  userId: z.string(),
  referralId: z.string(),
  nickname: z.string(),
  rating: z.int(),
  body: z.string(),
  /** `YYYY-MM`; null when the stay has no dates, as for some outpatients. */
  stayMonth: z.string().nullable(),
  isWrittenBeforeStay: z.boolean(),
  hidden: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Review = z.infer<typeof reviewSchema>;

export function canWriteReview(
  referral: Pick<Referral, 'status' | 'facilityId'>,
): boolean {
  return hasStay(referral) && referral.facilityId !== null;
}
