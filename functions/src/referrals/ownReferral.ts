import type { Transaction } from 'firebase-admin/firestore';
import { referralSchema, type Referral } from '../../../domain/referral';
import { readWithActiveUser } from '../account/activeUser';
import type { Reference } from '../collections';
import type { ReferralDocument, UserDocument } from '../documents';
import { RefusalError } from '../refusals';

export type ReferralReference = Reference<ReferralDocument>;

/** Refuses unless the account `userId` is active and owns the referral. */
export async function readOwnReferral(
  transaction: Transaction,
  userId: string,
  referralRef: ReferralReference,
): Promise<{ user: UserDocument; referral: ReferralDocument }> {
  const [user, referral] = await readWithActiveUser(
    transaction,
    userId,
    referralRef,
  );
  if (referral?.ownerId !== userId) {
    throw new RefusalError('documentNotFound');
  }
  return { user, referral };
}

/** Converts timestamps to ISO strings. The schema drops the server's scheduling fields. */
export function serializeReferral(
  id: string,
  referral: ReferralDocument,
): Referral {
  return referralSchema.parse({
    ...referral,
    id,
    lastCheckedAt: referral.lastCheckedAt?.toDate().toISOString() ?? null,
    createdAt: referral.createdAt.toDate().toISOString(),
  });
}
