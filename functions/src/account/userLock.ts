import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { getCollection } from '../collections';

/**
 * Writes the user document, which serialises `transaction` with every other transaction that has read it.
 * Required when creating a referral or a membership. Also moves the account ahead of the retention cursor.
 */
export function touchUser(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  now: Date,
): void {
  transaction.update(getCollection(firestore, 'users').doc(userId), {
    lastSeenAt: Timestamp.fromDate(now),
  });
}

/**
 * Reads and locks one user's referrals or memberships, without a range lock that could block other users.
 * `transaction` must have read the user document, so that `touchUser` excludes new results of `query`.
 */
export async function lockUserDocuments<T>(
  transaction: Transaction,
  query: Query<T>,
): Promise<{ ref: DocumentReference<T>; data: T }[]> {
  const { docs } = await query.get();
  const snapshots = await Promise.all(
    docs.map(({ ref }) => transaction.get(ref)),
  );
  return snapshots.flatMap(snapshot => {
    const data = snapshot.data();
    return data === undefined ? [] : { ref: snapshot.ref, data };
  });
}
