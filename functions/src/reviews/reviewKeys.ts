import type {
  Firestore,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { getReferralNumberKey } from '../../../domain/referralNumber';
import { createHashedId, getCollection, type Reference } from '../collections';
import type { ReviewKeyDocument } from '../documents';

/** The key depends on the number, not the referral id, so it holds across accounts and re-adding. */
export function getReviewKeyRef(
  firestore: Firestore,
  referralNumber: string,
  facilityId: string,
): Reference<ReviewKeyDocument> {
  const keyId = createHashedId(
    getReferralNumberKey(referralNumber),
    facilityId,
  );
  return getCollection(firestore, 'reviewKeys').doc(keyId);
}

export async function findReviewKey(
  firestore: Firestore,
  transaction: Transaction,
  reviewId: string,
): Promise<QueryDocumentSnapshot<ReviewKeyDocument> | undefined> {
  const { docs } = await transaction.get(
    getCollection(firestore, 'reviewKeys').where('reviewId', '==', reviewId),
  );
  return docs[0];
}
