import { Timestamp } from 'firebase-admin/firestore';
import type { InsurerRecord, Referral } from '../../../domain/referral';
import {
  createReferralInputSchema,
  findAddRefusal,
  type ReferralInput,
} from '../../../domain/referralInput';
import { readActiveUser } from '../account/activeUser';
import { getCollection, queryByOwner } from '../collections';
import type { Dependencies } from '../dependencies';
import type { ReferralDocument } from '../documents';
import { parseRequest, RefusalError } from '../refusals';
import { getWarsawDate } from '../warsawTime';
import { readOtherReferrals } from './access';
import { createCheckedFields, storeReading, storeStay } from './checkResult';
import { createLookupRefusal, runLookup } from './lookup';
import { serializeReferral } from './ownReferral';

const MAX_DAILY_LOOKUP_COUNT = 50;

function assertCanAdd(
  referrals: readonly ReferralDocument[],
  referralNumber: string,
): void {
  const reason = findAddRefusal(
    referrals.map(referral => referral.referralNumber),
    referralNumber,
  );
  if (reason !== null) {
    throw new RefusalError(reason);
  }
}

/** Counts one lookup against the daily quota, unless the add is already known to fail. */
function reserveLookup(
  { firestore, clock }: Dependencies,
  userId: string,
  referralNumber: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    // storeReferral repeats this query under a lock. Outside the transaction it runs in parallel with the user read.
    const [{ lookupQuota }, { docs }] = await Promise.all([
      readActiveUser(firestore, transaction, userId),
      queryByOwner(firestore, 'referrals', userId).get(),
    ]);
    assertCanAdd(
      docs.map(snapshot => snapshot.data()),
      referralNumber,
    );

    const now = clock.getNow();
    const today = getWarsawDate(now);
    const lookupCount = lookupQuota?.date === today ? lookupQuota.count : 0;
    if (lookupCount >= MAX_DAILY_LOOKUP_COUNT) {
      throw new RefusalError('quotaExceeded');
    }
    transaction.update(getCollection(firestore, 'users').doc(userId), {
      lookupQuota: { date: today, count: lookupCount + 1 },
      // Keeps every account that has a referral ahead of the retention cursor.
      lastSeenAt: Timestamp.fromDate(now),
    });
  });
}

function storeReferral(
  { firestore, clock }: Dependencies,
  userId: string,
  input: ReferralInput,
  record: InsurerRecord,
): Promise<Referral> {
  const referralRef = getCollection(firestore, 'referrals').doc();
  return firestore.runTransaction(async transaction => {
    await readActiveUser(firestore, transaction, userId);
    const otherReferrals = await readOtherReferrals(
      transaction,
      userId,
      referralRef,
    );
    assertCanAdd(otherReferrals, input.referralNumber);

    const checkedFields = createCheckedFields(record, clock.getNow());
    const referral = {
      ...input,
      ...checkedFields,
      ownerId: userId,
      createdAt: checkedFields.lastCheckedAt,
      lastAttemptAt: checkedFields.lastCheckedAt,
    };
    if (referral.facilityId !== null) {
      await storeStay(firestore, transaction, referral, otherReferrals);
    }
    storeReading(transaction, referralRef, referral);
    transaction.create(referralRef, referral);
    return serializeReferral(referralRef.id, referral);
  });
}

export async function addReferral(
  dependencies: Dependencies,
  userId: string,
  data: unknown,
): Promise<{ referral: Referral }> {
  const today = getWarsawDate(dependencies.clock.getNow());
  const input = parseRequest(createReferralInputSchema(today), data);

  await reserveLookup(dependencies, userId, input.referralNumber);
  const result = await runLookup(dependencies, input);
  if (result.error !== null) {
    throw createLookupRefusal(result.error);
  }
  return {
    referral: await storeReferral(dependencies, userId, input, result.record),
  };
}
