import { Timestamp } from 'firebase-admin/firestore';
import { updateReviewRequestSchema } from '../../../domain/callableApi';
import { assertNotBanned, readWithActiveUser } from '../account/activeUser';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { parseRequest, RefusalError } from '../refusals';
import { findReviewKey } from './reviewKeys';
import { createStayFields } from './stayFields';

export async function updateReview(
  { firestore, clock }: Dependencies,
  userId: string,
  data: unknown,
): Promise<void> {
  const { reviewId, rating, body } = parseRequest(
    updateReviewRequestSchema,
    data,
  );
  const reviewRef = getCollection(firestore, 'reviews').doc(reviewId);

  await firestore.runTransaction(async transaction => {
    const [user, review] = await readWithActiveUser(
      transaction,
      userId,
      reviewRef,
    );
    if (review?.userId !== userId) {
      throw new RefusalError('documentNotFound');
    }
    assertNotBanned(user);

    const key = await findReviewKey(firestore, transaction, reviewId);
    const referralRef = getCollection(firestore, 'referrals').doc(
      review.referralId,
    );
    const referral = (await transaction.get(referralRef)).data();
    const currentStayStart =
      referral?.facilityId === review.facilityId ? referral.stayStart : null;
    // The key holds the last known date for when the referral is deleted or reassigned.
    const stayStart = currentStayStart ?? key?.data().stayStart ?? null;
    if (key !== undefined) {
      transaction.update(key.ref, { stayStart });
    }

    const now = clock.getNow();
    transaction.update(reviewRef, {
      rating,
      body,
      ...createStayFields(stayStart, now),
      updatedAt: Timestamp.fromDate(now),
    });
  });
}
