import { deleteReviewRequestSchema } from '../../../domain/callableApi';
import { readWithActiveUser } from '../account/activeUser';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { parseRequest, RefusalError } from '../refusals';
import { findReviewKey } from './reviewKeys';

export async function deleteReview(
  { firestore }: Dependencies,
  userId: string,
  data: unknown,
): Promise<void> {
  const { reviewId } = parseRequest(deleteReviewRequestSchema, data);
  const reviewRef = getCollection(firestore, 'reviews').doc(reviewId);

  await firestore.runTransaction(async transaction => {
    const [, review] = await readWithActiveUser(transaction, userId, reviewRef);
    if (review === undefined) {
      return;
    }
    if (review.userId !== userId) {
      throw new RefusalError('documentNotFound');
    }

    const key = await findReviewKey(firestore, transaction, reviewId);
    transaction.delete(reviewRef);
    if (key === undefined) {
      return;
    }
    if (review.hidden) {
      // The key outlives a hidden review, so that writing again does not undo the moderation.
      transaction.update(key.ref, { reviewId: null });
    } else {
      transaction.delete(key.ref);
    }
  });
}
