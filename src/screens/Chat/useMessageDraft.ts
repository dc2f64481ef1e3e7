import { useCallback, useEffect, useState } from 'react';
import { messageBodySchema } from '../../../domain/chat';
import type { Message } from '../../../domain/message';
import {
  applyAttempt,
  applyDelivery,
  applyEdit,
  applyFailure,
  createMessageDraft,
  type MessageDraft,
} from '../../../domain/messageDraft';
import { useServices } from '../../contexts/ServicesContext';
import { useUserId } from '../../contexts/UserIdContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../redux/selectors';
import { RequestError } from '../../services/api/failureReason';
import { createMessageId, sendMessage } from '../../services/api/messageApi';

interface MessageDraftControls {
  draft: MessageDraft;
  setText(text: string): void;
  sendDraft(): void;
}

export function useMessageDraft(
  roomId: string,
  messages: Message[],
): MessageDraftControls {
  const { firebase } = useServices();
  const userId = useUserId();
  const isOnline = useAppSelector(selectIsOnline);
  const [draft, setDraft] = useState(() =>
    createMessageDraft(createMessageId(firebase, roomId)),
  );
  const { messageId } = draft;

  const recordDelivery = useCallback(
    (message: Pick<Message, 'id' | 'body'>) => {
      const nextMessageId = createMessageId(firebase, roomId);
      setDraft(current => applyDelivery(current, message, nextMessageId));
    },
    [firebase, roomId],
  );

  function recordFailure(error: Error): void {
    setDraft(current => applyFailure(current, messageId, error));
  }

  // The server can store a message whose request timed out or lost its response.
  const storedMessage = messages.find(message => message.id === messageId);
  useEffect(() => {
    if (storedMessage !== undefined) {
      recordDelivery(storedMessage);
    }
  }, [storedMessage, recordDelivery]);

  function sendDraft(): void {
    const { data: body, error } = messageBodySchema.safeParse(draft.text);
    if (error !== undefined) {
      recordFailure(error);
      return;
    }
    if (!isOnline) {
      recordFailure(new RequestError('noConnection'));
      return;
    }
    setDraft(current => applyAttempt(current, body));
    sendMessage(firebase, { id: messageId, roomId, userId, body }).then(
      recordDelivery,
      recordFailure,
    );
  }

  return {
    draft,
    setText: text => setDraft(current => applyEdit(current, text)),
    sendDraft,
  };
}
