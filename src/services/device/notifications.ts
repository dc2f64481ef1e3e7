import notifee, {
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';
import type { Clock } from '../../../domain/clock';
import { colors } from '../../styles/colors';
import type { Notifications } from '../AppServices';
import { observePresses } from './notificationPresses';

const CHANNEL_ID = 'referral-changes';
const SMALL_ICON_RESOURCE = 'ic_notification';

async function canShowNotifications(
  authorizationStatus: AuthorizationStatus,
): Promise<boolean> {
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked
  );
}

export function createNotifications(clock: Clock): Notifications {
  return {
    ...observePresses(),

    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return canShowNotifications(authorizationStatus);
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return canShowNotifications(authorizationStatus);
    },

    // No sound and no vibration: the daily check starts in the early morning.
    async showNotification({ referralId, title, body, channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        vibration: false,
      });
      await notifee.displayNotification({
        id: referralId,
        title,
        body,
        // Distinguishes a press on this notification from one on its predecessor with the same `id`.
        data: { shownAt: clock.getNow().toISOString() },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON_RESOURCE,
          color: colors.primary,
          style: { type: AndroidStyle.BIGTEXT, text: body },
          pressAction: { id: 'default' },
        },
      });
    },

    cancelNotification: referralId => notifee.cancelNotification(referralId),
  };
}
