import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD_PX = 32;
/** For this long after a layout change, FlashList itself corrects the scroll offset. */
const LAYOUT_SETTLE_MS = 200;

interface ChatScroll<Item> {
  /** The list is at its end, and stays there when its content or its own height changes. */
  isFollowing: boolean;
  scrollToEnd: () => void;
  scrollToIndex: (index: number) => void;
  listProps: Pick<FlashListProps<Item>, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/** Replaces FlashList's `autoscrollToBottomThreshold`, which loses the end when estimated row heights are corrected. */
export function useChatScroll<Item>(listRef: RefObject<FlashListRef<Item> | null>): ChatScroll<Item> {
  const [isFollowing, setIsFollowing] = useState(true);
  const positionRef = useRef({ isFollowing, offset: 0, maxOffset: 0, layoutTimeMs: Infinity });

  const setFollowing = useCallback((value: boolean) => {
    positionRef.current.isFollowing = value;
    setIsFollowing(value);
  }, []);

  const scrollToEnd = useCallback(() => {
    setFollowing(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef, setFollowing]);

  function scrollToIndex(index: number): void {
    setFollowing(false);
    void listRef.current?.scrollToIndex({ index });
  }

  function handleLayoutChange(): void {
    positionRef.current.layoutTimeMs = Date.now();
    if (positionRef.current.isFollowing) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const position = positionRef.current;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    // A correction's scroll event can precede the layout event.
    if (maxOffset !== position.maxOffset) Object.assign(position, { maxOffset, layoutTimeMs: Date.now() });
    const distanceToEnd = maxOffset - contentOffset.y;
    const isSettled = Date.now() - position.layoutTimeMs > LAYOUT_SETTLE_MS;
    const isUserScrollingUp = isSettled && contentOffset.y < position.offset && distanceToEnd > 1;
    position.offset = contentOffset.y;
    if (isUserScrollingUp) setFollowing(false);
    else if (distanceToEnd <= END_THRESHOLD_PX) setFollowing(true);
    else if (position.isFollowing) scrollToEnd();
  }

  return {
    isFollowing,
    scrollToEnd,
    scrollToIndex,
    listProps: { onScroll: handleScroll, onLayout: handleLayoutChange, onContentSizeChange: handleLayoutChange },
  };
}
