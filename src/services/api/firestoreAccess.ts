import {
  disableNetwork,
  type DocumentSnapshot,
  enableNetwork,
  getDocsFromServer,
  type Query,
  runTransaction,
  Timestamp,
  type Transaction,
} from 'firebase/firestore';
import type * as z from 'zod';
import type { FirebaseClients } from './firebaseClients';
import { rejectOnTimeout } from './timeout';

/** Parses a document with its `id`, and with each timestamp as an ISO string. */
export function parseDocument<Output>(
  schema: z.ZodType<Output>,
  snapshot: DocumentSnapshot,
): Output {
  const entries = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  ]);
  return schema.parse({ ...Object.fromEntries(entries), id: snapshot.id });
}

/** Rejects when offline, where `getDocs` would resolve with an empty result. */
export async function fetchDocuments<Output>(
  schema: z.ZodType<Output>,
  documentQuery: Query,
): Promise<Output[]> {
  const snapshot = await rejectOnTimeout(getDocsFromServer(documentQuery));
  return snapshot.docs.map(document => parseDocument(schema, document));
}

/** Writes now or fails: unlike a plain write, a single-attempt transaction is not queued offline. */
export function writeWithoutQueueing<Result>(
  firebase: FirebaseClients,
  applyWrites: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return rejectOnTimeout(
    runTransaction(firebase.firestore, applyWrites, { maxAttempts: 1 }),
  );
}

/** Ends the SDK's backoff, which would otherwise keep it offline for up to a minute. */
export async function reconnectFirestore(
  firebase: FirebaseClients,
): Promise<void> {
  // Both calls enter the SDK's queue at once, so that no read runs between them.
  await Promise.all([
    disableNetwork(firebase.firestore),
    enableNetwork(firebase.firestore),
  ]);
}
