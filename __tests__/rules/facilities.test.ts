import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  updateDoc,
} from 'firebase/firestore';
import { seedNewDocument, seedUser } from './support/fixtures';
import {
  getFirestoreForUser,
  getSignedOutFirestore,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-facilities');

const FACILITY = { name: 'Sanatorium Jodła', town: 'Ciechocinek' };

async function seedFacility() {
  const facilityId = await seedNewDocument('facilities', FACILITY);
  return doc(getFirestoreForUser(await seedUser()), 'facilities', facilityId);
}

it('allows a get by a signed-in user', async () => {
  await assertSucceeds(getDoc(await seedFacility()));
});

it('denies a get by a signed-out client', async () => {
  const { path } = await seedFacility();

  await assertFails(getDoc(doc(getSignedOutFirestore(), path)));
});

it('denies listing facilities', async () => {
  const { parent } = await seedFacility();

  await assertFails(getDocs(parent));
});

it('denies creating a facility', async () => {
  const { parent } = await seedFacility();

  await assertFails(addDoc(parent, FACILITY));
});

it('denies updating a facility', async () => {
  await assertFails(updateDoc(await seedFacility(), { town: 'Ustroń' }));
});

it('denies deleting a facility', async () => {
  await assertFails(deleteDoc(await seedFacility()));
});
