import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import {
  type BlockedUser,
  blockUser,
} from '../../redux/slices/blockedUsersSlice';
import type { ReportTarget } from '../../services/api/reportApi';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ReportSheet } from './ReportSheet';

interface ModerationSheetProps {
  target: ReportTarget;
  author: BlockedUser;
}

/** Offers Report and Block for another user's message or review. Shown with `openOverlay`. */
export function ModerationSheet({
  target,
  author,
}: ModerationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const dispatch = useAppDispatch();

  function confirmBlock(): void {
    openOverlay(
      <ConfirmDialog
        title={t('block.title', { nickname: author.nickname })}
        message={t('block.message')}
        confirmLabel={t('block.action')}
        onConfirm={() => dispatch(blockUser(author))}
      />,
    );
  }

  return (
    <ActionSheet
      title={author.nickname}
      actions={[
        {
          icon: Flag,
          title: t('report.action'),
          subtitle: t('report.actionHint'),
          onPress: () => openOverlay(<ReportSheet target={target} />),
        },
        {
          icon: UserX,
          title: t('block.action'),
          subtitle: t('block.actionHint'),
          isDestructive: true,
          onPress: confirmBlock,
        },
      ]}
    />
  );
}
