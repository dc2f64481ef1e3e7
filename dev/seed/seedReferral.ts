import type { Reading } from '../../domain/reading';
import type { InsurerRecord } from '../../domain/referral';
import type { ReferralInput } from '../../domain/referralInput';
import { getCollection } from '../../functions/src/collections';
import type { ReferralDocument } from '../../functions/src/documents';
import { readOtherReferrals } from '../../functions/src/referrals/access';
import {
  createCheckedFields,
  storeStay,
} from '../../functions/src/referrals/checkResult';
import { putInsurerReferral } from '../insurer/controlClient';
import type { SeedContext } from './seedContext';
import { getCheckTimestamp } from './seedTime';
import { writeInBatches } from './writeInBatches';

export interface ReferralSeed extends ReferralInput {
  id: string;
  ownerId: string;
  /** The current state, which the fake insurer also reports. */
  record: InsurerRecord;
  /** Oldest first, at most one per date. */
  readings: readonly Reading[];
}

async function replaceReadings(
  { firestore }: SeedContext,
  { id: referralId, ownerId, readings }: ReferralSeed,
): Promise<void> {
  const collection = getCollection(firestore, 'readings');
  const { docs } = await collection.where('referralId', '==', referralId).get();
  await writeInBatches(firestore, docs, (batch, { ref }) => batch.delete(ref));
  await writeInBatches(firestore, readings, (batch, reading) =>
    batch.set(collection.doc(`${referralId}_${reading.readingDate}`), {
      ...reading,
      referralId,
      ownerId,
      takenAt: getCheckTimestamp(reading.readingDate),
    }),
  );
}

/** Stores a referral with its readings, its facility and its owner's access, and registers it with the fake insurer. */
export async function seedReferral(
  context: SeedContext,
  seed: ReferralSeed,
): Promise<ReferralDocument> {
  const { firestore, lastCheckDate } = context;
  const { id, ownerId, label, referralNumber, birthDate, record } = seed;
  const checkedAt = getCheckTimestamp(lastCheckDate);
  const firstCheckDate = seed.readings[0]?.readingDate ?? lastCheckDate;
  const referral: ReferralDocument = {
    ...createCheckedFields(record, checkedAt.toDate()),
    ownerId,
    label,
    referralNumber,
    birthDate,
    createdAt: getCheckTimestamp(firstCheckDate),
    lastAttemptAt: checkedAt,
  };

  await putInsurerReferral({ referralNumber, birthDate, record });
  await replaceReadings(context, seed);
  const referralRef = getCollection(firestore, 'referrals').doc(id);
  await firestore.runTransaction(async transaction => {
    const otherReferrals = await readOtherReferrals(
      transaction,
      ownerId,
      referralRef,
    );
    await storeStay(firestore, transaction, referral, otherReferrals);
    transaction.set(referralRef, referral);
  });
  return referral;
}
