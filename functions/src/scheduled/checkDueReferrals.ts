import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import { iterateDocuments } from '../paging';
import { runLookup } from '../referrals/lookup';
import { createCircuitBreaker } from './circuitBreaker';
import { runStage, takeUntil } from './pipeline';
import { deleteExpiredReferrals } from './retention';
import { claimScheduledCheck, storeScheduledCheck } from './scheduledCheck';

export interface ScheduledRunOptions {
  /** The maximum number of simultaneous insurer lookups. */
  concurrency: number;
  pageSize: number;
  /** No further referral is claimed after this time. Must leave the claimed ones time to finish. */
  timeBudgetMs: number;
}

export const DEFAULT_RUN_OPTIONS: ScheduledRunOptions = {
  concurrency: 10,
  pageSize: 200,
  timeBudgetMs: 25 * 60 * 1000,
};

export async function checkDueReferrals(
  dependencies: Dependencies,
  options: Partial<ScheduledRunOptions>,
): Promise<void> {
  const { firestore, clock, logger } = dependencies;
  const { concurrency, pageSize, timeBudgetMs } = {
    ...DEFAULT_RUN_OPTIONS,
    ...options,
  };
  const startedAt = clock.getNow();
  const getElapsedMs = (): number =>
    clock.getNow().getTime() - startedAt.getTime();
  const isTimeBudgetExceeded = (): boolean => getElapsedMs() >= timeBudgetMs;
  const circuitBreaker = createCircuitBreaker();

  const expiredCount = await deleteExpiredReferrals(
    dependencies,
    pageSize,
    isTimeBudgetExceeded,
  ).catch((error: unknown) => {
    logger.error('Retention failed', { cause: String(error) });
    return null;
  });

  const dueQuery = getCollection(firestore, 'referrals')
    .where('nextCheckAt', '<=', startedAt)
    .orderBy('nextCheckAt');
  const dueReferrals = takeUntil(
    iterateDocuments(dueQuery, pageSize),
    () => circuitBreaker.isOpen() || isTimeBudgetExceeded(),
  );

  // Each stage has its own concurrency limit, so Firestore round trips occupy no lookup slot.
  const stageOptions = { concurrency, logger };
  const claims = runStage(dueReferrals, stageOptions, snapshot =>
    claimScheduledCheck(dependencies, snapshot.data().ownerId, snapshot.ref),
  );
  const lookups = runStage(claims, stageOptions, async claim => {
    // Not isOpen: a claim skipped after repeated errors would be rescheduled behind the same failures in every run.
    if (circuitBreaker.isNewOutage()) {
      return 'skipped';
    }
    const result = await runLookup(dependencies, claim.referral);
    circuitBreaker.recordLookup(result.error, claim.referral.lastError);
    return { ...claim, result };
  });
  const outcomes = runStage(lookups, stageOptions, ({ result, ...claim }) =>
    storeScheduledCheck(dependencies, claim, result),
  );

  const outcomeCounts = { checked: 0, completed: 0, skipped: 0, failed: 0 };
  for await (const outcome of outcomes) {
    outcomeCounts[outcome] += 1;
  }
  logger.info('Scheduled run finished', {
    ...outcomeCounts,
    expired: expiredCount,
    isCircuitOpen: circuitBreaker.isOpen(),
    isTimeBudgetExceeded: isTimeBudgetExceeded(),
    elapsedMs: getElapsedMs(),
  });
}
