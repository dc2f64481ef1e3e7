import {
  addMember,
  banUser,
  createReview,
  createUser,
  reportMessage,
  reportReview,
  seedMessage,
  setMessageHidden,
} from './support/actions';
import {
  backend,
  callFunction,
  failBatchCommit,
  setUpBackend,
} from './support/backend';
import { findPathsContaining, readDocument } from './support/database';
import { START_TIME } from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

describe('createAccount', () => {
  it('creates the user document', async () => {
    const userId = await createUser();

    expect(await readDocument(`users/${userId}`)).toEqual({
      createdAt: START_TIME,
      banned: false,
      autoCheck: true,
      lastSeenAt: START_TIME,
      facilityIds: [],
      lookupQuota: null,
      deletionStartedAt: null,
    });
  });

  it('keeps a ban when repeated', async () => {
    const userId = await createUser();
    await banUser(userId);

    await callFunction('createAccount', userId);

    expect(await readDocument(`users/${userId}`)).toMatchObject({
      banned: true,
    });
  });
});

describe('deleteAllData', () => {
  /** Creates two members who have written and reported each other's content. */
  async function seedTwoMembers() {
    const referral = await addMember('Halina');
    const otherReferral = await addMember('Zbyszek');
    const userId = referral.ownerId;
    const message = await seedMessage(userId);
    await seedMessage(userId, { roomId: 'former-room_2025-01-01' });
    await seedMessage(otherReferral.ownerId);
    await reportMessage(otherReferral.ownerId, message);
    await setMessageHidden(message, true);
    await createReview(referral);
    await reportReview(userId, await createReview(otherReferral));
    await backend.firestore
      .doc(`rateLimits/${userId}`)
      .set({ lastMessageAt: new Date(START_TIME) });
    return {
      userId,
      referralNumber: referral.referralNumber,
      otherUserId: otherReferral.ownerId,
    };
  }

  async function findCollectionsContaining(text) {
    const paths = await findPathsContaining(text);
    return [...new Set(paths.map(path => path.split('/').at(-2)))].sort();
  }

  async function expectAccountDeleted(userId) {
    expect(await findPathsContaining(userId)).toEqual([]);
    await expect(backend.auth.getUser(userId)).rejects.toHaveProperty(
      'code',
      'auth/user-not-found',
    );
  }

  it('leaves no document with the user id or the referral number, and no Auth user', async () => {
    const { userId, referralNumber } = await seedTwoMembers();
    expect(await findCollectionsContaining(userId)).toHaveLength(10);

    await callFunction('deleteAllData', userId);

    await expectAccountDeleted(userId);
    expect(await findPathsContaining(referralNumber)).toEqual([]);
  });

  it("keeps another user's data", async () => {
    const { userId, otherUserId } = await seedTwoMembers();

    await callFunction('deleteAllData', userId);

    expect(await findCollectionsContaining(otherUserId)).toEqual([
      'members',
      'messages',
      'readings',
      'referrals',
      'reviewKeys',
      'reviews',
      'users',
    ]);
  });

  describe.each([
    ['between two collections', () => failBatchCommit(2)],
    [
      'before the Auth user is deleted',
      () =>
        jest
          .spyOn(backend.auth, 'deleteUser')
          .mockRejectedValueOnce(new Error('Injected Auth failure')),
    ],
  ])('interrupted %s', (_description, injectFailure) => {
    async function interruptDeletion() {
      const { userId } = await seedTwoMembers();
      injectFailure();
      await expect(callFunction('deleteAllData', userId)).rejects.toThrow(
        'Injected',
      );
      return userId;
    }

    it('completes when repeated', async () => {
      const userId = await interruptDeletion();

      await callFunction('deleteAllData', userId);

      await expectAccountDeleted(userId);
    });

    it('makes createAccount refuse', async () => {
      const userId = await interruptDeletion();

      await expectRefusal(
        callFunction('createAccount', userId),
        'accountNotFound',
      );
    });
  });
});
