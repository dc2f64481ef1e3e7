import { RequestError } from './failureReason';

const REQUEST_TIMEOUT_MS = 15 * 1000;

/** Rejects with the `timeout` reason when `request` takes too long. The request itself continues. */
export function rejectOnTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new RequestError('timeout')),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
