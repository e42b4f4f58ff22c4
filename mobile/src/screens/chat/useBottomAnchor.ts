import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageWindow } from '../../data/chat/useMessageWindow';
import type { ChatRow } from './buildChatRows';

/** In points. */
const MAX_ANCHORED_DISTANCE = 24;

export interface BottomAnchor {
  isAtBottom: boolean;
  scrollToLatest: () => void;
  listProps: {
    ref: RefObject<FlashListRef<ChatRow> | null>;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onLayout: () => void;
    onContentSizeChange: () => void;
  };
}

/** Keeps the latest message in view as rows arrive and the keyboard opens, until the reader scrolls up. */
export function useBottomAnchor({ hasNewer, resetToLatest }: MessageWindow): BottomAnchor {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const lastOffsetRef = useRef(0);
  const [isAtBottom, setIsAtBottom] = useState(true);

  function scrollToBottom(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleResize(): void {
    if (isAtBottom) scrollToBottom();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distance <= MAX_ANCHORED_DISTANCE) setIsAtBottom(!hasNewer);
    // A new row also adds distance, so only an upward scroll releases the anchor.
    else if (contentOffset.y < lastOffsetRef.current) setIsAtBottom(false);
    lastOffsetRef.current = contentOffset.y;
  }

  function scrollToLatest(): void {
    resetToLatest();
    setIsAtBottom(true);
    scrollToBottom();
  }

  return {
    isAtBottom,
    scrollToLatest,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
