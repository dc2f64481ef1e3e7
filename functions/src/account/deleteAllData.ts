import {
  Timestamp,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { getCollection, queryAcrossRooms, queryByOwner } from '../collections';
import type { Dependencies } from '../dependencies';
import { deleteDocuments } from '../paging';
import { deleteAuthUser, markAuthUserForDeletion } from './authUser';

/** Hidden bodies and reports come last: others can create them for as long as their target exists. */
function createDeletionQueries(firestore: Firestore, userId: string): Query[] {
  return [
    queryAcrossRooms(firestore, 'members', userId),
    queryByOwner(firestore, 'readings', userId),
    queryByOwner(firestore, 'referrals', userId),
    queryAcrossRooms(firestore, 'messages', userId),
    getCollection(firestore, 'reviews').where('userId', '==', userId),
    getCollection(firestore, 'reviewKeys').where('userId', '==', userId),
    getCollection(firestore, 'hiddenMessageBodies').where(
      'userId',
      '==',
      userId,
    ),
    getCollection(firestore, 'reports').where('reporterId', '==', userId),
    getCollection(firestore, 'reports').where('targetAuthorId', '==', userId),
  ];
}

/** Every step is idempotent, so a repeated call completes an interrupted one. */
export async function deleteAllData(
  { firestore, auth, clock }: Dependencies,
  userId: string,
): Promise<void> {
  const userRef = getCollection(firestore, 'users').doc(userId);
  await firestore.runTransaction(async transaction => {
    const userSnapshot = await transaction.get(userRef);
    if (userSnapshot.exists) {
      transaction.update(userRef, {
        deletionStartedAt: Timestamp.fromDate(clock.getNow()),
      });
    }
  });

  for (const query of createDeletionQueries(firestore, userId)) {
    await deleteDocuments(query);
  }
  await getCollection(firestore, 'rateLimits').doc(userId).delete();

  // Keeps createAccount refusing once deletionStartedAt is removed with the user document.
  await markAuthUserForDeletion(auth, userId);
  await userRef.delete();
  await deleteAuthUser(auth, userId);
}
