import { Timestamp } from 'firebase-admin/firestore';
import { referralIdRequestSchema } from '../../../domain/callableApi';
import { isCheckRateLimited } from '../../../domain/checkPolicy';
import type { Referral } from '../../../domain/referral';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import type { ReferralDocument } from '../documents';
import { parseRequest, RefusalError } from '../refusals';
import { storeCheckFailure, storeCheckSuccess } from './checkResult';
import { isAttemptThrottled } from './checkSchedule';
import { createLookupRefusal, runLookup } from './lookup';
import {
  readOwnReferral,
  serializeReferral,
  type ReferralReference,
} from './ownReferral';

/** Sets `lastAttemptAt` before the lookup, so that only one of several concurrent requests makes it. */
function claimManualCheck(
  { firestore, clock }: Dependencies,
  userId: string,
  referralRef: ReferralReference,
): Promise<ReferralDocument> {
  return firestore.runTransaction(async transaction => {
    const { referral } = await readOwnReferral(
      transaction,
      userId,
      referralRef,
    );
    const now = clock.getNow();
    if (isCheckRateLimited(serializeReferral(referralRef.id, referral), now)) {
      throw new RefusalError('checkRateLimited');
    }
    if (isAttemptThrottled(referral, now)) {
      throw new RefusalError('retryThrottled');
    }
    transaction.update(referralRef, { lastAttemptAt: Timestamp.fromDate(now) });
    return referral;
  });
}

export async function checkReferral(
  dependencies: Dependencies,
  userId: string,
  data: unknown,
): Promise<{ referral: Referral }> {
  const { referralId } = parseRequest(referralIdRequestSchema, data);
  const referralRef = getCollection(dependencies.firestore, 'referrals').doc(
    referralId,
  );

  const previous = await claimManualCheck(dependencies, userId, referralRef);
  const result = await runLookup(dependencies, previous);
  if (result.error !== null) {
    await storeCheckFailure(userId, referralRef, { lastError: result.error });
    throw createLookupRefusal(result.error);
  }
  const referral = await storeCheckSuccess(
    dependencies,
    userId,
    referralRef,
    result.record,
  );
  return { referral: serializeReferral(referralId, referral) };
}
