import { httpsCallable } from 'firebase/functions';
import type { CallableRequests } from '../../../domain/callableApi';
import type { FirebaseClients } from './firebaseClients';

// Allows for a cold start on top of the insurer's 20 s.
const CALLABLE_TIMEOUT_MS = 35 * 1000;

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
