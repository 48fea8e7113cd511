import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useCore } from '../core-context';

const subscribeToNothing = () => (): void => undefined;

/**
 * Selects a value from the one-second clock. The component re-renders only when
 * that value changes, and not while its screen is hidden.
 */
export function useClock<T extends string | number | boolean | null>(
  selectValue: (nowMs: number) => T
): T {
  const { clockStore } = useCore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? clockStore.subscribe : subscribeToNothing,
    () => selectValue(clockStore.getState().nowMs)
  );
}
