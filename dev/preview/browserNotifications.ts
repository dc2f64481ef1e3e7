import type { Notifications } from '../../src/services/AppServices';

const pressListeners = new Set<(referralId: string) => void>();
const notificationsByReferralId = new Map<string, Notification>();

export const browserNotifications: Notifications = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () =>
    (await Notification.requestPermission()) === 'granted',
  async showNotification({ referralId, title, body }) {
    const notification = new Notification(title, { body, tag: referralId });
    notification.onclick = () =>
      pressListeners.forEach(listener => listener(referralId));
    notificationsByReferralId.set(referralId, notification);
  },
  async cancelNotification(referralId) {
    notificationsByReferralId.get(referralId)?.close();
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
