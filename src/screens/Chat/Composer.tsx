import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../../domain/message';
import { hasVisibleCharacter } from '../../../domain/text';
import { Notice } from '../../components/common/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { Member } from '../../services/api/chatApi';
import { MessageDraftStatus } from './MessageDraftStatus';
import { MessageInput } from './MessageInput';
import { getRestriction } from './restriction';
import { useMessageDraft } from './useMessageDraft';

interface ComposerProps {
  member: Member;
  isBanned: boolean;
  messages: Message[];
}

/** The room's footer. Under a restriction it keeps the input only while that holds text. */
export function Composer({
  member,
  isBanned,
  messages,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { draft, setText, sendDraft } = useMessageDraft(
    member.roomId,
    messages,
  );
  const hasText = hasVisibleCharacter(draft.text);
  useDiscardConfirmation({ isDirty: hasText, isSubmitted: false });

  // Evaluated in each render, so that a send refused after `writableUntil` shows that reason.
  const restriction = getRestriction(member, isBanned, clock.getNow());
  const restrictionMessage =
    restriction === null ? undefined : t(`chat.restriction.${restriction}`);
  useAnnouncement(restrictionMessage);

  return (
    <>
      {restrictionMessage === undefined ? (
        <MessageDraftStatus draft={draft} />
      ) : (
        <Notice
          icon={Lock}
          tone={isBanned ? 'warning' : 'neutral'}
          message={restrictionMessage}
        />
      )}
      {(restriction === null || hasText) && (
        <MessageInput
          text={draft.text}
          isSending={draft.pendingBody !== null}
          onChangeText={setText}
          onSend={sendDraft}
        />
      )}
    </>
  );
}
