import type { Firestore } from 'firebase-admin/firestore';
import {
  getCollection,
  getRoomCollection,
  type Reference,
} from '../collections';
import type { HiddenMessageBodyDocument } from '../documents';

/** Clients choose message ids, so `messageId` is unique only within `roomId`. */
export function getHiddenBodyRef(
  firestore: Firestore,
  roomId: string,
  messageId: string,
): Reference<HiddenMessageBodyDocument> {
  return getCollection(firestore, 'hiddenMessageBodies').doc(
    `${roomId}_${messageId}`,
  );
}

/**
 * Moves the body of a hidden message to `hiddenMessageBodies`, and back when `hidden` is cleared.
 * Reads the current document, because trigger events can repeat and arrive out of order.
 */
export function syncMessageBody(
  firestore: Firestore,
  roomId: string,
  messageId: string,
): Promise<void> {
  const messageRef = getRoomCollection(firestore, roomId, 'messages').doc(
    messageId,
  );
  const hiddenBodyRef = getHiddenBodyRef(firestore, roomId, messageId);

  return firestore.runTransaction(async transaction => {
    const message = (await transaction.get(messageRef)).data();
    if (message === undefined) {
      return;
    }
    const { userId, body, hidden } = message;
    const hiddenBody = (await transaction.get(hiddenBodyRef)).data();
    if (hidden && body !== '') {
      transaction.set(hiddenBodyRef, { userId, body });
      transaction.update(messageRef, { body: '' });
    } else if (!hidden && body === '' && hiddenBody !== undefined) {
      transaction.update(messageRef, { body: hiddenBody.body });
      transaction.delete(hiddenBodyRef);
    }
  });
}
