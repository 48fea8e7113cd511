import { useCore } from '@/core/core-context';

import { useLocationStore } from './location-context';

/**
 * Returns the action behind "Turn on": the system's permission prompt, or the
 * phone's settings once the system no longer shows that prompt.
 */
export function useEnableLocation(): () => void {
  const { openSystemSettings } = useCore();
  const permission = useLocationStore((state) => state.permission);
  const requestPermission = useLocationStore(
    (state) => state.requestPermission
  );
  return () => {
    if (permission === 'blocked') openSystemSettings();
    else void requestPermission();
  };
}
