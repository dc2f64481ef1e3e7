import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = {
  referralId: 'referral-1',
  title: 'Mum',
  body: 'Place in the queue: 1800',
  channelName: 'Referral changes',
};

const notifications = createNotifications({
  getNow: () => new Date('2026-03-02T06:00:00Z'),
});

describe.each([
  ['hasPermission', notifee.getNotificationSettings],
  ['requestPermission', notifee.requestPermission],
])('%s', (methodName, nativeMethod) => {
  it.each([
    { status: 'AUTHORIZED', isChannelBlocked: false, expected: true },
    { status: 'AUTHORIZED', isChannelBlocked: true, expected: false },
    { status: 'DENIED', isChannelBlocked: false, expected: false },
    { status: 'NOT_DETERMINED', isChannelBlocked: false, expected: false },
  ])(
    'is $expected for $status with isChannelBlocked=$isChannelBlocked',
    async ({ status, isChannelBlocked, expected }) => {
      nativeMethod.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus[status],
      });
      notifee.isChannelBlocked.mockResolvedValueOnce(isChannelBlocked);

      expect(await notifications[methodName]()).toBe(expected);
    },
  );
});

describe('showNotification', () => {
  it('gives the channel its translated name', async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(notifee.createChannel).toHaveBeenLastCalledWith({
      vibration: false,
      id: 'referral-changes',
      name: 'Referral changes',
    });
  });

  it('displays a pressable notification under the referral id', async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'referral-1',
      title: 'Mum',
      body: 'Place in the queue: 1800',
      data: { shownAt: '2026-03-02T06:00:00.000Z' },
      android: {
        channelId: 'referral-changes',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });
});
