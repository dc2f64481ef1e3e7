import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      message={message}
      action={
        <Button
          icon={RefreshCw}
          label={t('common.tryAgain')}
          isBusy={isRetrying}
          onPress={onRetry}
        />
      }
    />
  );
}
