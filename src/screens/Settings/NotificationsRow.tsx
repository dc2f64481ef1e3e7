import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { setIsNotificationEnabled } from '../../redux/slices/settingsSlice';
import { SwitchRow } from './SwitchRow';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(
    state => state.settings.isNotificationEnabled,
  );
  const autoCheck = useAppSelector(state => state.account.autoCheck);
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
  });
  useForegroundListener(permission.refetch);

  // The choice is stored even after a denial, so that it applies once the user allows it in the OS settings.
  const update = useMutation({
    async mutationFn(isOn: boolean) {
      if (isOn) {
        await notifications.requestPermission();
        await permission.refetch();
      }
      dispatch(setIsNotificationEnabled(isOn));
    },
  });
  const isDenied = isEnabled && permission.data === false;

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('settings.notifications')}
        subtitle={
          autoCheck
            ? t('settings.notificationsHint')
            : t('settings.notificationsNeedDailyCheck')
        }
        isOn={isEnabled}
        isBusy={update.isPending}
        onChange={update.mutate}
      />
      {isDenied && (
        <>
          <Notice
            tone="warning"
            icon={BellOff}
            message={t('settings.notificationsDenied')}
          />
          <Button
            variant="secondary"
            label={t('settings.openSystemSettings')}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
