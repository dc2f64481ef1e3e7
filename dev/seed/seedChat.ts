import { getRoomId } from '../../domain/chat';
import { normalizeNickname } from '../../domain/nickname';
import {
  getCollection,
  getRoomCollection,
} from '../../functions/src/collections';
import type {
  ChatRoomDocument,
  MemberDocument,
  MessageDocument,
  ReferralDocument,
} from '../../functions/src/documents';
import { getHiddenBodyRef } from '../../functions/src/moderation/hiddenMessages';
import { getWritableUntil } from '../../functions/src/referrals/access';
import type { SeedContext } from './seedContext';
import { writeInBatches } from './writeInBatches';

export type MemberSeed = Pick<MemberDocument, 'userId' | 'nickname'>;
export type MessageSeed = Omit<MessageDocument, 'roomId'>;

type Room = ChatRoomDocument & Pick<MemberDocument, 'roomId' | 'writableUntil'>;

function requireRoom(referral: ReferralDocument): Room {
  const { status, facilityId, stayStart } = referral;
  const roomId = getRoomId(referral);
  const writableUntil = roomId && getWritableUntil([referral], roomId);
  if (!roomId || !writableUntil || !facilityId || !stayStart) {
    throw new Error(
      `referral has no room: status=${status}, facilityId=${facilityId}, stayStart=${stayStart}`,
    );
  }
  return { roomId, facilityId, stayStart, writableUntil };
}

/** Adds a member to the room of `referral`, whoever owns that referral. */
export async function seedMember(
  { firestore }: SeedContext,
  referral: ReferralDocument,
  { userId, nickname }: MemberSeed,
): Promise<void> {
  const { roomId, facilityId, stayStart, writableUntil } =
    requireRoom(referral);
  const roomRef = getCollection(firestore, 'chatRooms').doc(roomId);
  const memberRef = getRoomCollection(firestore, roomId, 'members').doc(userId);
  await roomRef.set({ facilityId, stayStart });
  await memberRef.set({
    roomId,
    userId,
    nickname,
    normalizedNickname: normalizeNickname(nickname),
    joinedAt: referral.createdAt,
    writableUntil,
  });
}

/** Stores a hidden message in its redacted form. Ids derive from the index in `messages`. */
export async function seedMessages(
  { firestore }: SeedContext,
  referral: ReferralDocument,
  messages: readonly MessageSeed[],
): Promise<void> {
  const { roomId } = requireRoom(referral);
  const collection = getRoomCollection(firestore, roomId, 'messages');
  await writeInBatches(firestore, messages, (batch, message, index) => {
    const { userId, body, hidden } = message;
    const messageRef = collection.doc(`seed-${index}`);
    batch.set(messageRef, { ...message, roomId, body: hidden ? '' : body });
    if (hidden) {
      const hiddenBodyRef = getHiddenBodyRef(firestore, roomId, messageRef.id);
      batch.set(hiddenBodyRef, { userId, body });
    }
  });
}
