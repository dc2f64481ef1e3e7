import NativeBackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
}));

const { configure, finish, status } = NativeBackgroundFetch;

afterEach(async () => {
  await backgroundFetch.stopFetching();
  jest.clearAllMocks();
});

async function startFetching(task) {
  await backgroundFetch.startFetching(task);
  const [config, emitFetch, emitTimeout] = configure.mock.lastCall;
  return { config, emitFetch, emitTimeout };
}

function emitHeadlessEvent({ timeout }) {
  const [handleEvent] =
    NativeBackgroundFetch.registerHeadlessTask.mock.lastCall;
  return handleEvent({ taskId: 'task-1', timeout });
}

describe('startFetching', () => {
  it('schedules a network job that survives termination and reboot', async () => {
    const { config } = await startFetching(jest.fn());

    expect(config).toEqual({
      minimumFetchInterval: 180,
      requiredNetworkType: 1,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('finishes the event only after the task resolves', async () => {
    let resolveTask;
    const { emitFetch } = await startFetching(
      () => new Promise(resolve => (resolveTask = resolve)),
    );

    const fetching = emitFetch('task-1');
    expect(finish).not.toHaveBeenCalled();
    resolveTask();
    await fetching;

    expect(finish.mock.calls).toEqual([['task-1']]);
  });

  it('finishes the event when the task rejects', async () => {
    const { emitFetch } = await startFetching(() =>
      Promise.reject(new Error('sync failed')),
    );

    await expect(emitFetch('task-1')).rejects.toThrow('sync failed');

    expect(finish.mock.calls).toEqual([['task-1']]);
  });

  it('finishes the event on a timeout', async () => {
    const { emitTimeout } = await startFetching(jest.fn());

    emitTimeout('task-1');

    expect(finish.mock.calls).toEqual([['task-1']]);
  });

  it('resolves when Background App Refresh is off', async () => {
    configure.mockRejectedValueOnce(new Error('1'));
    status.mockResolvedValueOnce(NativeBackgroundFetch.STATUS_DENIED);

    const starting = backgroundFetch.startFetching(jest.fn());

    await expect(starting).resolves.toBeUndefined();
  });

  it('rejects on any other scheduling error', async () => {
    configure.mockRejectedValueOnce(new Error('scheduler failed'));
    status.mockResolvedValueOnce(NativeBackgroundFetch.STATUS_AVAILABLE);

    const starting = backgroundFetch.startFetching(jest.fn());

    await expect(starting).rejects.toThrow('scheduler failed');
  });
});

describe('stopFetching', () => {
  it('cancels the scheduled job', async () => {
    await backgroundFetch.stopFetching();

    expect(NativeBackgroundFetch.stop).toHaveBeenCalledTimes(1);
  });
});

describe('registerHeadlessTask', () => {
  const coldStartTask = jest.fn();

  beforeEach(() => registerHeadlessTask(coldStartTask));

  it('runs the cold start task and finishes the event', async () => {
    await emitHeadlessEvent({ timeout: false });

    expect(coldStartTask).toHaveBeenCalledTimes(1);
    expect(finish.mock.calls).toEqual([['task-1']]);
  });

  it('prefers the task that was passed to startFetching', async () => {
    const startedTask = jest.fn();
    await backgroundFetch.startFetching(startedTask);

    await emitHeadlessEvent({ timeout: false });

    expect(startedTask).toHaveBeenCalledTimes(1);
    expect(coldStartTask).not.toHaveBeenCalled();
  });

  it('finishes a timeout event without running a task', async () => {
    await emitHeadlessEvent({ timeout: true });

    expect(coldStartTask).not.toHaveBeenCalled();
    expect(finish.mock.calls).toEqual([['task-1']]);
  });
});
