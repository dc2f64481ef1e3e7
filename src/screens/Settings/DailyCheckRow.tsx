import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useUserId } from '../../contexts/UserIdContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveAutoCheck } from '../../redux/thunks/accountThunks';
import { getErrorMessage } from '../../utils/errorMessage';
import { SwitchRow } from './SwitchRow';

export function DailyCheckRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const autoCheck = useAppSelector(state => state.account.autoCheck);
  const update = useMutation({
    mutationFn: (isOn: boolean) => dispatch(saveAutoCheck(userId, isOn)),
  });
  const errorMessage = update.isError
    ? t('settings.notSaved', { reason: getErrorMessage(update.error, t) })
    : undefined;
  useAnnouncement(errorMessage);

  return (
    <>
      <SwitchRow
        icon={RefreshCw}
        title={t('settings.dailyCheck')}
        subtitle={t('settings.dailyCheckHint')}
        isOn={update.isPending ? update.variables : autoCheck}
        isBusy={update.isPending}
        onChange={update.mutate}
      />
      {errorMessage !== undefined && (
        <Notice tone="danger" icon={CircleAlert} message={errorMessage} />
      )}
    </>
  );
}
