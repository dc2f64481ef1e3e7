import notifee, { EventType } from '@notifee/react-native';
import { observePresses } from './notificationPresses';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const NOTIFICATION = {
  id: 'referral-1',
  data: { shownAt: '2026-03-02T06:00:00.000Z' },
};

const listener = jest.fn();
let presses;

beforeEach(() => {
  listener.mockClear();
  notifee.getInitialNotification.mockResolvedValue(null);
  presses = observePresses();
});

function emitEvent(registerHandler, type, notification = NOTIFICATION) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function subscribeListener() {
  const unsubscribe = presses.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return unsubscribe;
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async methodName => {
    await subscribeListener();

    await emitEvent(notifee[methodName], EventType.PRESS);

    expect(listener.mock.calls).toEqual([['referral-1']]);
  },
);

it('ignores a dismissal', async () => {
  await subscribeListener();

  await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press that precedes the subscription', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  await subscribeListener();

  expect(listener.mock.calls).toEqual([['referral-1']]);
});

it('delivers a press on a later notification for the same referral', async () => {
  await subscribeListener();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS, {
    id: 'referral-1',
    data: { shownAt: '2026-03-03T06:00:00.000Z' },
  });

  expect(listener.mock.calls).toEqual([['referral-1'], ['referral-1']]);
});

it('delivers nothing after unsubscribing', async () => {
  const unsubscribe = await subscribeListener();
  unsubscribe();

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

describe('the press that launched the app', () => {
  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });
  });

  it('is delivered without an event', async () => {
    await subscribeListener();

    expect(listener.mock.calls).toEqual([['referral-1']]);
  });

  it('is delivered once when it also arrives as an event', async () => {
    await subscribeListener();

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not repeated for a second subscription', async () => {
    const unsubscribe = await subscribeListener();
    unsubscribe();

    await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
