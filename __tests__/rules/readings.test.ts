import { assertFails } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { seedNewDocument, seedUser } from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-readings');

const REFERRAL_FILTER = where('referralId', '==', 'referral');

function getReadings(callerId: string) {
  return collection(getFirestoreForUser(callerId), 'readings');
}

async function seedReading(ownerId: string, takenAtMs = 1000) {
  const readingId = await seedNewDocument('readings', {
    ownerId,
    referralId: 'referral',
    takenAt: Timestamp.fromMillis(takenAtMs),
    queuePosition: 1843,
  });
  return doc(getReadings(ownerId), readingId);
}

function queryNewReadings(ownerId: string, callerId = ownerId) {
  return getDocs(
    query(
      getReadings(callerId),
      where('ownerId', '==', ownerId),
      REFERRAL_FILTER,
      where('takenAt', '>', Timestamp.fromMillis(1000)),
      orderBy('takenAt'),
    ),
  );
}

it('allows the owner to query the new readings of a referral', async () => {
  const ownerId = await seedUser();
  await seedReading(ownerId, 1000);
  const newReadingRef = await seedReading(ownerId, 2000);

  const snapshot = await queryNewReadings(ownerId);

  expect(snapshot.docs.map(reading => reading.id)).toEqual([newReadingRef.id]);
});

it('denies a query for another ownerId', async () => {
  await assertFails(queryNewReadings(await seedUser(), await seedUser()));
});

it('denies a query by referralId alone', async () => {
  const readings = getReadings(await seedUser());

  await assertFails(getDocs(query(readings, REFERRAL_FILTER)));
});

it('denies a get by another user', async () => {
  const { id } = await seedReading(await seedUser());

  await assertFails(getDoc(doc(getReadings(await seedUser()), id)));
});

it('denies a get by a signed-out client', async () => {
  const { path } = await seedReading(await seedUser());

  await assertFails(getDoc(doc(getSignedOutFirestore(), path)));
});

it('denies creating a reading', async () => {
  const ownerId = await seedUser();

  await assertFails(addDoc(getReadings(ownerId), { ownerId }));
});

it('denies updating an own reading', async () => {
  const readingRef = await seedReading(await seedUser());

  await assertFails(updateDoc(readingRef, { queuePosition: 1 }));
});

it('denies deleting an own reading', async () => {
  await assertFails(deleteDoc(await seedReading(await seedUser())));
});
