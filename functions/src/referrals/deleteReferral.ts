import { referralIdRequestSchema } from '../../../domain/callableApi';
import { readWithActiveUser } from '../account/activeUser';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { deleteDocuments } from '../paging';
import { parseRequest, RefusalError } from '../refusals';
import { readOtherReferrals, updateAccess } from './access';
import type { ReferralReference } from './ownReferral';

/** Deletes the referral last, so an interruption leaves no reading without its referral. */
export async function deleteReferralWithReadings(
  ownerId: string,
  referralRef: ReferralReference,
): Promise<void> {
  const { firestore } = referralRef;
  const readingsQuery = getCollection(firestore, 'readings').where(
    'referralId',
    '==',
    referralRef.id,
  );
  await deleteDocuments(readingsQuery);

  await firestore.runTransaction(async transaction => {
    // Excludes a concurrent add or join; see lockUserDocuments.
    await transaction.get(getCollection(firestore, 'users').doc(ownerId));
    const otherReferrals = await readOtherReferrals(
      transaction,
      ownerId,
      referralRef,
    );
    // A concurrent check may have stored a reading since the batches above.
    const remainingReadings = await transaction.get(readingsQuery);
    await updateAccess(firestore, transaction, ownerId, otherReferrals);
    remainingReadings.forEach(reading => transaction.delete(reading.ref));
    transaction.delete(referralRef);
  });
}

export async function deleteReferral(
  { firestore }: Dependencies,
  userId: string,
  data: unknown,
): Promise<void> {
  const { referralId } = parseRequest(referralIdRequestSchema, data);
  const referralRef = getCollection(firestore, 'referrals').doc(referralId);

  const [, referral] = await firestore.runTransaction(
    transaction => readWithActiveUser(transaction, userId, referralRef),
    { readOnly: true },
  );
  if (referral === undefined) {
    return;
  }
  if (referral.ownerId !== userId) {
    throw new RefusalError('documentNotFound');
  }
  await deleteReferralWithReadings(userId, referralRef);
}
