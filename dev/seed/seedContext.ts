import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../domain/calendarDate';
import { getWarsawDate } from '../../functions/src/warsawTime';
import { DEV_PROJECT_ID } from '../addresses';
import { EMULATOR_ENVIRONMENT } from '../stack/emulatorEnvironment';
import { getLastCheckDate } from './seedTime';

export interface SeedContext {
  firestore: Firestore;
  auth: Auth;
  today: CalendarDate;
  /** The date of the latest daily check that is not in the future. */
  lastCheckDate: CalendarDate;
}

/** Connects the Admin SDK to the local emulators for the duration of `seedData`. */
export async function runWithSeedContext<Result>(
  seedData: (context: SeedContext) => Promise<Result>,
): Promise<Result> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const now = new Date();
  try {
    return await seedData({
      firestore: getFirestore(app),
      auth: getAuth(app),
      today: getWarsawDate(now),
      lastCheckDate: getLastCheckDate(now),
    });
  } finally {
    await deleteApp(app);
  }
}
