import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/services/api/firebaseClients';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID, DEV_URLS } from './addresses';

export function createEmulatorClients(
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const options = { projectId: DEV_PROJECT_ID, apiKey: 'emulator-api-key' };
  const clients = createFirebaseClients(options, persistence, appName);
  connectAuthEmulator(clients.auth, DEV_URLS.auth, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, DEV_HOST, DEV_PORTS.functions);
  return clients;
}
