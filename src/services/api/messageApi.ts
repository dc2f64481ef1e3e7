import {
  collection,
  type CollectionReference,
  doc,
  serverTimestamp,
} from 'firebase/firestore';
import { type Message, messageSchema } from '../../../domain/message';
import type { FirebaseClients } from './firebaseClients';
import { parseDocument, writeWithoutQueueing } from './firestoreAccess';

type MessageContent = Pick<Message, 'id' | 'roomId' | 'userId' | 'body'>;

export function getMessageCollection(
  { firestore }: FirebaseClients,
  roomId: string,
): CollectionReference {
  return collection(firestore, 'chatRooms', roomId, 'messages');
}

export function createMessageId(
  firebase: FirebaseClients,
  roomId: string,
): string {
  return doc(getMessageCollection(firebase, roomId)).id;
}

/** Idempotent per `message.id`. Resolves with the stored message, whose body may be that of an earlier attempt. */
export function sendMessage(
  firebase: FirebaseClients,
  message: MessageContent,
): Promise<MessageContent> {
  const { id, roomId, userId, body } = message;
  const messageRef = doc(getMessageCollection(firebase, roomId), id);
  return writeWithoutQueueing(firebase, async transaction => {
    const snapshot = await transaction.get(messageRef);
    if (snapshot.exists()) {
      return parseDocument(messageSchema, snapshot);
    }
    transaction.set(messageRef, {
      roomId,
      userId,
      body,
      createdAt: serverTimestamp(),
      hidden: false,
    });
    transaction.set(doc(firebase.firestore, 'rateLimits', userId), {
      lastMessageAt: serverTimestamp(),
      lastMessagePath: messageRef,
    });
    return message;
  });
}

/** Idempotent: it reads first, because the rules refuse the deletion of a missing message. */
export function deleteMessage(
  firebase: FirebaseClients,
  { id, roomId }: Message,
): Promise<void> {
  const messageRef = doc(getMessageCollection(firebase, roomId), id);
  return writeWithoutQueueing(firebase, async transaction => {
    const snapshot = await transaction.get(messageRef);
    if (snapshot.exists()) {
      transaction.delete(messageRef);
    }
  });
}
