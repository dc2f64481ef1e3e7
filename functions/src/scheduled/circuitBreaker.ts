import type { CheckError } from '../../../domain/referral';

const MAX_NEW_FAILURE_COUNT = 10;
// Higher, because a few referrals that always fail must not stop every run.
const MAX_FAILURE_COUNT = 50;

interface CircuitBreaker {
  /** True, for the rest of the run, once the insurer is considered down. */
  isOpen(): boolean;
  /** True when the breaker was opened by errors that the referrals did not already have. */
  isNewOutage(): boolean;
  recordLookup(
    error: CheckError | null,
    previousError: CheckError | null,
  ): void;
}

/** Counts the failures since the last lookup that the insurer answered. */
export function createCircuitBreaker(): CircuitBreaker {
  let failureCount = 0;
  let newFailureCount = 0;

  function isNewOutage(): boolean {
    return newFailureCount >= MAX_NEW_FAILURE_COUNT;
  }

  function isOpen(): boolean {
    return isNewOutage() || failureCount >= MAX_FAILURE_COUNT;
  }

  function recordLookup(
    error: CheckError | null,
    previousError: CheckError | null,
  ): void {
    if (isOpen()) {
      return;
    }
    if (error === null || error === 'not found') {
      failureCount = 0;
      newFailureCount = 0;
      return;
    }
    failureCount += 1;
    if (error !== previousError) {
      newFailureCount += 1;
    }
  }

  return { isOpen, isNewOutage, recordLookup };
}
