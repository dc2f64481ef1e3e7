import { Timestamp } from 'firebase-admin/firestore';
import { backend } from './backend';

/** Converts timestamps to ISO strings, so that tests compare them with literals. */
function serializeSnapshot(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  ]);
  return Object.fromEntries(entries);
}

export async function readDocument(path) {
  const snapshot = await backend.firestore.doc(path).get();
  return snapshot.exists ? serializeSnapshot(snapshot) : undefined;
}

export async function readCollection(path, orderField = '__name__') {
  const { docs } = await backend.firestore
    .collection(path)
    .orderBy(orderField)
    .get();
  return docs.map(serializeSnapshot);
}

export function updateDocument(path, fields) {
  return backend.firestore.doc(path).update(fields);
}

/** Returns the path of every document, at any depth, whose path or fields contain `text`. */
export async function findPathsContaining(text, parent = backend.firestore) {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const content = JSON.stringify([
        reference.path,
        await readDocument(reference.path),
      ]);
      if (content.includes(text)) {
        paths.push(reference.path);
      }
      paths.push(...(await findPathsContaining(text, reference)));
    }
  }
  return paths;
}
