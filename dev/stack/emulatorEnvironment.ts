import { DEV_HOST, DEV_PORTS } from '../addresses';

/** Environment variables that confine the Admin SDK to the local emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
} as const;
