import { useState } from 'react';

import { useArrivalsContext } from './arrivals-context';

interface PullToRefreshProps {
  readonly refreshing: boolean;
  readonly onRefresh: () => void;
}

/** Returns the props that make a list refresh its visible arrivals. */
export function usePullToRefresh(): PullToRefreshProps {
  const { refreshVisible } = useArrivalsContext().arrivalsStore.getState();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshVisible().then(() => setIsRefreshing(false));
    },
  };
}
