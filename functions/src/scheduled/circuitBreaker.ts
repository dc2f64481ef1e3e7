import type { CheckError } from '../../../domain/referral';

const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

interface CircuitBreaker {
  /** True, for the rest of the run, once the insurer is considered down. */
  isOpen(): boolean;
  recordLookup(
    error: CheckError | null,
    previousError: CheckError | null,
  ): void;
}

export function createCircuitBreaker(): CircuitBreaker {
  let failureCount = 0;

  function isOpen(): boolean {
    return failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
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
    } else if (error !== previousError) {
      // A repeated error is not counted: referrals that always fail would otherwise stop every run.
      failureCount += 1;
    }
  }

  return { isOpen, recordLookup };
}
