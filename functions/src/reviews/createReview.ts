import { Timestamp } from 'firebase-admin/firestore';
import { createReviewRequestSchema } from '../../../domain/callableApi';
import { canWriteReview } from '../../../domain/review';
import { assertNotBanned } from '../account/activeUser';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { readOwnReferral } from '../referrals/ownReferral';
import { parseRequest, RefusalError } from '../refusals';
import { getReviewKeyRef } from './reviewKeys';
import { createStayFields } from './stayFields';

export async function createReview(
  { firestore, clock }: Dependencies,
  userId: string,
  data: unknown,
): Promise<{ reviewId: string }> {
  const request = parseRequest(createReviewRequestSchema, data);
  const referralRef = getCollection(firestore, 'referrals').doc(
    request.referralId,
  );
  const reviewRef = getCollection(firestore, 'reviews').doc();

  await firestore.runTransaction(async transaction => {
    const { user, referral } = await readOwnReferral(
      transaction,
      userId,
      referralRef,
    );
    assertNotBanned(user);
    const { referralNumber, facilityId, facilityName, stayStart } = referral;
    if (
      !canWriteReview(referral) ||
      facilityId === null ||
      facilityName === null
    ) {
      throw new RefusalError('notAssigned');
    }

    const keyRef = getReviewKeyRef(firestore, referralNumber, facilityId);
    const key = (await transaction.get(keyRef)).data();
    const isReplacingHiddenReview = key?.reviewId === null;
    if (key !== undefined && !isReplacingHiddenReview) {
      throw new RefusalError('duplicateReview');
    }

    const now = clock.getNow();
    transaction.set(keyRef, { userId, reviewId: reviewRef.id, stayStart });
    transaction.create(reviewRef, {
      ...request,
      userId,
      facilityId,
      facilityName,
      ...createStayFields(stayStart, now),
      hidden: isReplacingHiddenReview,
      createdAt: Timestamp.fromDate(now),
      updatedAt: Timestamp.fromDate(now),
    });
  });
  return { reviewId: reviewRef.id };
}
