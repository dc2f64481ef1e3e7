import { useCallback, useMemo, useState } from 'react';
import type { Message } from '../../../domain/message';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBlockedUserIds } from '../../redux/selectors';
import {
  type MessageWindow,
  subscribeToMessages,
} from '../../services/api/chatApi';
import { type SubscriptionStatus, useSubscription } from './useSubscription';

const INITIAL_MESSAGE_COUNT = 50;
// More than fits a screen, so that the list leaves its start and can report reaching it again.
const MIN_PAGE_SIZE = 20;

export interface MessageHistory {
  /** Oldest first, without the messages of blocked users. */
  messages: Message[];
  hasOlderMessages: boolean;
  isLoading: boolean;
  status: SubscriptionStatus;
  loadOlderMessages(): void;
}

/** One listener on the newest messages. Its limit grows until a page of unblocked messages is loaded. */
export function useMessageHistory(roomId: string): MessageHistory {
  const { firebase } = useServices();
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const [maxMessageCount, setMaxMessageCount] = useState(INITIAL_MESSAGE_COUNT);
  const [minVisibleCount, setMinVisibleCount] = useState(MIN_PAGE_SIZE);
  const { data, status } = useSubscription<MessageWindow>(
    useCallback(
      observer =>
        subscribeToMessages(firebase, roomId, maxMessageCount, observer),
      [firebase, roomId, maxMessageCount],
    ),
  );
  const messages = useMemo(
    () =>
      data?.messages.filter(({ userId }) => !blockedUserIds.has(userId)) ?? [],
    [data, blockedUserIds],
  );

  const isLoading = data?.maxMessageCount !== maxMessageCount;
  const hasOlderMessages =
    data !== undefined && data.messages.length === data.maxMessageCount;
  if (!isLoading && hasOlderMessages && messages.length < minVisibleCount) {
    // A new limit downloads the whole window again, so doubling keeps the total linear.
    setMaxMessageCount(maxMessageCount * 2);
  }

  return {
    messages,
    hasOlderMessages,
    isLoading,
    status,
    loadOlderMessages: () =>
      setMinVisibleCount(messages.length + MIN_PAGE_SIZE),
  };
}
