import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function BanNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" icon={Ban} message={t('errors.banned')} />;
}
