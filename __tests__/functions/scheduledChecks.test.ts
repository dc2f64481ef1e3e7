import { addMember, addReferral, setInsurerResponse } from './support/actions';
import {
  advanceTime,
  backend,
  getLookupCount,
  runScheduledChecks,
  setTime,
  setUpBackend,
} from './support/backend';
import {
  readCollection,
  readDocument,
  updateDocument,
} from './support/database';
import {
  MINUTE_MS,
  NEXT_SCHEDULE_START,
  QUEUED_RECORD,
  ROOM_ID,
  START_TIME,
} from './support/records';

setUpBackend();

it('checks a due referral and schedules it for the next morning', async () => {
  const referral = await addReferral();
  setInsurerResponse(referral, { ...QUEUED_RECORD, queuePosition: 1830 });
  setTime('2026-03-11T06:30:00Z');

  await runScheduledChecks();

  expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
    queuePosition: 1830,
    lastCheckedAt: '2026-03-11T06:30:00.000Z',
    nextCheckAt: '2026-03-12T04:00:00.000Z',
  });
  expect(await readCollection('readings')).toHaveLength(2);
});

it('keeps 05:00 local time across a daylight-saving change', async () => {
  await addReferral();
  setTime('2026-03-28T04:00:00Z');

  await runScheduledChecks();

  expect(await readCollection('referrals')).toMatchObject([
    { nextCheckAt: '2026-03-29T03:00:00.000Z' },
  ]);
});

it('checks a referral once a day', async () => {
  await addReferral();
  setTime(NEXT_SCHEDULE_START);
  await runScheduledChecks();
  setTime('2026-03-11T21:30:00Z');

  await runScheduledChecks();

  expect(getLookupCount()).toBe(2);
});

it('logs one summary per run', async () => {
  await addReferral();
  setTime(NEXT_SCHEDULE_START);

  await runScheduledChecks();

  expect(backend.logger.info.mock.calls).toEqual([
    [
      'Scheduled run finished',
      {
        checked: 1,
        completed: 0,
        skipped: 0,
        failed: 0,
        expired: 0,
        isCircuitOpen: false,
        isTimeBudgetExceeded: false,
        elapsedMs: 0,
      },
    ],
  ]);
});

it('does not check a referral with a final status', async () => {
  await addReferral({
    ...QUEUED_RECORD,
    status: 'rejected',
    queuePosition: null,
  });
  setTime(NEXT_SCHEDULE_START);

  await runScheduledChecks();

  expect(getLookupCount()).toBe(1);
});

describe('autoCheck', () => {
  async function runWithAutoCheckOff() {
    const { ownerId } = await addReferral();
    await updateDocument(`users/${ownerId}`, { autoCheck: false });
    setTime(NEXT_SCHEDULE_START);
    await runScheduledChecks();
    return ownerId;
  }

  it('prevents the lookup when it is off', async () => {
    await runWithAutoCheckOff();

    expect(getLookupCount()).toBe(1);
  });

  it('resumes checks on the morning after it is turned on', async () => {
    const userId = await runWithAutoCheckOff();
    await updateDocument(`users/${userId}`, { autoCheck: true });
    setTime('2026-03-12T04:00:00Z');

    expect(await runScheduledChecks()).toMatchObject({ checked: 1 });
  });
});

it.each([true, false])(
  'completes an ended stay without recording a check when autoCheck=%s',
  async autoCheck => {
    const referral = await addMember();
    await updateDocument(`users/${referral.ownerId}`, { autoCheck });
    setTime('2026-05-12T03:00:00Z');

    await runScheduledChecks();

    expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
      status: 'completed',
      lastCheckedAt: START_TIME,
      nextCheckAt: null,
    });
    expect(await readCollection('readings')).toHaveLength(1);
    expect(await readCollection(`chatRooms/${ROOM_ID}/members`)).toHaveLength(
      1,
    );
    expect(getLookupCount()).toBe(1);
  },
);

describe('a failed lookup', () => {
  async function runWithFailure(failure) {
    setInsurerResponse(await addReferral(), failure);
    setTime(NEXT_SCHEDULE_START);
    await runScheduledChecks();
  }

  it.each([
    ['serverError', 'not responding', '2026-03-11T05:00:00.000Z'],
    ['changedPage', 'source changed', '2026-03-11T05:00:00.000Z'],
    ['notFound', 'not found', '2026-03-12T04:00:00.000Z'],
  ])(
    'with %s keeps the data and sets lastError="%s", nextCheckAt=%s',
    async (failure, lastError, nextCheckAt) => {
      await runWithFailure(failure);

      expect(await readCollection('referrals')).toMatchObject([
        {
          queuePosition: 1843,
          lastCheckedAt: START_TIME,
          lastError,
          nextCheckAt,
        },
      ]);
    },
  );

  it('waits for the next morning when the page is unreadable twice', async () => {
    await runWithFailure('changedPage');
    advanceTime(60 * MINUTE_MS);

    await runScheduledChecks();

    expect(await readCollection('referrals')).toMatchObject([
      { nextCheckAt: '2026-03-12T04:00:00.000Z' },
    ]);
  });
});
