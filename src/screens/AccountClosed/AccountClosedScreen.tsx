import { useMutation } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deleteAccount } from '../../redux/thunks/accountThunks';

/** Shown when the account no longer exists, or when its deletion was interrupted. */
export function AccountClosedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountStatus = useAppSelector(state => state.session.accountStatus);
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAccount()) });
  if (accountStatus === 'active') {
    return null;
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label={t(`accountClosed.${accountStatus}.action`)}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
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
