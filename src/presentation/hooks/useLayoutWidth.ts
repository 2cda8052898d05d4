import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until it is laid out, and its `onLayout` handler. */
export const useLayoutWidth = (): [number, (event: LayoutChangeEvent) => void] => {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports 0; keeping the last width avoids a redraw when it returns.
    setWidth(current => layout.width || current);
  }, []);
  return [width, handleLayout];
};
