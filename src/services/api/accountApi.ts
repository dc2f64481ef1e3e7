import { signInAnonymously, signOut } from 'firebase/auth';
import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import * as z from 'zod';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { parseDocument, writeWithoutQueueing } from './firestoreAccess';
import { rejectOnTimeout } from './timeout';

const DELETION_TIMEOUT_MS = 120 * 1000;

export const userSchema = z.object({
  banned: z.boolean(),
  autoCheck: z.boolean(),
  lastSeenAt: z.iso.datetime(),
  deletionStartedAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** Signs in, unless a sign-in is already stored, and resolves with the user id. */
export async function createAccount(
  firebase: FirebaseClients,
): Promise<string> {
  const storedUserId = await getSignedInUserId(firebase);
  const userId =
    storedUserId ??
    (await rejectOnTimeout(signInAnonymously(firebase.auth))).user.uid;
  await rejectOnTimeout(callFunction(firebase, 'createAccount', null));
  return userId;
}

export async function getSignedInUserId({
  auth,
}: FirebaseClients): Promise<string | null> {
  await rejectOnTimeout(auth.authStateReady());
  return auth.currentUser?.uid ?? null;
}

export async function fetchUser(
  firebase: FirebaseClients,
  userId: string,
): Promise<User | null> {
  const snapshot = await rejectOnTimeout(
    getDocFromServer(doc(firebase.firestore, 'users', userId)),
  );
  return snapshot.exists() ? parseDocument(userSchema, snapshot) : null;
}

export function updateAutoCheck(
  firebase: FirebaseClients,
  userId: string,
  autoCheck: boolean,
): Promise<void> {
  return writeWithoutQueueing(firebase, async transaction => {
    transaction.update(doc(firebase.firestore, 'users', userId), { autoCheck });
  });
}

export function updateLastSeenAt(
  firebase: FirebaseClients,
  userId: string,
): Promise<void> {
  return writeWithoutQueueing(firebase, async transaction => {
    transaction.update(doc(firebase.firestore, 'users', userId), {
      lastSeenAt: serverTimestamp(),
    });
  });
}

/** Deletes the user's data on the server and signs out. Safe to repeat. */
export async function deleteAllData(firebase: FirebaseClients): Promise<void> {
  try {
    await callFunction(firebase, 'deleteAllData', null, DELETION_TIMEOUT_MS);
  } catch (error) {
    // The SDK signs a deleted user out, and the server deletes the Auth user last.
    const isAlreadyDeleted = (await getSignedInUserId(firebase)) === null;
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
  await signOut(firebase.auth);
}
