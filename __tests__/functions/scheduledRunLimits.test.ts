import {
  createUser,
  registerAtInsurer,
  setInsurerResponse,
} from './support/actions';
import {
  advanceTime,
  backend,
  getLookupCount,
  runDuringNextLookup,
  runScheduledChecks,
  setTime,
  setUpBackend,
} from './support/backend';
import { readCollection } from './support/database';
import {
  MINUTE_MS,
  NEXT_SCHEDULE_START,
  QUEUED_RECORD,
  START_TIME,
} from './support/records';

setUpBackend();

/** Stores referrals that are due at `NEXT_SCHEDULE_START`, and sets the clock to that time. */
async function seedDueReferrals(count, insurerResult, fields = {}) {
  const ownerId = await createUser();
  const inputs = Array.from({ length: count }, () =>
    registerAtInsurer(insurerResult),
  );
  const batch = backend.firestore.batch();
  for (const input of inputs) {
    batch.create(backend.firestore.collection('referrals').doc(), {
      ...input,
      ...QUEUED_RECORD,
      ownerId,
      facilityId: null,
      lastError: null,
      createdAt: new Date(START_TIME),
      lastCheckedAt: new Date(START_TIME),
      lastAttemptAt: new Date(START_TIME),
      nextCheckAt: new Date(NEXT_SCHEDULE_START),
      ...fields,
    });
  }
  await batch.commit();
  setTime(NEXT_SCHEDULE_START);
  return inputs;
}

it('checks each referral of several pages once', async () => {
  await seedDueReferrals(25, QUEUED_RECORD);

  const summary = await runScheduledChecks({ pageSize: 4 });

  expect(summary).toMatchObject({ checked: 25, skipped: 0 });
  expect(getLookupCount()).toBe(25);
});

it('checks each referral once in two simultaneous runs', async () => {
  await seedDueReferrals(5, QUEUED_RECORD);

  await Promise.all([runScheduledChecks(), runScheduledChecks()]);

  expect(getLookupCount()).toBe(5);
  expect(await readCollection('readings')).toHaveLength(5);
});

it('runs 10 lookups at once, across page boundaries', async () => {
  await seedDueReferrals(30, QUEUED_RECORD);
  const { lookUpReferral } = backend.insurerClient;
  const lookUpOverHttps = lookUpReferral.getMockImplementation();
  let releaseBarrier;
  const barrier = new Promise(resolve => (releaseBarrier = resolve));
  let activeCount = 0;
  let maxActiveCount = 0;
  lookUpReferral.mockImplementation(async query => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    if (activeCount === 10) {
      releaseBarrier();
    }
    await barrier;
    return lookUpOverHttps(query).finally(() => (activeCount -= 1));
  });

  await runScheduledChecks({ pageSize: 7 });

  expect(maxActiveCount).toBe(10);
});

it('stops at the time budget, and the next run checks the rest', async () => {
  await seedDueReferrals(20, QUEUED_RECORD);
  runDuringNextLookup(() => advanceTime(1000));

  const firstRun = await runScheduledChecks({
    concurrency: 2,
    timeBudgetMs: 1000,
  });
  const secondRun = await runScheduledChecks();

  expect(firstRun.isTimeBudgetExceeded).toBe(true);
  expect(firstRun.checked).toBeLessThan(10);
  expect(firstRun.checked + secondRun.checked).toBe(20);
});

it('continues after an unexpected error in one check', async () => {
  await seedDueReferrals(5, QUEUED_RECORD);
  backend.insurerClient.lookUpReferral.mockRejectedValueOnce(
    new Error('Injected lookup failure'),
  );

  const summary = await runScheduledChecks({ concurrency: 1 });

  expect(summary).toMatchObject({ checked: 4, failed: 1 });
  expect(backend.logger.error).toHaveBeenCalledTimes(1);
});

it.each(['serverError', 'changedPage'])(
  'stops after 10 consecutive %s failures',
  async failure => {
    await seedDueReferrals(20, failure);

    const summary = await runScheduledChecks({ concurrency: 1 });

    expect(summary).toMatchObject({ failed: 10, isCircuitOpen: true });
    expect(getLookupCount()).toBe(10);
  },
);

it('checks every referral on the same day once an outage has ended', async () => {
  const inputs = await seedDueReferrals(50, 'serverError');
  await runScheduledChecks();
  inputs.forEach(input => setInsurerResponse(input, QUEUED_RECORD));
  advanceTime(60 * MINUTE_MS);

  expect(await runScheduledChecks()).toMatchObject({
    checked: 50,
    isCircuitOpen: false,
  });
});

it.each([
  ['notFound', null],
  ['serverError', 'not responding'],
  ['changedPage', 'source changed'],
])(
  'is not stopped by a backlog of %s failures with lastError=%s',
  async (failure, lastError) => {
    await seedDueReferrals(12, failure, {
      lastError,
      nextCheckAt: new Date(START_TIME),
    });
    await seedDueReferrals(3, QUEUED_RECORD);

    const summary = await runScheduledChecks({ concurrency: 1 });

    expect(summary).toMatchObject({
      failed: 12,
      checked: 3,
      isCircuitOpen: false,
    });
  },
);

describe('repeated errors', () => {
  const FAILING_FIELDS = {
    lastError: 'not responding',
    nextCheckAt: new Date(START_TIME),
  };

  it('stop the run after 50, and the next run reaches the other referrals', async () => {
    await seedDueReferrals(60, 'serverError', FAILING_FIELDS);
    await seedDueReferrals(3, QUEUED_RECORD);

    const firstRun = await runScheduledChecks({ concurrency: 1 });
    advanceTime(30 * MINUTE_MS);
    const secondRun = await runScheduledChecks({ concurrency: 1 });

    expect(firstRun.isCircuitOpen).toBe(true);
    expect(firstRun.failed).toBeGreaterThanOrEqual(50);
    expect(firstRun.failed).toBeLessThan(55);
    expect(secondRun).toMatchObject({ checked: 3, isCircuitOpen: false });
  });

  it('postpone no claimed referral without a lookup', async () => {
    await seedDueReferrals(90, 'serverError', FAILING_FIELDS);

    expect(await runScheduledChecks()).toMatchObject({
      skipped: 0,
      isCircuitOpen: true,
    });
  });
});
