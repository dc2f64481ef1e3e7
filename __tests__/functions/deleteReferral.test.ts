import {
  addReferral,
  deleteReferral,
  recheckReferral,
} from './support/actions';
import {
  backend,
  failBatchCommit,
  getLookupCount,
  runBeforeBatchCommit,
  setUpBackend,
} from './support/backend';
import { findPathsContaining, readCollection } from './support/database';
import { ASSIGNED_RECORD, QUEUED_RECORD } from './support/records';

setUpBackend();

async function addReferralWithReadings(readingCount) {
  const referral = await addReferral();
  const batch = backend.firestore.batch();
  for (let index = 1; index < readingCount; index++) {
    batch.create(backend.firestore.collection('readings').doc(), {
      referralId: referral.id,
      ownerId: referral.ownerId,
    });
  }
  await batch.commit();
  return referral;
}

it('deletes a referral with 2,000 readings and keeps the other referral', async () => {
  const referral = await addReferralWithReadings(2000);
  const otherReferral = await addReferral(QUEUED_RECORD, referral.ownerId);

  await deleteReferral(referral);

  expect(await readCollection('referrals')).toMatchObject([
    { referralNumber: otherReferral.referralNumber },
  ]);
  expect(await readCollection('readings')).toMatchObject([
    { referralId: otherReferral.id },
  ]);
});

it('succeeds when repeated', async () => {
  const referral = await addReferral();
  await deleteReferral(referral);

  await expect(deleteReferral(referral)).resolves.toBeNull();
});

it('completes when repeated after an interruption', async () => {
  const referral = await addReferralWithReadings(600);
  failBatchCommit(1);
  await expect(deleteReferral(referral)).rejects.toThrow(
    'Injected commit failure',
  );
  expect(await readCollection('referrals')).toHaveLength(1);

  await deleteReferral(referral);

  expect(await findPathsContaining(referral.id)).toEqual([]);
});

it('deletes a reading that a check stores during the deletion', async () => {
  const referral = await addReferral();
  runBeforeBatchCommit(0, () => recheckReferral(referral, ASSIGNED_RECORD));

  await deleteReferral(referral);

  expect(getLookupCount()).toBe(2);
  expect(await findPathsContaining(referral.id)).toEqual([]);
});
