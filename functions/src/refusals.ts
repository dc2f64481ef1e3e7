import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type * as z from 'zod';
import type { RefusalDetails, RefusalReason } from '../../domain/callableApi';
import { getFieldErrors } from '../../domain/fieldErrors';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalidInput: 'invalid-argument',
  accountNotFound: 'unauthenticated',
  documentNotFound: 'not-found',
  banned: 'permission-denied',
  duplicateReferral: 'already-exists',
  referralLimitReached: 'resource-exhausted',
  quotaExceeded: 'resource-exhausted',
  referralNotFound: 'not-found',
  insurerUnavailable: 'unavailable',
  sourceChanged: 'unavailable',
  checkRateLimited: 'resource-exhausted',
  retryThrottled: 'resource-exhausted',
  notAssigned: 'failed-precondition',
  duplicateNickname: 'already-exists',
  roomReadOnly: 'failed-precondition',
  duplicateReview: 'already-exists',
};

/** An expected failure of a callable. The app translates `details.reason`. */
export class RefusalError extends HttpsError {
  constructor(
    reason: RefusalReason,
    details: Omit<RefusalDetails, 'reason'> = {},
  ) {
    super(ERROR_CODES[reason], `Request refused: reason=${reason}`, {
      reason,
      ...details,
    });
  }
}

export function parseRequest<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RefusalError('invalidInput', {
      fieldErrors: getFieldErrors(result.error),
    });
  }
  return result.data;
}
