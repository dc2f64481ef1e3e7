import { pMapIterable } from 'p-map';
import { getCollection } from '../collections';
import type { Dependencies, Logger } from '../dependencies';
import { iterateDocuments } from '../paging';
import { redactNumbers } from '../redaction';
import { runLookup } from '../referrals/lookup';
import { RefusalError } from '../refusals';
import { createCircuitBreaker } from './circuitBreaker';
import { deleteExpiredReferrals } from './retention';
import {
  claimScheduledCheck,
  storeScheduledCheck,
  type CheckOutcome,
} from './scheduledCheck';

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

async function* takeUntil<T>(
  items: AsyncIterable<T>,
  shouldStop: () => boolean,
): AsyncGenerator<T> {
  for await (const item of items) {
    if (shouldStop()) {
      return;
    }
    yield item;
  }
}

/** Maps the items that have no outcome yet. An exception becomes the outcome of that one item. */
function runStage<Input extends { ref: { id: string } }, Output>(
  items: AsyncIterable<Input | CheckOutcome>,
  { concurrency, logger }: { concurrency: number; logger: Logger },
  mapItem: (item: Input) => Promise<Output | CheckOutcome>,
): AsyncIterable<Output | CheckOutcome> {
  async function mapSafely(
    item: Input | CheckOutcome,
  ): Promise<Output | CheckOutcome> {
    if (typeof item === 'string') {
      return item;
    }
    try {
      return await mapItem(item);
    } catch (error) {
      // A refusal means that the referral or its account was deleted during the run.
      if (error instanceof RefusalError) {
        return 'skipped';
      }
      logger.error('Scheduled check failed', {
        referralId: item.ref.id,
        cause: redactNumbers(String(error)),
      });
      return 'failed';
    }
  }
  return pMapIterable(items, mapSafely, { concurrency, preserveOrder: false });
}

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
    // After repeated errors a claim is still looked up: skipped, it would follow the same failures in every retry.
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
    isInsurerDown: circuitBreaker.isOpen(),
    isTimeBudgetExceeded: isTimeBudgetExceeded(),
    elapsedMs: getElapsedMs(),
  });
}
