import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { addDays } from '../../../domain/calendarDate';
import { getLastWritableDate, getRoomId } from '../../../domain/chat';
import { lockUserDocuments } from '../account/userLock';
import { getCollection, queryAcrossRooms, queryByOwner } from '../collections';
import type { ReferralDocument } from '../documents';
import { getWarsawInstant } from '../warsawTime';
import type { ReferralReference } from './ownReferral';

export function hasAccessChanged(
  previous: ReferralDocument,
  current: ReferralDocument,
): boolean {
  return (
    previous.facilityId !== current.facilityId ||
    previous.stayEnd !== current.stayEnd ||
    getRoomId(previous) !== getRoomId(current)
  );
}

/** Returns the referrals of `ownerId` except `referralRef`. */
export async function readOtherReferrals(
  transaction: Transaction,
  ownerId: string,
  referralRef: ReferralReference,
): Promise<ReferralDocument[]> {
  const referrals = await lockUserDocuments(
    transaction,
    queryByOwner(referralRef.firestore, 'referrals', ownerId),
  );
  return referrals
    .filter(({ ref }) => ref.id !== referralRef.id)
    .map(({ data }) => data);
}

/** Returns the latest posting deadline that `referrals` give in `roomId`, or null when none gives access. */
export function getWritableUntil(
  referrals: readonly ReferralDocument[],
  roomId: string,
): Timestamp | null {
  const deadlinesMs = referrals.flatMap(referral => {
    if (referral.stayStart === null || getRoomId(referral) !== roomId) {
      return [];
    }
    const lastDate = getLastWritableDate(referral.stayStart, referral.stayEnd);
    return getWarsawInstant(addDays(lastDate, 1), 0).getTime();
  });
  return deadlinesMs.length === 0
    ? null
    : Timestamp.fromMillis(Math.max(...deadlinesMs));
}

/**
 * Derives `facilityIds` and the memberships of `userId` from `referrals`, which are all that the user has once
 * `transaction` commits. It reads, so it must precede the transaction's other writes.
 */
export async function updateAccess(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  referrals: readonly ReferralDocument[],
): Promise<void> {
  const memberships = await lockUserDocuments(
    transaction,
    queryAcrossRooms(firestore, 'members', userId),
  );
  for (const membership of memberships) {
    const writableUntil = getWritableUntil(referrals, membership.data.roomId);
    if (writableUntil === null) {
      transaction.delete(membership.ref);
    } else {
      transaction.update(membership.ref, { writableUntil });
    }
  }
  const facilityIds = new Set(
    referrals.flatMap(referral => referral.facilityId ?? []),
  );
  transaction.update(getCollection(firestore, 'users').doc(userId), {
    facilityIds: [...facilityIds].sort(),
  });
}
