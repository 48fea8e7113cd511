import { useCore } from '../core-context';
import { useFocusedStore } from '../react/use-focused-store';

/**
 * Selects a value from the one-second clock. The component re-renders only when
 * that value changes, and not while its screen is hidden.
 */
export function useClock<T extends string | number | boolean | null>(
  selectValue: (nowMs: number) => T
): T {
  const { clockStore } = useCore();
  return useFocusedStore(clockStore, ({ nowMs }) => selectValue(nowMs));
}
