import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import type { Notifications } from '../AppServices';

type PressListener = (referralId: string) => void;

/** Must run at the entry point: notifee emits presses before any component is mounted. */
export function observePresses(): Pick<Notifications, 'subscribeToPresses'> {
  const listeners = new Set<PressListener>();
  const handledPressKeys = new Set<string>();
  let pendingReferralId: string | null = null;

  function deliverPendingPress(): void {
    const referralId = pendingReferralId;
    if (referralId === null || listeners.size === 0) {
      return;
    }
    pendingReferralId = null;
    listeners.forEach(listener => listener(referralId));
  }

  function handlePress({ id, data }: Notification = {}): void {
    // The press that launches the app can arrive as an event, as the initial notification, or as both.
    const pressKey = `${id}/${data?.shownAt}`;
    if (id === undefined || handledPressKeys.has(pressKey)) {
      return;
    }
    handledPressKeys.add(pressKey);
    pendingReferralId = id;
    deliverPendingPress();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribeToPresses(listener) {
      listeners.add(listener);
      deliverPendingPress();
      // Android reads this from the activity, which may not exist yet at the entry point.
      notifee
        .getInitialNotification()
        .then(initialPress => handlePress(initialPress?.notification));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
