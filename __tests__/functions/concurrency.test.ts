import {
  addReferral,
  checkReferral,
  createReview,
  createUser,
  deleteReferral,
  joinRoom,
  recheckReferral,
  registerAtInsurer,
  setInsurerResponse,
} from './support/actions';
import {
  advanceTime,
  callFunction,
  getLookupCount,
  runDuringNextLookup,
  runScheduledChecks,
  setTime,
  setUpBackend,
} from './support/backend';
import {
  findPathsContaining,
  readCollection,
  readDocument,
  updateDocument,
} from './support/database';
import {
  ASSIGNED_RECORD,
  MINUTE_MS,
  NEXT_SCHEDULE_START,
  QUEUED_RECORD,
  ROOM_ID,
} from './support/records';
import { countOutcomes, expectRefusal } from './support/refusals';

setUpBackend();

// The emulator resolves each lock conflict by a timeout, so 20 contending transactions are slow.
jest.setTimeout(3 * MINUTE_MS);

describe('concurrent requests', () => {
  it('store one referral for 20 adds of one number', async () => {
    const userId = await createUser();
    const input = registerAtInsurer();

    const outcomes = await countOutcomes(
      Array.from({ length: 20 }, () =>
        callFunction('addReferral', userId, input),
      ),
    );

    expect(outcomes).toEqual({ fulfilled: 1, duplicateReferral: 19 });
    expect(await readCollection('referrals')).toHaveLength(1);
    expect(await readCollection('readings')).toHaveLength(1);
  });

  it('store 10 referrals for 20 adds of different numbers', async () => {
    const userId = await createUser();

    const outcomes = await countOutcomes(
      Array.from({ length: 20 }, () => addReferral(QUEUED_RECORD, userId)),
    );

    expect(outcomes).toEqual({ fulfilled: 10, referralLimitReached: 10 });
    expect(await readCollection('referrals')).toHaveLength(10);
  });

  it('do not exceed the lookup quota', async () => {
    const userId = await createUser();
    await updateDocument(`users/${userId}`, {
      lookupQuota: { date: '2026-03-10', count: 48 },
    });

    const outcomes = await countOutcomes(
      Array.from({ length: 5 }, () => addReferral('notFound', userId)),
    );

    expect(outcomes).toEqual({ referralNotFound: 2, quotaExceeded: 3 });
  });

  it('make one lookup for five checks of one referral', async () => {
    const referral = await addReferral();
    setInsurerResponse(referral, 'serverError');
    advanceTime(15 * MINUTE_MS);

    const outcomes = await countOutcomes(
      Array.from({ length: 5 }, () => checkReferral(referral)),
    );

    expect(outcomes).toEqual({ insurerUnavailable: 1, retryThrottled: 4 });
  });

  it('give a nickname to one of two users', async () => {
    const first = await addReferral(ASSIGNED_RECORD);
    const second = await addReferral(ASSIGNED_RECORD);

    const outcomes = await countOutcomes([
      joinRoom(first, 'Michał'),
      joinRoom(second, 'michal'),
    ]);

    expect(outcomes).toEqual({ fulfilled: 1, duplicateNickname: 1 });
    expect(await readCollection(`chatRooms/${ROOM_ID}/members`)).toHaveLength(
      1,
    );
  });

  it('end the membership when both of its referrals are deleted', async () => {
    const first = await addReferral(ASSIGNED_RECORD);
    const second = await addReferral(ASSIGNED_RECORD, first.ownerId);
    await joinRoom(first);

    await Promise.all([deleteReferral(first), deleteReferral(second)]);

    expect(await readCollection(`chatRooms/${ROOM_ID}/members`)).toEqual([]);
    expect(await readCollection('users')).toMatchObject([{ facilityIds: [] }]);
  });

  it('leave no membership when a referral is deleted while it joins', async () => {
    const referral = await addReferral(ASSIGNED_RECORD);

    await Promise.allSettled([joinRoom(referral), deleteReferral(referral)]);

    expect(await readCollection('referrals')).toEqual([]);
    expect(await readCollection(`chatRooms/${ROOM_ID}/members`)).toEqual([]);
  });

  it('store one of two reviews of one referral', async () => {
    const referral = await addReferral(ASSIGNED_RECORD);

    const outcomes = await countOutcomes([
      createReview(referral),
      createReview(referral),
    ]);

    expect(outcomes).toEqual({ fulfilled: 1, duplicateReview: 1 });
    expect(await readCollection('reviews')).toHaveLength(1);
  });
});

describe('during a scheduled lookup', () => {
  it('a manual check is throttled', async () => {
    const referral = await addReferral();
    setTime(NEXT_SCHEDULE_START);
    let manualOutcomes;
    runDuringNextLookup(async () => {
      manualOutcomes = await countOutcomes([checkReferral(referral)]);
    });

    await runScheduledChecks();

    expect(manualOutcomes).toEqual({ retryThrottled: 1 });
    expect(await readCollection('readings')).toHaveLength(2);
  });

  it('a second run makes no lookup', async () => {
    await addReferral();
    setTime(NEXT_SCHEDULE_START);
    runDuringNextLookup(runScheduledChecks);

    await runScheduledChecks();

    expect(getLookupCount()).toBe(2);
  });

  it('a deleted referral is not restored', async () => {
    const referral = await addReferral();
    setTime(NEXT_SCHEDULE_START);
    runDuringNextLookup(() => deleteReferral(referral));

    const summary = await runScheduledChecks();

    expect(summary).toMatchObject({ skipped: 1, failed: 0 });
    expect(await findPathsContaining(referral.id)).toEqual([]);
  });
});

describe('during a manual lookup', () => {
  it('a scheduled run makes no lookup', async () => {
    const referral = await addReferral();
    setTime(NEXT_SCHEDULE_START);
    runDuringNextLookup(runScheduledChecks);

    await checkReferral(referral);

    expect(getLookupCount()).toBe(2);
  });

  it('an edited label is kept', async () => {
    const referral = await addReferral();
    const path = `referrals/${referral.id}`;
    runDuringNextLookup(() => updateDocument(path, { label: 'Dad' }));

    await recheckReferral(referral, ASSIGNED_RECORD);

    expect(await readDocument(path)).toMatchObject({
      label: 'Dad',
      status: 'assigned',
    });
  });

  it.each([
    ['succeeds', ASSIGNED_RECORD],
    ['fails', 'serverError'],
  ])(
    'that %s, a deleted referral is not restored',
    async (_description, result) => {
      const referral = await addReferral();
      runDuringNextLookup(() => deleteReferral(referral));

      await expectRefusal(
        recheckReferral(referral, result),
        'documentNotFound',
      );

      expect(await findPathsContaining(referral.id)).toEqual([]);
    },
  );

  it.each([
    ['addReferral', referral => addReferral(ASSIGNED_RECORD, referral.ownerId)],
    ['checkReferral', referral => recheckReferral(referral, ASSIGNED_RECORD)],
  ])('of %s, a deleted account is not restored', async (_name, startLookup) => {
    const referral = await addReferral();
    runDuringNextLookup(() => callFunction('deleteAllData', referral.ownerId));

    await expectRefusal(startLookup(referral), 'accountNotFound');

    expect(await findPathsContaining(referral.ownerId)).toEqual([]);
  });
});
