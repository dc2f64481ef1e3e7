import {
  addMember,
  addReferral,
  banUser,
  createReview,
  createUser,
  registerAtInsurer,
  seedMessage,
} from './support/actions';
import { advanceTime, callFunction, setUpBackend } from './support/backend';
import { findPathsContaining, updateDocument } from './support/database';
import {
  ASSIGNED_RECORD,
  MINUTE_MS,
  REVIEW_BODY,
  START_TIME,
} from './support/records';
import { countOutcomes, expectRefusal } from './support/refusals';

setUpBackend();

const ID_FIELDS = [
  ['checkReferral', 'referralId'],
  ['deleteReferral', 'referralId'],
  ['joinRoom', 'referralId'],
  ['createReview', 'referralId'],
  ['updateReview', 'reviewId'],
  ['deleteReview', 'reviewId'],
  ['reportContent', 'targetId'],
  ['reportContent', 'roomId'],
];
const CALLABLES_WITH_IDS = [...new Set(ID_FIELDS.map(([name]) => name))];
const CALLABLES_WITH_INPUT = [
  ...CALLABLES_WITH_IDS,
  'addReferral',
  'reportCrash',
];
const ACCOUNT_CALLABLES = [
  ...CALLABLES_WITH_IDS,
  'addReferral',
  'createAccount',
];
const ALL_CALLABLES = [...ACCOUNT_CALLABLES, 'reportCrash', 'deleteAllData'];
const SOCIAL_CALLABLES = [
  'joinRoom',
  'createReview',
  'updateReview',
  'reportContent',
];

/** Creates a user, and a request with which that user's call to `name` succeeds. */
async function createValidCall(name) {
  const reviewedReferral = await addMember();
  const userId = reviewedReferral.ownerId;
  const reviewId = await createReview(reviewedReferral);
  const { id: referralId } = await addReferral(ASSIGNED_RECORD, userId);
  const { roomId, messageId } = await seedMessage('author');
  advanceTime(15 * MINUTE_MS);
  const requests = {
    addReferral: registerAtInsurer(),
    checkReferral: { referralId },
    deleteReferral: { referralId },
    joinRoom: { referralId, nickname: 'Halina' },
    createReview: {
      referralId,
      rating: 5,
      body: REVIEW_BODY,
      nickname: 'Halina',
    },
    updateReview: { reviewId, rating: 5, body: REVIEW_BODY },
    deleteReview: { reviewId },
    reportContent: {
      targetType: 'message',
      targetId: messageId,
      roomId,
      reason: 'Fraud',
    },
    reportCrash: { name: 'Error', message: 'Render failed', stack: '' },
  };
  return { userId, request: requests[name] };
}

it.each(ALL_CALLABLES)('%s refuses a request without auth', async name => {
  await expect(callFunction(name, null)).rejects.toMatchObject({
    code: 'unauthenticated',
    details: { reason: 'accountNotFound' },
  });
});

it.each(ACCOUNT_CALLABLES)(
  '%s refuses an account with deletionStartedAt',
  async name => {
    const { userId, request } = await createValidCall(name);
    await updateDocument(`users/${userId}`, {
      deletionStartedAt: new Date(START_TIME),
    });

    await expectRefusal(callFunction(name, userId, request), 'accountNotFound');
  },
);

it.each(ACCOUNT_CALLABLES)(
  '%s creates nothing for a deleted account',
  async name => {
    const { userId, request } = await createValidCall(name);
    await callFunction('deleteAllData', userId);

    await expectRefusal(callFunction(name, userId, request), 'accountNotFound');

    expect(await findPathsContaining(userId)).toEqual([]);
  },
);

it.each(['reportCrash', 'deleteAllData'])(
  '%s accepts a deleted account',
  async name => {
    const { userId, request } = await createValidCall(name);
    await callFunction('deleteAllData', userId);

    await expect(callFunction(name, userId, request)).resolves.toBeNull();
  },
);

it.each(CALLABLES_WITH_IDS)("%s refuses another user's ids", async name => {
  const { request } = await createValidCall(name);
  const { ownerId: otherUserId } = await addReferral(ASSIGNED_RECORD);

  await expectRefusal(
    callFunction(name, otherUserId, request),
    'documentNotFound',
  );
});

it.each(ID_FIELDS.filter(([name]) => !name.startsWith('delete')))(
  '%s refuses an unknown %s',
  async (name, field) => {
    const { userId, request } = await createValidCall(name);

    await expectRefusal(
      callFunction(name, userId, { ...request, [field]: 'unknown' }),
      'documentNotFound',
    );
  },
);

it.each(ID_FIELDS)(
  '%s refuses a path or a reserved name as %s',
  async (name, field) => {
    const { userId, request } = await createValidCall(name);

    const calls = ['a/b', 'a/b/c', '..', '__name__', ''].map(id =>
      callFunction(name, userId, { ...request, [field]: id }),
    );

    expect(await countOutcomes(calls)).toEqual({ invalidInput: 5 });
  },
);

it.each(CALLABLES_WITH_INPUT)(
  '%s refuses a request that is not an object',
  async name => {
    const userId = await createUser();

    const calls = [null, 'text', 7, []].map(data =>
      callFunction(name, userId, data),
    );

    expect(await countOutcomes(calls)).toEqual({ invalidInput: 4 });
  },
);

it.each(CALLABLES_WITH_INPUT)(
  '%s refuses a missing, mistyped or oversized value in each field',
  async name => {
    const { userId, request } = await createValidCall(name);
    const invalidValues = [
      undefined,
      null,
      true,
      1.5,
      1e9,
      ['x'],
      {},
      'x'.repeat(1_000_000),
    ];

    for (const field of Object.keys(request)) {
      const calls = invalidValues.map(value =>
        callFunction(name, userId, { ...request, [field]: value }),
      );

      expect([field, await countOutcomes(calls)]).toEqual([
        field,
        { invalidInput: 8 },
      ]);
    }
  },
);

it.each(SOCIAL_CALLABLES)('%s refuses a banned user', async name => {
  const { userId, request } = await createValidCall(name);
  await banUser(userId);

  await expectRefusal(callFunction(name, userId, request), 'banned');
});

it.each(ALL_CALLABLES.filter(name => !SOCIAL_CALLABLES.includes(name)))(
  '%s accepts a banned user',
  async name => {
    const { userId, request } = await createValidCall(name);
    await banUser(userId);

    expect(await countOutcomes([callFunction(name, userId, request)])).toEqual({
      fulfilled: 1,
    });
  },
);
