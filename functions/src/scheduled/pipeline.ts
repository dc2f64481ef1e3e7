import { pMapIterable } from 'p-map';
import type { Logger } from '../dependencies';
import { redactNumbers } from '../redaction';
import { RefusalError } from '../refusals';
import { type CheckOutcome } from './scheduledCheck';

export async function* takeUntil<T>(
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
export function runStage<Input extends { ref: { id: string } }, Output>(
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
