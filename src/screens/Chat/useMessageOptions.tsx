import { useTranslation } from 'react-i18next';
import { isInDeleteWindow, type Message } from '../../../domain/message';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ModerationSheet } from '../../components/community/ModerationSheet';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { getFailureReason } from '../../services/api/failureReason';
import { deleteMessage } from '../../services/api/messageApi';

interface MessageOptions {
  confirmDeletion(): void;
  openModerationSheet(): void;
}

export function useMessageOptions(
  message: Message,
  nickname: string,
): MessageOptions {
  const { t } = useTranslation();
  const { firebase, clock, toast } = useServices();
  const { openOverlay } = useOverlay();
  const { id: targetId, roomId, userId } = message;

  async function requestDeletion(): Promise<void> {
    try {
      await deleteMessage(firebase, message);
    } catch (error) {
      if (getFailureReason(error) !== 'permissionDenied') {
        throw error;
      }
      // The delete window can end while the dialog is open.
      toast.showMessage(t('chat.delete.tooLate'));
    }
  }

  return {
    confirmDeletion() {
      if (!isInDeleteWindow(message, clock.getNow())) {
        toast.showMessage(t('chat.delete.tooLate'));
        return;
      }
      openOverlay(
        <ConfirmDialog
          title={t('chat.delete.title')}
          message={t('chat.delete.message')}
          confirmLabel={t('common.delete')}
          progressLabel={t('common.deleting')}
          onConfirm={requestDeletion}
        />,
      );
    },
    openModerationSheet() {
      openOverlay(
        <ModerationSheet
          target={{ targetType: 'message', targetId, roomId }}
          author={{ userId, nickname }}
        />,
      );
    },
  };
}
