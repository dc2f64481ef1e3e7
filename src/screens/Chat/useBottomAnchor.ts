import type { FlashListRef } from '@shopify/flash-list';
import {
  type RefObject,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageItem } from './messageItems';

const BOTTOM_THRESHOLD_DP = 160;
// FlashList measures new items and corrects its offset over several frames, with no signal when it finishes.
const AUTO_SCROLL_DURATION_MS = 600;

interface BottomAnchor {
  listRef: RefObject<FlashListRef<MessageItem> | null>;
  isScrolledUp: boolean;
  /** The number of messages that have arrived since the user scrolled up. */
  newMessageCount: number;
  scrollToBottom(): void;
  handleLayout(): void;
  handleContentSizeChange(): void;
  handleScrollBeginDrag(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/**
 * Keeps the newest message in view, unless the user has scrolled up and someone else wrote it.
 * FlashList's `autoscrollToBottomThreshold` loses the bottom when many messages arrive at once.
 */
export function useBottomAnchor(items: MessageItem[]): BottomAnchor {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const autoScrollDeadlineMsRef = useRef(0);
  // The `createdAt` of the newest message when the user scrolled up; null at the bottom.
  const [lastViewedCreatedAt, setLastViewedCreatedAt] = useState<string | null>(
    null,
  );
  const newestCreatedAt = items[items.length - 1]?.message.createdAt ?? null;
  const isScrolledUp = lastViewedCreatedAt !== null;
  const newItems = isScrolledUp
    ? items.filter(item => item.message.createdAt > lastViewedCreatedAt)
    : [];

  function isAutoScrolling(): boolean {
    return Date.now() < autoScrollDeadlineMsRef.current;
  }

  function scrollToBottom(): void {
    autoScrollDeadlineMsRef.current = Date.now() + AUTO_SCROLL_DURATION_MS;
    setLastViewedCreatedAt(null);
    listRef.current?.scrollToEnd({ animated: false });
  }

  const handleItemsChange = useEffectEvent(() => {
    if (!isScrolledUp || newItems.some(item => item.isOwn)) {
      scrollToBottom();
    }
  });
  useLayoutEffect(() => handleItemsChange(), [items]);

  return {
    listRef,
    isScrolledUp,
    newMessageCount: newItems.length,
    scrollToBottom,
    handleLayout() {
      if (!isScrolledUp) {
        scrollToBottom();
      }
    },
    handleContentSizeChange() {
      if (isAutoScrolling()) {
        scrollToBottom();
      }
    },
    handleScrollBeginDrag() {
      autoScrollDeadlineMsRef.current = 0;
    },
    handleScroll({ nativeEvent }) {
      const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
      const distanceDp =
        contentSize.height - contentOffset.y - layoutMeasurement.height;
      if (distanceDp <= BOTTOM_THRESHOLD_DP) {
        setLastViewedCreatedAt(null);
      } else if (!isAutoScrolling()) {
        setLastViewedCreatedAt(current => current ?? newestCreatedAt);
      }
    },
  };
}
