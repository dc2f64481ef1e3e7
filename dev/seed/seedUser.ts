import { addDays } from '../../domain/calendarDate';
import { getCollection } from '../../functions/src/collections';
import { TEST_PASSWORD } from '../testLogins';
import type { SeedContext } from './seedContext';
import { getCheckTimestamp } from './seedTime';

const ACCOUNT_AGE_DAYS = 365;

interface UserSeed {
  uid: string;
  /** Signs in with `TEST_PASSWORD`. A user without one is anonymous. */
  email?: string;
}

/** Resets `facilityIds`, so it must precede `seedReferral` for the same user. */
export async function seedUser(
  { auth, firestore, lastCheckDate }: SeedContext,
  { uid, email }: UserSeed,
): Promise<void> {
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length === 0) {
    await auth.createUser(
      email ? { uid, email, password: TEST_PASSWORD } : { uid },
    );
  }
  const userRef = getCollection(firestore, 'users').doc(uid);
  await userRef.set({
    createdAt: getCheckTimestamp(addDays(lastCheckDate, -ACCOUNT_AGE_DAYS)),
    lastSeenAt: getCheckTimestamp(lastCheckDate),
    banned: false,
    autoCheck: true,
    facilityIds: [],
    lookupQuota: null,
    deletionStartedAt: null,
  });
}
