import { Timestamp } from 'firebase-admin/firestore';
import type { CheckError } from '../../../domain/referral';
import type { Dependencies } from '../dependencies';
import type { ReferralDocument } from '../documents';
import { storeCheckFailure, storeCheckSuccess } from '../referrals/checkResult';
import {
  getNextScheduleStart,
  hasAssignedStayEnded,
  isAttemptThrottled,
} from '../referrals/checkSchedule';
import type { LookupResult } from '../referrals/lookup';
import {
  readOwnReferral,
  type ReferralReference,
} from '../referrals/ownReferral';
import { HOUR_MS } from '../warsawTime';

const RETRY_DELAY_MS = HOUR_MS;

export type CheckOutcome = 'checked' | 'completed' | 'skipped' | 'failed';

interface ClaimedCheck {
  ref: ReferralReference;
  referral: ReferralDocument;
}

/** Returns the claim when the referral needs a lookup, and otherwise the final outcome. */
export function claimScheduledCheck(
  { firestore, clock }: Dependencies,
  ownerId: string,
  ref: ReferralReference,
): Promise<ClaimedCheck | CheckOutcome> {
  return firestore.runTransaction(async transaction => {
    const { user, referral } = await readOwnReferral(transaction, ownerId, ref);
    const now = clock.getNow();
    if (referral.nextCheckAt === null || referral.nextCheckAt.toDate() > now) {
      return 'skipped';
    }
    if (hasAssignedStayEnded(referral, now)) {
      // No lookup happened, so there is no reading and lastCheckedAt stays. No later check would clear lastError.
      transaction.update(ref, {
        status: 'completed',
        lastError: null,
        nextCheckAt: null,
      });
      return 'completed';
    }
    if (!user.autoCheck) {
      // The app writes autoCheck directly, so the referral stays scheduled in case it is turned on again.
      transaction.update(ref, { nextCheckAt: getNextScheduleStart(now) });
      return 'skipped';
    }
    if (isAttemptThrottled(referral, now)) {
      return 'skipped';
    }
    // Scheduling the retry first excludes a concurrent run, survives a crash and sorts a failure after the backlog.
    transaction.update(ref, {
      lastAttemptAt: Timestamp.fromDate(now),
      nextCheckAt: Timestamp.fromMillis(now.getTime() + RETRY_DELAY_MS),
    });
    return { ref, referral };
  });
}

// A maintenance page also reads as "source changed", so that error gets one retry.
function isRetryable(
  error: CheckError,
  previousError: CheckError | null,
): boolean {
  return (
    error === 'not responding' ||
    (error === 'source changed' && previousError !== error)
  );
}

export async function storeScheduledCheck(
  dependencies: Dependencies,
  { ref, referral }: ClaimedCheck,
  result: LookupResult,
): Promise<CheckOutcome> {
  if (result.error === null) {
    await storeCheckSuccess(dependencies, referral.ownerId, ref, result.record);
    return 'checked';
  }
  const lastError = result.error;
  const fields = isRetryable(lastError, referral.lastError)
    ? { lastError }
    : {
        lastError,
        nextCheckAt: getNextScheduleStart(dependencies.clock.getNow()),
      };
  await storeCheckFailure(referral.ownerId, ref, fields);
  return 'failed';
}
