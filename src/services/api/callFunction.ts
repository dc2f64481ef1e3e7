import { httpsCallable } from 'firebase/functions';
import type { CallableRequests } from '../../../domain/callableApi';
import { LOOKUP_TIMEOUT_MS } from '../../../domain/checkPolicy';
import type { FirebaseClients } from './firebaseClients';

const COLD_START_MARGIN_MS = 15 * 1000;
const CALLABLE_TIMEOUT_MS = LOOKUP_TIMEOUT_MS + COLD_START_MARGIN_MS;

/** Calls a Cloud Function. The caller parses the response with a schema. */
export async function callFunction<Name extends keyof CallableRequests>(
  firebase: FirebaseClients,
  name: Name,
  request: CallableRequests[Name],
  timeoutMs = CALLABLE_TIMEOUT_MS,
): Promise<unknown> {
  // The SDK hides a failed token refresh and calls unauthenticated, which would read as a deleted account.
  await firebase.auth.currentUser?.getIdToken();
  const callable = httpsCallable(firebase.functions, name, {
    timeout: timeoutMs,
  });
  const response = await callable(request);
  return response.data;
}
