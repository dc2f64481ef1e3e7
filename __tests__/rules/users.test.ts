import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  runTransaction,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createTimestamp, seedUser } from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-users');

function getUserRef(userId: string, callerId = userId) {
  return doc(getFirestoreForUser(callerId), 'users', userId);
}

describe('reading a user', () => {
  it('allows the owner', async () => {
    await assertSucceeds(getDoc(getUserRef(await seedUser())));
  });

  it('allows the owner when the document does not exist', async () => {
    const snapshot = await getDoc(getUserRef(randomUUID()));

    expect(snapshot.exists()).toBe(false);
  });

  it('denies another user', async () => {
    await assertFails(getDoc(getUserRef(await seedUser(), await seedUser())));
  });

  it('denies a signed-out client', async () => {
    const userId = await seedUser();

    await assertFails(getDoc(doc(getSignedOutFirestore(), 'users', userId)));
  });

  it('denies listing users', async () => {
    const firestore = getFirestoreForUser(await seedUser());

    await assertFails(getDocs(collection(firestore, 'users')));
  });
});

describe('writing a user', () => {
  it.each([
    ['autoCheck', { autoCheck: false }],
    ['lastSeenAt', { lastSeenAt: serverTimestamp() }],
    ['both fields', { autoCheck: false, lastSeenAt: serverTimestamp() }],
  ])('allows the owner to update %s', async (_, fields) => {
    await assertSucceeds(updateDoc(getUserRef(await seedUser()), fields));
  });

  it('allows an update in a transaction', async () => {
    const userRef = getUserRef(await seedUser());

    const update = runTransaction(userRef.firestore, async transaction => {
      await transaction.get(userRef);
      transaction.update(userRef, { autoCheck: false });
    });

    await assertSucceeds(update);
  });

  it('allows a banned user to update autoCheck', async () => {
    const userRef = getUserRef(await seedUser({ banned: true }));

    await assertSucceeds(updateDoc(userRef, { autoCheck: false }));
  });

  it.each([
    ['a non-boolean autoCheck', { autoCheck: 'yes' }],
    ['removing autoCheck', { autoCheck: deleteField() }],
    ['a client-chosen lastSeenAt', { lastSeenAt: createTimestamp(3_600_000) }],
    ['removing lastSeenAt', { lastSeenAt: deleteField() }],
    ['createdAt', { createdAt: serverTimestamp() }],
    ['facilityIds', { facilityIds: ['jodla-ciechocinek'] }],
    ['lookupQuota', { lookupQuota: { date: '2026-04-20', count: 0 } }],
    ['deletionStartedAt', { deletionStartedAt: serverTimestamp() }],
    ['a role', { role: 'moderator' }],
    ['a paid feature beside autoCheck', { autoCheck: false, isPremium: true }],
  ])('denies %s', async (_, fields) => {
    await assertFails(updateDoc(getUserRef(await seedUser()), fields));
  });

  it.each([
    ['setting banned to false', false],
    ['removing banned', deleteField()],
  ])('denies lifting a ban by %s', async (_, banned) => {
    const userRef = getUserRef(await seedUser({ banned: true }));

    await assertFails(updateDoc(userRef, { banned }));
  });

  it.each([{ autoCheck: false }, { deletionStartedAt: null }])(
    'denies %j once deletion has started',
    async fields => {
      const userId = await seedUser({ deletionStartedAt: createTimestamp() });

      await assertFails(updateDoc(getUserRef(userId), fields));
    },
  );

  it('denies an update by another user', async () => {
    const userRef = getUserRef(await seedUser(), await seedUser());

    await assertFails(updateDoc(userRef, { autoCheck: false }));
  });

  it('denies creating the document', async () => {
    const fields = { autoCheck: true, lastSeenAt: serverTimestamp() };

    await assertFails(setDoc(getUserRef(randomUUID()), fields));
  });

  it('denies deleting the document', async () => {
    await assertFails(deleteDoc(getUserRef(await seedUser())));
  });
});
