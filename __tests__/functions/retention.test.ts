import { addMember, addReferral, createReview } from './support/actions';
import {
  advanceTime,
  backend,
  failBatchCommit,
  runBeforeBatchCommit,
  runScheduledChecks,
  setTime,
  setUpBackend,
} from './support/backend';
import {
  findPathsContaining,
  readCollection,
  updateDocument,
} from './support/database';
import { QUEUED_RECORD, ROOM_ID } from './support/records';

setUpBackend();

const AFTER_24_MONTHS = '2028-03-10T09:30:00Z';
const REJECTED_RECORD = {
  ...QUEUED_RECORD,
  status: 'rejected',
  queuePosition: null,
};

it.each([QUEUED_RECORD, REJECTED_RECORD])(
  'deletes a $status referral of an account unused for 24 months',
  async record => {
    const referral = await addReferral(record);
    setTime(AFTER_24_MONTHS);

    const summary = await runScheduledChecks();

    expect(summary).toMatchObject({ expired: 1, checked: 0 });
    expect(await findPathsContaining(referral.id)).toEqual([]);
  },
);

it('ends memberships, and keeps the account and its reviews', async () => {
  await createReview(await addMember());
  setTime(AFTER_24_MONTHS);

  await runScheduledChecks();

  expect(await readCollection(`chatRooms/${ROOM_ID}/members`)).toEqual([]);
  expect(await readCollection('users')).toMatchObject([{ facilityIds: [] }]);
  expect(await readCollection('reviews')).toHaveLength(1);
});

it('counts the 24 months from lastSeenAt', async () => {
  await addReferral(REJECTED_RECORD);
  const { ownerId } = await addReferral(REJECTED_RECORD);
  await updateDocument(`users/${ownerId}`, {
    lastSeenAt: new Date('2026-03-11T09:00:00Z'),
  });

  setTime(AFTER_24_MONTHS);
  await runScheduledChecks();
  expect(await readCollection('referrals')).toMatchObject([{ ownerId }]);

  setTime('2028-03-11T09:30:00Z');
  await runScheduledChecks();
  expect(await readCollection('referrals')).toEqual([]);
});

it('does not scan an emptied account again', async () => {
  const { ownerId } = await addReferral();
  setTime(AFTER_24_MONTHS);
  await runScheduledChecks();
  // Only a second scan of the account could find this sentinel.
  await backend.firestore.doc('referrals/sentinel').set({ ownerId });

  expect(await runScheduledChecks()).toMatchObject({ expired: 0 });
});

it('applies again to an emptied account that adds a referral', async () => {
  const { ownerId } = await addReferral();
  setTime(AFTER_24_MONTHS);
  await runScheduledChecks();
  await addReferral(REJECTED_RECORD, ownerId);
  setTime('2030-03-11T09:00:00Z');

  expect(await runScheduledChecks()).toMatchObject({ expired: 1 });
});

it('resumes among accounts with equal lastSeenAt after the time budget', async () => {
  await addReferral(REJECTED_RECORD);
  await addReferral(REJECTED_RECORD);
  setTime(AFTER_24_MONTHS);
  runBeforeBatchCommit(0, () => advanceTime(1000));

  const firstRun = await runScheduledChecks({ timeBudgetMs: 1000 });
  const secondRun = await runScheduledChecks();

  expect([firstRun.expired, secondRun.expired]).toEqual([1, 1]);
});

it('runs the checks when a deletion fails, and repeats it in the next run', async () => {
  await addReferral(REJECTED_RECORD);
  setTime('2028-03-01T09:00:00Z');
  await addReferral();
  setTime(AFTER_24_MONTHS);
  failBatchCommit(0);

  const firstRun = await runScheduledChecks();
  const secondRun = await runScheduledChecks();

  expect(firstRun).toMatchObject({ expired: null, checked: 1 });
  expect(secondRun).toMatchObject({ expired: 1 });
});
