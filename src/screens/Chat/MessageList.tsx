import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { useUserId } from '../../contexts/UserIdContext';
import type { Member } from '../../services/api/chatApi';
import { layout } from '../../styles/layout';
import { CONTROL_HEIGHT } from '../../styles/spacing';
import { createMessageItems, type MessageItem } from './messageItems';
import { MessageRow } from './MessageRow';
import { ScrollToBottomButton } from './ScrollToBottomButton';
import { useBottomAnchor } from './useBottomAnchor';
import type { MessageHistory } from './useMessageHistory';

const CONTENT_POSITION = { startRenderingFromBottom: true };

const renderItem: ListRenderItem<MessageItem> = ({ item }) => (
  <MessageRow item={item} />
);

interface MessageListProps {
  history: MessageHistory;
  members: Member[];
}

export function MessageList({ history, members }: MessageListProps): ReactNode {
  const { messages, hasOlderMessages, isLoading, loadOlderMessages } = history;
  const { t } = useTranslation();
  const userId = useUserId();
  const items = useMemo(
    () => createMessageItems(messages, members, userId),
    [messages, members, userId],
  );
  const anchor = useBottomAnchor(items);

  const header = (
    <View style={styles.header}>
      {hasOlderMessages && (
        <Button
          variant="plain"
          label={t('chat.loadOlder')}
          isBusy={isLoading}
          onPress={loadOlderMessages}
        />
      )}
    </View>
  );

  return (
    <View style={layout.fill} onLayout={anchor.handleLayout}>
      <FlashList
        ref={anchor.listRef}
        aria-label={t('chat.messages')}
        data={items}
        keyExtractor={item => item.message.id}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={0.5}
        onScroll={anchor.handleScroll}
        onScrollBeginDrag={anchor.handleScrollBeginDrag}
        onContentSizeChange={anchor.handleContentSizeChange}
      />
      {anchor.isScrolledUp && (
        <ScrollToBottomButton
          newMessageCount={anchor.newMessageCount}
          onPress={anchor.scrollToBottom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its height without the button, so that the last page does not shift the messages.
  header: { minHeight: CONTROL_HEIGHT },
});
