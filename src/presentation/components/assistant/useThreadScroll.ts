import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThreadItem } from './threadItems';

/** Within this distance of the end, the thread counts as showing its latest message. */
const END_THRESHOLD = 120;

/** Scrolls to each new last item, and keeps the end in view when the keyboard opens. */
export const useThreadScroll = (items: ThreadItem[], pinnedKey: string | undefined) => {
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastKey = items.at(-1)?.key;
  const lastIndex = items.length - 1;
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const isLoaded = useRef(false);
  const scrolledKey = useRef(lastKey);

  useEffect(() => {
    if (scrolledKey.current !== lastKey && (lastKey === pinnedKey || isAtEnd)) {
      void list.current?.scrollToIndex({ index: lastIndex, animated: isAnimated });
    }
    scrolledKey.current = lastKey;
  }, [isAnimated, isAtEnd, lastIndex, lastKey, pinnedKey]);

  const updateMetrics = (changes: Partial<typeof metrics.current>) => {
    const current = Object.assign(metrics.current, changes);
    setIsAtEnd(current.contentHeight - current.offset - current.viewportHeight < END_THRESHOLD);
  };

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen under another one can report 0.
    if (layout.height === 0) {
      return;
    }
    setViewportHeight(layout.height);
    if (isAtEnd && layout.height < viewportHeight) {
      metrics.current.viewportHeight = layout.height;
      list.current?.scrollToEnd({ animated: false });
    } else {
      updateMetrics({ viewportHeight: layout.height });
    }
  };

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    updateMetrics({
      offset: nativeEvent.contentOffset.y,
      contentHeight: nativeEvent.contentSize.height,
    });

  /** Before the list has loaded, its offset is not yet at the end. */
  const handleContentSizeChange = (_width: number, contentHeight: number) => {
    if (isLoaded.current) {
      updateMetrics({ contentHeight });
    }
  };

  const handleLoad = () => {
    isLoaded.current = true;
  };

  const scrollToEnd = () => list.current?.scrollToEnd({ animated: isAnimated });

  return {
    list,
    viewportHeight,
    isAtEnd,
    handleLayout,
    handleLoad,
    handleScroll,
    handleContentSizeChange,
    scrollToEnd,
  };
};
