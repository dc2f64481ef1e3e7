import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../dev/addresses';

// The emulator exempts the `owner` token from the rules, like the database console.
const firestore = getFirestore(
  initializeApp({ projectId: DEV_PROJECT_ID }, 'console'),
);
connectFirestoreEmulator(firestore, DEV_HOST, DEV_PORTS.firestore, {
  mockUserToken: 'owner',
});

export async function readDocument(path) {
  return (await getDoc(doc(firestore, path))).data();
}

export async function findDocuments(collectionPath, fieldName, value) {
  const snapshot = await getDocs(
    query(collection(firestore, collectionPath), where(fieldName, '==', value)),
  );
  return snapshot.docs.map(document => ({
    id: document.id,
    ...document.data(),
  }));
}

export function writeDocument(path, fields) {
  return setDoc(doc(firestore, path), fields);
}

export function updateDocument(path, fields) {
  return updateDoc(doc(firestore, path), fields);
}
