import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * While `isGuarded`, calls `onBlocked` instead of leaving the screen by its
 * back button, Android's back button or the swipe. Returns the function that
 * lifts the guard for good.
 */
export function useLeaveGuard(
  isGuarded: boolean,
  onBlocked: () => void
): () => void {
  const navigation = useNavigation();
  const isLifted = useRef(false);
  usePreventRemove(isGuarded, ({ data }) => {
    if (isLifted.current) navigation.dispatch(data.action);
    else onBlocked();
  });
  return () => {
    isLifted.current = true;
  };
}
