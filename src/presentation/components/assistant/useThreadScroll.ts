import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThreadItem } from './threadItems';

/** Within this distance of the end, the thread counts as showing its latest message. */
const END_THRESHOLD = 120;

/**
 * Scrolls to each new last item. When the keyboard resizes the viewport, it holds a pinned question
 * at the top until the partner scrolls, and otherwise keeps the end in view.
 */
export const useThreadScroll = (items: ThreadItem[], isLastPinned: boolean) => {
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const isLoaded = useRef(false);
  const hasUserScrolled = useRef(false);
  const lastIndex = items.length - 1;
  const lastKey = items[lastIndex]?.key;

  const updateMetrics = (changes: Partial<typeof metrics.current>) => {
    const current = Object.assign(metrics.current, changes);
    setIsAtEnd(current.contentHeight - current.offset - current.viewportHeight < END_THRESHOLD);
  };

  const handleLastItemChange = useEffectEvent(() => {
    if (isLastPinned || isAtEnd) {
      hasUserScrolled.current = false;
      void list.current?.scrollToIndex({ index: lastIndex, animated: isAnimated });
    }
  });
  useEffect(() => handleLastItemChange(), [lastKey]);

  const handleResize = useEffectEvent(() => {
    const hasShrunk = viewportHeight < metrics.current.viewportHeight;
    if (!isLoaded.current) {
      metrics.current.viewportHeight = viewportHeight;
    } else if (isLastPinned && !hasUserScrolled.current) {
      void list.current?.scrollToIndex({ index: lastIndex, animated: false });
      updateMetrics({ viewportHeight });
    } else if (isAtEnd && hasShrunk) {
      // The scroll event that follows updates `isAtEnd`.
      metrics.current.viewportHeight = viewportHeight;
      list.current?.scrollToEnd({ animated: false });
    } else {
      updateMetrics({ viewportHeight });
    }
  });
  useEffect(() => handleResize(), [viewportHeight]);

  // A screen under another one can report a height of 0.
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setViewportHeight(current => layout.height || current);

  const scrollToEnd = () => {
    hasUserScrolled.current = true;
    list.current?.scrollToEnd({ animated: isAnimated });
  };

  const listProps = {
    ref: list,
    onLoad: () => {
      isLoaded.current = true;
    },
    onScrollBeginDrag: () => {
      hasUserScrolled.current = true;
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMetrics({
        offset: nativeEvent.contentOffset.y,
        contentHeight: nativeEvent.contentSize.height,
      }),
    onContentSizeChange: (_width: number, contentHeight: number) => {
      // Before the list has loaded, its offset is not yet at the end.
      if (isLoaded.current) {
        updateMetrics({ contentHeight });
      }
    },
  };

  return { listProps, viewportHeight, isAtEnd, handleLayout, scrollToEnd };
};
