import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Replaces content that is not kept on the device. */
export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('offline.needsConnection')}
      message={t('offline.needsConnectionHint')}
    />
  );
}
