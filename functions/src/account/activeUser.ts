import type {
  DocumentData,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getCollection, type Reference } from '../collections';
import type { UserDocument } from '../documents';
import { RefusalError } from '../refusals';

export function requireActiveUser(
  user: UserDocument | undefined,
): UserDocument {
  if (user === undefined || user.deletionStartedAt) {
    throw new RefusalError('accountNotFound');
  }
  return user;
}

export function assertNotBanned(user: UserDocument): void {
  if (user.banned) {
    throw new RefusalError('banned');
  }
}

/** Every transaction that stores a user's data reads the user first, so none commits after `deletionStartedAt`. */
export async function readActiveUser(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<UserDocument> {
  const snapshot = await transaction.get(
    getCollection(firestore, 'users').doc(userId),
  );
  return requireActiveUser(snapshot.data());
}

/** Like `readActiveUser`, and reads `documentRef` in the same round trip. */
export async function readWithActiveUser<T extends DocumentData>(
  transaction: Transaction,
  userId: string,
  documentRef: Reference<T>,
): Promise<[UserDocument, T | undefined]> {
  const userRef = getCollection(documentRef.firestore, 'users').doc(userId);
  // The signature of getAll has one type parameter for all of its references.
  const snapshots = await transaction.getAll<DocumentData, DocumentData>(
    userRef,
    documentRef,
  );
  const [user, document] = snapshots.map(snapshot => snapshot.data()) as [
    UserDocument?,
    T?,
  ];
  return [requireActiveUser(user), document];
}
