import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';

/** Opens the referral of a pressed notification. */
export function useNotificationNavigation(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const { closeOverlay } = useOverlay();

  useEffect(
    () =>
      notifications.subscribeToPresses(referralId => {
        closeOverlay();
        navigation.navigate('ReferralDetail', { referralId });
      }),
    [notifications, navigation, closeOverlay],
  );
}
