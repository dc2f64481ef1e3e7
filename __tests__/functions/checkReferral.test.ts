import {
  addReferral,
  checkReferral,
  recheckReferral,
  setInsurerResponse,
} from './support/actions';
import {
  advanceTime,
  getLookupCount,
  runDuringNextLookup,
  setTime,
  setUpBackend,
} from './support/backend';
import { readCollection, readDocument } from './support/database';
import {
  ASSIGNED_RECORD,
  MINUTE_MS,
  NEXT_SCHEDULE_START,
  QUEUED_RECORD,
} from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

describe('a successful check', () => {
  it('updates the referral and stores a reading for a new position', async () => {
    const previous = await addReferral();

    const { referral } = await recheckReferral(previous, {
      ...QUEUED_RECORD,
      queuePosition: 1800,
    });

    expect(referral).toEqual({
      ...previous,
      queuePosition: 1800,
      lastCheckedAt: '2026-03-10T09:15:00.000Z',
    });
    expect(await readCollection('readings', 'takenAt')).toMatchObject([
      { queuePosition: 1843 },
      { queuePosition: 1800, takenAt: '2026-03-10T09:15:00.000Z' },
    ]);
  });

  it.each([
    ['2026-03-10T22:59:00Z', 1],
    ['2026-03-10T23:00:00Z', 2],
  ])('with no change at %s leaves %d readings', async (time, expectedCount) => {
    const referral = await addReferral();
    setTime(time);

    await checkReferral(referral);

    expect(await readCollection('readings')).toHaveLength(expectedCount);
  });

  it('accepts a status that moves back', async () => {
    const referral = await addReferral(ASSIGNED_RECORD);

    await recheckReferral(referral, {
      ...QUEUED_RECORD,
      status: 'medicalReview',
      queuePosition: null,
    });

    expect(await readCollection('readings', 'takenAt')).toMatchObject([
      { status: 'assigned' },
      { status: 'medicalReview' },
    ]);
  });

  it('increases takenAt when the clock moves back', async () => {
    const referral = await addReferral();
    runDuringNextLookup(() => setTime('2026-03-10T08:59:00Z'));

    await recheckReferral(referral, { ...QUEUED_RECORD, queuePosition: 1800 });

    expect(await readCollection('readings', 'takenAt')).toMatchObject([
      { takenAt: '2026-03-10T09:00:00.000Z' },
      { takenAt: '2026-03-10T09:00:00.001Z', queuePosition: 1800 },
    ]);
  });

  it.each(['rejected', 'returned', 'completed'])(
    'clears nextCheckAt for status %s',
    async status => {
      const referral = await addReferral();

      await recheckReferral(referral, {
        ...QUEUED_RECORD,
        status,
        queuePosition: null,
      });

      expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
        status,
        nextCheckAt: null,
      });
    },
  );

  it('schedules a returned referral again when it has a new stay', async () => {
    const referral = await addReferral({
      ...QUEUED_RECORD,
      status: 'returned',
      queuePosition: null,
    });

    await recheckReferral(referral, ASSIGNED_RECORD);

    expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
      status: 'assigned',
      nextCheckAt: NEXT_SCHEDULE_START,
    });
  });

  it.each([
    ['2026-05-11T21:59:00Z', 'assigned'],
    ['2026-05-11T22:00:00Z', 'completed'],
  ])(
    'at %s gives a stay that ends on 11 May the status %s',
    async (time, expectedStatus) => {
      const previous = await addReferral(ASSIGNED_RECORD);
      setTime(time);

      const { referral } = await checkReferral(previous);

      expect(referral.status).toBe(expectedStatus);
    },
  );

  it('keeps completed when the insurer reports the same stay again', async () => {
    setTime('2026-06-01T09:00:00Z');
    const previous = await addReferral(ASSIGNED_RECORD);

    const { referral } = await recheckReferral(previous, ASSIGNED_RECORD);

    expect([previous.status, referral.status]).toEqual([
      'completed',
      'completed',
    ]);
  });
});

describe('a failed check', () => {
  it.each([
    ['notFound', 'referralNotFound', 'not found'],
    ['serverError', 'insurerUnavailable', 'not responding'],
    ['changedPage', 'sourceChanged', 'source changed'],
  ])(
    'after %s records only the error and the attempt',
    async (failure, reason, lastError) => {
      const referral = await addReferral();
      const previous = await readDocument(`referrals/${referral.id}`);

      await expectRefusal(recheckReferral(referral, failure), reason);

      expect(await readDocument(`referrals/${referral.id}`)).toEqual({
        ...previous,
        lastError,
        lastAttemptAt: '2026-03-10T09:15:00.000Z',
      });
      expect(await readCollection('readings')).toHaveLength(1);
    },
  );
});

describe('rate limits', () => {
  async function addReferralWithFailedCheck() {
    const referral = await addReferral();
    await expectRefusal(
      recheckReferral(referral, 'serverError'),
      'insurerUnavailable',
    );
    setInsurerResponse(referral, QUEUED_RECORD);
    return referral;
  }

  it('refuse a check within 15 minutes of a successful one', async () => {
    const referral = await addReferral();
    advanceTime(15 * MINUTE_MS - 1);

    await expectRefusal(checkReferral(referral), 'checkRateLimited');

    expect(getLookupCount()).toBe(1);
  });

  it('refuse a retry within 60 seconds of a failure', async () => {
    const referral = await addReferralWithFailedCheck();
    advanceTime(MINUTE_MS - 1);

    await expectRefusal(checkReferral(referral), 'retryThrottled');
  });

  it('allow a retry after 60 seconds, which clears lastError', async () => {
    const previous = await addReferralWithFailedCheck();
    advanceTime(MINUTE_MS);

    const { referral } = await checkReferral(previous);

    expect(referral.lastError).toBeNull();
  });
});
