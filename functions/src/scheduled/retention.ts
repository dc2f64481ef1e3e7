import { Timestamp } from 'firebase-admin/firestore';
import moment from 'moment';
import { getCollection, queryByOwner } from '../collections';
import type { Dependencies } from '../dependencies';
import { iterateDocuments } from '../paging';
import { deleteReferralWithReadings } from '../referrals/deleteReferral';

const RETENTION_MONTHS = 24;

/**
 * Deletes the referrals of accounts not opened for `RETENTION_MONTHS` and returns their count.
 * `lastSeenAt` only increases, so a stored cursor excludes the accounts that earlier runs emptied.
 */
export async function deleteExpiredReferrals(
  { firestore, clock }: Dependencies,
  pageSize: number,
  isTimeBudgetExceeded: () => boolean,
): Promise<number> {
  const cursorRef = getCollection(firestore, 'maintenance').doc('retention');
  const cursor = (await cursorRef.get()).data();
  const cutoff = moment
    .utc(clock.getNow())
    .subtract(RETENTION_MONTHS, 'months');
  let minLastSeenAt = cursor?.minLastSeenAt ?? Timestamp.fromMillis(0);
  const expiredUsers = getCollection(firestore, 'users')
    .where('lastSeenAt', '>=', minLastSeenAt)
    .where('lastSeenAt', '<', cutoff.toDate())
    .orderBy('lastSeenAt');

  let deletedCount = 0;
  for await (const user of iterateDocuments(expiredUsers, pageSize)) {
    const { lastSeenAt } = user.data();
    if (isTimeBudgetExceeded()) {
      minLastSeenAt = lastSeenAt;
      break;
    }
    const referrals = await queryByOwner(firestore, 'referrals', user.id).get();
    for (const referral of referrals.docs) {
      await deleteReferralWithReadings(user.id, referral.ref);
    }
    deletedCount += referrals.size;
    minLastSeenAt = Timestamp.fromMillis(lastSeenAt.toMillis() + 1);
  }
  await cursorRef.set({ minLastSeenAt });
  return deletedCount;
}
