import { assertFails } from '@firebase/rules-unit-testing';
import {
  addDoc,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { seedUser } from './support/fixtures';
import {
  getFirestoreForUser,
  seedDocument,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment('demo-rules-server-only');

describe.each([
  'reports',
  'reviewKeys',
  'hiddenMessageBodies',
  'maintenance',
  'undeclaredCollection',
])('%s', collectionName => {
  async function seedOwnDocument() {
    const userId = await seedUser();
    const path = `${collectionName}/${userId}`;
    const fields = { userId, reporterId: userId };
    await seedDocument(path, fields);
    return { fields, documentRef: doc(getFirestoreForUser(userId), path) };
  }

  it('denies a get', async () => {
    const { documentRef } = await seedOwnDocument();

    await assertFails(getDoc(documentRef));
  });

  it('denies a query', async () => {
    const { documentRef, fields } = await seedOwnDocument();
    const userFilter = where('userId', '==', fields.userId);

    await assertFails(getDocs(query(documentRef.parent, userFilter)));
  });

  it('denies creating', async () => {
    const { documentRef, fields } = await seedOwnDocument();

    await assertFails(addDoc(documentRef.parent, fields));
  });

  it('denies updating', async () => {
    const { documentRef } = await seedOwnDocument();

    await assertFails(updateDoc(documentRef, { body: '' }));
  });

  it('denies deleting', async () => {
    const { documentRef } = await seedOwnDocument();

    await assertFails(deleteDoc(documentRef));
  });
});
