import { Timestamp } from 'firebase-admin/firestore';
import { updateReviewRequestSchema } from '../../../domain/callableApi';
import { assertNotBanned, readWithActiveUser } from '../account/activeUser';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { parseRequest, RefusalError } from '../refusals';
import { findReviewKey, isBeforeStay } from './reviewKeys';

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
    const now = clock.getNow();
    transaction.update(reviewRef, {
      rating,
      body,
      isWrittenBeforeStay: isBeforeStay(key?.data().stayStart ?? null, now),
      updatedAt: Timestamp.fromDate(now),
    });
  });
}
