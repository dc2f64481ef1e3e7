export interface SerialQueue {
  /** Runs `task` after every task enqueued before it has settled. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastResult = Promise.resolve();
  return {
    enqueueTask(task) {
      lastResult = lastResult.then(task, task);
      return lastResult;
    },
  };
}
