import NativeBackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { BackgroundFetch } from '../AppServices';

type Task = () => Promise<void>;

const FETCH_INTERVAL_MINUTES = 3 * 60;

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: FETCH_INTERVAL_MINUTES,
  requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

let startedTask: Task | null = null;

async function runTask(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    // The OS throttles an app that leaves a task unfinished.
    NativeBackgroundFetch.finish(taskId);
  }
}

export const backgroundFetch: BackgroundFetch = {
  async startFetching(task) {
    startedTask = task;
    try {
      await NativeBackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => runTask(task, taskId),
        taskId => NativeBackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS also rejects while Background App Refresh is off, which is a user setting, not a failure.
      const status = await NativeBackgroundFetch.status();
      if (status === NativeBackgroundFetch.STATUS_AVAILABLE) {
        throw error;
      }
    }
  },

  async stopFetching() {
    startedTask = null;
    await NativeBackgroundFetch.stop();
  },
};

/**
 * Handles the fetch events that Android delivers while the app is not visible.
 * `coldStartTask` runs in a process that has not called `startFetching`.
 */
export function registerHeadlessTask(coldStartTask: Task): void {
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      NativeBackgroundFetch.finish(taskId);
      return;
    }
    await runTask(startedTask ?? coldStartTask, taskId);
  });
}
