import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

const subscribeToNothing = () => (): void => undefined;

/**
 * Selects a value from `store`, and follows its changes only while the screen
 * is focused. `selectValue` must return the same value for the same state.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? store.subscribe : subscribeToNothing,
    () => selectValue(store.getState())
  );
}
