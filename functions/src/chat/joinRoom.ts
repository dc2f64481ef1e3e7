import { Timestamp } from 'firebase-admin/firestore';
import { joinRoomRequestSchema } from '../../../domain/callableApi';
import { getRoomId } from '../../../domain/chat';
import { normalizeNickname } from '../../../domain/nickname';
import { assertNotBanned } from '../account/activeUser';
import { touchUser } from '../account/userLock';
import { getCollection, getRoomCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { getWritableUntil, readOtherReferrals } from '../referrals/access';
import { readOwnReferral } from '../referrals/ownReferral';
import { parseRequest, RefusalError } from '../refusals';

/** Idempotent: a user who is already a member keeps the first nickname. */
export async function joinRoom(
  { firestore, clock }: Dependencies,
  userId: string,
  data: unknown,
): Promise<{ roomId: string }> {
  const { referralId, nickname } = parseRequest(joinRoomRequestSchema, data);
  const referralRef = getCollection(firestore, 'referrals').doc(referralId);
  const normalizedNickname = normalizeNickname(nickname);

  return firestore.runTransaction(async transaction => {
    const { user, referral } = await readOwnReferral(
      transaction,
      userId,
      referralRef,
    );
    assertNotBanned(user);
    const { facilityId, stayStart } = referral;
    const roomId = getRoomId(referral);
    if (roomId === null || facilityId === null || stayStart === null) {
      throw new RefusalError('notAssigned');
    }

    const members = getRoomCollection(firestore, roomId, 'members');
    const membership = await transaction.get(members.doc(userId));
    if (membership.exists) {
      return { roomId };
    }

    const now = clock.getNow();
    const otherReferrals = await readOtherReferrals(
      transaction,
      userId,
      referralRef,
    );
    const writableUntil = getWritableUntil(
      [...otherReferrals, referral],
      roomId,
    );
    if (writableUntil === null || writableUntil.toDate() <= now) {
      throw new RefusalError('roomReadOnly');
    }

    const duplicates = await transaction.get(
      members.where('normalizedNickname', '==', normalizedNickname),
    );
    if (!duplicates.empty) {
      throw new RefusalError('duplicateNickname');
    }

    touchUser(firestore, transaction, userId, now);
    transaction.set(getCollection(firestore, 'chatRooms').doc(roomId), {
      facilityId,
      stayStart,
    });
    transaction.create(membership.ref, {
      roomId,
      userId,
      nickname,
      normalizedNickname,
      joinedAt: Timestamp.fromDate(now),
      writableUntil,
    });
    return { roomId };
  });
}
