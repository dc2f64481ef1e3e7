import { addReferral, createUser, registerAtInsurer } from './support/actions';
import {
  backend,
  callFunction,
  getLookupCount,
  setTime,
  setUpBackend,
} from './support/backend';
import {
  readCollection,
  readDocument,
  updateDocument,
} from './support/database';
import {
  NEXT_SCHEDULE_START,
  QUEUED_RECORD,
  START_TIME,
} from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

it('returns the stored referral', async () => {
  const userId = await createUser();
  const input = registerAtInsurer();

  const { referral } = await callFunction('addReferral', userId, input);

  expect(referral).toEqual({
    ...input,
    ...QUEUED_RECORD,
    id: expect.any(String),
    ownerId: userId,
    facilityId: null,
    lastCheckedAt: START_TIME,
    lastError: null,
    createdAt: START_TIME,
  });
  expect(await readDocument(`referrals/${referral.id}`)).toMatchObject({
    queuePosition: 1843,
    nextCheckAt: NEXT_SCHEDULE_START,
  });
});

it('stores the first reading with its Warsaw date', async () => {
  setTime('2026-03-10T23:30:00.123Z');

  const { id, ownerId } = await addReferral();

  expect(await readCollection('readings')).toEqual([
    {
      referralId: id,
      ownerId,
      takenAt: '2026-03-10T23:30:00.123Z',
      readingDate: '2026-03-11',
      status: 'queued',
      queuePosition: 1843,
    },
  ]);
});

it('passes only the number and the birth date to the insurer client', async () => {
  const { referralNumber } = await addReferral();

  expect(backend.insurerClient.lookUpReferral.mock.calls).toEqual([
    [{ referralNumber, birthDate: '1954-03-14' }],
  ]);
});

it('ignores server-only fields in the request', async () => {
  const userId = await createUser();
  const request = {
    ...registerAtInsurer(),
    ownerId: 'other-user',
    status: 'assigned',
  };

  const { referral } = await callFunction('addReferral', userId, request);

  expect(referral).toMatchObject({ ownerId: userId, status: 'queued' });
});

it('names each invalid field', async () => {
  const request = {
    label: ' ',
    referralNumber: '12 26 04817 3',
    birthDate: '2026-03-10',
  };

  const add = callFunction('addReferral', await createUser(), request);

  await expect(add).rejects.toHaveProperty('details', {
    reason: 'invalidInput',
    fieldErrors: {
      label: 'labelRequired',
      referralNumber: 'referralNumberSpaces',
      birthDate: 'birthDateNotPast',
    },
  });
});

it.each([
  ['notFound', 'referralNotFound'],
  ['serverError', 'insurerUnavailable'],
  ['changedPage', 'sourceChanged'],
])('stores nothing after the insurer failure %s', async (failure, reason) => {
  await expectRefusal(addReferral(failure), reason);

  expect(await readCollection('referrals')).toEqual([]);
  expect(await readCollection('readings')).toEqual([]);
});

it.each([' – ', '/', ''])(
  'refuses a duplicate with separator "%s" before the lookup',
  async separator => {
    const referral = await addReferral();
    const referralNumber = ` ${referral.referralNumber.replaceAll('-', separator)} `;

    const add = callFunction('addReferral', referral.ownerId, {
      ...referral,
      referralNumber,
    });

    await expectRefusal(add, 'duplicateReferral');
    expect(getLookupCount()).toBe(1);
  },
);

it('lets two users track one number', async () => {
  const referral = await addReferral();

  await callFunction('addReferral', await createUser(), referral);

  expect(await readCollection('referrals')).toHaveLength(2);
});

it('refuses an eleventh referral before the lookup', async () => {
  const userId = await createUser();
  for (let index = 0; index < 10; index++) {
    await addReferral(QUEUED_RECORD, userId);
  }

  await expectRefusal(
    addReferral(QUEUED_RECORD, userId),
    'referralLimitReached',
  );

  expect(getLookupCount()).toBe(10);
});

describe('daily quota', () => {
  async function createUserWithLookupCount(count) {
    const userId = await createUser();
    await updateDocument(`users/${userId}`, {
      lookupQuota: { date: '2026-03-10', count },
    });
    return userId;
  }

  it('counts a failed lookup and refuses the 51st', async () => {
    const userId = await createUserWithLookupCount(49);
    await expectRefusal(addReferral('notFound', userId), 'referralNotFound');

    await expectRefusal(addReferral(QUEUED_RECORD, userId), 'quotaExceeded');

    expect(getLookupCount()).toBe(1);
  });

  it('resets at midnight in Warsaw', async () => {
    const userId = await createUserWithLookupCount(50);
    setTime('2026-03-10T23:00:00Z');

    await addReferral(QUEUED_RECORD, userId);

    expect(await readDocument(`users/${userId}`)).toMatchObject({
      lookupQuota: { date: '2026-03-11', count: 1 },
    });
  });
});
