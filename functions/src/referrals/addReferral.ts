import type { Firestore } from 'firebase-admin/firestore';
import type { InsurerRecord, Referral } from '../../../domain/referral';
import {
  createReferralInputSchema,
  findAddRefusal,
  type ReferralInput,
} from '../../../domain/referralInput';
import { readActiveUser } from '../account/activeUser';
import { touchUser } from '../account/userLock';
import { getCollection, queryByOwner } from '../collections';
import type { Dependencies } from '../dependencies';
import { parseRequest, RefusalError } from '../refusals';
import { getWarsawDate } from '../warsawTime';
import { readOtherReferrals } from './access';
import { createCheckedFields, storeReading, storeStay } from './checkResult';
import { createLookupRefusal, runLookup } from './lookup';
import { serializeReferral } from './ownReferral';

const MAX_DAILY_LOOKUP_COUNT = 50;
// Concurrent adds by one user all write the user document, and can exhaust the default of 5 attempts.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

async function assertCanAdd(
  firestore: Firestore,
  userId: string,
  referralNumber: string,
): Promise<void> {
  const { docs } = await queryByOwner(firestore, 'referrals', userId).get();
  const existingNumbers = docs.map(snapshot => snapshot.data().referralNumber);
  const reason = findAddRefusal(existingNumbers, referralNumber);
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
    const [{ lookupQuota }] = await Promise.all([
      readActiveUser(firestore, transaction, userId),
      assertCanAdd(firestore, userId, referralNumber),
    ]);
    const today = getWarsawDate(clock.getNow());
    const lookupCount = lookupQuota?.date === today ? lookupQuota.count : 0;
    if (lookupCount >= MAX_DAILY_LOOKUP_COUNT) {
      throw new RefusalError('quotaExceeded');
    }
    transaction.update(getCollection(firestore, 'users').doc(userId), {
      lookupQuota: { date: today, count: lookupCount + 1 },
    });
  }, TRANSACTION_OPTIONS);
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
    // Runs after the user read: from then on, touchUser keeps a concurrent add from committing.
    await assertCanAdd(firestore, userId, input.referralNumber);

    const now = clock.getNow();
    const checkedFields = createCheckedFields(record, now);
    const referral = {
      ...input,
      ...checkedFields,
      ownerId: userId,
      createdAt: checkedFields.lastCheckedAt,
      lastAttemptAt: checkedFields.lastCheckedAt,
    };
    if (referral.facilityId !== null) {
      const otherReferrals = await readOtherReferrals(
        transaction,
        userId,
        referralRef,
      );
      await storeStay(firestore, transaction, referral, otherReferrals);
    }
    touchUser(firestore, transaction, userId, now);
    storeReading(transaction, referralRef, referral);
    transaction.create(referralRef, referral);
    return serializeReferral(referralRef.id, referral);
  }, TRANSACTION_OPTIONS);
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
