import {
  collection,
  doc,
  type DocumentData,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import type { Member } from './fixtures';
import { getFirestoreForUser } from './rulesEnvironment';

/** Returns the references and the data of a valid send. */
export function createMessageWrites({ userId, roomId }: Member) {
  const firestore = getFirestoreForUser(userId);
  const messageRef = doc(collection(firestore, `chatRooms/${roomId}/messages`));
  return {
    firestore,
    messageRef,
    message: {
      roomId,
      userId,
      body: 'Dzień dobry',
      createdAt: serverTimestamp(),
      hidden: false,
    },
    rateLimitRef: doc(firestore, 'rateLimits', userId),
    rateLimit: {
      lastMessageAt: serverTimestamp(),
      lastMessagePath: messageRef,
    },
  };
}

export function sendMessage(
  member: Member,
  messageOverrides: DocumentData = {},
  rateLimitOverrides: DocumentData = {},
) {
  const { firestore, messageRef, message, rateLimitRef, rateLimit } =
    createMessageWrites(member);
  return runTransaction(
    firestore,
    async transaction => {
      await transaction.get(messageRef);
      transaction.set(messageRef, { ...message, ...messageOverrides });
      transaction.set(rateLimitRef, { ...rateLimit, ...rateLimitOverrides });
    },
    { maxAttempts: 1 },
  );
}
