import { randomUUID } from 'node:crypto';
import {
  doc,
  type DocumentData,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import type { Member } from './fixtures';
import { getFirestoreForUser } from './rulesEnvironment';

type Sender = Member & { messageId?: string };

/** Returns the references and the data of a valid send. */
export function createMessageWrites({
  userId,
  roomId,
  messageId = randomUUID(),
}: Sender) {
  const firestore = getFirestoreForUser(userId);
  const messageRef = doc(
    firestore,
    `chatRooms/${roomId}/messages/${messageId}`,
  );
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
  sender: Sender,
  messageOverrides: DocumentData = {},
  rateLimitOverrides: DocumentData = {},
) {
  const { firestore, messageRef, message, rateLimitRef, rateLimit } =
    createMessageWrites(sender);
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
