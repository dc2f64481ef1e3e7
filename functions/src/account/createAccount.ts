import { Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { RefusalError } from '../refusals';
import { requireActiveUser } from './activeUser';
import { isAuthUserActive } from './authUser';

export async function createAccount(
  { firestore, auth, clock }: Dependencies,
  userId: string,
): Promise<void> {
  const userRef = getCollection(firestore, 'users').doc(userId);
  await firestore.runTransaction(async transaction => {
    const userSnapshot = await transaction.get(userRef);
    // Auth is read second, so that a document removed by a concurrent deleteAllData is not created again.
    if (!(await isAuthUserActive(auth, userId))) {
      throw new RefusalError('accountNotFound');
    }
    if (userSnapshot.exists) {
      requireActiveUser(userSnapshot.data());
      return;
    }
    const now = Timestamp.fromDate(clock.getNow());
    transaction.create(userRef, {
      createdAt: now,
      banned: false,
      autoCheck: true,
      lastSeenAt: now,
      facilityIds: [],
      lookupQuota: null,
      deletionStartedAt: null,
    });
  });
}
