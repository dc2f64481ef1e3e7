import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Marks content that was loaded before the connection dropped. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const message = t('offline.needsConnection');
  useAnnouncement(message);
  return <Notice icon={WifiOff} tone="warning" message={message} />;
}
