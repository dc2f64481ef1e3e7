import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinalStatus } from '../../../domain/checkPolicy';
import type { Referral } from '../../../domain/referral';
import {
  ActionSheet,
  type SheetAction,
} from '../../components/common/ActionSheet';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteReferral } from '../../redux/thunks/referralThunks';

interface ReferralMenuProps {
  referral: Referral;
  onCheck(): void;
  onEdit(): void;
}

export function ReferralMenu({
  referral,
  onCheck,
  onEdit,
}: ReferralMenuProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const dispatch = useAppDispatch();

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title={t('deleteReferral.title', { label: referral.label })}
        message={t('deleteReferral.message')}
        confirmLabel={t('deleteReferral.confirm')}
        progressLabel={t('common.deleting')}
        onConfirm={() => dispatch(deleteReferral(referral.id))}
      />,
    );
  }

  const actions: SheetAction[] = [
    { icon: Pencil, title: t('common.edit'), onPress: onEdit },
    {
      icon: Trash,
      title: t('common.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  if (!isFinalStatus(referral.status)) {
    actions.unshift({
      icon: RefreshCw,
      title: t('referralDetail.checkNow'),
      onPress: onCheck,
    });
  }

  return <ActionSheet title={referral.label} actions={actions} />;
}
