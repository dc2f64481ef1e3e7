import type { CalendarDate } from '../../domain/calendarDate';
import { getCollection } from '../../functions/src/collections';
import type {
  ReferralDocument,
  ReviewDocument,
} from '../../functions/src/documents';
import { createStayFields } from '../../functions/src/reviews/stayFields';
import type { SeedContext } from './seedContext';
import { writeInBatches } from './writeInBatches';

export interface ReviewSeed extends Pick<
  ReviewDocument,
  'userId' | 'referralId' | 'nickname' | 'rating' | 'body' | 'createdAt'
> {
  stayStart: CalendarDate;
}

/** Stores reviews of the facility that a referral names, without review keys. Ids derive from the index in `reviews`. */
export async function seedReviews(
  { firestore }: SeedContext,
  { facilityId, facilityName }: ReferralDocument,
  reviews: readonly ReviewSeed[],
): Promise<void> {
  if (facilityId === null || facilityName === null) {
    throw new Error(
      `referral has no facility: facilityId=${facilityId}, facilityName=${facilityName}`,
    );
  }
  const collection = getCollection(firestore, 'reviews');
  await writeInBatches(firestore, reviews, (batch, review, index) => {
    const { stayStart, ...fields } = review;
    batch.set(collection.doc(`${facilityId}_seed-${index}`), {
      ...fields,
      facilityId,
      facilityName,
      ...createStayFields(stayStart, review.createdAt.toDate()),
      hidden: false,
      updatedAt: review.createdAt,
    });
  });
}
