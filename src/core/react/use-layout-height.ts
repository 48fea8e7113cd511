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
      // A view on a hidden screen can report a size of 0.
      if (layout.width > 0) setHeight(Math.round(layout.height));
    },
  ];
}
