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
  const scrolledKey = useRef(lastKey);

  useEffect(() => {
    if (scrolledKey.current !== lastKey && (lastKey === pinnedKey || isAtEnd)) {
      void list.current?.scrollToIndex({ index: lastIndex, animated: isAnimated });
    }
    scrolledKey.current = lastKey;
  }, [isAnimated, isAtEnd, lastIndex, lastKey, pinnedKey]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (isAtEnd && layout.height > 0 && layout.height < viewportHeight) {
      list.current?.scrollToEnd({ animated: false });
    }
    // A screen under another one can report 0.
    setViewportHeight(current => layout.height || current);
  };

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD);
  };

  const scrollToEnd = () => list.current?.scrollToEnd({ animated: isAnimated });

  return { list, viewportHeight, isAtEnd, handleLayout, handleScroll, scrollToEnd };
};
