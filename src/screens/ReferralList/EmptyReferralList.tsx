import { useMutation } from '@tanstack/react-query';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardListSkeleton } from '../../components/common/CardListSkeleton';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { OfflineState } from '../../components/common/OfflineState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { syncInForeground } from '../../redux/thunks/foregroundThunks';

interface EmptyReferralListProps {
  onAdd(): void;
}

/** Distinguishes an account without referrals from one whose referrals have not been loaded. */
export function EmptyReferralList({
  onAdd,
}: EmptyReferralListProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => state.deviceCopy.isLoaded);
  const { isOnline, hasSyncFailed } = useAppSelector(state => state.session);
  const retry = useMutation({ mutationFn: () => dispatch(syncInForeground()) });

  if (isLoaded) {
    return (
      <EmptyState
        icon={FilePlus}
        title={t('referralList.emptyTitle')}
        message={t('referralList.emptyMessage')}
        action={<Button icon={Plus} label={t('common.add')} onPress={onAdd} />}
      />
    );
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  if (hasSyncFailed) {
    return (
      <ErrorState
        title={t('referralList.loadFailed')}
        message={t('errors.noConnection')}
        isRetrying={retry.isPending}
        onRetry={retry.mutate}
      />
    );
  }
  return <CardListSkeleton />;
}
