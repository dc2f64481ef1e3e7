import { useMutation } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Screen } from '../../components/common/Screen';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deleteAllData } from '../../redux/thunks/accountThunks';

/** Shown when the sign-in fails, the account no longer exists, or its deletion was interrupted. */
export function AccountClosedScreen(): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const dispatch = useAppDispatch();
  const accountStatus = useAppSelector(state => state.session.accountStatus);
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAllData()) });
  if (accountStatus === 'active') {
    return null;
  }
  // The next launch may still restore the sign-in, so starting again could lose an account.
  const isRecoverable = accountStatus === 'signInFailed';

  function confirmRestart(): void {
    openOverlay(
      <ConfirmDialog
        title={t('accountClosed.confirmTitle')}
        message={t('accountClosed.confirmMessage')}
        confirmLabel={t('accountClosed.confirm')}
        onConfirm={() => dispatch(deleteAllData())}
      />,
    );
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant={isRecoverable ? 'secondary' : 'primary'}
        label={t(`accountClosed.${accountStatus}.action`)}
        isBusy={deletion.isPending}
        onPress={isRecoverable ? confirmRestart : deletion.mutate}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={UserX}
        title={t(`accountClosed.${accountStatus}.title`)}
        message={t(`accountClosed.${accountStatus}.message`)}
      />
    </Screen>
  );
}
