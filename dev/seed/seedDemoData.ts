import { TEST_LOGINS } from '../testLogins';
import { AUTHOR_IDS, createDemoMessages, DEMO_MEMBERS } from './demoChat';
import {
  createAssignedReferral,
  createCompanionReferral,
  createCompletedReferral,
  createMedicalReviewReferral,
  createQueuedReferral,
  createReturnedReferral,
} from './demoReferrals';
import { createDemoReviews } from './demoReviews';
import { seedMember, seedMessages } from './seedChat';
import { runWithSeedContext, type SeedContext } from './seedContext';
import { seedReferral } from './seedReferral';
import { seedReviews } from './seedReviews';
import { seedUser } from './seedUser';

async function seedUsers(context: SeedContext): Promise<void> {
  const logins = Object.values(TEST_LOGINS);
  for (const uid of Object.values(AUTHOR_IDS)) {
    await seedUser(context, logins.find(login => login.uid === uid) ?? { uid });
  }
}

async function seedSharedStay(context: SeedContext): Promise<void> {
  const { today, lastCheckDate } = context;
  await seedReferral(context, createCompanionReferral(lastCheckDate));
  const referral = await seedReferral(
    context,
    createAssignedReferral(lastCheckDate),
  );
  for (const member of DEMO_MEMBERS) {
    await seedMember(context, referral, member);
  }
  await seedMessages(context, referral, createDemoMessages(today));
  await seedReviews(context, referral, createDemoReviews(today));
}

/** Seeds the test logins and their data into the running local stack. Idempotent. */
export function seedDemoData(): Promise<void> {
  return runWithSeedContext(async context => {
    const { lastCheckDate } = context;
    await seedUsers(context);
    await seedReferral(context, createQueuedReferral(lastCheckDate));
    await seedReferral(context, createMedicalReviewReferral(lastCheckDate));
    await seedReferral(context, createReturnedReferral(lastCheckDate));
    await seedReferral(context, createCompletedReferral(lastCheckDate));
    await seedSharedStay(context);
  });
}
