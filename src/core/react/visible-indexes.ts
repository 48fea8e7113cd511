import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 1,
  minimumViewTime: 0,
} as const;

/**
 * The indexes of a list's items in the viewport. Keys would go out of date:
 * FlashList reports nothing when other items take the same indexes.
 */
export type VisibleIndexes = StoreApi<readonly (number | null)[]>;

interface ViewabilityProps {
  readonly viewabilityConfig: typeof VIEWABILITY_CONFIG;
  readonly onViewableItemsChanged: (info: {
    readonly viewableItems: readonly { readonly index: number | null }[];
  }) => void;
}

function createTracker(): readonly [VisibleIndexes, ViewabilityProps] {
  const store = createStore<readonly (number | null)[]>()(() => []);
  return [
    store,
    {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) =>
        store.setState(
          viewableItems.map(({ index }) => index),
          true
        ),
    },
  ];
}

/**
 * Tracks a list's visible items without re-rendering the list. Spread the props
 * on the list, and call {@link useIsVisible} in each item.
 */
export function useVisibleIndexes(): readonly [
  VisibleIndexes,
  ViewabilityProps,
] {
  const [tracker] = useState(createTracker);
  return tracker;
}

export function useIsVisible(
  visibleIndexes: VisibleIndexes,
  index: number
): boolean {
  return useStore(visibleIndexes, (indexes) => indexes.includes(index));
}
