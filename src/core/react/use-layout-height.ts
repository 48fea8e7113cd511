import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, `estimate` until it is measured, and its `onLayout`. */
export function useLayoutHeight(
  estimate: number
): readonly [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimate);
  return [
    height,
    ({ nativeEvent: { layout } }) => {
      // A screen that is hidden can report a height of 0.
      if (layout.height > 0) setHeight(Math.round(layout.height));
    },
  ];
}
